"""Bars with their direction randomised: any skill measured on them is an artefact."""

import numpy as np

from sayso.engine.arrays import get_first_present, get_previous_present
from sayso.engine.bars import BarMatrix
from sayso.engine.quality import drop_invalid_bars
from sayso.training.history import MarketHistory


def randomize_direction(history: MarketHistory, seed: int) -> MarketHistory:
    """Mirror each minute around the previous close with probability 0.5.

    Volume, volatility and missing bars stay. All symbols share each minute's sign, so their
    correlation stays too, and with it the sampling noise of the real evaluation.
    """
    bars = drop_invalid_bars(history.minutes)
    signs = np.random.default_rng(seed).choice([-1.0, 1.0], size=bars.column_count)
    previous_close = get_previous_present(bars.close)
    log_returns = signs * np.log(bars.close / previous_close)
    close = get_first_present(bars.close)[:, None] * np.exp(np.nancumsum(log_returns, axis=1))
    close[np.isnan(bars.close)] = np.nan
    open_price, from_high, from_low = (
        close * (prices / bars.close) ** signs for prices in (bars.open, bars.high, bars.low)
    )
    high, low = np.maximum(from_high, from_low), np.minimum(from_high, from_low)
    minutes = BarMatrix(bars.symbols, open_price, high, low, close, bars.volume)
    return MarketHistory(history.session_dates, minutes)
