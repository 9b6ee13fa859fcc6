from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import text

from sayso.billing.plans import Plan
from sayso.trading.models import Position
from sayso.trading.price_events import record_bar_closes
from tests.factories.billing import grant_plan
from tests.trading.driver import EVENING


@pytest.fixture
def trailing_position(position, session, user):
    grant_plan(session, user, Plan.TRADER_PRO)
    return position


def trail_to_close(driver, price):
    driver.close_bar(price)
    driver.run_worker(minutes=1)


def test_requested_raise_moves_the_stop_on_the_free_plan(driver, position):
    driver.request_stop_raise("98")

    driver.run_worker(seconds=1)

    raised = driver.get_position()
    assert (raised.previous_stop_price, raised.stop_price, raised.target_stop_price) == (
        96,
        98,
        None,
    )
    assert driver.list_active_stops() == [(10, 98)]
    assert driver.list_events("stop_raised") == [("NVDA stop raised to $98.00", "From $96.00")]


def test_old_stop_stands_until_its_replacement_is_confirmed(driver, position, fake_broker):
    fake_broker.switches.replace_delay_seconds = 20
    driver.request_stop_raise("98")

    driver.run_worker(seconds=15)

    current = driver.get_position()
    assert (current.stop_price, current.stop_order_id) == (96, position.stop_order_id)


def test_rejected_raise_leaves_the_working_stop_and_tells_the_user(driver, position, fake_broker):
    fake_broker.switches.replace_outcome = "rejected"
    driver.request_stop_raise("98")

    driver.run_worker(minutes=3)

    current = driver.get_position()
    assert (current.stop_price, current.stop_order_id) == (96, position.stop_order_id)
    assert driver.list_push_titles()[1:] == ["NVDA stop stays at $96.00"]


def test_raise_is_dropped_when_the_price_falls_to_it_first(driver, position, fake_broker):
    driver.request_stop_raise("98")
    fake_broker.set_price("NVDA", 97)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.get_position().stop_change_message == (
        "Your stop wasn’t raised because the price fell to the new level first."
    )


def test_raise_is_dropped_when_the_market_closes_first(driver, position, clock):
    driver.request_stop_raise("98")
    clock.set_time(EVENING)

    driver.run_worker(minutes=1)

    assert driver.get_position().stop_change_message == (
        "The market closed before your stop could be raised."
    )


def test_refused_replacement_price_sells_nothing(driver, position, fake_broker):
    driver.request_stop_raise("98")
    fake_broker.call_before("replace_order", lambda: fake_broker.set_price("NVDA", 97))

    driver.run_worker(minutes=1)

    assert (driver.get_held_qty(), driver.list_active_stops()) == (10, [(10, 96)])


def test_old_stop_that_fills_during_a_replacement_is_the_only_exit(driver, position, fake_broker):
    fake_broker.switches.replace_delay_seconds = 20
    driver.request_stop_raise("98")
    driver.run_worker(seconds=1)

    fake_broker.fill_order(position.stop_order_id, price=96)
    driver.run_worker(minutes=1)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $96.00", "Stop triggered")]
    assert driver.list_broker_orders(is_open=True) == []


@pytest.mark.parametrize("timing", ["before", "after", "delayed"])
def test_replacement_with_an_unknown_outcome_ends_in_one_stop(
    driver, position, fake_broker, timing
):
    fake_broker.add_fault("timeout", "replace_order", timing=timing)
    driver.request_stop_raise("98")

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 98)]
    assert driver.get_position().stop_order_id == driver.get_open_stop().id


def test_raised_stop_is_restored_at_its_raised_price(driver, position):
    driver.request_stop_raise("98")
    driver.reconcile_once()

    driver.end_stop()
    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 98)]


def test_leg_that_cannot_be_replaced_is_cancelled_and_resubmitted(driver, position, fake_broker):
    fake_broker.switches.supports_leg_replacement = False
    driver.request_stop_raise("98")

    driver.run_worker(seconds=2)

    assert (driver.get_position().stop_price, driver.list_active_stops()) == (98, [(10, 98)])


