from decimal import Decimal

import numpy as np
import pytest

from sayso.engine import Setup
from sayso.engine.scan import scan_whole_session
from tests.factories.engine import (
    create_breakout_session,
    create_context,
    create_daily_bars,
    create_permissive_model,
    create_session,
    set_price,
)


def scan_session(session, daily_bars=None):
    context = create_context(daily_bars=daily_bars)
    return scan_whole_session(session, context, create_permissive_model())


def test_breakout_on_high_opening_volume_is_proposed():
    [candidate] = scan_session(create_breakout_session(relative_volume=1.5))

    assert candidate.setup == Setup.OPENING_VOLUME
    assert f"{candidate.triggered_at:%H:%M}" == "10:01"


def test_stop_is_one_and_a_half_daily_ranges_below_entry():
    [candidate] = scan_session(create_breakout_session())

    assert (candidate.entry_price, candidate.stop_price) == (Decimal("100.30"), Decimal("97.30"))


def test_breakout_without_a_setup_is_not_proposed():
    assert scan_session(create_breakout_session(relative_volume=1.4)) == []


def test_wick_above_the_opening_high_is_not_a_breakout():
    session = create_session()
    session.minutes.high[0, 30] = 100.5

    assert scan_session(session) == []


def test_breakout_after_a_gap_above_half_a_daily_range_is_a_gap_up():
    session = create_breakout_session(price=101.1, breakout_price=101.4, relative_volume=1)

    assert scan_session(session)[0].setup == Setup.GAP_UP


def test_close_above_the_twenty_day_high_needs_no_other_condition():
    session = create_breakout_session(breakout_price=101.1, relative_volume=1)

    assert scan_session(session)[0].setup == Setup.TWENTY_DAY_HIGH


def test_three_lower_closes_above_the_fifty_day_mean_are_a_pullback():
    daily_bars = create_daily_bars()
    daily_bars.close[0, -4:] = [100.9, 100.7, 100.5, 100.3]

    [candidate] = scan_session(create_breakout_session(relative_volume=1), daily_bars)

    assert candidate.setup == Setup.PULLBACK


def test_three_lower_closes_below_the_fifty_day_mean_are_not_a_pullback():
    daily_bars = create_daily_bars()
    daily_bars.close[0, -4:] = [100, 99.9, 99.8, 99.7]

    assert scan_session(create_breakout_session(relative_volume=1), daily_bars) == []


@pytest.mark.parametrize(
    ("minute_count", "column", "expected_times"),
    [
        (390, 14, []),
        (390, 15, ["09:46"]),
        (390, 373, ["15:44"]),
        (390, 374, []),
        (210, 193, ["12:44"]),
        (210, 194, []),
    ],
)
def test_first_and_last_15_minutes_have_no_proposal(minute_count, column, expected_times):
    candidates = scan_session(create_breakout_session(column=column, minute_count=minute_count))

    assert [f"{candidate.triggered_at:%H:%M}" for candidate in candidates] == expected_times


def test_second_breakout_of_the_day_is_not_proposed():
    session = create_breakout_session()
    set_price(session.minutes, np.s_[0, 60:90], 100)

    assert len(scan_session(session)) == 1


def test_session_and_context_of_different_symbols_are_refused():
    with pytest.raises(ValueError, match="same symbols"):
        scan_session(create_session(["MSFT"]))
