"""Number formats shared by the reasoning and the factors."""

# Smaller values would print as 0.0%.
MIN_VISIBLE_PERCENT = 0.05


def format_price(price: float) -> str:
    return f"${price:,.2f}"


def format_percent(percent: float) -> str:
    return f"{abs(percent):.1f}%"


def describe_change(percent: float) -> str:
    """For example "up 1.2%"."""
    if abs(percent) < MIN_VISIBLE_PERCENT:
        return "flat"
    return f"{'up' if percent > 0 else 'down'} {format_percent(percent)}"


def describe_distance(percent: float, above: str = "above", below: str = "below") -> str:
    """For example "1.2% above". The caller appends the reference."""
    if abs(percent) < MIN_VISIBLE_PERCENT:
        return "level with"
    return f"{format_percent(percent)} {above if percent > 0 else below}"
