"""The synthetic market as engine input, built the way the live scan builds it."""

from datetime import datetime, timedelta
from functools import cache

import numpy as np

from dev.market.synthetic import SYNTHETIC_SYMBOLS, generate_daily_bar, generate_minute_bars
from sayso.engine import (
    DAILY_HISTORY_SESSION_COUNT,
    OPENING_HISTORY_SESSION_COUNT,
    OPENING_RANGE_MINUTES,
    build_daily_context,
    build_session_bars,
)
from sayso.engine.context import REGULAR_OPEN


@cache
def build_synthetic_context(session_date, holidays=(), scripts=()):
    offsets = np.arange(-DAILY_HISTORY_SESSION_COUNT, 0)
    dates = np.busday_offset(session_date, offsets, holidays=list(holidays)).tolist()
    daily_bars, opening_bars = {}, {}
    for symbol in SYNTHETIC_SYMBOLS:
        daily_bars[symbol] = [generate_daily_bar(symbol, day, scripts) for day in dates]
        opening_bars[symbol] = [
            bar
            for day in dates[-OPENING_HISTORY_SESSION_COUNT:]
            for bar in generate_minute_bars(symbol, day)[:OPENING_RANGE_MINUTES]
        ]
    return build_daily_context(SYNTHETIC_SYMBOLS, dates, daily_bars, opening_bars)


def build_synthetic_session(now, scripts=()):
    opens_at = datetime.combine(now.date(), REGULAR_OPEN)
    closes_at = opens_at + timedelta(minutes=390)
    bars = {
        symbol: generate_minute_bars(symbol, now.date(), scripts) for symbol in SYNTHETIC_SYMBOLS
    }
    return build_session_bars(
        SYNTHETIC_SYMBOLS, bars, opens_at=opens_at, closes_at=closes_at, now=now
    )
