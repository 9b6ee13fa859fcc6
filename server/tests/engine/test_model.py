import numpy as np
import pytest

from sayso.engine import load_model
from sayso.engine.model import save_model
from sayso.engine.scan import scan_whole_session
from tests.factories.engine import create_breakout_session, create_context, create_permissive_model


def create_candidate(breakout_price=100.3):
    session = create_breakout_session(breakout_price=breakout_price)
    return scan_whole_session(session, create_context(), create_permissive_model())[0]


def score_features(model, features):
    table = {name: np.array([features.get(name, np.nan)]) for name in model.booster.feature_name()}
    return model.predict_confidence(table)[0]


def test_stored_features_reproduce_the_confidence():
    candidate = create_candidate()

    assert score_features(load_model(), candidate.features) == candidate.confidence


def test_contributions_account_for_the_difference_between_two_confidences():
    near, extended = create_candidate(100.21), create_candidate(101.1)

    near_total, extended_total = (
        sum(load_model().compute_contributions(candidate.features).values())
        for candidate in (near, extended)
    )

    difference = near.confidence - extended.confidence
    assert abs(difference) > 0.005
    assert near_total - extended_total == pytest.approx(difference, abs=0.0002)


def test_saved_model_scores_the_same_after_loading(tmp_path):
    candidate = create_candidate()

    save_model(load_model(), tmp_path, training={})

    assert score_features(load_model(tmp_path), candidate.features) == candidate.confidence


@pytest.mark.parametrize(
    ("name", "direction"),
    [("trend_atr", 1), ("three_day_change_atr", -1), ("vwap_distance_atr", -1)],
)
def test_input_acts_in_the_direction_that_its_factor_label_states(name, direction):
    features = create_candidate().features

    confidences = [
        score_features(load_model(), features | {name: direction * value})
        for value in np.linspace(-5, 5, 201)
    ]

    assert confidences == sorted(confidences)