def test_position_is_sold_when_the_price_is_below_a_resubmitted_stop(driver, position, fake_broker):
    fake_broker.switches.supports_leg_replacement = False
    driver.request_stop_raise("98")
    fake_broker.call_before("submit_order", lambda: fake_broker.set_price("NVDA", 97))

    driver.run_worker(seconds=2)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $97.00", "Price was below the stop")]


@pytest.mark.parametrize(("close", "stop_price"), [("103.99", "96"), ("104", "100")])
def test_trailing_begins_one_stop_distance_above_the_entry(
    driver, trailing_position, close, stop_price
):
    trail_to_close(driver, close)

    assert driver.list_active_stops() == [(10, Decimal(stop_price))]


def test_trailing_stop_stays_when_the_price_falls_back(driver, trailing_position):
    trail_to_close(driver, "107")

    trail_to_close(driver, "104")

    assert driver.list_active_stops() == [(10, 103)]


@pytest.mark.parametrize("supports_leg_replacement", [True, False])
def test_stop_trailed_twice_gives_one_exit(
    driver, trailing_position, fake_broker, supports_leg_replacement
):
    fake_broker.switches.supports_leg_replacement = supports_leg_replacement
    trail_to_close(driver, "105")
    trail_to_close(driver, "108")

    trail_to_close(driver, "104")

    assert driver.list_events("stop_raised", "sold") == [
        ("NVDA stop raised to $101.00", "From $96.00"),
        ("NVDA stop raised to $104.00", "From $101.00"),
        ("Sold 10 NVDA at $104.00", "Stop triggered"),
    ]


def test_rise_of_less_than_a_cent_sends_no_replacement(driver, trailing_position):
    trail_to_close(driver, "105")

    trail_to_close(driver, "105.004")

    assert driver.count_requests("replace_order") == 1


def test_rejected_trailing_backs_off(driver, trailing_position, fake_broker):
    fake_broker.switches.replace_outcome = "rejected"
    driver.close_bar("105")

    driver.run_worker(minutes=5)

    assert driver.count_requests("replace_order") == 2
    assert driver.list_active_stops() == [(10, 96)]


def test_zero_quote_moves_no_stop(driver, trailing_position, fake_broker):
    driver.close_bar("105")
    fake_broker.set_quote("NVDA", bid_price=105, ask_price=0)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]


def test_absurd_bar_close_does_not_block_later_trailing(driver, trailing_position):
    driver.close_bar("1000")

    trail_to_close(driver, "105")

    assert driver.list_active_stops() == [(10, 101)]


def test_stop_does_not_trail_while_the_market_is_closed(driver, trailing_position, clock):
    clock.set_time(EVENING)

    trail_to_close(driver, "105")

    assert driver.count_requests("replace_order") == 0


def test_stop_does_not_trail_with_protective_exits_off(driver, trailing_position, client):
    client.patch(f"/positions/{trailing_position.id}", json={"protectiveExitOn": False})

    trail_to_close(driver, "105")

    assert driver.list_active_stops() == [(10, 96)]


def test_lapsed_plan_ends_trailing_and_keeps_the_last_stop(driver, position, session, user, clock):
    grant_plan(session, user, Plan.TRADER_PRO, expires_at=clock.get_time() + timedelta(minutes=1))
    trail_to_close(driver, "105")

    trail_to_close(driver, "110")

    assert driver.list_active_stops() == [(10, 101)]


def test_suspended_account_keeps_a_leg_that_cannot_be_replaced(
    driver, position, fake_broker, broker_account
):
    fake_broker.switches.supports_leg_replacement = False
    broker_account.is_trading_blocked = True

    driver.request_stop_raise("98")
    driver.run_worker(seconds=5)

    assert driver.list_active_stops() == [(10, 96)]


def test_bar_closes_do_not_wait_for_a_position_that_a_pass_has_locked(runtime, position, clock):
    with runtime.session_factory() as pass_session, runtime.session_factory() as scan_session:
        pass_session.get(Position, position.id, with_for_update=True)
        scan_session.execute(text("SET LOCAL lock_timeout = '200ms'"))

        record_bar_closes(scan_session, {"NVDA": Decimal(105)}, clock.get_time())

        assert scan_session.get(Position, position.id).highest_close == 100
