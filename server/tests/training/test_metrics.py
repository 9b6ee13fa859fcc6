import numpy as np
import pandas as pd
import pytest

from sayso.training.errors import HistoryError
from sayso.training.metrics import (
    Evaluation,
    compute_calibration_error,
    compute_excess_r_interval,
    compute_metrics,
)


def create_trades(*monthly_results):
    records = [
        (pd.Timestamp(2027, month, 15), float(net_r))
        for month, results in enumerate(monthly_results, start=1)
        for net_r in results
    ]
    return pd.DataFrame(records, columns=["session_date", "net_r"])


def create_evaluation(proposals):
    candidates = create_trades([1] * 6, [-1] * 4).assign(confidence=0.6, base_rate=0.5)
    return Evaluation(candidates, proposals, random_entries=create_trades([0.1], [0.3]))


def test_excess_r_is_the_lead_over_random_entries():
    metrics = compute_metrics(create_evaluation(create_trades([2, -1], [2, -1])))

    assert (metrics.win_rate, metrics.mean_net_r, metrics.excess_r) == (0.5, 0.5, 0.3)


def test_brier_scores_cover_all_candidates():
    metrics = compute_metrics(create_evaluation(create_trades([1])))

    assert (metrics.brier_score, metrics.base_rate_brier_score) == (0.24, 0.25)


def test_evaluation_without_proposals_is_refused():
    with pytest.raises(HistoryError, match="proposal_count=0"):
        compute_metrics(create_evaluation(create_trades()))


def test_calibration_errors_of_opposite_sign_do_not_cancel():
    confidences = np.repeat([0.1, 0.2, 0.3, 0.44, 0.46, 0.54, 0.56, 0.7, 0.8, 0.9], 2)
    wins = np.tile([True, False], 10)

    assert compute_calibration_error(confidences, wins) == pytest.approx(0.2)


def test_equal_confidences_are_not_binned_by_date():
    confidences = np.full(10_000, 0.5)
    wins = np.repeat([True, False], 5_000)

    assert compute_calibration_error(confidences, wins) < 0.03


@pytest.mark.parametrize("trade_count", [1, 500])
def test_interval_depends_on_the_number_of_months_not_of_trades(trade_count):
    proposals = create_trades([1] * trade_count, [0] * trade_count, [-1] * trade_count)

    interval = compute_excess_r_interval(proposals, create_trades([0], [0], [0]))

    # The t quantile for 2 degrees of freedom, 4.303, divided by the square root of 3.
    assert interval == (-2.48414, 2.48414)


def test_market_move_shared_with_random_entries_does_not_widen_the_interval():
    assert compute_excess_r_interval(create_trades([3], [-1]), create_trades([2], [-2])) == (1, 1)


def test_single_month_has_no_interval():
    assert compute_excess_r_interval(create_trades([1, 2]), create_trades([0])) is None
