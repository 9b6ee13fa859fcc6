import pytest

from sayso.engine import Setup
from sayso.engine.reasoning import write_headline, write_reasoning

FEATURES = {
    "opening_high": 186.9,
    "twenty_day_high": 187.1,
    "stop_price": 180.9,
    "stop_distance_percent": 3.48,
    "atr_percent": 2.32,
    "relative_volume": 2.41,
    "gap_percent": 1.62,
    "gap_atr": 0.7,
    "day_change_percent": 2.31,
    "three_day_change_percent": -3.14,
    "three_day_change_atr": -1.35,
    "twenty_day_change_percent": 6.04,
    "trend_percent": 4.44,
    "vwap_distance_percent": 0.52,
    "market_day_change_percent": -0.21,
    "market_trend_percent": 1.8,
}


def test_reasoning_states_the_stored_features():
    assert write_reasoning(Setup.OPENING_VOLUME, FEATURES) == (
        "Broke above its opening-range high of $186.90 after starting the day on 2.4× its usual "
        "volume. It is up 2.3% today, with the market down 0.2%, and trades 0.5% above today’s "
        "average price. The price is up 6.0% over 20 days and 4.4% above its 50-day average. "
        "Breakouts often reverse. The stop at $180.90 is 3.5% below entry, beyond its typical "
        "daily range of 2.3%."
    )


@pytest.mark.parametrize(
    ("setup", "expected_ending"),
    [
        (Setup.PULLBACK, "after a three-day dip of 3.1% within an uptrend."),
        (Setup.GAP_UP, "after starting the day 1.6% above its last close."),
        (Setup.TWENTY_DAY_HIGH, "and is past its 20-day high of $187.10."),
    ],
)
def test_headline_names_the_condition_of_its_setup(setup, expected_ending):
    assert write_headline(setup, FEATURES).endswith(expected_ending)


@pytest.mark.parametrize(
    ("overrides", "expected_caution"),
    [
        ({"gap_atr": -2, "gap_percent": -4.6}, "it opened down 4.6%"),
        ({"three_day_change_atr": 3, "three_day_change_percent": 7}, "it had already gained 7.0%"),
        ({"relative_volume": 0.6}, "early volume was only 0.6× usual"),
        ({"market_trend_percent": -4}, "the market is 4.0% below its 50-day average"),
        ({"atr_percent": 8}, "it swings widely"),
    ],
)
def test_reasoning_names_the_main_risk(overrides, expected_caution):
    assert f"One caution: {expected_caution}" in write_reasoning(Setup.GAP_UP, FEATURES | overrides)


def test_change_that_rounds_to_zero_reads_as_flat():
    reasoning = write_reasoning(Setup.PULLBACK, FEATURES | {"day_change_percent": -0.04})

    assert "It is flat today" in reasoning


def test_reasoning_omits_the_market_when_it_was_not_measured():
    features = {name: value for name, value in FEATURES.items() if not name.startswith("market")}

    assert "market" not in write_reasoning(Setup.PULLBACK, features)


@pytest.mark.parametrize("setup", Setup)
@pytest.mark.parametrize("value", [-999_999.99, 999_999.99])
def test_reasoning_fits_600_characters_with_extreme_values(setup, value):
    assert len(write_reasoning(setup, dict.fromkeys(FEATURES, value))) <= 600
