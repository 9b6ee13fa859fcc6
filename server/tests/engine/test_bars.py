from datetime import timedelta

import numpy as np

from sayso.engine import build_session_bars
from sayso.market_data.types import Bar
from tests.factories.engine import OPENS_AT


def build_closes(minute_offsets, elapsed):
    bars = [Bar(OPENS_AT + timedelta(minutes=offset), 7, 7, 7, 7, 100) for offset in minute_offsets]
    session = build_session_bars(
        ["AAPL"],
        {"AAPL": bars},
        opens_at=OPENS_AT,
        closes_at=OPENS_AT + timedelta(minutes=3),
        now=OPENS_AT + elapsed,
    )
    return session.minutes.close[0]


def test_unfinished_minute_is_dropped():
    assert build_closes([0, 1, 2], timedelta(minutes=2, seconds=59)).tolist() == [7, 7]


def test_extended_hours_bars_are_dropped():
    np.testing.assert_equal(build_closes([-1, 1, 3], timedelta(hours=1)), [np.nan, 7, np.nan])


def test_session_has_no_minutes_before_the_open():
    assert build_closes([-10], timedelta(minutes=-5)).tolist() == []
