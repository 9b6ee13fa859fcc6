"""Recorded one-minute bars, as the sessions and daily contexts that the engine takes."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property

import numpy as np
from tqdm import tqdm

from sayso.engine.arrays import compute_row_maximum, get_first_present
from sayso.engine.bars import ONE_MINUTE, BarMatrix, BoolArray, FloatArray, SessionBars
from sayso.engine.context import (
    REGULAR_OPEN,
    DailyContext,
    compute_daily_context,
    compute_opening_volume,
)
from sayso.engine.outcome import has_usable_prices
from sayso.engine.quality import drop_invalid_bars

FULL_SESSION_MINUTES = 390
HALF_SESSION_MINUTES = 210
BAR_FIELDS = ["open", "high", "low", "close", "volume"]


@dataclass(frozen=True)
class MarketHistory:
    """Sessions side by side, FULL_SESSION_MINUTES columns each, whatever their length."""

    session_dates: tuple[date, ...]
    minutes: BarMatrix

    def get_session(self, index: int) -> SessionBars:
        start = index * FULL_SESSION_MINUTES
        minutes = self.minutes.slice_columns(start, start + FULL_SESSION_MINUTES)
        # The files carry no calendar. The column after a half day may hold its closing auction.
        is_half_day = np.isnan(minutes.close[:, HALF_SESSION_MINUTES + 1 :]).all()
        minute_count = HALF_SESSION_MINUTES if is_half_day else FULL_SESSION_MINUTES
        opens_at = datetime.combine(self.session_dates[index], REGULAR_OPEN)
        closes_at = opens_at + minute_count * ONE_MINUTE
        return SessionBars(opens_at, closes_at, minutes.slice_columns(0, minute_count))

    def get_context(self, index: int) -> DailyContext:
        daily = self._daily_bars.slice_columns(0, index)
        return compute_daily_context(daily, self._opening_volumes[:, :index])

    def iterate_session_indexes(self, description: str, start: date = date.min) -> Iterator[int]:
        indexes = [index for index, day in enumerate(self.session_dates) if day >= start]
        yield from tqdm(indexes, desc=description, unit="session", disable=None)

    @cached_property
    def has_usable_bar(self) -> BoolArray:
        return has_usable_prices(self.minutes.open, self.minutes.low, self.minutes.close)

    @cached_property
    def _sessions(self) -> list[BarMatrix]:
        return [self.get_session(index).minutes for index in range(len(self.session_dates))]

    @cached_property
    def _daily_bars(self) -> BarMatrix:
        values = np.stack([_aggregate_session(minutes) for minutes in self._sessions], axis=2)
        return BarMatrix(self.minutes.symbols, *values)

    @cached_property
    def _opening_volumes(self) -> FloatArray:
        return np.column_stack([compute_opening_volume(minutes) for minutes in self._sessions])


def _aggregate_session(minutes: BarMatrix) -> FloatArray:
    """The daily bar of each symbol, as rows in the order of BAR_FIELDS."""
    bars = drop_invalid_bars(minutes)
    return np.stack(
        [
            get_first_present(bars.open),
            compute_row_maximum(bars.high),
            -compute_row_maximum(-bars.low),
            get_first_present(bars.close[:, ::-1]),
            np.nansum(bars.volume, axis=1),
        ]
    )
