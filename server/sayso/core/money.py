from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def format_money(amount: Decimal) -> str:
    """Format `amount` for text that users read: `$1,234.50` or `−$27.30`."""
    rounded_amount = round_to_cents(amount)
    sign = "−" if rounded_amount < 0 else ""
    return f"{sign}${abs(rounded_amount):,}"


def format_signed_money(amount: Decimal) -> str:
    sign = "+" if round_to_cents(amount) > 0 else ""
    return sign + format_money(amount)
