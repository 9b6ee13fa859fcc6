"""Tells a split from a price move. Pure functions."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from fractions import Fraction
from itertools import accumulate

from sayso.broker.types import BrokerOrder, BrokerPosition
from sayso.core.clock import get_new_york_date
from sayso.market_data.calendar import MarketStatus
from sayso.market_data.types import CorporateActions, Split
from sayso.trading.enums import PositionAlert
from sayso.trading.models import Order, Position

# Just below that of a 5-for-4 split, and just above that of a 1-for-2 split.
MIN_FORWARD_RATIO = Decimal("1.24")
MAX_REVERSE_RATIO = Decimal("0.55")
THREE_FOR_TWO_RATIO = Decimal("1.5")
# Allows for the ordinary price move that comes on top of a split.
RATIO_TOLERANCE = Decimal("0.05")


class SplitEvidence(Enum):
    # Announced and visible in the price, or visible in a holding whose total cost has not grown.
    STRONG = auto()
    # A real fall would look the same, so the stop has to stay.
    WEAK = auto()


def list_unrecorded_splits(
    position: Position, corporate_actions: CorporateActions, until_date: date
) -> list[Split]:
    """Return the announced splits oldest first, each combined with those before it."""
    splits = {
        split
        for split in corporate_actions.splits
        if position.split_adjusted_through < split.ex_date <= until_date
    }
    # A split on the day of the entry normally preceded it, so it is combined with no later one.
    held_splits = {split for split in splits if was_held_through(position, split, until_date)}
    sorted_splits = sorted(held_splits or splits, key=lambda split: (split.ex_date, split.ratio))
    return list(accumulate(sorted_splits, combine_splits))


def combine_splits(first: Split, second: Split) -> Split:
    ratio = Fraction(first.new_rate * second.new_rate) / Fraction(first.old_rate * second.old_rate)
    old_rate, new_rate = Decimal(ratio.denominator), Decimal(ratio.numerator)
    return Split(second.symbol, second.ex_date, old_rate, new_rate)


def find_split_in_holding(
    position: Position, splits: Sequence[Split], holding: BrokerPosition
) -> Split | None:
    """Return the one of `splits` that best explains the cost basis; the latest in a tie."""

    def compute_distance(split: Split | None) -> Decimal:
        return abs(holding.avg_entry_price - position.avg_entry / (split.ratio if split else 1))

    return min([*reversed(splits), None], key=compute_distance)


def is_split_in_price(position: Position, split: Split, price: Decimal) -> bool:
    return abs(price - position.last_price / split.ratio) < abs(price - position.last_price)


def is_split_in_sale(position: Position, split: Split, sale: BrokerOrder) -> bool:
    """Whether `sale` sold the whole position in post-split shares."""
    sold_on = get_new_york_date(sale.filled_at or position.opened_at)
    has_split_qty = sale.filled_qty == compute_split_qty(position.qty, split)
    return has_split_qty and was_held_through(position, split, sold_on)


def find_split_before_fill(
    entry: Order, position: Position, corporate_actions: CorporateActions
) -> Split | None:
    """Return a split between `entry`'s submission and its fill, which only its stop predates."""
    filled_on = get_new_york_date(entry.filled_at or entry.submitted_at)
    splits = list_unrecorded_splits(position, corporate_actions, filled_on)
    return splits[-1] if splits and was_held_through(position, splits[-1], filled_on) else None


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
    today = get_new_york_date(market.at)
    price = holding.current_price or position.last_price
    splits = list_unrecorded_splits(position, corporate_actions, today)
    if splits and was_held_through(position, splits[-1], today):
        # An announced split can be postponed.
        is_visible = is_split_in_price(position, splits[-1], price)
        return SplitEvidence.STRONG if is_visible else SplitEvidence.WEAK
    is_rescaled = is_cost_basis_rescaled(position, holding)
    if is_rescaled and not has_added_cost(position, holding):
        return SplitEvidence.STRONG
    if price > position.stop_price:
        return None
    is_overnight = position.last_price_at < market.opens_at
    is_split_like = is_overnight and is_common_split_ratio(position.last_price / price)
    was_suspected = position.alert is PositionAlert.SPLIT_SUSPECTED
    return SplitEvidence.WEAK if is_rescaled or is_split_like or was_suspected else None


def was_held_through(position: Position, split: Split, until_date: date) -> bool:
    return get_new_york_date(position.opened_at) < split.ex_date <= until_date


def is_cost_basis_rescaled(position: Position, holding: BrokerPosition) -> bool:
    if holding.avg_entry_price <= 0 or holding.qty <= 0:
        return False
    ratio = position.avg_entry / holding.avg_entry_price
    if ratio >= MIN_FORWARD_RATIO:
        return holding.qty > position.qty
    return ratio <= MAX_REVERSE_RATIO and holding.qty < position.qty


def has_added_cost(position: Position, holding: BrokerPosition) -> bool:
    """Cheaper shares from elsewhere also lower the average price, but they add to the cost."""
    max_cost = position.qty * position.avg_entry * (1 + RATIO_TOLERANCE)
    return holding.qty > position.qty and holding.qty * holding.avg_entry_price > max_cost


def is_common_split_ratio(ratio: Decimal) -> bool:
    nearest_whole_ratio = Decimal(max(round(ratio), 2))
    return any(
        abs(ratio / split_ratio - 1) <= RATIO_TOLERANCE
        for split_ratio in (THREE_FOR_TWO_RATIO, nearest_whole_ratio)
    )
