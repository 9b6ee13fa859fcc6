"""What is known about each symbol before the open. It is computed once a day."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time

import numpy as np

from sayso.core.clock import NEW_YORK, get_new_york_date
from sayso.engine.arrays import (
    compute_row_maximum,
    compute_row_mean,
    compute_row_median,
    get_first_present,
    get_previous_present,
)
from sayso.engine.bars import (
    ONE_MINUTE,
    BarMatrix,
    BarsBySymbol,
    BoolArray,
    FloatArray,
    build_bar_matrix,
    build_session_bars,
)
from sayso.engine.quality import drop_daily_spikes, drop_invalid_bars, is_split_sized_gap

DAILY_HISTORY_SESSION_COUNT = 50
OPENING_HISTORY_SESSION_COUNT = 10
OPENING_RANGE_MINUTES = 15
REGULAR_OPEN = time(9, 30, tzinfo=NEW_YORK)

ATR_SESSION_COUNT = 14
MONTH_SESSION_COUNT = 20
PULLBACK_SESSION_COUNT = 3
MIN_DAILY_BAR_COUNT = 40
MIN_OPENING_SESSION_COUNT = 5
MIN_OPENING_BAR_COUNT = 8
# Below this, a stop rounded to the cent is no longer at its intended distance.
MIN_ATR = 0.05
MAX_ATR_TO_PRICE_RATIO = 0.15


@dataclass(frozen=True)
class DailyContext:
    """Each array has one value per symbol."""

    symbols: tuple[str, ...]
    # The history is long enough, and its ATR gives a usable stop.
    has_enough_history: BoolArray
    atr: FloatArray
    previous_close: FloatArray
    close_before_three_days: FloatArray
    close_before_twenty_days: FloatArray
    twenty_day_high: FloatArray
    fifty_day_mean: FloatArray
    has_three_lower_closes: BoolArray
    usual_opening_volume: FloatArray


def compute_opening_volume(minutes: BarMatrix) -> FloatArray:
    """The volume of the opening range; NaN where too few of its bars exist."""
    volume = drop_invalid_bars(minutes.slice_columns(0, OPENING_RANGE_MINUTES)).volume
    has_enough_bars = np.isfinite(volume).sum(axis=1) >= MIN_OPENING_BAR_COUNT
    return np.where(has_enough_bars, np.nansum(volume, axis=1), np.nan)


def compute_daily_context(daily: BarMatrix, opening_volumes: FloatArray) -> DailyContext:
    """Both inputs have one column per session, and end with the previous session."""
    daily = daily.map_arrays(lambda array: _take_last_columns(array, DAILY_HISTORY_SESSION_COUNT))
    daily = _drop_bars_before_split(drop_daily_spikes(drop_invalid_bars(daily)))
    opening_volumes = _take_last_columns(opening_volumes, OPENING_HISTORY_SESSION_COUNT)
    recent_closes = daily.close[:, -PULLBACK_SESSION_COUNT - 1 :]
    atr = _compute_atr(daily)
    return DailyContext(
        symbols=daily.symbols,
        has_enough_history=(
            (np.isfinite(daily.close).sum(axis=1) >= MIN_DAILY_BAR_COUNT)
            & np.isfinite(recent_closes).all(axis=1)
            & (np.isfinite(opening_volumes).sum(axis=1) >= MIN_OPENING_SESSION_COUNT)
            & (atr >= MIN_ATR)
            & (atr <= MAX_ATR_TO_PRICE_RATIO * recent_closes[:, -1])
        ),
        atr=atr,
        previous_close=recent_closes[:, -1],
        close_before_three_days=recent_closes[:, 0],
        close_before_twenty_days=get_first_present(daily.close[:, -MONTH_SESSION_COUNT:]),
        twenty_day_high=compute_row_maximum(daily.high[:, -MONTH_SESSION_COUNT:]),
        fifty_day_mean=compute_row_mean(daily.close),
        has_three_lower_closes=np.all(np.diff(recent_closes, axis=1) < 0, axis=1),
        usual_opening_volume=compute_row_median(opening_volumes),
    )


def build_daily_context(
    symbols: Sequence[str],
    previous_session_dates: Sequence[date],
    daily_bars: BarsBySymbol,
    opening_bars: BarsBySymbol,
) -> DailyContext:
    """Build today's context from a provider's split-adjusted bars.

    `previous_session_dates` are the DAILY_HISTORY_SESSION_COUNT sessions before today, oldest
    first, and `daily_bars` covers them. `opening_bars` has the one-minute bars of the first
    OPENING_RANGE_MINUTES of the last OPENING_HISTORY_SESSION_COUNT. Other bars are ignored.
    """
    columns = {session_date: index for index, session_date in enumerate(previous_session_dates)}
    daily = build_bar_matrix(
        symbols, daily_bars, len(columns), lambda start: columns.get(get_new_york_date(start), -1)
    )
    opening_dates = previous_session_dates[-OPENING_HISTORY_SESSION_COUNT:]
    opening_volumes = np.empty((len(symbols), len(opening_dates)))
    for column, session_date in enumerate(opening_dates):
        opens_at = datetime.combine(session_date, REGULAR_OPEN)
        range_end = opens_at + OPENING_RANGE_MINUTES * ONE_MINUTE
        opening_range = build_session_bars(
            symbols, opening_bars, opens_at=opens_at, closes_at=range_end, now=range_end
        )
        opening_volumes[:, column] = compute_opening_volume(opening_range.minutes)
    return compute_daily_context(daily, opening_volumes)


def _take_last_columns(values: FloatArray, column_count: int) -> FloatArray:
    padding = np.full((len(values), max(column_count - values.shape[1], 0)), np.nan)
    return np.hstack([padding, values[:, -column_count:]])


def _drop_bars_before_split(daily: BarMatrix) -> BarMatrix:
    """Prices from before a possible unadjusted split are not comparable with today's."""
    is_split = is_split_sized_gap(daily.open, get_previous_present(daily.close))
    split_counts = np.cumsum(is_split, axis=1)
    is_comparable = split_counts == split_counts[:, -1:]
    return daily.map_arrays(lambda array: np.where(is_comparable, array, np.nan))


def _compute_atr(daily: BarMatrix) -> FloatArray:
    high, low = daily.high[:, -ATR_SESSION_COUNT:], daily.low[:, -ATR_SESSION_COUNT:]
    previous_close = daily.close[:, -ATR_SESSION_COUNT - 1 : -1]
    return compute_row_mean(np.maximum(high, previous_close) - np.minimum(low, previous_close))
