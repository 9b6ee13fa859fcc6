import pytest

from tests.fake_broker.faults import SimulatedCrash
from tests.support.broker_orders import submit_entry
from tests.trading.driver import EVENING


def test_close_cancels_the_stop_and_then_sells(driver, position, fake_broker):
    fake_broker.set_price("NVDA", 103)

    driver.request_close()
    driver.run_worker(seconds=1)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $103.00", "Closed by you")]
    assert driver.get_position().realized_pl == 30
    assert driver.list_broker_orders(is_open=True) == []


def test_repeated_close_requests_sell_once(driver, position, fake_broker, broker_account):
    fake_broker.add_position(broker_account, "NVDA", 50)
    fake_broker.switches.fills_orders = False

    for _ in range(4):
        driver.request_close()
        driver.run_worker(seconds=1)

    assert driver.list_market_sell_quantities() == [10]


def test_sell_waits_until_the_cancelled_stop_releases_its_shares(driver, position, fake_broker):
    fake_broker.switches.share_release_delay_seconds = 3

    driver.request_close()
    driver.run_worker(seconds=5)

    assert driver.get_position().state == "closed"
    assert driver.count_requests("submit_order") == 2


def test_sell_refused_for_reserved_shares_is_retried_on_the_same_connection(
    driver, position, fake_broker
):
    fake_broker.reject_next_order("insufficient qty available for order", 403)

    driver.request_close()
    driver.run_worker(minutes=1)

    assert (driver.get_position().state, driver.get_connection().status) == ("closed", "connected")


def test_stop_is_put_back_while_a_refused_sell_waits_for_its_retry(driver, position, fake_broker):
    fake_broker.halt_symbol("NVDA")

    driver.request_close()
    driver.run_worker(seconds=5)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.get_position().alert == "sale_delayed"


def test_close_survives_a_slow_cancel_and_a_worker_crash(driver, position, fake_broker):
    fake_broker.switches.cancel_delay_seconds = 600
    fake_broker.add_fault("crash", "cancel_order", timing="after")
    driver.request_close()
    with pytest.raises(SimulatedCrash):
        driver.run_worker(seconds=1)

    driver.run_worker(minutes=11)

    assert (driver.get_position().state, driver.list_market_sell_quantities()) == ("closed", [10])
    assert driver.count_requests("cancel_order") == 1


def test_cancel_that_never_arrived_is_sent_again(driver, position, fake_broker):
    fake_broker.add_fault("timeout", "cancel_order")

    driver.request_close()
    driver.run_worker(seconds=20)

    assert driver.get_position().state == "closed"


def test_stop_that_fills_just_before_its_cancel_is_the_only_exit(
    driver, position, fake_broker, broker_account
):
    fake_broker.add_position(broker_account, "NVDA", 50)
    fake_broker.call_before("cancel_order", lambda: fake_broker.fire_stop(broker_account, "NVDA"))

    driver.request_close()
    driver.run_worker(minutes=1)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $96.00", "Stop triggered")]
    assert driver.list_market_sell_quantities() == []


def test_close_sells_only_what_a_partly_filled_stop_left(driver, position, fake_broker):
    fake_broker.switches.fills_orders = False
    fake_broker.call_before(
        "cancel_order", lambda: fake_broker.fill_order(position.stop_order_id, 3)
    )

    driver.request_close()
    driver.run_worker(seconds=5)

    assert driver.list_market_sell_quantities() == [7]


def test_close_leaves_the_users_own_shares_without_a_sale_or_a_stop(
    driver, position, fake_broker, broker_account
):
    fake_broker.add_position(broker_account, "NVDA", 50)

    driver.request_close()
    driver.run_worker(minutes=2)

    assert driver.get_held_qty() == 50
    assert [stop.status for stop in driver.list_broker_orders(type="stop")] == ["canceled"]


def test_close_of_a_partly_filled_position_cancels_the_entry_first(driver):
    driver.fill_entry_partially(4)
    driver.reconcile_once()

    driver.request_close()
    driver.run_worker(seconds=2)

    assert driver.list_broker_orders(side="buy")[0].status == "canceled"
    assert driver.list_market_sell_quantities() == [4]


@pytest.fixture
def outside_buy(position, fake_broker, broker_client):
    """Beside an open stop, the brokerage accepts a buy only if it has a stop of its own."""
    fake_broker.switches.fills_orders = False
    return submit_entry(broker_client, symbol="NVDA")


