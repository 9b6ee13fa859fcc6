import pytest

from tests.fake_broker.faults import SimulatedCrash
from tests.support.broker_orders import submit_entry
from tests.trading.driver import NEXT_OPEN


def test_gateway_timeout_leaves_the_outcome_unknown(driver, fake_broker):
    fake_broker.add_fault("error", "submit_order", timing="after", status_code=504)

    outcome = driver.approve_signal()

    assert (outcome.state, outcome.order_status) == ("approved", "pending_submit")


@pytest.mark.parametrize("lookup_includes_legs", [True, False])
@pytest.mark.parametrize("error_format", ["json", "text", "html"])
def test_order_created_despite_a_gateway_timeout_is_found_and_not_resent(
    driver, fake_broker, lookup_includes_legs, error_format
):
    fake_broker.switches.client_id_lookup_includes_legs = lookup_includes_legs
    fake_broker.switches.gateway_error_format = error_format
    fake_broker.add_fault("error", "submit_order", timing="after", status_code=504)
    driver.approve_signal()

    driver.run_worker(seconds=1)

    assert driver.get_position().protection_state == "protected"
    assert driver.count_requests("writes") == 1


@pytest.mark.parametrize("status_code", [409, 422])
def test_duplicate_client_id_leads_to_a_lookup_not_a_rejection(
    driver, fake_broker, broker_client, status_code
):
    fake_broker.switches.duplicate_client_id_status_code = status_code
    signal = driver.create_signal()
    fake_broker.call_before(
        "submit_order",
        lambda: submit_entry(
            broker_client, "96", symbol="NVDA", client_order_id=f"entry-{signal.id}"
        ),
    )

    driver.approve_signal(signal)
    driver.run_worker(seconds=1)

    assert (driver.get_signal().state, driver.get_held_qty()) == ("filled", 10)


def test_order_that_arrives_after_a_failed_lookup_opens_its_position(driver, fake_broker):
    fake_broker.add_fault("timeout", "submit_order", timing="delayed", delay_seconds=20)
    driver.approve_signal()

    driver.run_worker(seconds=25)

    assert driver.get_position().qty == 10


def test_outcome_stays_unknown_through_two_minutes_of_failed_lookups(driver, fake_broker):
    fake_broker.add_fault("timeout", "submit_order")
    driver.approve_signal()

    driver.run_worker(seconds=119)

    assert driver.get_signal().state == "approved"


def test_user_is_told_after_two_minutes_that_nothing_was_placed(driver, fake_broker):
    fake_broker.add_fault("timeout", "submit_order")
    driver.approve_signal()

    driver.run_worker(minutes=5)

    signal = driver.get_signal()
    assert signal.state == "rejected"
    assert signal.reason == "Your brokerage has no record of the order. Nothing was placed."
    assert driver.list_push_titles() == ["NVDA wasn’t bought"]


def test_outage_does_not_count_as_a_failed_lookup(driver, fake_broker):
    fake_broker.add_fault("timeout", "submit_order", timing="after")
    driver.approve_signal()
    fake_broker.add_fault("unreachable", "reads", count=None)

    driver.run_worker(minutes=5)

    assert driver.get_signal().state == "approved"


def test_order_that_appears_after_it_was_given_up_is_still_managed(driver, fake_broker):
    fake_broker.add_fault("timeout", "submit_order", timing="delayed", delay_seconds=200)
    driver.approve_signal()

    driver.run_worker(minutes=5)

    assert (driver.get_signal().state, driver.get_signal().reason) == ("filled", None)
    assert driver.get_position().protection_state == "protected"


def test_lookup_ends_after_the_next_open(driver, fake_broker, clock):
    fake_broker.add_fault("timeout", "submit_order")
    driver.approve_signal()
    driver.run_worker(minutes=3)

    clock.set_time(NEXT_OPEN)
    driver.run_worker(minutes=3)

    assert driver.get_connection().next_reconcile_at is None


def test_reconciliation_never_sends_a_buy_that_a_crash_left_unsent(driver, fake_broker):
    fake_broker.add_fault("crash", "submit_order")
    with pytest.raises(SimulatedCrash):
        driver.approve_signal()

    driver.run_worker(minutes=3)

    assert (driver.get_signal().state, driver.list_broker_orders()) == ("rejected", [])


def test_buy_sent_just_before_a_crash_is_recorded(driver, fake_broker):
    fake_broker.add_fault("crash", "submit_order", timing="after")
    with pytest.raises(SimulatedCrash):
        driver.approve_signal()

    driver.run_worker(seconds=1)

    assert driver.get_position().qty == 10


def test_order_that_could_not_be_sent_rejects_the_signal_at_once(driver, fake_broker):
    fake_broker.add_fault("unreachable", "submit_order")

    outcome = driver.approve_signal()

    assert (outcome.state, outcome.order_status) == ("rejected", "not_placed")


def test_late_rejection_rejects_the_signal_and_opens_no_position(driver, fake_broker):
    fake_broker.reject_next_order(is_late=True)
    driver.approve_signal()

    driver.run_worker(seconds=1)

    assert driver.get_signal().reason == "Your brokerage rejected the order. Nothing was bought."
    assert driver.get_position() is None


def test_unfilled_entry_is_cancelled_after_thirty_seconds(driver, fake_broker):
    fake_broker.switches.fills_orders = False
    driver.approve_signal()

    driver.run_worker(seconds=35)

    assert driver.list_broker_orders(is_open=True) == []
    assert driver.list_events("order_canceled") == [
        (
            "Buy 10 NVDA",
            "The order didn’t fill within 30 seconds and was cancelled. Nothing was bought.",
        )
    ]


def test_entry_that_fills_while_its_cancel_is_on_the_way_keeps_its_stop(driver, fake_broker):
    driver.fill_entry_partially(4)
    [entry] = driver.list_broker_orders(side="buy")
    fake_broker.call_before("cancel_order", lambda: fake_broker.fill_order(entry.id))

    driver.run_worker(minutes=1)

    assert (driver.get_position().qty, driver.list_active_stops()) == (10, [(10, 96)])


def test_out_of_order_reads_book_each_fill_once(driver, fake_broker, broker_account):
    fake_broker.switches.fills_orders = False
    driver.approve_signal()
    [entry] = driver.list_broker_orders(side="buy")
    unfilled_snapshot = fake_broker.take_snapshot(broker_account)

    for qty, price in ((4, 100), (6, 101)):
        fake_broker.fill_order(entry.id, qty, price)
        driver.reconcile_once()
        fake_broker.serve_stale_reads(unfilled_snapshot)
        driver.reconcile_once()
        fake_broker.clear_faults()
    driver.reconcile_once()

    assert driver.list_events("bought") == [
        ("Bought 4 NVDA at $100.00", "Filled 4 of 10 · stop $96.00"),
        ("Bought 6 NVDA at $101.00", "Filled · stop $96.00"),
    ]
