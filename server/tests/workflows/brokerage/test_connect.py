from functools import partial

import pytest
from sqlalchemy import select

from sayso.billing.plans import Plan
from sayso.broker.models import BrokerConnection
from sayso.signals.models import Signal
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.factories.signals import create_signal
from tests.factories.trading import create_position
from tests.factories.users import create_user
from tests.support.broker_authorization import connect_brokerage


@pytest.fixture
def connect_account(client, runtime, fake_broker):
    return partial(connect_brokerage, client, runtime.http_client)


def get_active_mode(client):
    return client.get("/broker/connections").json()["activeMode"]


def test_connecting_returns_paper_equity(connect_account):
    account = connect_account().json()

    assert (account["mode"], account["status"]) == ("paper", "connected")
    assert (account["equity"], account["buyingPower"]) == ("100000.00", "100000.00")


def test_connecting_replaces_sample_signal_with_real_one(session, user, connect_account):
    create_signal(session, user)

    connect_account()

    rows = session.execute(select(Signal.connection_id.is_(None), Signal.state)).all()
    assert sorted(rows) == [(False, "pending"), (True, "expired")]


def test_live_connection_needs_plan(client):
    response = client.post("/broker/connect", json={"mode": "live", "liveConfirmed": True})

    assert response.json()["code"] == "plan_required"


def test_live_connection_needs_confirmation(client, session, user):
    grant_plan(session, user, Plan.TRADER)

    response = client.post("/broker/connect", json={"mode": "live"})

    assert response.json()["code"] == "live_confirmation_required"


def test_live_connection_activates_live_mode(client, session, user, connect_account):
    grant_plan(session, user, Plan.TRADER)

    connect_account("live")

    assert get_active_mode(client) == "live"


def test_live_link_is_renewed_without_plan_and_without_switching(
    client, runtime, fake_broker, user, connect_account
):
    connection = create_connection(runtime, fake_broker, user, "live", status="error")

    account = connect_account("live", account_id=connection.account_id).json()

    assert (account["status"], get_active_mode(client)) == ("connected", "paper")


def test_renewal_cannot_link_another_live_account_without_plan(
    runtime, fake_broker, user, connect_account
):
    create_connection(runtime, fake_broker, user, "live", status="error")

    assert connect_account("live").json()["code"] == "plan_required"


def test_account_of_another_user_is_refused(runtime, session, fake_broker, connect_account):
    connection = create_connection(runtime, fake_broker, create_user(session))

    response = connect_account(account_id=connection.account_id)

    assert response.json()["code"] == "account_already_linked"


def test_account_that_another_user_disconnected_is_accepted(
    runtime, session, fake_broker, connect_account
):
    connection = create_connection(runtime, fake_broker, create_user(session), status="revoked")

    account = connect_account(account_id=connection.account_id).json()

    assert account["connectionId"] != str(connection.id)


def test_reconnecting_same_account_resumes_reconciliation(
    client, session, clock, connection, connect_account
):
    client.delete("/broker")

    connect_account(account_id=connection.account_id)

    session.refresh(connection)
    assert (connection.status, connection.next_reconcile_at) == ("connected", clock.get_time())


def test_another_account_replaces_idle_connection(session, connection, connect_account):
    connect_account()

    assert sorted(session.scalars(select(BrokerConnection.status))) == ["connected", "revoked"]


def test_another_account_is_refused_while_positions_are_open(
    session, user, connection, connect_account
):
    create_position(session, user, connection)

    assert connect_account().json()["code"] == "different_account"
