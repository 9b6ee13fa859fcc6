"""Causal features of a symbol at a minute. Training, backtest and live scan all use these."""

import numpy as np

from sayso.engine.arrays import (
    compute_percent_change,
    count_in_window,
    divide_or_nan,
    get_previous_present,
)
from sayso.engine.bars import FloatArray, IntArray
from sayso.engine.quality import STABILITY_WINDOW_MINUTES, find_price_spikes
from sayso.engine.setups import SetupAnalysis
from sayso.engine.universe import MARKET_SYMBOL

STOP_DISTANCE_ATR = 1.5
RECENT_VOLUME_MINUTES = 3
BASELINE_VOLUME_MINUTES = 10
FEATURE_DECIMALS = 4

FeatureTable = dict[str, FloatArray]


def compute_stop_price(entry_price: FloatArray, atr: FloatArray) -> FloatArray:
    return np.round(entry_price - STOP_DISTANCE_ATR * atr, 2)


def compute_features(analysis: SetupAnalysis, rows: IntArray, columns: IntArray) -> FeatureTable:
    """Each feature at the points (rows[i], columns[i]). NaN means it cannot be measured."""
    context = analysis.context
    price = np.round(analysis.valid_bars.close[rows, columns], 2)
    atr, previous_close = context.atr[rows], context.previous_close[rows]
    stop_price = compute_stop_price(price, atr)
    market = _compute_market_features(analysis, columns)
    features = {
        "entry_price": price,
        "stop_price": stop_price,
        "stop_distance_percent": -compute_percent_change(stop_price, price),
        "opening_high": analysis.opening_high[rows],
        "twenty_day_high": context.twenty_day_high[rows],
        "atr": atr,
        "atr_percent": 100 * atr / previous_close,
        "relative_volume": analysis.relative_volume[rows],
        "breakout_volume": _compute_breakout_volume(analysis, rows, columns),
        **market,
    }
    # Users read a move in percent. The model reads it in ATRs, which compare across symbols.
    moves = {
        "gap": (analysis.open_price[rows], previous_close),
        "day_change": (price, previous_close),
        "three_day_change": (previous_close, context.close_before_three_days[rows]),
        "twenty_day_change": (price, context.close_before_twenty_days[rows]),
        "trend": (price, context.fifty_day_mean[rows]),
        "vwap_distance": (price, _compute_vwap(analysis, rows, columns)),
    }
    for name, (value, reference) in moves.items():
        features[f"{name}_percent"] = compute_percent_change(value, reference)
        features[f"{name}_atr"] = (value - reference) / atr
    features["relative_strength_percent"] = (
        features["day_change_percent"] - market["market_day_change_percent"]
    )
    # Rounding before scoring means that the stored features reproduce the stored confidence.
    return {name: np.round(values, FEATURE_DECIMALS) for name, values in features.items()}


def _sum_through(values: FloatArray, columns: IntArray) -> FloatArray:
    return np.nancumsum(values, axis=1)[np.arange(len(values)), columns]


def _compute_vwap(analysis: SetupAnalysis, rows: IntArray, columns: IntArray) -> FloatArray:
    bars = analysis.valid_bars
    typical_price = (bars.high[rows] + bars.low[rows] + bars.close[rows]) / 3
    volume = bars.volume[rows]
    return _sum_through(typical_price * volume, columns) / _sum_through(volume, columns)


def _compute_breakout_volume(
    analysis: SetupAnalysis, rows: IntArray, columns: IntArray
) -> FloatArray:
    """Volume per minute in the latest minutes, as a multiple of the minutes before them."""
    offsets = np.arange(RECENT_VOLUME_MINUTES + BASELINE_VOLUME_MINUTES)
    volume = np.nan_to_num(analysis.valid_bars.volume[rows[:, None], columns[:, None] - offsets])
    recent, baseline = np.hsplit(volume, [RECENT_VOLUME_MINUTES])
    return divide_or_nan(recent.mean(axis=1), baseline.mean(axis=1))


def _compute_market_features(analysis: SetupAnalysis, columns: IntArray) -> FeatureTable:
    context = analysis.context
    references = {
        "market_day_change_percent": context.previous_close,
        "market_recent_change_percent": context.close_before_three_days,
        "market_trend_percent": context.fifty_day_mean,
    }
    if MARKET_SYMBOL not in context.symbols:
        return {name: np.full(len(columns), np.nan) for name in references}
    row = context.symbols.index(MARKET_SYMBOL)
    close = analysis.valid_bars.close[row : row + 1]
    price = np.where(np.isnan(close), get_previous_present(close), close)[0, columns]
    is_spike = find_price_spikes(close, context.atr[row : row + 1])
    price[count_in_window(is_spike, STABILITY_WINDOW_MINUTES)[0, columns] > 0] = np.nan
    return {name: compute_percent_change(price, values[row]) for name, values in references.items()}
