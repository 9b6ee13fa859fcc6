from decimal import Decimal

from sayso.broker.types import round_down_to_increment
from sayso.trading.models import Position


def compute_trailing_stop_price(position: Position) -> Decimal:
    """Return where trailing puts the stop, which is never below where it is.

    Trailing begins once a bar has closed one initial stop distance above the entry, and keeps
    that distance from the highest close.
    """
    distance = position.avg_entry - position.initial_stop_price
    has_begun = distance > 0 and position.highest_close >= position.avg_entry + distance
    if not (position.protective_exit_on and has_begun):
        return position.stop_price
    return max(position.stop_price, round_down_to_increment(position.highest_close - distance))


def list_stop_price_options(position: Position, can_trail: bool) -> list[Decimal]:
    """Return the stop's recorded price, the user's requested price and the trailing price."""
    trailing_price = compute_trailing_stop_price(position) if can_trail else None
    prices = (position.stop_price, position.target_stop_price, trailing_price)
    return [price for price in prices if price is not None and price >= position.stop_price]
