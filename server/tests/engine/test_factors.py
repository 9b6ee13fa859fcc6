from sayso.engine import Factor
from sayso.engine.factors import FACTOR_LABELS, describe_factors
from sayso.training.fitting import MONOTONE_CONSTRAINTS

FEATURES = {"relative_volume": 2.4, "trend_atr": 0.5, "trend_percent": 1.2}


def test_factors_are_ordered_by_the_size_of_their_effect():
    factors = describe_factors(FEATURES, {"relative_volume": 0.004, "trend_atr": -0.012})

    assert factors == (
        Factor(
            "trend_atr",
            "Weak trend: 1.2% above its 50-day average",
            "Lowered confidence by 1.2 points",
            -0.012,
        ),
        Factor(
            "relative_volume",
            "Opening volume is 2.4× usual",
            "Raised confidence by 0.4 points",
            0.004,
        ),
    )


def test_feature_without_a_visible_effect_is_not_listed():
    assert describe_factors(FEATURES, {"relative_volume": 0.0004}) == ()


def test_unmeasured_feature_is_not_listed():
    assert describe_factors(FEATURES, {"market_trend_percent": 0.01}) == ()


def test_every_model_input_has_a_label():
    assert FACTOR_LABELS.keys() == MONOTONE_CONSTRAINTS.keys()
