"""A failure in one trade, or in one source of data, must not leave other shares without a stop."""

from contextlib import suppress

import httpx
import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy.exc import DataError

from tests.fake_broker.transport import FakeBrokerTransport
from tests.trading.driver import NEXT_OPEN

# Overflows a NUMERIC(20, 6) column.
UNSTORABLE_PRICE = 10**15


@pytest.fixture
def other_position(driver):
    """Opened before the default NVDA position, so that each pass reaches it first."""
    return driver.open_position(symbol="AMD")


@pytest.fixture
def lost_stop(other_position, driver, fake_broker):
    return fake_broker.end_order(driver.open_position().stop_order_id)


@pytest.fixture
def unreadable_other_stop(other_position, lost_stop, fake_broker, http_transport):
    def handle_request(request):
        if request.url.path.endswith(other_position.stop_order_id):
            return httpx.Response(500)
        return FakeBrokerTransport(fake_broker).handle_request(request)

    fake_broker.end_order(other_position.stop_order_id)
    http_transport.mount_host("alpaca.test", httpx.MockTransport(handle_request))


def test_unreadable_order_does_not_block_another_trade(driver, unreadable_other_stop):
    driver.run_worker(minutes=1)

    assert driver.get_open_stop().symbol == "NVDA"


def test_unreadable_order_does_not_mark_the_brokerage_unreachable(driver, unreadable_other_stop):
    driver.run_worker(minutes=1)

    assert driver.get_connection().is_reachable is True


def test_stop_that_stays_unreadable_is_reported_once(driver, unreadable_other_stop):
    driver.run_worker(minutes=3)

    assert driver.list_push_titles("protection").count("AMD may have no stop") == 1


def test_unexpected_exception_does_not_block_another_trade(
    driver, lost_stop, fake_broker, broker_account, clock
):
    fake_broker.fire_stop(broker_account, "AMD", UNSTORABLE_PRICE)

    for _ in range(2):
        with suppress(DataError):
            driver.reconcile_once()
        clock.advance_time(seconds=15)

    assert driver.get_open_stop().symbol == "NVDA"


def test_unexpected_exception_reaches_the_caller(driver, position, fake_broker, broker_account):
    fake_broker.fire_stop(broker_account, "NVDA", UNSTORABLE_PRICE)

    with pytest.raises(DataError):
        driver.reconcile_once()


def test_lost_stop_is_restored_without_a_calendar(driver, position, fake_broker, redis, clock):
    clock.set_time(NEXT_OPEN)
    redis.flushdb()
    fake_broker.add_fault("unreachable", "market_data", count=None)
    driver.end_stop()

    driver.run_worker(seconds=20)

    assert driver.list_active_stops() == [(10, 96)]


def test_next_pass_does_not_wait_for_market_data_that_just_timed_out(
    driver, position, fake_broker, clock
):
    clock.advance_time(hours=1)
    fake_broker.add_fault("timeout", "market_data", count=None)
    driver.reconcile_once()
    fake_broker.requests.clear()

    driver.reconcile_once()

    assert driver.count_requests("market_data") == 0


@pytest.mark.parametrize(
    ("operation", "status_code"),
    [("list_activities", 403), ("list_activities", 404), ("get_account", 500)],
)
def test_close_completes_although_a_secondary_read_keeps_failing(
    driver, position, fake_broker, operation, status_code
):
    fake_broker.add_fault("error", operation, status_code=status_code, count=None)

    driver.request_close()
    driver.run_worker(seconds=40)

    assert driver.list_market_sell_quantities() == [10]


def test_undecryptable_token_counts_as_an_outage(driver, position, settings):
    settings.token_encryption_keys = SecretStr(Fernet.generate_key().decode())

    driver.reconcile_once()

    connection = driver.get_connection()
    assert (connection.status, connection.is_reachable) == ("connected", False)
