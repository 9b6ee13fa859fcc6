"""Market hours from the provider's calendar, holidays and half days included."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache

from pydantic import TypeAdapter

from sayso.core.clock import get_new_york_date
from sayso.core.runtime import Runtime
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.cache import ReadThroughCache
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import TradingDay

# No signal is created this close to the open or the close.
SESSION_EDGE_DURATION = timedelta(minutes=15)
# Long enough to contain two sessions around any holiday.
SESSION_SEARCH_RANGE = timedelta(days=10)

CALENDAR_CACHE = ReadThroughCache(
    name="calendar",
    entry_adapter=TypeAdapter(tuple[datetime, list[TradingDay]]),
    max_age=timedelta(hours=12),
    source_error=MarketDataError,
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
