"""Simulated trades on recorded bars, under the engine's outcome rule."""

import math

import numpy as np
import pandas as pd

from sayso.engine.bars import ONE_MINUTE, FloatArray
from sayso.engine.context import OPENING_RANGE_MINUTES
from sayso.engine.features import compute_stop_price
from sayso.engine.outcome import (
    APPROVAL_DELAY,
    HOLDING_SESSION_COUNT,
    compute_net_r,
    find_stop_fill,
)
from sayso.engine.quality import is_split_sized_gap
from sayso.engine.setups import SetupAnalysis
from sayso.training.history import FULL_SESSION_MINUTES, MarketHistory

RANDOM_ENTRY_INTERVAL_MINUTES = 45
SPLIT_FACTOR_TOLERANCE = 0.04


def simulate_trade(
    history: MarketHistory, row: int, session_index: int, column: int, stop_price: float
) -> float:
    """Net R of a proposal made at the close of bar `column`; NaN if the data cannot tell.

    A holding period with a missing session is dropped even if the stop was hit first. Keeping
    only the stopped trades of such periods would bias the result.
    """
    start = session_index * FULL_SESSION_MINUTES
    period = slice(start, start + HOLDING_SESSION_COUNT * FULL_SESSION_MINUTES)
    bars = history.minutes
    opens, lows, closes = bars.open[row, period], bars.low[row, period], bars.close[row, period]
    has_bar = history.has_usable_bar[row, period].copy()
    if has_bar.reshape(-1, FULL_SESSION_MINUTES).any(axis=1).sum() < HOLDING_SESSION_COUNT:
        return math.nan

    stop_distance = float(np.round(closes[column], 2)) - stop_price
    has_bar[: column + 1 + APPROVAL_DELAY // ONE_MINUTE] = False
    opens, lows, closes = opens[has_bar], lows[has_bar], closes[has_bar]
    exit_index, exit_price = find_stop_fill(opens, lows, stop_price) or (len(opens) - 1, closes[-1])
    if _has_unadjusted_split(opens[1 : exit_index + 1], closes[:exit_index]):
        return math.nan
    return compute_net_r(float(opens[0]), float(exit_price), stop_distance)


def simulate_random_entries(
    history: MarketHistory, session_index: int, analysis: SetupAnalysis
) -> pd.DataFrame:
    """The baseline: every tradable symbol bought at evenly spaced minutes, with the same exits.

    A fixed grid estimates the mean of uniformly random entries without depending on a seed.
    """
    is_entry = np.zeros_like(analysis.is_tradable)
    is_entry[:, OPENING_RANGE_MINUTES::RANDOM_ENTRY_INTERVAL_MINUTES] = True
    rows, columns = np.nonzero(is_entry & analysis.is_tradable)
    entry_prices = np.round(analysis.valid_bars.close[rows, columns], 2)
    stop_prices = compute_stop_price(entry_prices, analysis.context.atr[rows])
    net_r = [
        simulate_trade(history, int(row), session_index, int(column), stop_price)
        for row, column, stop_price in zip(rows, columns, stop_prices, strict=True)
    ]
    session_date = pd.Timestamp(history.session_dates[session_index])
    return pd.DataFrame({"session_date": session_date, "net_r": np.array(net_r)}).dropna()


def _has_unadjusted_split(opens: FloatArray, previous_closes: FloatArray) -> bool:
    """True for a jump by a whole factor. Other large gaps are real results, and they count."""
    ratios = (opens / previous_closes)[is_split_sized_gap(opens, previous_closes)]
    factors = [max(ratio, 1 / ratio) for ratio in ratios]
    return any(abs(factor / round(factor) - 1) < SPLIT_FACTOR_TOLERANCE for factor in factors)
