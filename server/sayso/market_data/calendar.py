"""Market hours from the provider's calendar, holidays and half days included."""

from calendar import SATURDAY
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache

from pydantic import TypeAdapter

from sayso.core.clock import NEW_YORK, get_new_york_date
from sayso.core.runtime import Runtime
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.cache import ReadThroughCache
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import TradingDay

# No signal is created this close to the open or the close.
SESSION_EDGE_DURATION = timedelta(minutes=15)
# Long enough to contain two sessions around any holiday.
SESSION_SEARCH_RANGE = timedelta(days=10)
REGULAR_HOURS = (time(9, 30), time(16))

CALENDAR_CACHE = ReadThroughCache(
    name="calendar",
    entry_adapter=TypeAdapter(tuple[datetime, list[TradingDay]]),
    max_age=timedelta(hours=12),
    source_error=MarketDataError,
    retry_delay=timedelta(seconds=5),
)


@dataclass(frozen=True)
class MarketStatus:
    at: datetime
    # The session in progress, or the next one while the market is closed.
    session: TradingDay
    # Always later than `at`.
    next_open_at: datetime

    @property
    def is_open(self) -> bool:
        return self.session.is_open_at(self.at)

    @property
    def opens_at(self) -> datetime:
        return self.session.opens_at

    @property
    def closes_at(self) -> datetime:
        return self.session.closes_at

    @property
    def accepts_signals(self) -> bool:
        starts_at = self.opens_at + SESSION_EDGE_DURATION
        return starts_at <= self.at < self.closes_at - SESSION_EDGE_DURATION


def get_market_status(runtime: Runtime) -> MarketStatus:
    now = runtime.clock.get_time()
    today = get_new_york_date(now)
    sessions = list_trading_sessions(runtime, today, today + SESSION_SEARCH_RANGE)
    return _build_market_status(sessions, now)


def estimate_market_status(runtime: Runtime) -> MarketStatus:
    """Like `get_market_status`, but assume regular weekday hours if there is no calendar.

    Only for protecting shares, which cannot wait for the provider. Nothing may buy on an estimate.
    """
    try:
        return get_market_status(runtime)
    except MarketDataError:
        now = runtime.clock.get_time()
        today = get_new_york_date(now)
        dates = [today + timedelta(days=offset) for offset in range(SESSION_SEARCH_RANGE.days)]
        sessions = [_build_regular_session(day) for day in dates if day.weekday() < SATURDAY]
        return _build_market_status(sessions, now)


def _build_regular_session(day: date) -> TradingDay:
    times = [datetime.combine(day, local_time, NEW_YORK) for local_time in REGULAR_HOURS]
    opens_at, closes_at = (at.astimezone(UTC) for at in times)
    return TradingDay(day, opens_at, closes_at)


def _build_market_status(sessions: Sequence[TradingDay], now: datetime) -> MarketStatus:
    future_sessions = [session for session in sessions if session.opens_at > now]
    if not future_sessions:
        raise MarketDataError
    unfinished_session = next(session for session in sessions if session.closes_at > now)
    return MarketStatus(now, unfinished_session, future_sessions[0].opens_at)


def list_trading_sessions(runtime: Runtime, start: date, end: date) -> list[TradingDay]:
    """Return the sessions from `start` to `end` inclusive, oldest first."""
    today = get_new_york_date(runtime.clock.get_time())
    return [
        session
        for year in range(start.year, end.year + 1)
        for session in _load_year(runtime, year, today)
        if start <= session.date <= end
    ]


def list_latest_sessions(runtime: Runtime, session_count: int) -> list[TradingDay]:
    """Return the last `session_count` sessions that have opened, oldest first."""
    now = runtime.clock.get_time()
    today = get_new_york_date(now)
    start = today - timedelta(days=1.5 * session_count) - SESSION_SEARCH_RANGE
    sessions = list_trading_sessions(runtime, start, today)
    return [session for session in sessions if session.opens_at <= now][-session_count:]


@lru_cache(maxsize=8)
def _load_year(runtime: Runtime, year: int, today: date) -> list[TradingDay]:
    """`today` is only part of the cache key, so that each process reloads once a day."""
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    key = str(year)
    calendars = CALENDAR_CACHE.load_values(
        runtime,
        [key],
        lambda _: {key: provider.get_trading_days(date(year, 1, 1), date(year, 12, 31))},
    )
    if key not in calendars:
        raise MarketDataError
    return calendars[key]
