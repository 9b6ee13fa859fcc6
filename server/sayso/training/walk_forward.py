"""Purged walk-forward evaluation: each quarter is scored by a model fitted on earlier data only."""

from collections.abc import Iterator

import pandas as pd
from tqdm import tqdm

from sayso.engine.selection import select_symbols
from sayso.training.dataset import Dataset, get_candidates, get_feature_table
from sayso.training.errors import HistoryError
from sayso.training.fitting import PURGE_INTERVAL, fit_model
from sayso.training.metrics import Evaluation

MIN_TRAINING_CANDIDATE_COUNT = 500


def split_folds(breakouts: pd.DataFrame) -> Iterator[tuple[pd.DataFrame, pd.DataFrame]]:
    """Pairs of training candidates and the breakouts of the quarter that follows them."""
    candidates = get_candidates(breakouts)
    quarters = _get_quarters(breakouts)
    for quarter in sorted(quarters.unique()):
        training = candidates[candidates["session_date"] < quarter.start_time - PURGE_INTERVAL]
        if len(training) >= MIN_TRAINING_CANDIDATE_COUNT:
            yield training, breakouts[quarters == quarter]


def evaluate_walk_forward(dataset: Dataset) -> Evaluation:
    folds = list(split_folds(dataset.breakouts))
    if not folds:
        raise HistoryError(
            f"Training needs {MIN_TRAINING_CANDIDATE_COUNT} candidates before the last quarter; "
            f"the data has {len(get_candidates(dataset.breakouts))} in all."
        )
    candidates, proposals = [], []
    for training, breakouts in tqdm(folds, desc="Walk-forward", unit="fold", disable=None):
        model = fit_model(training)
        confidences = model.predict_confidence(get_feature_table(breakouts))
        scored = breakouts.assign(confidence=confidences, base_rate=model.base_rate)
        candidates.append(get_candidates(scored))
        proposals.append(select_proposals(scored, model.min_confidence).dropna(subset=["net_r"]))
    tested_quarters = _get_quarters(pd.concat(candidates))
    is_tested = _get_quarters(dataset.random_entries).isin(tested_quarters)
    return Evaluation(
        pd.concat(candidates), pd.concat(proposals), dataset.random_entries[is_tested]
    )


def select_proposals(scored: pd.DataFrame, min_confidence: float) -> pd.DataFrame:
    """Apply the live selection rule to scored breakouts, minute by minute."""
    selected_labels = []
    for _, session in scored[["session_date", "column", "symbol", "confidence"]].groupby(
        "session_date"
    ):
        proposed_symbols: set[str] = set()
        for _, minute in session.groupby("column"):
            confidences = dict(zip(minute["symbol"], minute["confidence"], strict=True))
            symbols = select_symbols(confidences, min_confidence, proposed_symbols)
            proposed_symbols.update(symbols)
            selected_labels += list(minute.index[minute["symbol"].isin(symbols)])
    return scored.loc[selected_labels]


def _get_quarters(table: pd.DataFrame) -> pd.PeriodIndex:
    return pd.PeriodIndex(table["session_date"], freq="Q")
