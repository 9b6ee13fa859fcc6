"""Seeded synthetic bars with breakouts on demand. Each function depends on its arguments only.

Every stock trades below its opening-range high, so the engine proposes nothing. From a scripted
minute on, the stock trades above that high.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import lru_cache

import numpy as np

from dev.market.synthetic_session import (
    LISTINGS,
    SESSION_MINUTES,
    generate_session,
    has_breakout_setup,
)
from sayso.core.clock import get_new_york_date, get_new_york_midnight
from sayso.engine import MARKET_SYMBOL, OPENING_RANGE_MINUTES
from sayso.engine.bars import ONE_MINUTE, FloatArray
from sayso.engine.context import REGULAR_OPEN
from sayso.market_data.types import Bar

SYNTHETIC_SYMBOLS = tuple(LISTINGS)
SCRIPTABLE_SYMBOLS = tuple(symbol for symbol in LISTINGS if symbol != MARKET_SYMBOL)


@dataclass(frozen=True)
class BreakoutScript:
    """`symbol` breaks out in the bar that ends at `scan_at`, floored to the minute."""

    symbol: str
    scan_at: datetime

    def __post_init__(self) -> None:
        if not OPENING_RANGE_MINUTES <= self.bar_index < SESSION_MINUTES:
            raise ValueError(f"scan_at={self.scan_at} is not between 09:46 and 16:00 in New York")

    @property
    def session_date(self) -> date:
        return get_new_york_date(self.scan_at)

    @property
    def bar_index(self) -> int:
        return (self.scan_at - _get_open_time(self.session_date)) // ONE_MINUTE - 1


def list_setup_symbols(session_date: date) -> list[str]:
    """The stocks whose breakout the engine would propose on `session_date`."""
    return [symbol for symbol in SCRIPTABLE_SYMBOLS if has_breakout_setup(symbol, session_date)]


def generate_minute_bars(
    symbol: str, session_date: date, scripts: Iterable[BreakoutScript] = ()
) -> list[Bar]:
    """The 390 bars of a weekday."""
    breakout_index = _find_breakout_index(symbol, session_date, scripts)
    return list(_build_minute_bars(symbol, session_date, breakout_index))


def generate_daily_bar(
    symbol: str, session_date: date, scripts: Iterable[BreakoutScript] = ()
) -> Bar:
    breakout_index = _find_breakout_index(symbol, session_date, scripts)
    return _build_daily_bar(symbol, session_date, breakout_index)


def _find_breakout_index(
    symbol: str, session_date: date, scripts: Iterable[BreakoutScript]
) -> int | None:
    """Only the symbol's first script of that day applies."""
    indexes = [
        script.bar_index
        for script in scripts
        if script.symbol == symbol and script.session_date == session_date
    ]
    return min(indexes, default=None)


@lru_cache(maxsize=4096)
def _build_daily_bar(symbol: str, session_date: date, breakout_index: int | None) -> Bar:
    ohlcv = _compute_ohlcv(symbol, session_date, breakout_index)
    opens, highs, lows, closes, volumes = ohlcv.tolist()
    midnight = get_new_york_midnight(session_date)
    return Bar(midnight, opens[0], max(highs), min(lows), closes[-1], sum(volumes))


@lru_cache(maxsize=512)
def _build_minute_bars(
    symbol: str, session_date: date, breakout_index: int | None
) -> tuple[Bar, ...]:
    opens_at = _get_open_time(session_date)
    rows = _compute_ohlcv(symbol, session_date, breakout_index).T.tolist()
    return tuple(Bar(opens_at + index * ONE_MINUTE, *row) for index, row in enumerate(rows))


def _compute_ohlcv(symbol: str, session_date: date, breakout_index: int | None) -> FloatArray:
    session = generate_session(symbol, session_date, breakout_index)
    opens, closes = session.path[:-1], session.path[1:]
    highs = np.maximum(opens, closes) * (1 + session.upper_wicks)
    lows = np.minimum(opens, closes) * (1 - session.lower_wicks)
    return np.vstack([np.round([opens, highs, lows, closes], 2), np.ceil(session.volumes)])


def _get_open_time(session_date: date) -> datetime:
    return datetime.combine(session_date, REGULAR_OPEN).astimezone(UTC)
