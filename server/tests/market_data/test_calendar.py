from datetime import UTC, date, datetime, time

import pytest

from sayso.core.clock import NEW_YORK
from sayso.market_data.calendar import get_market_status, list_latest_sessions
from sayso.market_data.provider import MarketDataError

pytestmark = pytest.mark.usefixtures("fake_broker")


def set_new_york_time(clock, text):
    clock.set_time(datetime.fromisoformat(text).replace(tzinfo=NEW_YORK))


@pytest.mark.parametrize(
    ("local_time", "is_open", "accepts_signals"),
    [
        ("09:29:59", False, False),
        ("09:30:00", True, False),
        ("09:44:59", True, False),
        ("09:45:00", True, True),
        ("15:44:59", True, True),
        ("15:45:00", True, False),
        ("16:00:00", False, False),
    ],
)
def test_status_follows_session_hours(runtime, clock, local_time, is_open, accepts_signals):
    set_new_york_time(clock, f"2027-01-12 {local_time}")

    status = get_market_status(runtime)

    assert (status.is_open, status.accepts_signals) == (is_open, accepts_signals)


def test_half_day_closes_early(runtime, clock, fake_broker):
    fake_broker.market_source.early_closes[date(2027, 11, 26)] = time(13)
    set_new_york_time(clock, "2027-11-26 13:00")

    assert not get_market_status(runtime).is_open


def test_next_open_skips_holiday_across_new_year(runtime, clock, fake_broker):
    fake_broker.market_source.holidays.add(date(2027, 1, 1))
    set_new_york_time(clock, "2026-12-31 17:00")

    assert get_market_status(runtime).next_open_at == datetime(2027, 1, 4, 14, 30, tzinfo=UTC)


def test_next_open_follows_daylight_saving_time(runtime, clock):
    set_new_york_time(clock, "2027-03-12 12:00")

    assert get_market_status(runtime).next_open_at == datetime(2027, 3, 15, 13, 30, tzinfo=UTC)


def test_calendar_is_fetched_once_a_day(runtime, clock, fake_broker):
    for _ in range(3):
        get_market_status(runtime)
        clock.advance_time(hours=13)

    assert len(fake_broker.find_requests("get_calendar")) == 2


def test_cached_calendar_survives_outage(runtime, clock, fake_broker):
    get_market_status(runtime)
    fake_broker.add_fault("unreachable", "market_data", count=None)
    clock.advance_time(days=1)

    assert get_market_status(runtime).is_open


def test_hours_are_not_guessed_without_calendar(runtime, fake_broker):
    fake_broker.add_fault("unreachable", "market_data", count=None)

    with pytest.raises(MarketDataError):
        get_market_status(runtime)


def test_latest_sessions_exclude_today_before_open(runtime, clock):
    set_new_york_time(clock, "2027-01-12 09:00")

    sessions = list_latest_sessions(runtime, 2)

    assert [session.date for session in sessions] == [date(2027, 1, 8), date(2027, 1, 11)]
