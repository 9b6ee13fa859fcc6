"""Tells a split from a price move. Pure functions."""

from datetime import date
from decimal import Decimal
from enum import Enum, auto

from sayso.broker.types import BrokerOrder, BrokerPosition
from sayso.core.clock import get_new_york_date
from sayso.market_data.calendar import MarketStatus
from sayso.market_data.types import CorporateActions, Split
from sayso.trading.enums import PositionAlert
from sayso.trading.models import Position

# Just below that of a 5-for-4 split, and just above that of a 1-for-2 split.
MIN_FORWARD_RATIO = Decimal("1.24")
MAX_REVERSE_RATIO = Decimal("0.55")
THREE_FOR_TWO_RATIO = Decimal("1.5")
# Allows for the ordinary price move that comes on top of a split.
RATIO_TOLERANCE = Decimal("0.05")


class SplitEvidence(Enum):
    # Announced, or visible in the brokerage's cost basis.
    STRONG = auto()
    # Only the price suggests it, so it can also be a real fall.
    PRICE_ONLY = auto()


def find_unapplied_split(
    position: Position, corporate_actions: CorporateActions, market: MarketStatus
) -> Split | None:
    splits = [
        split
        for split in corporate_actions.splits
        if position.split_adjusted_through < split.ex_date <= market.session.date
    ]
    return min(splits, key=lambda split: split.ex_date, default=None)


def is_split_in_holding(position: Position, split: Split, holding: BrokerPosition) -> bool:
    distance_to_adjusted = abs(holding.avg_entry_price - position.avg_entry / split.ratio)
    return distance_to_adjusted < abs(holding.avg_entry_price - position.avg_entry)


def is_split_in_sale(position: Position, split: Split, sale: BrokerOrder) -> bool:
    """Whether `sale` sold the whole position in post-split shares."""
    sold_on = get_new_york_date(sale.filled_at or position.opened_at)
    has_split_qty = sale.filled_qty == compute_split_qty(position.qty, split)
    return has_split_qty and was_held_through(position, split, sold_on)


def compute_split_qty(qty: int, split: Split) -> int:
    """Multiplying first keeps a 1-for-3 split exact. A fraction of a share is dropped."""
    return int(qty * split.new_rate / split.old_rate)


def find_split_evidence(
    position: Position,
    holding: BrokerPosition | None,
    corporate_actions: CorporateActions,
    market: MarketStatus,
) -> SplitEvidence | None:
    if holding is None:
        return None
    split = find_unapplied_split(position, corporate_actions, market)
    if split and was_held_through(position, split, get_new_york_date(market.at)):
        return SplitEvidence.STRONG
    if is_cost_basis_rescaled(position, holding):
        return SplitEvidence.STRONG
    price = holding.current_price
    if not price or price > position.stop_price:
        return None
    is_overnight = position.last_price_at < market.opens_at
    is_split_like = is_overnight and is_common_split_ratio(position.last_price / price)
    if is_split_like or position.alert is PositionAlert.SPLIT_SUSPECTED:
        return SplitEvidence.PRICE_ONLY
    return None


def was_held_through(position: Position, split: Split, until_date: date) -> bool:
    return get_new_york_date(position.opened_at) < split.ex_date <= until_date


def is_cost_basis_rescaled(position: Position, holding: BrokerPosition) -> bool:
    if holding.avg_entry_price <= 0 or holding.qty <= 0:
        return False
    ratio = position.avg_entry / holding.avg_entry_price
    if ratio >= MIN_FORWARD_RATIO:
        return holding.qty > position.qty
    return ratio <= MAX_REVERSE_RATIO and holding.qty < position.qty


def is_common_split_ratio(ratio: Decimal) -> bool:
    nearest_whole_ratio = Decimal(max(round(ratio), 2))
    return any(
        abs(ratio / split_ratio - 1) <= RATIO_TOLERANCE
        for split_ratio in (THREE_FOR_TWO_RATIO, nearest_whole_ratio)
    )
