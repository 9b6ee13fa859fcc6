import pytest

from tests.support.broker_orders import submit_entry
from tests.support.outbox import list_pushes, list_socket_events


@pytest.fixture
def outdated_connection(clock, connection):
    clock.advance_time(minutes=1)
    return connection


def test_account_needs_connection(client):
    response = client.get("/broker/account")

    assert (response.status_code, response.json()["code"]) == (409, "brokerage_not_connected")


def test_account_shows_current_figures(client, fake_broker, broker_client, outdated_connection):
    submit_entry(broker_client, qty=100)
    fake_broker.set_price("AAPL", "102.5")

    account = client.get("/broker/account").json()

    assert (account["equity"], account["buyingPower"]) == ("100250.00", "90000.00")
    assert (account["todayPl"], account["todayPlPercent"]) == ("250.00", 0.25)


def test_recently_read_account_is_not_read_again(client, fake_broker, outdated_connection):
    client.get("/broker/account")
    client.get("/broker/account")

    assert len(fake_broker.find_requests("get_account")) == 1


def test_outage_shows_stored_figures(client, fake_broker, outdated_connection):
    fake_broker.add_fault("timeout", count=None)

    account = client.get("/broker/account").json()

    assert (account["equity"], account["isReachable"]) == ("100000.00", False)


def test_outage_and_recovery_are_each_announced_once(
    client, session, fake_broker, outdated_connection
):
    fake_broker.add_fault("timeout", "get_account", count=2)

    states = [client.get("/broker/account").json()["isReachable"] for _ in range(4)]

    assert states == [False, False, True, True]
    assert [event.event_name for event in list_socket_events(session)] == ["account:update"] * 2


def test_rate_limit_is_not_an_outage(client, fake_broker, outdated_connection):
    fake_broker.switches.requests_per_minute = 0

    account = client.get("/broker/account").json()

    assert (account["status"], account["isReachable"]) == ("connected", True)


def test_expired_token_prompts_one_reconnect(
    client, session, fake_broker, broker_account, outdated_connection
):
    fake_broker.revoke_tokens(broker_account)

    statuses = [client.get("/broker/account").json()["status"] for _ in range(2)]

    assert statuses == ["error", "error"]
    assert [push.title for push in list_pushes(session)] == ["Reconnect your brokerage"]


def test_connections_are_listed_without_calling_brokerage(client, fake_broker, outdated_connection):
    body = client.get("/broker/connections").json()

    assert [(row["mode"], row["equity"]) for row in body["connections"]] == [("paper", "100000.00")]
    assert list(fake_broker.requests) == []


def test_equity_history_starts_at_open(client, connection):
    points = client.get("/broker/equity-history").json()["points"]

    assert points[0] == {"at": "2027-01-12T14:30:00Z", "equity": "100000.00"}


def test_equity_history_survives_outage(client, clock, fake_broker, connection):
    client.get("/broker/equity-history")
    clock.advance_time(minutes=10)
    fake_broker.add_fault("unreachable", count=None)

    assert len(client.get("/broker/equity-history").json()["points"]) == 13


def test_stored_profit_of_an_earlier_day_is_not_shown_as_todays(client, session, connection, clock):
    connection.equity += 500
    session.commit()
    clock.advance_time(days=1)

    [account] = client.get("/broker/connections").json()["connections"]

    assert account["todayPl"] == "0.00"
