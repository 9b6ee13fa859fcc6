"""Price lines for charts: regular hours only, downsampled, and shared between users."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from functools import partial

from pydantic import TypeAdapter

from sayso.core.clock import get_new_york_date, get_new_york_midnight
from sayso.core.runtime import Runtime
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.cache import ReadThroughCache
from sayso.market_data.calendar import list_latest_sessions
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import Bar, Timeframe, TradingDay

MAX_POINT_COUNT = 130
MAX_HISTORY_AGE = timedelta(seconds=30)


class PriceRange(StrEnum):
    HOUR = "1h"
    DAY = "1d"
    WEEK = "1w"
    MONTH = "1m"
    YEAR = "1y"


@dataclass(frozen=True, slots=True)
class PricePoint:
    at: datetime
    price: Decimal


@dataclass(frozen=True)
class RangeDefinition:
    session_count: int
    timeframe: Timeframe
    bar_duration: timedelta


RANGE_DEFINITIONS = {
    PriceRange.HOUR: RangeDefinition(1, Timeframe.ONE_MINUTE, timedelta(minutes=1)),
    PriceRange.DAY: RangeDefinition(1, Timeframe.ONE_MINUTE, timedelta(minutes=1)),
    PriceRange.WEEK: RangeDefinition(5, Timeframe.FIFTEEN_MINUTES, timedelta(minutes=15)),
    PriceRange.MONTH: RangeDefinition(22, Timeframe.THIRTY_MINUTES, timedelta(minutes=30)),
    PriceRange.YEAR: RangeDefinition(252, Timeframe.ONE_DAY, timedelta(days=1)),
}

CACHE_ENTRY_ADAPTER = TypeAdapter(tuple[datetime, list[PricePoint]])


def get_price_history(
    runtime: Runtime, symbols: Collection[str], price_range: PriceRange
) -> dict[str, list[PricePoint]]:
    """Return each symbol's points, oldest first; an empty list when none are available."""
    cache = ReadThroughCache(
        f"price-history:{price_range}",
        CACHE_ENTRY_ADAPTER,
        MAX_HISTORY_AGE,
        MarketDataError,
        retry_delay=MAX_HISTORY_AGE,
    )
    histories = cache.load_values(runtime, symbols, partial(_fetch_history, runtime, price_range))
    return {symbol: histories.get(symbol, []) for symbol in symbols}


def get_price_history_since(runtime: Runtime, symbol: str, start: datetime) -> list[PricePoint]:
    """Return the points after `start`, from the shortest range that reaches back to it."""
    price_range = next(
        (option for option in PriceRange if _get_range_start(runtime, option) <= start),
        PriceRange.YEAR,
    )
    points = get_price_history(runtime, [symbol], price_range)[symbol]
    return [point for point in points if point.at > start]


def _get_range_start(runtime: Runtime, price_range: PriceRange) -> datetime:
    first_session = list_latest_sessions(runtime, RANGE_DEFINITIONS[price_range].session_count)[0]
    if price_range is PriceRange.HOUR:
        return min(runtime.clock.get_time(), first_session.closes_at) - timedelta(hours=1)
    return get_new_york_midnight(first_session.date)


def _fetch_history(
    runtime: Runtime, price_range: PriceRange, symbols: list[str]
) -> dict[str, list[PricePoint]]:
    now, definition = runtime.clock.get_time(), RANGE_DEFINITIONS[price_range]
    sessions = list_latest_sessions(runtime, definition.session_count)
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    start = _get_range_start(runtime, price_range)
    bars_by_symbol = provider.get_bars(symbols, definition.timeframe, start, now)
    return {
        symbol: _downsample_points(
            _convert_bars(bars_by_symbol.get(symbol, []), definition.bar_duration, sessions, now)
        )
        for symbol in symbols
    }


def _convert_bars(
    bars: list[Bar], bar_duration: timedelta, sessions: list[TradingDay], now: datetime
) -> list[PricePoint]:
    sessions_by_date = {session.date: session for session in sessions}
    points = []
    for bar in bars:
        session = sessions_by_date.get(get_new_york_date(bar.starts_at))
        ends_at = bar.starts_at + bar_duration
        if session and ends_at > session.opens_at and bar.starts_at < session.closes_at:
            price = Decimal(str(round(bar.close, 4)))
            points.append(PricePoint(min(ends_at, session.closes_at, now), price))
    return points


def _downsample_points(points: list[PricePoint]) -> list[PricePoint]:
    """Keep evenly spaced points, counting back from the newest."""
    step = math.ceil(len(points) / MAX_POINT_COUNT) or 1
    return points[(len(points) - 1) % step :: step]
