"""Rules that keep bad market data from becoming a proposal."""

import numpy as np

from sayso.engine.arrays import count_in_window, get_previous_present
from sayso.engine.bars import BarMatrix, BoolArray, FloatArray

# The smallest common split, 4 for 3, changes the price by a factor of 1.33.
MAX_OVERNIGHT_PRICE_FACTOR = 1.3
MAX_DAILY_WICK_FACTOR = 1.5
# Ten times the usual first 15 minutes is about a whole day's volume in one bar.
MAX_BAR_TO_OPENING_VOLUME_RATIO = 10
MAX_MINUTE_MOVE_ATR = 0.6
STABILITY_WINDOW_MINUTES = 10
# The shortest trading halt lasts five minutes.
MAX_MISSING_MINUTES = 4


def drop_invalid_bars(bars: BarMatrix, max_volume: FloatArray | float = np.inf) -> BarMatrix:
    """Mark as missing each bar with inconsistent prices, or a volume outside (0, max_volume)."""
    is_valid = (
        (bars.low > 0)
        & (bars.low <= bars.open)
        & (bars.low <= bars.close)
        & (bars.high >= bars.open)
        & (bars.high >= bars.close)
        & np.isfinite(bars.high)
        & (bars.volume > 0)
        & (bars.volume < max_volume)
    )
    return bars.map_arrays(lambda array: np.where(is_valid, array, np.nan))


def drop_daily_spikes(daily: BarMatrix) -> BarMatrix:
    """Mark as missing each day whose high or low is a bad print, which would inflate the ATR."""
    has_high_spike = daily.high > np.maximum(daily.open, daily.close) * MAX_DAILY_WICK_FACTOR
    has_low_spike = daily.low < np.minimum(daily.open, daily.close) / MAX_DAILY_WICK_FACTOR
    return daily.map_arrays(lambda array: np.where(has_high_spike | has_low_spike, np.nan, array))


def is_split_sized_gap(open_price: FloatArray, previous_close: FloatArray) -> BoolArray:
    factor = open_price / previous_close
    return (factor > MAX_OVERNIGHT_PRICE_FACTOR) | (factor < 1 / MAX_OVERNIGHT_PRICE_FACTOR)


def find_price_spikes(close: FloatArray, atr: FloatArray) -> BoolArray:
    move: FloatArray = np.abs(close - get_previous_present(close))
    return move > MAX_MINUTE_MOVE_ATR * atr[:, None]


def find_stable_minutes(close: FloatArray, is_spike: BoolArray) -> BoolArray:
    """Minutes with no recent spike, halt or feed outage."""
    missing_count = count_in_window(np.isnan(close), STABILITY_WINDOW_MINUTES)
    spike_count = count_in_window(is_spike, STABILITY_WINDOW_MINUTES)
    return (missing_count <= MAX_MISSING_MINUTES) & (spike_count < 1)
