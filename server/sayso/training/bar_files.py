"""Reads and writes one-minute bars in a directory with one Parquet file per symbol."""

from collections.abc import Sequence
from datetime import date
from itertools import pairwise
from pathlib import Path

import numpy as np
import pandas as pd
from pyarrow import parquet
from tqdm import tqdm

from sayso.core.clock import NEW_YORK
from sayso.engine.bars import ONE_MINUTE, BarMatrix
from sayso.engine.context import DAILY_HISTORY_SESSION_COUNT, REGULAR_OPEN
from sayso.market_data.types import Bar
from sayso.training.errors import HistoryError
from sayso.training.history import BAR_FIELDS, FULL_SESSION_MINUTES, MarketHistory

BAR_COLUMNS = ["timestamp", *BAR_FIELDS]
# New York times that are misread as UTC put at most half of the bars in regular hours.
MIN_REGULAR_HOURS_FRACTION = 0.9


def write_bars(path: Path, bars: Sequence[Bar]) -> None:
    records = [(bar.starts_at, bar.open, bar.high, bar.low, bar.close, bar.volume) for bar in bars]
    frame = pd.DataFrame(records, columns=BAR_COLUMNS)
    frame.insert(0, "symbol", path.stem)
    # An interrupted write must not leave a file that the next download would keep.
    partial_path = path.with_suffix(".partial")
    frame.to_parquet(partial_path, index=False)
    partial_path.replace(path)


def load_history(data_directory: Path) -> MarketHistory:
    if not data_directory.is_dir():
        raise HistoryError(f"{data_directory} is not a directory")
    paths = sorted(data_directory.glob("*.parquet"))
    frames = [_read_bars(path) for path in tqdm(paths, desc="Reading", unit="file", disable=None)]
    recorded_dates = sorted({day.date() for frame in frames for day in frame["day"].unique()})
    if not recorded_dates:
        raise HistoryError(f"{data_directory} has no .parquet file with regular-hours bars")
    session_dates = _add_missing_sessions(recorded_dates)
    days = np.array(session_dates, dtype="datetime64[D]")
    values = np.full((len(BAR_FIELDS), len(paths), len(days) * FULL_SESSION_MINUTES), np.nan)
    for row, frame in enumerate(frames):
        columns = np.searchsorted(days, frame["day"]) * FULL_SESSION_MINUTES + frame["minute"]
        values[:, row, columns] = frame[BAR_FIELDS].to_numpy().T
    symbols = tuple(path.stem.upper() for path in paths)
    return MarketHistory(session_dates, BarMatrix(symbols, *values))


def _add_missing_sessions(recorded_dates: Sequence[date]) -> tuple[date, ...]:
    """Keep a gap in the data from passing for one night, in a setup or in a holding period.

    The files carry no calendar, so a single weekday without bars is taken for a holiday.
    """
    session_dates = set(recorded_dates)
    for earlier, later in pairwise(recorded_dates):
        weekdays = pd.bdate_range(earlier, later, inclusive="neither").date
        if len(weekdays) > 1:
            session_dates.update(weekdays[:DAILY_HISTORY_SESSION_COUNT])
    return tuple(sorted(session_dates))


def _read_bars(path: Path) -> pd.DataFrame:
    """The regular-hours bars, with their New York `day` and their `minute` since the open."""
    try:
        # Without pandas' metadata, a timestamp that was saved as the index is an ordinary column.
        frame = parquet.read_table(path).to_pandas(ignore_metadata=True)
        starts = pd.to_datetime(frame["timestamp"], utc=True, cache=False)
        bars: pd.DataFrame = frame[BAR_FIELDS].astype(float)
    except (KeyError, OSError, TypeError, ValueError) as error:
        columns = ", ".join(BAR_COLUMNS)
        raise HistoryError(f"{path} is not a Parquet file with valid columns {columns}") from error
    if "symbol" in frame and frame["symbol"].nunique() > 1:
        raise HistoryError(f"{path} holds several symbols; write one SYMBOL.parquet for each")

    local_starts = starts.dt.tz_convert(NEW_YORK).dt.tz_localize(None)
    day = local_starts.dt.normalize()
    opens_at = day + pd.Timedelta(hours=REGULAR_OPEN.hour, minutes=REGULAR_OPEN.minute)
    bars = bars.assign(day=day, minute=(local_starts - opens_at) // ONE_MINUTE)
    is_regular = bars["minute"].between(0, FULL_SESSION_MINUTES - 1)
    if is_regular.mean() < MIN_REGULAR_HOURS_FRACTION and not _has_time_zone(frame):
        raise HistoryError(f"{path} needs a timestamp column of datetimes with a time zone")
    return bars[is_regular].astype({"minute": int})


def _has_time_zone(frame: pd.DataFrame) -> bool:
    return pd.Timestamp(frame["timestamp"].iloc[0]).tzinfo is not None
