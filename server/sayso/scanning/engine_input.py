"""Loads what the engine scans, fetching from the provider only what is not cached."""

from dataclasses import replace
from datetime import datetime, timedelta

import numpy as np

from sayso.core.clock import get_new_york_midnight
from sayso.core.runtime import Runtime
from sayso.engine import (
    DAILY_HISTORY_SESSION_COUNT,
    OPENING_HISTORY_SESSION_COUNT,
    OPENING_RANGE_MINUTES,
    DailyContext,
    SessionBars,
    build_daily_context,
    build_session_bars,
)
from sayso.engine.bars import ONE_MINUTE, BarMatrix
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.calendar import list_trading_sessions
from sayso.market_data.types import Bar, Timeframe, TradingDay
from sayso.scanning.market_cache import build_cache_key, read_arrays, write_arrays
from sayso.signals.universe import get_scan_symbols

# The provider corrects a bar when a trade is reported late, so the newest are fetched again.
REFETCHED_MINUTE_COUNT = 2
# A minute, and the time that the next scan takes to replace the bars.
MAX_CACHED_BAR_AGE = timedelta(seconds=75)
# Enough calendar days to hold DAILY_HISTORY_SESSION_COUNT sessions.
HISTORY_SPAN = timedelta(days=2 * DAILY_HISTORY_SESSION_COUNT)
BAR_FIELD_NAMES = ("open", "high", "low", "close", "volume")


def load_daily_context(runtime: Runtime, day: TradingDay) -> DailyContext:
    symbols = get_scan_symbols(runtime.settings)
    key = build_cache_key("context", day.date, symbols)
    if arrays := read_arrays(runtime, key):
        return DailyContext(symbols=symbols, **arrays)
    context = fetch_daily_context(runtime, symbols, day)
    # Caching an empty answer would silence the engine for the rest of the day.
    if context.has_enough_history.any():
        write_arrays(runtime, key, vars(context))
    return context


def fetch_daily_context(
    runtime: Runtime, symbols: tuple[str, ...], day: TradingDay
) -> DailyContext:
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    previous_days = list_trading_sessions(
        runtime, day.date - HISTORY_SPAN, day.date - timedelta(days=1)
    )[-DAILY_HISTORY_SESSION_COUNT:]
    previous_dates = [previous_day.date for previous_day in previous_days]
    daily_bars = provider.get_bars(
        symbols,
        Timeframe.ONE_DAY,
        start=get_new_york_midnight(min(previous_dates, default=day.date - HISTORY_SPAN)),
        end=get_new_york_midnight(day.date) - ONE_MINUTE,
    )
    opening_bars: dict[str, list[Bar]] = {}
    for previous_day in previous_days[-OPENING_HISTORY_SESSION_COUNT:]:
        start = previous_day.opens_at
        end = start + (OPENING_RANGE_MINUTES - 1) * ONE_MINUTE
        for symbol, bars in provider.get_bars(symbols, Timeframe.ONE_MINUTE, start, end).items():
            opening_bars.setdefault(symbol, []).extend(bars)
    return build_daily_context(symbols, previous_dates, daily_bars, opening_bars)


def read_cached_bars(runtime: Runtime, day: TradingDay) -> SessionBars | None:
    symbols = get_scan_symbols(runtime.settings)
    arrays = read_arrays(runtime, build_cache_key("bars", day.date, symbols))
    if arrays is None:
        return None
    return SessionBars(day.opens_at, day.closes_at, BarMatrix(symbols, **arrays))


def refresh_session_bars(runtime: Runtime, day: TradingDay, now: datetime) -> SessionBars:
    """Fetch the new bars, and return all regular-hours bars of `day` complete at `now`."""
    symbols = get_scan_symbols(runtime.settings)
    cached_bars = read_cached_bars(runtime, day)
    settled_count = count_settled_minutes(cached_bars.minutes) if cached_bars else 0
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    new_bars = provider.get_bars(
        symbols, Timeframe.ONE_MINUTE, start=day.opens_at + settled_count * ONE_MINUTE, end=now
    )
    bars = build_session_bars(
        symbols, new_bars, opens_at=day.opens_at, closes_at=day.closes_at, now=now
    )
    if cached_bars:
        bars = replace(bars, minutes=join_minutes(cached_bars.minutes, bars.minutes, settled_count))
    write_arrays(runtime, build_cache_key("bars", day.date, symbols), vars(bars.minutes))
    return bars


def load_recent_bars(runtime: Runtime, day: TradingDay, now: datetime) -> SessionBars:
    """Prefer the last scan's bars, so that users do not exhaust the provider's rate limit."""
    bars = read_cached_bars(runtime, day)
    if bars and now - bars.get_bar_end(bars.minutes.column_count - 1) <= MAX_CACHED_BAR_AGE:
        return bars
    return refresh_session_bars(runtime, day, now)


def count_settled_minutes(minutes: BarMatrix) -> int:
    """Count the leading minutes that need no new fetch. Those that a delayed feed left empty do."""
    filled_columns = np.flatnonzero(np.isfinite(minutes.close).any(axis=0))
    received_count = int(filled_columns.max(initial=-1)) + 1
    return max(received_count - REFETCHED_MINUTE_COUNT, 0)


def join_minutes(cached: BarMatrix, fetched: BarMatrix, column: int) -> BarMatrix:
    """Take the columns before `column` from `cached`, and the rest from `fetched`."""
    arrays = {
        name: np.hstack([getattr(cached, name)[:, :column], getattr(fetched, name)[:, column:]])
        for name in BAR_FIELD_NAMES
    }
    return BarMatrix(fetched.symbols, **arrays)


def count_current_symbols(bars: SessionBars) -> int:
    """Count the symbols that have the bar of the minute that has just ended."""
    return int(np.isfinite(bars.minutes.close[:, -1:]).sum())
