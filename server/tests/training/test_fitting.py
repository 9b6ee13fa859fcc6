import pytest

from sayso.training.dataset import get_feature_table
from sayso.training.fitting import fit_model
from tests.factories.training import create_labelled_breakouts


def fit_confidences(candidates):
    return fit_model(candidates).predict_confidence(get_feature_table(candidates))


def test_model_learns_a_real_effect():
    candidates = create_labelled_breakouts(gap_up_win_rate=0.65, gap_down_win_rate=0.35)

    confidences = fit_confidences(candidates)

    assert confidences[candidates["gap_atr"] > 0].mean() == pytest.approx(0.65, abs=0.05)


def test_confidence_stays_near_one_half_on_noise():
    candidates = create_labelled_breakouts(gap_up_win_rate=0.5, gap_down_win_rate=0.5)

    assert abs(fit_confidences(candidates) - 0.5).mean() < 0.02


def test_same_candidates_give_the_same_model():
    candidates = create_labelled_breakouts(gap_up_win_rate=0.6, gap_down_win_rate=0.4)

    assert fit_model(candidates).version == fit_model(candidates).version
