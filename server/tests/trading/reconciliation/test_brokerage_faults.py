from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest

from tests.fake_broker.transport import FakeBrokerTransport


def test_entry_and_stop_that_both_filled_while_no_worker_ran_are_each_reported_once(
    driver, fake_broker, broker_account, clock
):
    driver.approve_signal()
    fake_broker.fire_stop(broker_account, "NVDA")
    clock.advance_time(hours=1)

    driver.run_worker(minutes=2)

    expected = ["Bought 10 NVDA at $100.00", "Sold 10 NVDA at $96.00"]
    assert [summary for summary, _ in driver.list_events("bought", "sold")] == expected
    assert driver.list_push_titles() == expected


def test_concurrent_workers_record_a_fill_once(driver):
    driver.approve_signal()

    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(driver.reconcile_once) for _ in range(2)]:
            future.result()

    assert len(driver.list_events("bought")) == 1


@pytest.mark.parametrize("operation", ["list_positions", "list_orders", "get_order", "reads"])
def test_read_that_lags_behind_an_entry_fill_changes_nothing(
    driver, fake_broker, broker_account, operation
):
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), operation)
    driver.approve_signal()

    driver.run_worker(minutes=2)

    assert driver.list_push_titles() == ["Bought 10 NVDA at $100.00"]
    assert driver.count_requests("writes") == 1


@pytest.mark.parametrize("operation", ["list_positions", "list_orders", "get_order", "reads"])
def test_read_that_lags_behind_a_stop_fill_gives_one_stop_exit(
    driver, position, fake_broker, broker_account, operation
):
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), operation)
    fake_broker.fire_stop(broker_account, "NVDA")

    driver.reconcile_once()
    driver.run_worker(minutes=2)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $96.00", "Stop triggered")]
    assert driver.count_requests("writes") == 1


def test_rate_limited_poll_waits_for_the_reset_and_stays_connected(
    driver, position, fake_broker, clock
):
    fake_broker.switches.requests_per_minute = 1

    driver.reconcile_once()

    connection = driver.get_connection()
    assert (connection.status, connection.is_reachable) == ("connected", True)
    assert connection.next_reconcile_at == clock.get_time() + timedelta(minutes=1)


def test_rate_limited_sell_is_sent_after_the_reset(driver, position, fake_broker):
    fake_broker.add_fault("error", "submit_order", status_code=429)

    driver.request_close()
    driver.run_worker(minutes=2)

    assert (driver.get_position().state, driver.list_market_sell_quantities()) == ("closed", [10])


def test_outage_keeps_the_time_of_the_last_confirmation(driver, position, fake_broker):
    fake_broker.add_fault("error", "brokerage", count=None)

    driver.run_worker(minutes=5)

    assert driver.get_position().stop_confirmed_at == position.stop_confirmed_at
    assert driver.get_connection().is_reachable is False


def test_failing_execution_list_delays_a_lost_stop_by_at_most_thirty_seconds(
    driver, position, fake_broker
):
    fake_broker.add_fault("error", "list_activities", count=None)
    driver.end_stop()
    driver.reconcile_once()

    driver.run_worker(seconds=30)

    assert driver.list_active_stops() == [(10, 96)]


def test_several_slow_closes_stay_within_the_request_budget(driver, fake_broker, client):
    positions = [driver.open_position(symbol=symbol) for symbol in ("AMD", "META", "MU", "TSLA")]
    fake_broker.switches.cancel_delay_seconds = 40
    for position in positions:
        client.post(f"/positions/{position.id}/close")

    driver.run_worker(seconds=59)

    assert driver.list_market_sell_quantities() == [10, 10, 10, 10]


def test_market_data_outage_does_not_delay_a_lost_stop(driver, position, fake_broker, clock):
    clock.advance_time(hours=1)
    fake_broker.add_fault("unreachable", "market_data", count=None)
    driver.end_stop()

    driver.run_worker(seconds=20)

    assert driver.list_active_stops() == [(10, 96)]


@pytest.mark.parametrize("status_code", [401, 403])
def test_expired_token_prompts_one_reconnect(
    driver, position, fake_broker, broker_account, status_code
):
    fake_broker.switches.invalid_token_status_code = status_code
    fake_broker.revoke_tokens(broker_account)

    driver.run_worker(minutes=5)

    assert driver.get_connection().status == "error"
    assert driver.list_push_titles("protection") == ["Reconnect your brokerage"]


def test_account_with_added_and_removed_fields_can_trade(driver, fake_broker, http_transport):
    def handle_request(request):
        response = FakeBrokerTransport(fake_broker).handle_request(request)
        if not request.url.path.endswith("/v2/account"):
            return response
        response.read()
        used_fields = ("id", "status", "equity", "cash", "buying_power")
        body = {field: response.json()[field] for field in used_fields}
        return httpx.Response(200, json=body | {"field_added_later": {"tier": 2}})

    http_transport.mount_host("alpaca.test", httpx.MockTransport(handle_request))

    assert driver.open_position().qty == 10
