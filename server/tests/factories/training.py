"""Recorded bars and labelled breakouts for the training and backtest tests."""

from functools import cache

import numpy as np
import pandas as pd

from sayso.engine.bars import ONE_MINUTE, BarMatrix
from sayso.market_data.types import Bar
from sayso.training.bar_files import write_bars
from sayso.training.fitting import MONOTONE_CONSTRAINTS
from sayso.training.history import FULL_SESSION_MINUTES, MarketHistory


def list_session_dates(session_count):
    return tuple(pd.bdate_range("2027-01-04", periods=session_count).date)


@cache
def create_random_walk_history(symbol_count=8, session_count=60, seed=0):
    """Driftless prices with varying daily volume. One minute in 20 is missing."""
    generator = np.random.default_rng(seed)
    shape = (symbol_count, session_count * FULL_SESSION_MINUTES)
    log_returns = generator.normal(0, 0.0008, shape)
    closes = 100 * np.exp(np.cumsum(log_returns, axis=1))
    opens = closes / np.exp(log_returns)
    daily_volumes = generator.lognormal(8, 0.6, (symbol_count, session_count))
    volumes = np.ceil(np.repeat(daily_volumes, FULL_SESSION_MINUTES, axis=1))
    highs, lows = np.maximum(opens, closes), np.minimum(opens, closes)
    values = np.round([opens, highs, lows, closes, volumes], 2)
    values[:, generator.random(shape) < 0.05] = np.nan
    symbols = (*(f"S{index:02}" for index in range(symbol_count - 1)), "SPY")
    return MarketHistory(list_session_dates(session_count), BarMatrix(symbols, *values))


def list_minute_bars(history, symbol):
    row = history.minutes.symbols.index(symbol)
    bars = []
    for index in range(len(history.session_dates)):
        session = history.get_session(index)
        minutes = session.minutes
        arrays = (minutes.open, minutes.high, minutes.low, minutes.close, minutes.volume)
        for column in np.flatnonzero(np.isfinite(minutes.close[row])).tolist():
            values = (float(array[row, column]) for array in arrays)
            bars.append(Bar(session.opens_at + column * ONE_MINUTE, *values))
    return bars


def write_history(history, output_directory):
    for symbol in history.minutes.symbols:
        write_bars(output_directory / f"{symbol}.parquet", list_minute_bars(history, symbol))


def create_labelled_breakouts(*, gap_up_win_rate, gap_down_win_rate, session_count=260):
    """Ten breakouts a session whose features are noise, except for the sign of gap_atr."""
    generator = np.random.default_rng(0)
    dates = pd.to_datetime(list(list_session_dates(session_count)))
    row_count = 10 * session_count
    features = {name: generator.normal(size=row_count) for name in MONOTONE_CONSTRAINTS}
    win_rates = np.where(features["gap_atr"] > 0, gap_up_win_rate, gap_down_win_rate)
    return pd.DataFrame(
        {
            "session_date": dates.repeat(10),
            "symbol": [f"S{index % 10}" for index in range(row_count)],
            "column": 30,
            **features,
            "net_r": np.where(generator.random(row_count) < win_rates, 1.0, -1.0),
        }
    )
