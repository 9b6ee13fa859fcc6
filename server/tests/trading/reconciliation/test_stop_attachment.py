from datetime import timedelta

import pytest

from tests.trading.driver import NEXT_OPEN


def test_leg_omitted_from_the_response_is_found_by_a_nested_read(driver, fake_broker):
    fake_broker.switches.stop_leg = "omitted_from_response"
    driver.approve_signal()

    driver.run_worker(minutes=1)

    assert driver.get_position().protection_state == "protected"
    assert driver.count_requests("writes") == 1


@pytest.mark.parametrize("stop_leg", ["missing", "rejected"])
def test_position_is_sold_when_its_stop_fails_to_attach(driver, fake_broker, stop_leg):
    fake_broker.switches.stop_leg = stop_leg
    driver.approve_signal()

    driver.run_worker(seconds=1)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $100.00", "Stop failed to attach")]
    assert driver.list_push_titles("protection") == ["Sold 10 NVDA at $100.00"]


def test_leg_absent_from_the_list_is_confirmed_by_id(driver, fake_broker):
    fake_broker.switches.open_list_includes_held_legs = False
    fake_broker.switches.open_list_includes_active_legs = False
    driver.approve_signal()

    driver.run_worker(minutes=5)

    assert driver.get_position().protection_state == "protected"
    assert driver.count_requests("writes") == 1


@pytest.mark.parametrize("leg_outcome", ["canceled", "activated"])
def test_filled_part_of_a_stalled_entry_gets_a_stop(driver, fake_broker, leg_outcome):
    fake_broker.switches.leg_after_partial_cancel = leg_outcome
    driver.fill_entry_partially(4)

    driver.run_worker(seconds=33)

    assert driver.list_active_stops() == [(4, 96)]
    assert driver.get_position().protection_state == "protected"
    assert driver.list_push_titles("protection") == []


def test_stop_covers_shares_that_fill_while_the_cancel_is_pending(driver, fake_broker):
    fake_broker.switches.cancel_delay_seconds = 10
    driver.fill_entry_partially(4)
    driver.run_worker(seconds=35)

    fake_broker.fill_order(driver.list_broker_orders(side="buy")[0].id, 3)
    driver.run_worker(seconds=15)

    assert driver.list_active_stops() == [(7, 96)]


def test_partly_filled_position_is_not_reported_as_protected(driver):
    driver.fill_entry_partially(4)

    driver.run_worker(seconds=10)

    assert driver.get_position().protection_state == "pending"


def test_user_is_alerted_when_a_partly_filled_entry_cannot_be_cancelled(driver, fake_broker):
    fake_broker.switches.cancel_delay_seconds = 3600
    driver.fill_entry_partially(4)

    driver.run_worker(minutes=3)

    assert driver.list_push_titles("protection") == ["NVDA may have no stop"]


def test_held_leg_is_left_alone_during_the_grace_period(driver, fake_broker):
    fake_broker.switches.stop_leg = "held"
    driver.approve_signal()

    driver.run_worker(seconds=14)

    assert driver.count_requests("writes") == 1


def test_leg_that_stays_held_is_replaced_by_a_standalone_stop(driver, fake_broker):
    fake_broker.switches.stop_leg = "held"
    driver.approve_signal()

    driver.run_worker(seconds=20)

    assert (driver.get_held_qty(), driver.list_active_stops()) == (10, [(10, 96)])


@pytest.mark.parametrize("is_late", [False, True])
def test_position_is_sold_when_the_stop_for_a_held_leg_is_rejected(driver, fake_broker, is_late):
    fake_broker.switches.stop_leg = "held"
    driver.approve_signal()
    fake_broker.reject_next_order("unexpected refusal", 422, is_late=is_late)

    driver.run_worker(seconds=20)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $100.00", "Stop failed to attach")]


@pytest.mark.parametrize("stop_outcome", ["adjusted", "replaced"])
@pytest.mark.parametrize(("new_rate", "stop_price"), [("2", 48), ("0.5", 192)])
def test_entry_that_fills_after_a_split_gets_a_stop_for_its_own_quantity(
    driver, fake_broker, clock, stop_outcome, new_rate, stop_price
):
    fake_broker.switches.split_rescales_leg_of_open_entry = True
    fake_broker.switches.fills_orders = False
    driver.approve_signal()
    clock.set_time(NEXT_OPEN - timedelta(hours=5))
    fake_broker.apply_split("NVDA", new_rate=new_rate, stop_outcome=stop_outcome)
    fake_broker.switches.fills_orders = True
    clock.set_time(NEXT_OPEN)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, stop_price)]
