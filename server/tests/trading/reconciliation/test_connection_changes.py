import pytest

from sayso.billing.plans import Plan
from sayso.workflows.brokerage.disconnect import revoke_connection
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.trading.driver import AccountDriver


@pytest.fixture
def live_driver(runtime, session, fake_broker, user):
    grant_plan(session, user, Plan.TRADER)
    connection = create_connection(runtime, fake_broker, user, "live")
    return AccountDriver(runtime, fake_broker, user, connection)


def switch_to_live(client):
    client.put("/broker/mode", json={"mode": "live", "liveConfirmed": True}).raise_for_status()


def disconnect_paper_account(client):
    return client.delete("/broker", params={"mode": "paper"}).json()


def test_paper_signal_cannot_be_bought_after_a_switch_to_live(driver, live_driver, client):
    paper_signal = driver.create_signal()
    switch_to_live(client)

    outcome = driver.approve_signal(paper_signal, live_confirmed=True)

    assert (outcome.state, driver.count_requests("writes")) == ("expired", 0)


def test_paper_position_is_sold_on_the_paper_host_after_a_switch_to_live(
    driver, position, live_driver, client, fake_broker
):
    switch_to_live(client)

    client.post(f"/positions/{position.id}/close")
    driver.run_worker(seconds=1)

    assert driver.get_position().state == "closed"
    assert {request.host for request in fake_broker.find_requests("writes")} == {"paper"}


def test_live_position_can_be_closed_after_the_plan_lapsed(live_driver, client, session, user):
    position = live_driver.open_position()
    grant_plan(session, user, Plan.NONE)

    client.post(f"/positions/{position.id}/close")
    live_driver.run_worker(seconds=1)

    assert live_driver.get_position().state == "closed"


def test_lost_live_stop_is_restored_after_the_plan_lapsed(live_driver, session, user):
    live_driver.open_position()
    grant_plan(session, user, Plan.NONE)

    live_driver.end_stop()
    live_driver.run_worker(minutes=1)

    assert live_driver.list_active_stops() == [(10, 96)]


def test_disconnected_position_is_reported_as_unmonitored(position, client):
    disconnect_paper_account(client)

    [item] = client.get("/positions").json()["positions"]

    assert (item["protection"], item["isReadOnly"]) == ("unmonitored", True)


def test_disconnect_during_an_outage_names_a_stop_that_was_confirmed_only_earlier(
    position, client, fake_broker, clock
):
    fake_broker.add_fault("unreachable", "brokerage", count=None)
    clock.advance_time(hours=1)

    assert disconnect_paper_account(client)["unconfirmedSymbols"] == ["NVDA"]


def test_pass_that_is_overtaken_by_a_disconnect_sends_nothing(
    driver, position, client, fake_broker
):
    driver.request_close()
    fake_broker.call_before("list_positions", lambda: disconnect_paper_account(client))

    driver.reconcile_once()

    assert driver.list_active_stops() == [(10, 96)]


def test_another_account_never_acts_on_a_disconnected_position(
    driver, position, client, runtime, fake_broker, user
):
    disconnect_paper_account(client)
    other = AccountDriver(runtime, fake_broker, user, create_connection(runtime, fake_broker, user))
    fake_broker.add_position(other.get_broker_account(), "NVDA", 10)

    other.reconcile_once()
    other.run_worker(minutes=2)

    assert (other.list_broker_orders(), driver.get_position().qty) == ([], 10)


def test_disconnect_cancels_no_stop_in_order_to_trail_it(
    driver, fake_broker, client, session, user
):
    grant_plan(session, user, Plan.TRADER_PRO)
    driver.open_position()
    fake_broker.switches.supports_leg_replacement = False
    driver.close_bar(106)

    disconnect_paper_account(client)

    assert driver.list_active_stops() == [(10, 96)]


def test_disconnect_finishes_replacing_a_held_leg(driver, fake_broker, client, clock):
    fake_broker.switches.stop_leg = "held"
    driver.open_position()
    clock.advance_time(seconds=15)

    result = disconnect_paper_account(client)

    assert (driver.list_active_stops(), result["unconfirmedSymbols"]) == ([(10, 96)], [])


def test_approval_that_is_overtaken_by_a_disconnect_buys_nothing(driver, fake_broker, runtime):
    def disconnect_without_the_lock():
        with runtime.session_factory.begin() as session:
            revoke_connection(session, driver.get_connection(), runtime.clock.get_time())

    fake_broker.call_before("get_account", disconnect_without_the_lock)

    outcome = driver.approve_signal()

    assert (outcome.state, driver.count_requests("writes")) == ("expired", 0)
