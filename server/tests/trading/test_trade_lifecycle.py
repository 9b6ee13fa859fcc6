from datetime import timedelta
from decimal import Decimal

from sayso.trading.price_events import handle_prices
from tests.support.outbox import list_pushes, list_socket_events
from tests.trading.driver import NEXT_OPEN


def test_filled_entry_opens_a_position_with_a_confirmed_stop(driver, position, clock):
    assert (position.qty, position.avg_entry, position.stop_price) == (10, 100, 96)
    assert position.protection_state == "protected"
    assert position.stop_confirmed_at == clock.get_time()
    assert position.stop_order_id == driver.get_open_stop().id


def test_filled_entry_marks_the_signal_filled(driver, position):
    assert driver.get_signal().state == "filled"


def test_entry_is_logged_as_approved_then_submitted_then_filled(driver, position):
    assert driver.list_events() == [
        ("Approved NVDA", "10 shares at about $100.00"),
        ("Buy 10 NVDA", "Submitted"),
        ("Bought 10 NVDA at $100.00", "Filled · stop $96.00"),
    ]


def test_approval_starts_the_task_that_records_the_fill(driver, runtime, task_queue):
    driver.approve_signal()

    task_queue.run_tasks(runtime)

    assert driver.get_position().qty == 10


def test_position_takes_the_users_default_for_protective_exits(driver, session, user):
    user.default_protective_exits = False
    session.commit()

    assert driver.open_position().protective_exit_on is False


def test_triggered_stop_closes_the_position_with_its_result(
    driver, position, fake_broker, broker_account
):
    fake_broker.fire_stop(broker_account, "NVDA")

    driver.run_worker(seconds=30)

    closed = driver.get_position()
    assert (closed.state, closed.exit_reason) == ("closed", "stop_triggered")
    assert (closed.qty, closed.sold_qty, closed.exit_price, closed.realized_pl) == (0, 10, 96, -40)


def test_triggered_stop_appears_in_trades_as_an_exit(
    driver, position, fake_broker, broker_account, client
):
    fake_broker.fire_stop(broker_account, "NVDA")
    driver.run_worker(seconds=30)

    [event] = client.get("/events", params={"filter": "exits"}).json()["events"]

    assert (event["summary"], event["detail"]) == ("Sold 10 NVDA at $96.00", "Stop triggered")
    assert event["realizedPl"] == "-40.00"


def test_triggered_stop_sends_one_exit_push(driver, position, fake_broker, broker_account, session):
    fake_broker.fire_stop(broker_account, "NVDA")

    driver.run_worker(minutes=2)

    [push] = [push for push in list_pushes(session) if push.type == "exit"]
    assert (push.title, push.body) == ("Sold 10 NVDA at $96.00", "Stop triggered · −$40.00")
    assert push.ref_id == position.id


def test_triggered_stop_is_announced_on_the_socket(
    driver, position, fake_broker, broker_account, session
):
    fake_broker.fire_stop(broker_account, "NVDA")

    driver.run_worker(seconds=30)

    event_names = [event.event_name for event in list_socket_events(session)]
    assert event_names[-3:] == ["position:update", "exit", "account:update"]


def test_gap_through_the_stop_is_logged_at_the_actual_fill_price(driver, position, fake_broker):
    fake_broker.set_price("NVDA", "88.50")

    driver.run_worker(seconds=30)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $88.50", "Stop triggered")]


def test_stop_that_fills_in_parts_books_each_part_at_its_own_price(driver, position, fake_broker):
    fake_broker.switches.fills_orders = False
    stop_id = driver.get_open_stop().id

    fake_broker.fill_order(stop_id, 4, 96)
    driver.reconcile_once()
    fake_broker.fill_order(stop_id, 6, 95)
    driver.reconcile_once()

    assert [summary for summary, _ in driver.list_events("sold")] == [
        "Sold 4 NVDA at $96.00",
        "Sold 6 NVDA at $95.00",
    ]
    assert driver.get_position().exit_price == Decimal("95.40")


def test_stop_still_works_in_the_next_session(driver, position, clock):
    clock.set_time(NEXT_OPEN)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.count_requests("writes") == 1


def test_fill_refreshes_the_buying_power_that_sizes_the_next_proposal(driver, position):
    assert driver.get_connection().buying_power == 99_000


def test_price_at_the_stop_starts_reconciliation_at_once(
    driver, position, fake_broker, session, clock, runtime, task_queue
):
    fake_broker.set_price("NVDA", 96)

    handle_prices(session, {"NVDA": Decimal(96)}, clock.get_time())
    session.commit()
    task_queue.run_tasks(runtime)

    assert driver.get_position().state == "closed"


def test_price_above_the_stop_leaves_the_schedule_alone(driver, position, session, clock):
    handle_prices(session, {"NVDA": Decimal("96.01")}, clock.get_time())
    session.commit()

    assert driver.get_connection().next_reconcile_at == clock.get_time() + timedelta(seconds=30)
