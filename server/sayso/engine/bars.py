"""Bar containers, and their conversion into the matrices that the engine computes on."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol, SupportsFloat

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]

ONE_MINUTE = timedelta(minutes=1)


class BarLike(Protocol):
    """Any OHLCV record. `starts_at` is time-zone aware."""

    @property
    def starts_at(self) -> datetime: ...
    @property
    def open(self) -> SupportsFloat: ...
    @property
    def high(self) -> SupportsFloat: ...
    @property
    def low(self) -> SupportsFloat: ...
    @property
    def close(self) -> SupportsFloat: ...
    @property
    def volume(self) -> SupportsFloat: ...


BarsBySymbol = Mapping[str, Sequence[BarLike]]


@dataclass(frozen=True)
class BarMatrix:
    """One row per symbol and one column per minute or session. A missing bar is NaN."""

    symbols: tuple[str, ...]
    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray
    volume: FloatArray

    @property
    def column_count(self) -> int:
        return int(self.close.shape[1])

    def map_arrays(self, transform: Callable[[FloatArray], FloatArray]) -> "BarMatrix":
        arrays = (self.open, self.high, self.low, self.close, self.volume)
        return BarMatrix(self.symbols, *(transform(array) for array in arrays))

    def slice_columns(self, start: int, stop: int) -> "BarMatrix":
        return self.map_arrays(lambda array: array[:, start:stop])


@dataclass(frozen=True)
class SessionBars:
    """The completed minutes of one session. Column 0 starts at `opens_at`."""

    opens_at: datetime
    closes_at: datetime
    minutes: BarMatrix

    @property
    def scheduled_minute_count(self) -> int:
        return (self.closes_at - self.opens_at) // ONE_MINUTE

    def get_bar_end(self, column: int) -> datetime:
        return self.opens_at + (column + 1) * ONE_MINUTE


def build_bar_matrix(
    symbols: Sequence[str],
    bars_by_symbol: BarsBySymbol,
    column_count: int,
    get_column: Callable[[datetime], int],
) -> BarMatrix:
    """Put each bar in column `get_column(bar.starts_at)`, dropping those out of range."""
    values = np.full((5, len(symbols), column_count), np.nan)
    for row, symbol in enumerate(symbols):
        for bar in bars_by_symbol.get(symbol, ()):
            column = get_column(bar.starts_at)
            if 0 <= column < column_count:
                fields = (bar.open, bar.high, bar.low, bar.close, bar.volume)
                values[:, row, column] = [float(field) for field in fields]
    return BarMatrix(tuple(symbols), *values)


def build_session_bars(
    symbols: Sequence[str],
    minute_bars: BarsBySymbol,
    *,
    opens_at: datetime,
    closes_at: datetime,
    now: datetime,
) -> SessionBars:
    """Keep the regular-hours bars that are complete at `now`."""
    completed_count = max((min(now, closes_at) - opens_at) // ONE_MINUTE, 0)
    minutes = build_bar_matrix(
        symbols, minute_bars, completed_count, lambda start: (start - opens_at) // ONE_MINUTE
    )
    return SessionBars(opens_at, closes_at, minutes)
