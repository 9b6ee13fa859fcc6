from datetime import date, datetime

import pytest

from sayso.core.clock import NEW_YORK
from sayso.trading.review_reminders import send_review_reminders
from tests.factories.trading import create_closed_position, create_position

# A position opened on Tuesday the 12th, with a weekend and a holiday after its fourth day.
FOURTH_DAY = datetime(2027, 1, 15, 15, 0, tzinfo=NEW_YORK)
HOLIDAY = date(2027, 1, 18)
FIFTH_DAY = datetime(2027, 1, 19, 9, 30, tzinfo=NEW_YORK)


@pytest.fixture(autouse=True)
def add_holiday(fake_broker):
    fake_broker.market_source.holidays.add(HOLIDAY)


def test_reminder_is_sent_once_on_the_fifth_trading_day(
    driver, runtime, session, user, connection, clock
):
    create_position(session, user, connection)
    clock.set_time(FIFTH_DAY)

    send_review_reminders(runtime)
    send_review_reminders(runtime)

    assert driver.list_push_titles() == ["Time to review NVDA"]


@pytest.mark.parametrize("now", [FOURTH_DAY, FIFTH_DAY.replace(hour=8)])
def test_no_reminder_is_sent_before_the_fifth_open(
    driver, runtime, session, user, connection, clock, now
):
    create_position(session, user, connection)
    clock.set_time(now)

    send_review_reminders(runtime)

    assert driver.list_push_titles() == []


def test_closed_position_gets_no_reminder(driver, runtime, session, user, connection, clock):
    create_closed_position(session, user, connection, 10)
    clock.set_time(FIFTH_DAY)

    send_review_reminders(runtime)

    assert driver.list_push_titles() == []
