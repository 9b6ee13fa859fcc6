import pandas as pd
import pytest

from sayso.engine import load_model
from sayso.training.backtest import backtest_model
from sayso.training.dataset import Dataset, build_dataset, get_feature_table
from sayso.training.errors import HistoryError
from sayso.training.walk_forward import evaluate_walk_forward, select_proposals, split_folds
from tests.factories.training import create_labelled_breakouts, create_random_walk_history


@pytest.fixture
def breakouts():
    return create_labelled_breakouts(gap_up_win_rate=0.7, gap_down_win_rate=0.3, session_count=190)


def evaluate_breakouts(breakouts):
    return evaluate_walk_forward(Dataset(breakouts, breakouts[["session_date", "net_r"]]))


def test_training_ends_two_weeks_before_each_test_quarter(breakouts):
    boundaries = [
        (f"{training['session_date'].max():%m-%d}", f"{test['session_date'].min():%m-%d}")
        for training, test in split_folds(breakouts)
    ]

    assert boundaries == [("03-17", "04-01"), ("06-16", "07-01")]


def test_outcomes_of_a_quarter_do_not_affect_its_confidences(breakouts):
    is_last_quarter = breakouts["session_date"] >= "2027-07-01"
    inverted = breakouts.assign(net_r=breakouts["net_r"].mask(is_last_quarter, -breakouts["net_r"]))

    pd.testing.assert_series_equal(
        evaluate_breakouts(inverted).candidates["confidence"],
        evaluate_breakouts(breakouts).candidates["confidence"],
    )


def test_random_entries_cover_only_the_tested_quarters(breakouts):
    random_entries = evaluate_breakouts(breakouts).random_entries

    assert random_entries["session_date"].min() == pd.Timestamp("2027-04-01")


def test_too_few_candidates_are_refused(breakouts):
    with pytest.raises(HistoryError, match="the data has 400 in all"):
        evaluate_breakouts(breakouts.head(400))


def test_selection_on_the_table_matches_the_engine_scan():
    history, model = create_random_walk_history(), load_model()
    breakouts = build_dataset(history).breakouts
    scored = breakouts.assign(confidence=model.predict_confidence(get_feature_table(breakouts)))
    expected = backtest_model(history, model).proposals["net_r"]

    selected = select_proposals(scored, model.min_confidence)["net_r"].dropna()

    assert len(expected) >= 10
    assert sorted(selected) == sorted(expected)
