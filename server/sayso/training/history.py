"""Recorded one-minute bars, read from a directory with one Parquet file per symbol."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from pathlib import Path

import numpy as np
import pandas as pd
from tqdm import tqdm

from sayso.core.clock import NEW_YORK
from sayso.engine.arrays import compute_row_maximum, get_first_present
from sayso.engine.bars import ONE_MINUTE, BarMatrix, FloatArray, SessionBars
from sayso.engine.context import (
    REGULAR_OPEN,
    DailyContext,
    compute_daily_context,
    compute_opening_volume,
)
from sayso.engine.quality import drop_invalid_bars
from sayso.training.errors import HistoryError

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
    def _sessions(self) -> list[BarMatrix]:
        return [self.get_session(index).minutes for index in range(len(self.session_dates))]

    @cached_property
    def _daily_bars(self) -> BarMatrix:
        values = np.stack([_aggregate_session(minutes) for minutes in self._sessions], axis=2)
        return BarMatrix(self.minutes.symbols, *values)

    @cached_property
    def _opening_volumes(self) -> FloatArray:
        return np.column_stack([compute_opening_volume(minutes) for minutes in self._sessions])


def load_history(data_directory: Path) -> MarketHistory:
    paths = sorted(data_directory.glob("*.parquet"))
    frames = [_read_bars(path) for path in tqdm(paths, desc="Reading", unit="file", disable=None)]
    if all(frame.empty for frame in frames):
        raise HistoryError(f"{data_directory} has no .parquet file with regular-hours bars")
    days = np.unique(np.concatenate([frame["day"].unique() for frame in frames]))
    values = np.full((len(BAR_FIELDS), len(paths), len(days) * FULL_SESSION_MINUTES), np.nan)
    for row, frame in enumerate(frames):
        columns = np.searchsorted(days, frame["day"]) * FULL_SESSION_MINUTES + frame["minute"]
        values[:, row, columns] = frame[BAR_FIELDS].to_numpy().T
    session_dates = tuple(days.astype("datetime64[D]").tolist())
    symbols = tuple(path.stem.upper() for path in paths)
    return MarketHistory(session_dates, BarMatrix(symbols, *values))


def _read_bars(path: Path) -> pd.DataFrame:
    try:
        frame = pd.read_parquet(path)
        starts = pd.to_datetime(frame["timestamp"], utc=True)
        bars = frame[BAR_FIELDS].astype(float)
    except (KeyError, OSError, ValueError) as error:
        columns = ", ".join(["timestamp", *BAR_FIELDS])
        raise HistoryError(f"{path} is not a Parquet file with the columns {columns}") from error
    local_starts = starts.dt.tz_convert(NEW_YORK).dt.tz_localize(None)
    day = local_starts.dt.normalize()
    opens_at = day + pd.Timedelta(hours=REGULAR_OPEN.hour, minutes=REGULAR_OPEN.minute)
    bars = bars.assign(day=day, minute=(local_starts - opens_at) // ONE_MINUTE)
    bars = bars[bars["minute"].between(0, FULL_SESSION_MINUTES - 1)]
    return bars.astype({"minute": int})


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
