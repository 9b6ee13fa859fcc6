"""The "Why?" list: the model's own contributions, in the user's words."""

from collections.abc import Callable, Mapping

from sayso.engine.candidate import Factor
from sayso.engine.reasoning import Features
from sayso.engine.wording import describe_change, describe_distance, format_percent

MAX_FACTOR_COUNT = 5
# Smaller contributions would print as 0.0 points.
MIN_CONTRIBUTION = 0.0005

# For each model input: the stored feature that users read it in, and how to phrase that value.
FACTOR_LABELS: dict[str, tuple[str, Callable[[float], str]]] = {
    "relative_volume": ("relative_volume", lambda ratio: f"opening volume is {ratio:.1f}× usual"),
    "breakout_volume": ("breakout_volume", lambda ratio: f"volume is {ratio:.1f}× its recent pace"),
    "relative_strength_percent": (
        "relative_strength_percent",
        lambda percent: f"{describe_distance(percent, 'ahead of', 'behind')} the market today",
    ),
    "gap_atr": ("gap_percent", lambda percent: f"opened {describe_change(percent)}"),
    "three_day_change_atr": (
        "three_day_change_percent",
        lambda percent: f"{describe_change(percent)} in the prior 3 days",
    ),
    "trend_atr": (
        "trend_percent",
        lambda percent: f"{describe_distance(percent)} its 50-day average",
    ),
    "atr_percent": ("atr_percent", lambda percent: f"moves about {format_percent(percent)} a day"),
    "vwap_distance_atr": (
        "vwap_distance_percent",
        lambda percent: f"{describe_distance(percent)} today’s average price",
    ),
    "market_trend_percent": (
        "market_trend_percent",
        lambda percent: f"market is {describe_distance(percent)} its 50-day average",
    ),
}

# A contribution is relative to the average breakout, so "2% above its 50-day average" can count
# against. These prefixes (when raising, when lowering) say why. They rely on the direction of
# each input's effect, which a test checks on the shipped model.
FACTOR_PREFIXES = {
    "trend_atr": ("strong trend: ", "weak trend: "),
    "three_day_change_atr": ("not overheated: ", "already "),
    "vwap_distance_atr": ("not stretched: ", "stretched: "),
}


def describe_factors(features: Features, contributions: Mapping[str, float]) -> tuple[Factor, ...]:
    """The measured features that moved the confidence most, largest effect first."""
    factors = [
        _describe_factor(name, contribution, features)
        for name, contribution in contributions.items()
        if name in features and abs(contribution) >= MIN_CONTRIBUTION
    ]
    factors.sort(key=lambda factor: -abs(factor.contribution))
    return tuple(factors[:MAX_FACTOR_COUNT])


def _describe_factor(name: str, contribution: float, features: Features) -> Factor:
    displayed_feature, write_label = FACTOR_LABELS[name]
    raising_prefix, lowering_prefix = FACTOR_PREFIXES.get(name, ("", ""))
    prefix = raising_prefix if contribution > 0 else lowering_prefix
    label = prefix + write_label(features[displayed_feature])
    direction = "Raised" if contribution > 0 else "Lowered"
    return Factor(
        feature=name,
        label=label[0].upper() + label[1:],
        detail=f"{direction} confidence by {100 * abs(contribution):.1f} points",
        contribution=round(contribution, 4),
    )
