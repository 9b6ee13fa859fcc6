"""Engine input with round numbers: closes of $100, an ATR of $2 and a 20-day high of $101."""

from dataclasses import replace
from datetime import datetime, timedelta

import numpy as np

from sayso.core.clock import NEW_YORK
from sayso.engine import SessionBars, load_model
from sayso.engine.bars import BarMatrix
from sayso.engine.context import compute_daily_context

OPENS_AT = datetime(2027, 1, 12, 9, 30, tzinfo=NEW_YORK)
USUAL_MINUTE_VOLUME = 1000


def create_flat_bars(symbols, column_count, *, price=100, half_range=1, volume=400_000):
    values = (price, price + half_range, price - half_range, price, volume)
    shape = (len(symbols), column_count)
    return BarMatrix(tuple(symbols), *(np.full(shape, float(value)) for value in values))


def create_daily_bars(symbols=("AAPL",), session_count=50):
    return create_flat_bars(symbols, session_count)


def create_context(symbols=("AAPL",), daily_bars=None):
    opening_volumes = np.full((len(symbols), 10), 15.0 * USUAL_MINUTE_VOLUME)
    return compute_daily_context(daily_bars or create_daily_bars(symbols), opening_volumes)


def create_session(symbols=("AAPL",), *, price=100, relative_volume=2, minute_count=390):
    """A whole session that never leaves its opening range of `price` ± $0.20."""
    volume = relative_volume * USUAL_MINUTE_VOLUME
    minutes = create_flat_bars(symbols, minute_count, price=price, half_range=0.2, volume=volume)
    return SessionBars(OPENS_AT, OPENS_AT + timedelta(minutes=minute_count), minutes)


def create_breakout_session(symbols=("AAPL",), *, column=30, breakout_price=100.3, **options):
    """By default, every symbol breaks out in the bar that ends at 10:01."""
    session = create_session(symbols, **options)
    set_price(session.minutes, np.s_[:, column:], breakout_price)
    return session


def set_price(bars, cells, price):
    for prices in (bars.open, bars.high, bars.low, bars.close):
        prices[cells] = price


def truncate_session(session, minute_count):
    return replace(session, minutes=session.minutes.slice_columns(0, minute_count))


def create_permissive_model():
    """The shipped model without its threshold, so that retraining changes no rule's test."""
    return replace(load_model(), min_confidence=0)
