from collections.abc import Sequence
from datetime import date, time
from functools import lru_cache
from pathlib import Path

import pandas as pd

from dev.market.session_source import SessionSource
from sayso.core.clock import NEW_YORK, get_new_york_midnight
from sayso.engine import DAILY_HISTORY_SESSION_COUNT, MARKET_SYMBOL
from sayso.market_data.types import Bar, TradingDay

BAR_COLUMNS = ["open", "high", "low", "close", "volume"]
EARLY_CLOSE = time(13)


def list_replay_symbols(directory: Path) -> list[str]:
    return sorted(path.stem for path in directory.glob("*.parquet"))


@lru_cache(maxsize=256)
def read_bar_file(path: Path) -> pd.DataFrame:
    return pd.read_parquet(path).set_index("timestamp").sort_index()[BAR_COLUMNS]


@lru_cache(maxsize=2048)
def read_session_bars(path: Path, session_date: date) -> list[Bar]:
    frame = read_bar_file(path)
    midnight = pd.Timestamp(get_new_york_midnight(session_date))
    session_frame = frame.truncate(midnight, midnight + pd.Timedelta(hours=23))
    start_times = pd.DatetimeIndex(session_frame.index).to_pydatetime()
    rows = session_frame.to_numpy(dtype=float).round(4).tolist()
    return [Bar(starts_at, *row) for starts_at, row in zip(start_times, rows, strict=True)]


class ReplaySource(SessionSource):
    """Recorded bars, one Parquet file per symbol. The market symbol's file gives the calendar."""

    def __init__(self, directory: Path) -> None:
        super().__init__()
        self._path_by_symbol = {path.stem: path for path in directory.glob("*.parquet")}
        market_bars = read_bar_file(self._path_by_symbol[MARKET_SYMBOL])
        start_times = pd.DatetimeIndex(market_bars.index).tz_convert(NEW_YORK)
        last_time_by_date = dict(zip(start_times.date, start_times.time, strict=True))

        self._first_date, self._last_date = min(last_time_by_date), max(last_time_by_date)
        for session in self.get_trading_days(self._first_date, self._last_date):
            if session.date not in last_time_by_date:
                self.calendar.holidays.add(session.date)
            elif last_time_by_date[session.date] <= EARLY_CLOSE:
                self.calendar.early_closes[session.date] = EARLY_CLOSE

    def get_first_scannable_session(self) -> TradingDay:
        """Return the first session that has the history which the engine needs."""
        return self.get_trading_days(self._first_date, self._last_date)[DAILY_HISTORY_SESSION_COUNT]

    def get_session_bars(self, symbol: str, session_date: date) -> Sequence[Bar]:
        if symbol not in self._path_by_symbol:
            return []
        return read_session_bars(self._path_by_symbol[symbol], session_date)
