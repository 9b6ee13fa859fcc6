"""Matches a position to the brokerage's holdings, which can be fractional or short."""

from collections.abc import Sequence

from sayso.broker.types import BrokerPosition
from sayso.core.clock import get_new_york_date
from sayso.market_data.types import CorporateActions
from sayso.trading.models import Position


def find_holding(
    position: Position, holdings: Sequence[BrokerPosition], corporate_actions: CorporateActions
) -> BrokerPosition | None:
    """Match by asset id or by symbol, because a corporate action can change either or both."""
    opened_on = get_new_york_date(position.opened_at)
    symbols = {position.symbol} | {
        change.new_symbol
        for change in corporate_actions.symbol_changes
        if change.process_date >= opened_on
    }
    matches = [holding for holding in holdings if holding.asset_id == position.asset_id]
    matches += [holding for holding in holdings if holding.symbol in symbols]
    return matches[0] if matches else None


def count_held_shares(holding: BrokerPosition | None) -> int:
    return max(int(holding.qty), 0) if holding else 0


def count_available_shares(holding: BrokerPosition | None) -> int:
    if holding is None or holding.qty_available is None:
        return count_held_shares(holding)
    return max(int(holding.qty_available), 0)
