"""The figures that both the backtest and the walk-forward evaluation report."""

from dataclasses import dataclass
from datetime import date

import numpy as np
import pandas as pd
from scipy import stats
from sklearn.metrics import brier_score_loss, roc_auc_score

from sayso.engine.bars import BoolArray, FloatArray
from sayso.engine.context import MIN_DAILY_BAR_COUNT
from sayso.engine.outcome import HOLDING_SESSION_COUNT
from sayso.training.errors import HistoryError

CALIBRATION_BIN_COUNT = 10
SIMULATION_COUNT = 200

Interval = tuple[float, float]


@dataclass(frozen=True)
class Evaluation:
    """Each table has session_date and net_r, in date order."""

    # Every breakout, selected or not. Also has confidence and base_rate.
    candidates: pd.DataFrame
    proposals: pd.DataFrame
    random_entries: pd.DataFrame

    @property
    def first_date(self) -> date:
        return min(self._list_candidate_dates())

    @property
    def last_date(self) -> date:
        return max(self._list_candidate_dates())

    def _list_candidate_dates(self) -> list[date]:
        return list(self.candidates["session_date"].dt.date)


@dataclass(frozen=True)
class Metrics:
    proposal_count: int
    win_rate: float
    mean_net_r: float
    random_entry_mean_net_r: float
    excess_r: float
    # None with less than two months of proposals.
    excess_r_confidence_interval: Interval | None
    candidate_count: int
    calibration_error: float
    # The range that a perfectly calibrated model shows on as many independent candidates.
    perfect_calibration_error_interval: Interval
    brier_score: float
    base_rate_brier_score: float
    # None when all candidates had the same outcome.
    auc: float | None


def compute_metrics(evaluation: Evaluation) -> Metrics:
    candidates, proposals = evaluation.candidates, evaluation.proposals
    if len(candidates) < CALIBRATION_BIN_COUNT or proposals.empty:
        raise HistoryError(
            f"Too few results to evaluate: candidate_count={len(candidates)}, "
            f"proposal_count={len(proposals)}. A symbol needs {MIN_DAILY_BAR_COUNT} sessions of "
            f"history in one-minute bars before a candidate, and {HOLDING_SESSION_COUNT} sessions "
            "for its outcome."
        )
    confidences = candidates["confidence"].to_numpy()
    wins = (candidates["net_r"] > 0).to_numpy()
    mean_net_r = proposals["net_r"].mean()
    random_mean_net_r = evaluation.random_entries["net_r"].mean()
    return Metrics(
        proposal_count=len(proposals),
        win_rate=_round_figure((proposals["net_r"] > 0).mean()),
        mean_net_r=_round_figure(mean_net_r),
        random_entry_mean_net_r=_round_figure(random_mean_net_r),
        excess_r=_round_figure(mean_net_r - random_mean_net_r),
        excess_r_confidence_interval=compute_excess_r_interval(
            proposals, evaluation.random_entries
        ),
        candidate_count=len(candidates),
        calibration_error=_round_figure(compute_calibration_error(confidences, wins)),
        perfect_calibration_error_interval=_simulate_perfect_calibration(confidences),
        brier_score=_round_figure(brier_score_loss(wins, confidences)),
        base_rate_brier_score=_round_figure(brier_score_loss(wins, candidates["base_rate"])),
        auc=_round_figure(roc_auc_score(wins, confidences)) if 0 < wins.mean() < 1 else None,
    )


def compute_calibration_bins(
    confidences: FloatArray, wins: BoolArray
) -> tuple[FloatArray, FloatArray]:
    """The mean confidence and the win rate of each equal-count bin."""
    # Many candidates share a confidence. Left in date order, they would make each bin a period.
    tie_breakers = np.random.default_rng(0).permutation(len(confidences))
    bins = np.array_split(np.lexsort((tie_breakers, confidences)), CALIBRATION_BIN_COUNT)
    return (
        np.array([confidences[indexes].mean() for indexes in bins]),
        np.array([wins[indexes].mean() for indexes in bins]),
    )


def compute_calibration_error(confidences: FloatArray, wins: BoolArray) -> float:
    mean_confidences, win_rates = compute_calibration_bins(confidences, wins)
    return float(np.abs(mean_confidences - win_rates).mean())


def compute_excess_r_interval(
    proposals: pd.DataFrame, random_entries: pd.DataFrame
) -> Interval | None:
    """The 95% interval of excess R, clustered by month because trades overlap in time.

    It uses Student's t distribution, because a bootstrap of a few months is far too narrow.
    """
    proposal_errors = _compute_monthly_errors(proposals)
    if len(proposal_errors) < 2:
        return None
    errors = proposal_errors.sub(_compute_monthly_errors(random_entries), fill_value=0)
    standard_error = np.sqrt(len(errors)) * errors.std()
    margin = stats.t.ppf(0.975, df=len(errors) - 1) * standard_error
    excess_r = proposals["net_r"].mean() - random_entries["net_r"].mean()
    return _round_figure(excess_r - margin), _round_figure(excess_r + margin)


def _compute_monthly_errors(trades: pd.DataFrame) -> "pd.Series[float]":
    """Each month's contribution to the sampling error of the mean net R."""
    errors: pd.Series[float] = (trades["net_r"] - trades["net_r"].mean()) / len(trades)
    return errors.groupby(trades["session_date"].dt.to_period("M")).sum()


def _simulate_perfect_calibration(confidences: FloatArray) -> Interval:
    draws = np.random.default_rng(0).random((SIMULATION_COUNT, len(confidences)))
    errors = [compute_calibration_error(confidences, draw < confidences) for draw in draws]
    low, high = np.quantile(errors, [0.025, 0.975])
    return _round_figure(low), _round_figure(high)


def _round_figure(value: float) -> float:
    return round(float(value), 5)
