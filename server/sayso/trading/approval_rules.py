"""The checks between a swipe and its order. Pure functions."""

from decimal import Decimal

from sayso.broker.models import BrokerConnection
from sayso.signals.models import Signal
from sayso.signals.sizing import compute_quantity
from sayso.trading import messages
from sayso.trading.exposure import Exposure

PRICE_TOLERANCE = Decimal("0.01")


def find_withdrawal_reason(
    signal: Signal, price: Decimal, connection: BrokerConnection, exposure: Exposure
) -> str | None:
    has_moved = abs(price - signal.entry_price) > signal.entry_price * PRICE_TOLERANCE
    if has_moved or price <= signal.stop_price:
        return messages.PRICE_MOVED
    if signal.symbol in connection.occupied_symbols or signal.symbol in exposure.symbols:
        return messages.SYMBOL_OCCUPIED
    return None


def compute_max_quantity(
    signal: Signal,
    price: Decimal,
    connection: BrokerConnection,
    exposure: Exposure,
    reserved_cash: Decimal = Decimal(0),
) -> int:
    """Return the most shares that the account allows now, which can be fewer than proposed."""
    # A market order can fill above its quote, and that must not borrow either.
    cash = (connection.buying_power - reserved_cash) / (1 + PRICE_TOLERANCE)
    buying_power = exposure.compute_buying_power(cash)
    sized_qty = compute_quantity(
        # Ordinary drift in equity since the proposal does not change the quantity.
        equity=connection.equity * (1 + PRICE_TOLERANCE),
        buying_power=buying_power,
        entry_price=signal.entry_price,
        stop_price=signal.stop_price,
    )
    return min(sized_qty, int(buying_power // price))
