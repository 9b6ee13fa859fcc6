"""Labelled breakouts and the random-entry baseline, as tables."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np
import pandas as pd

from sayso.engine.features import FeatureTable, compute_features
from sayso.engine.setups import SetupAnalysis, analyze_setups
from sayso.training.history import MarketHistory
from sayso.training.trades import simulate_random_entries, simulate_trade


@dataclass(frozen=True)
class Dataset:
    # One row for each minute at which a breakout could be proposed: session_date, symbol,
    # column, the features, and net_r (NaN where the data ends before the outcome).
    breakouts: pd.DataFrame
    # session_date and net_r.
    random_entries: pd.DataFrame


def build_dataset(history: MarketHistory, start: date = date.min) -> Dataset:
    datasets = []
    for index in history.iterate_session_indexes("Labelling", start):
        analysis = analyze_setups(history.get_session(index), history.get_context(index))
        breakouts = _label_breakouts(history, index, analysis)
        datasets.append(Dataset(breakouts, simulate_random_entries(history, index, analysis)))
    return merge_datasets(datasets)


def merge_datasets(datasets: Sequence[Dataset]) -> Dataset:
    breakouts = pd.concat([dataset.breakouts for dataset in datasets])
    return Dataset(
        breakouts.sort_values(["session_date", "column", "symbol"], ignore_index=True),
        pd.concat([dataset.random_entries for dataset in datasets], ignore_index=True),
    )


def get_candidates(breakouts: pd.DataFrame) -> pd.DataFrame:
    """The first minute of each breakout with a known outcome. Later minutes nearly repeat it."""
    return breakouts.drop_duplicates(["session_date", "symbol"]).dropna(subset=["net_r"])


def get_feature_table(breakouts: pd.DataFrame) -> FeatureTable:
    return {str(name): values.to_numpy() for name, values in breakouts.select_dtypes(float).items()}


def _label_breakouts(
    history: MarketHistory, session_index: int, analysis: SetupAnalysis
) -> pd.DataFrame:
    rows, columns = analysis.find_breakouts()
    features = compute_features(analysis, rows, columns)
    net_r = [
        simulate_trade(history, row, session_index, column, stop_price)
        for row, column, stop_price in zip(rows, columns, features["stop_price"], strict=True)
    ]
    return pd.DataFrame(
        {
            "session_date": pd.Timestamp(history.session_dates[session_index]),
            "symbol": np.array(history.minutes.symbols)[rows],
            "column": columns,
            **features,
            "net_r": np.array(net_r),
        }
    )
