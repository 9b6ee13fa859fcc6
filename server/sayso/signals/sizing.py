from decimal import Decimal

MAX_POSITION_FRACTION = Decimal("0.10")
MAX_RISK_FRACTION = Decimal("0.01")
# The account that a user without a brokerage sees proposals for.
SAMPLE_EQUITY = Decimal(100_000)


def compute_quantity(
    *, equity: Decimal, buying_power: Decimal, entry_price: Decimal, stop_price: Decimal
) -> int:
    """Return the most shares that the size rule and the risk rule both allow; 0 if none."""
    if not 0 < stop_price < entry_price:
        return 0
    size_limit = min(MAX_POSITION_FRACTION * equity, buying_power) // entry_price
    risk_limit = MAX_RISK_FRACTION * equity // (entry_price - stop_price)
    return max(int(min(size_limit, risk_limit)), 0)
