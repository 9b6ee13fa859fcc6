import pytest
from sqlalchemy import select

from sayso.billing.plans import Plan
from sayso.signals.models import Signal
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.factories.signals import create_signal

LIVE_REQUEST = {"mode": "live", "liveConfirmed": True}


@pytest.fixture
def trader_plan(session, user):
    return grant_plan(session, user, Plan.TRADER)


def test_mode_stays_paper_without_plan(client):
    response = client.put("/broker/mode", json=LIVE_REQUEST)

    assert response.json()["code"] == "plan_required"
    assert client.get("/broker/connections").json()["activeMode"] == "paper"


def test_live_mode_needs_confirmation(client, trader_plan):
    response = client.put("/broker/mode", json={"mode": "live"})

    assert response.json()["code"] == "live_confirmation_required"


def test_switch_proposes_pending_signal_again_for_new_account(
    client, runtime, session, fake_broker, user, connection, trader_plan
):
    create_connection(runtime, fake_broker, user, "live", cash=5_000)
    create_signal(session, user, connection)

    client.put("/broker/mode", json=LIVE_REQUEST)

    rows = session.execute(select(Signal.mode, Signal.state, Signal.qty)).all()
    assert sorted(rows) == [("live", "pending", 5), ("paper", "expired", 10)]


def test_selecting_current_mode_keeps_pending_signal(client, session, user, connection):
    create_signal(session, user, connection)

    client.put("/broker/mode", json={"mode": "paper"})

    assert session.scalar(select(Signal.state)) == "pending"


def test_switch_succeeds_during_market_data_outage(client, fake_broker, trader_plan):
    fake_broker.add_fault("unreachable", "market_data", count=None)

    assert client.put("/broker/mode", json=LIVE_REQUEST).json()["activeMode"] == "live"
