from datetime import timedelta

import pytest

from tests.trading.driver import EVENING, NEXT_MORNING


@pytest.mark.parametrize("status", ["canceled", "expired", "rejected"])
def test_stop_that_ends_unfilled_is_restored_and_the_user_is_told(driver, position, status):
    driver.end_stop(status)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.list_push_titles("protection") == ["NVDA stop restored at $96.00"]


def test_lost_stop_is_restored_only_after_two_reads_fifteen_seconds_apart(driver, position):
    driver.end_stop()
    driver.reconcile_once()

    driver.run_worker(seconds=14)

    assert driver.list_active_stops() == []
    assert driver.get_position().protection_state == "unprotected"


def test_stop_lost_overnight_is_restored_before_the_open(driver, position, clock):
    clock.set_time(EVENING)
    driver.reconcile_once()
    driver.end_stop()

    driver.run_worker(hours=15, minutes=20)

    assert driver.get_position().protection_state == "protected"
    assert driver.get_open_stop().status == "accepted"


@pytest.mark.parametrize("expiry_status", ["canceled", "expired"])
def test_stop_that_reaches_its_ninety_day_limit_is_renewed(
    driver, position, fake_broker, clock, expiry_status
):
    fake_broker.switches.gtc_expiry_status = expiry_status
    clock.set_time(NEXT_MORNING + timedelta(days=90))

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.get_open_stop().id != position.stop_order_id


def test_stop_cancelled_before_any_worker_saw_it_is_restored_not_sold(driver):
    driver.approve_signal()
    driver.end_stop()

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]


def test_rejection_after_an_unobserved_cancellation_is_retried_not_sold(driver, fake_broker):
    driver.approve_signal()
    driver.end_stop()
    fake_broker.reject_next_order("unexpected refusal", 422)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]


def test_position_is_sold_when_the_price_is_already_below_a_lost_stop(
    driver, position, fake_broker
):
    driver.end_stop()
    fake_broker.set_price("NVDA", 94)

    driver.run_worker(minutes=1)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $94.00", "Price was below the stop")]


def test_any_other_rejection_alerts_once_and_sells_nothing(driver, position, broker_account):
    driver.end_stop()
    broker_account.is_trading_blocked = True

    driver.run_worker(minutes=5)

    assert driver.list_push_titles("protection") == ["NVDA has no working stop"]
    assert driver.get_position().close_requested_at is None


@pytest.mark.parametrize("is_late", [False, True])
def test_rejected_stop_is_retried_and_its_alert_ends(driver, position, fake_broker, is_late):
    driver.end_stop()
    fake_broker.reject_next_order("unexpected refusal", 422, is_late=is_late)

    driver.run_worker(minutes=2)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.get_position().alert is None


@pytest.fixture
def halted_below_stop(driver, position, fake_broker):
    """The stop triggered and was cancelled unfilled when trading halted."""
    driver.end_stop()
    fake_broker.set_price("NVDA", 95)
    fake_broker.halt_symbol("NVDA")
    driver.run_worker(minutes=5)


def test_halt_keeps_the_position_open_and_alerts_once(driver, halted_below_stop):
    assert driver.get_position().protection_state == "unprotected"
    assert driver.list_push_titles("protection") == ["NVDA hasn’t been sold yet"]


def test_retries_during_a_halt_back_off_to_one_stop_and_one_sell_a_minute(
    driver, halted_below_stop
):
    earlier_count = driver.count_requests("writes")

    driver.run_worker(minutes=3)

    assert driver.count_requests("writes") - earlier_count == 6


def test_sale_after_a_halt_is_logged_at_its_actual_price(driver, halted_below_stop, fake_broker):
    fake_broker.resume_symbol("NVDA")
    fake_broker.set_price("NVDA", 81)

    driver.run_worker(seconds=75)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $81.00", "Price was below the stop")]


@pytest.mark.parametrize("timing", ["before", "after", "delayed"])
def test_restored_stop_with_an_unknown_outcome_is_placed_once(
    driver, position, fake_broker, broker_account, timing
):
    fake_broker.add_position(broker_account, "NVDA", 50)
    driver.end_stop()
    fake_broker.add_fault("timeout", "submit_order", timing=timing, delay_seconds=40)

    driver.run_worker(minutes=3)

    stops = driver.list_broker_orders(type="stop", order_class="")
    assert [(stop.qty, stop.status) for stop in stops] == [(10, "new")]


def test_user_is_alerted_when_an_outage_keeps_a_stop_from_being_restored(
    driver, position, fake_broker
):
    driver.end_stop()
    driver.reconcile_once()
    fake_broker.add_fault("unreachable", "brokerage", count=None)

    driver.run_worker(minutes=3)

    assert driver.list_push_titles("protection") == ["NVDA may have no stop"]


def test_stop_in_an_unknown_status_is_reported_and_not_duplicated(driver, position):
    driver.get_open_stop().status = "status_added_later"

    driver.run_worker(seconds=130)

    assert driver.list_push_titles("protection") == ["NVDA may have no stop"]
    assert driver.count_requests("writes") == 1
