"""The note shown with a proposal. It states stored features and makes no forecast."""

from collections.abc import Mapping

from sayso.engine.setups import Setup
from sayso.engine.wording import describe_change, describe_distance, format_percent, format_price

Features = Mapping[str, float]

EXTENDED_THREE_DAY_CHANGE_ATR = 1.5
SHARP_GAP_DOWN_ATR = -0.5
LIGHT_RELATIVE_VOLUME = 0.8
VOLATILE_ATR_PERCENT = 5
WEAK_MARKET_TREND_PERCENT = -1


def write_headline(setup: Setup, features: Features) -> str:
    """One sentence that stands alone on a card or in a push."""
    breakout = f"Broke above its opening-range high of {format_price(features['opening_high'])}"
    match setup:
        case Setup.PULLBACK:
            decline = format_percent(features["three_day_change_percent"])
            return f"{breakout} after a three-day dip of {decline} within an uptrend."
        case Setup.GAP_UP:
            gap = format_percent(features["gap_percent"])
            return f"{breakout} after starting the day {gap} above its last close."
        case Setup.OPENING_VOLUME:
            volume = f"{features['relative_volume']:.1f}× its usual volume"
            return f"{breakout} after starting the day on {volume}."
        case Setup.TWENTY_DAY_HIGH:
            previous_high = format_price(features["twenty_day_high"])
            return f"{breakout} and is past its 20-day high of {previous_high}."


def write_reasoning(setup: Setup, features: Features) -> str:
    sentences = [
        write_headline(setup, features),
        _describe_today(features),
        _describe_trend(features),
        _describe_main_risk(features),
        _describe_stop(features),
    ]
    return " ".join(sentences)


def _describe_today(features: Features) -> str:
    sentence = f"It is {describe_change(features['day_change_percent'])} today"
    if "market_day_change_percent" in features:
        sentence += f", with the market {describe_change(features['market_day_change_percent'])},"
    vwap_distance = describe_distance(features["vwap_distance_percent"])
    return f"{sentence} and trades {vwap_distance} today’s average price."


def _describe_trend(features: Features) -> str:
    return (
        f"The price is {describe_change(features['twenty_day_change_percent'])} over 20 days and "
        f"{describe_distance(features['trend_percent'])} its 50-day average."
    )


def _describe_main_risk(features: Features) -> str:
    if features["gap_atr"] < SHARP_GAP_DOWN_ATR:
        return f"One caution: it opened {describe_change(features['gap_percent'])}."
    if features["three_day_change_atr"] > EXTENDED_THREE_DAY_CHANGE_ATR:
        rise = format_percent(features["three_day_change_percent"])
        return f"One caution: it had already gained {rise} in three days."
    if features["relative_volume"] < LIGHT_RELATIVE_VOLUME:
        return f"One caution: early volume was only {features['relative_volume']:.1f}× usual."
    if features.get("market_trend_percent", 0) < WEAK_MARKET_TREND_PERCENT:
        distance = describe_distance(features["market_trend_percent"])
        return f"One caution: the market is {distance} its 50-day average."
    if features["atr_percent"] > VOLATILE_ATR_PERCENT:
        return "One caution: it swings widely and can gap past a stop."
    return "Breakouts often reverse."


def _describe_stop(features: Features) -> str:
    return (
        f"The stop at {format_price(features['stop_price'])} is "
        f"{format_percent(features['stop_distance_percent'])} below entry, beyond its typical "
        f"daily range of {format_percent(features['atr_percent'])}."
    )