def test_users_open_buy_keeps_the_stop_in_place_and_is_explained(driver, outside_buy):
    driver.request_close()

    driver.run_worker(minutes=2)

    assert driver.count_requests("cancel_order") == 0
    assert driver.list_push_titles("protection") == ["Your NVDA buy order is in the way"]


def test_close_continues_once_the_users_buy_has_ended(driver, outside_buy, fake_broker):
    driver.request_close()
    driver.run_worker(seconds=10)

    fake_broker.end_order(outside_buy.id)
    driver.run_worker(seconds=30)

    assert driver.list_market_sell_quantities() == [10]


def test_suspended_account_keeps_its_stop_when_a_close_is_requested(
    driver, position, broker_account
):
    broker_account.is_trading_blocked = True

    driver.request_close()
    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.get_position().alert == "sale_delayed"


def test_close_after_hours_keeps_the_stop_until_the_open(driver, position, clock):
    clock.set_time(EVENING)

    driver.request_close()
    driver.run_worker(hours=15, minutes=29, seconds=59)

    assert driver.count_requests("writes") == 1


def test_close_after_hours_sells_at_the_next_open(driver, position, clock):
    clock.set_time(EVENING)

    driver.request_close()
    driver.run_worker(hours=15, minutes=30, seconds=1)

    assert driver.get_position().exit_reason == "closed_by_user"


def test_stop_is_put_back_when_the_market_closes_before_the_sell(
    driver, position, fake_broker, clock
):
    fake_broker.switches.cancel_delay_seconds = 5
    clock.set_time(EVENING.replace(hour=15, minute=59, second=58))

    driver.request_close()
    driver.run_worker(minutes=1)

    assert (driver.list_active_stops(), driver.list_market_sell_quantities()) == ([(10, 96)], [])


@pytest.mark.parametrize("timing", ["before", "after", "delayed"])
def test_sell_with_an_unknown_outcome_is_placed_once(
    driver, position, fake_broker, broker_account, timing
):
    fake_broker.add_position(broker_account, "NVDA", 50)
    fake_broker.add_fault("timeout", "submit_order", timing=timing, delay_seconds=40)

    driver.request_close()
    driver.run_worker(minutes=3)

    assert (driver.get_held_qty(), driver.get_position().state) == (50, "closed")


def test_sell_hidden_by_lagging_reads_is_not_repeated(
    driver, position, fake_broker, broker_account
):
    driver.request_close()
    driver.reconcile_once()
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), seconds=200)
    fake_broker.add_fault("timeout", "submit_order", timing="after")

    driver.run_worker(minutes=5)

    assert (driver.get_held_qty(), driver.get_position().state) == (0, "closed")


def test_accepted_sell_that_reads_cannot_find_is_not_repeated(
    driver, position, fake_broker, broker_account
):
    driver.request_close()
    driver.reconcile_once()
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), seconds=200)

    driver.run_worker(minutes=5)

    assert (driver.get_held_qty(), driver.get_position().state) == (0, "closed")


def test_rest_of_a_sell_that_the_brokerage_cancelled_is_sold_again(driver, position, fake_broker):
    fake_broker.switches.fills_orders = False
    driver.request_close()
    driver.run_worker(seconds=1)
    [sell] = driver.list_broker_orders(is_open=True)

    fake_broker.fill_order(sell.id, 4)
    fake_broker.end_order(sell.id)
    driver.run_worker(seconds=30)

    assert driver.list_market_sell_quantities() == [10, 6]


@pytest.mark.parametrize("operation", ["cancel_order", "brokerage"])
def test_close_that_cannot_start_alerts_the_user_once(driver, position, fake_broker, operation):
    fake_broker.add_fault("error", operation, count=None)

    driver.request_close()
    driver.run_worker(seconds=130)

    assert driver.list_push_titles("protection") == ["NVDA hasn’t been sold yet"]


def test_close_that_waited_for_the_open_raises_no_alert(driver, position, clock):
    clock.set_time(EVENING)

    driver.request_close()
    driver.run_worker(hours=16)

    assert driver.list_push_titles("protection") == []


def test_token_that_expires_between_the_cancel_and_the_sell_names_the_position(
    driver, position, fake_broker, broker_account
):
    driver.request_close()
    driver.reconcile_once()
    fake_broker.revoke_tokens(broker_account)

    driver.run_worker(minutes=5)

    expected = ["NVDA may have no stop", "Reconnect your brokerage"]
    assert driver.list_push_titles("protection") == expected
