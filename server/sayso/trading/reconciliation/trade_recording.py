"""Records one pass's reading of a trade, in the order that keeps its units consistent."""

from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from sayso.market_data.calendar import MarketStatus
from sayso.market_data.types import Split
from sayso.trading.announcements import announce_position_update
from sayso.trading.enums import PositionAlert
from sayso.trading.models import Position
from sayso.trading.reconciliation.holdings import count_held_shares
from sayso.trading.reconciliation.order_recording import record_order_reading
from sayso.trading.reconciliation.protection_recording import (
    record_stop_confirmation,
    record_stop_raise,
    set_alert,
    update_protection_state,
)
from sayso.trading.reconciliation.reading import TradeReading
from sayso.trading.reconciliation.split_recording import (
    mark_obsolete_stops,
    record_split,
    record_stop_split,
)
from sayso.trading.reconciliation.splits import (
    find_split_before_fill,
    find_split_evidence,
    find_split_in_holding,
    is_cost_basis_rescaled,
    is_split_in_sale,
    list_unrecorded_splits,
)


def record_trade_reading(session: Session, reading: TradeReading, market: MarketStatus) -> None:
    trade, position = reading.trade, reading.trade.open_position
    # Fills after a split are in post-split shares, so the split is recorded before them.
    split = record_announced_split(session, position, reading, market) if position else None
    for order_reading in reading.sells:
        record_order_reading(session, trade, order_reading, market)
    if position is None:
        return
    if split:
        mark_obsolete_stops(trade, position)
    if position.is_open:
        record_position_state(session, position, reading, market)
    elif reading.holding and is_cost_basis_rescaled(position, reading.holding):
        set_alert(session, position, PositionAlert.SPLIT_SHARES_REMAIN, market.at)


def record_position_state(
    session: Session, position: Position, reading: TradeReading, market: MarketStatus
) -> None:
    trade = reading.trade
    record_holding(session, position, reading, market)
    # Prices from after an unrecorded split do not compare with the position's own.
    if not find_split_evidence(position, reading.holding, reading.corporate_actions, market):
        record_last_price(position, reading, market)
        record_stop_raise(session, trade, position, market.at)
    if trade.working_stop:
        record_stop_confirmation(session, position, market.at)
    update_protection_state(session, trade, market.at)


def record_announced_split(
    session: Session, position: Position, reading: TradeReading, market: MarketStatus
) -> Split | None:
    split = find_split_before_fill(reading.trade.entry, position, reading.corporate_actions)
    # Another quantity means that part of the entry filled before the split.
    if split and count_held_shares(reading.holding) == position.qty:
        record_stop_split(session, position, split, market.at)
    elif split := find_split_to_record(position, reading, market):
        record_split(session, position, split, market.at)
    return split


def find_split_to_record(
    position: Position, reading: TradeReading, market: MarketStatus
) -> Split | None:
    """An announced split is recorded only once the brokerage has applied it too."""
    splits = list_unrecorded_splits(position, reading.corporate_actions, market.session.date)
    if reading.holding:
        return find_split_in_holding(position, splits, reading.holding)
    reports = [report for sell in reading.sells for report in (sell.report, *sell.replacements)]
    for split in reversed(splits):
        if any(report and is_split_in_sale(position, split, report) for report in reports):
            return split
    return None


def record_holding(
    session: Session, position: Position, reading: TradeReading, market: MarketStatus
) -> None:
    holding = reading.holding
    has_shortfall = count_held_shares(holding) < position.qty
    position.shortfall_since = (position.shortfall_since or market.at) if has_shortfall else None
    if holding and (holding.symbol, holding.asset_id) != (position.symbol, position.asset_id):
        position.symbol, position.asset_id = holding.symbol, holding.asset_id
        announce_position_update(session, position, market.at)


def record_last_price(position: Position, reading: TradeReading, market: MarketStatus) -> None:
    if reading.holding and reading.holding.current_price:
        position.last_price = reading.holding.current_price
        position.last_price_at = market.at
        # With the same columns modified on every position, one statement updates them all.
        flag_modified(position, "last_price")
