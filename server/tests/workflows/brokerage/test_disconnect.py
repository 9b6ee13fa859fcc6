import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select

from sayso.broker.connections import mark_connection_error
from sayso.broker.locking import lock_connection
from sayso.broker.models import BrokerConnection
from sayso.event_log.models import LogEvent
from sayso.signals.models import Signal
from sayso.trading.models import Position
from sayso.trading.reconciliation.reconcile import reconcile_connection
from sayso.workflows.brokerage.disconnect import disconnect_all_brokerages
from tests.factories.broker import create_connection
from tests.factories.signals import create_signal
from tests.support.broker_authorization import connect_brokerage


@pytest.fixture
def approved_signal(client, session, user, connection):
    """Its entry has filled at the brokerage, and no reconciliation has run."""
    signal = create_signal(session, user, connection)
    client.post(f"/signals/{signal.id}/approve", json={}).raise_for_status()
    return signal


@pytest.fixture
def open_position(runtime, session, clock, approved_signal):
    reconcile_connection(runtime, approved_signal.connection_id)
    return session.scalars(select(Position)).one()


def list_stored_links(session):
    columns = BrokerConnection.mode, BrokerConnection.status
    has_token = BrokerConnection.encrypted_access_token.is_not(None)
    return sorted(session.execute(select(*columns, has_token)))


@pytest.mark.parametrize("is_supported", [True, False])
def test_token_is_erased_and_revocation_reported_truthfully(
    client, session, fake_broker, connection, is_supported
):
    fake_broker.switches.supports_token_revocation = is_supported

    result = client.delete("/broker").json()

    assert result["tokenRevoked"] is is_supported
    assert list_stored_links(session) == [("paper", "revoked", False)]


def test_pending_signal_is_withdrawn(client, session, user, connection):
    create_signal(session, user, connection)

    client.delete("/broker")

    assert session.scalar(select(Signal.state)) == "expired"


def test_repeated_disconnect_is_logged_once(client, session, connection):
    status_codes = [client.delete("/broker").status_code for _ in range(2)]

    assert status_codes == [200, 200]
    assert session.scalars(select(LogEvent.type)).all() == ["disconnect"]


def test_other_mode_stays_connected(client, runtime, session, fake_broker, user, connection):
    create_connection(runtime, fake_broker, user, "live")

    client.delete("/broker?mode=live")

    assert list_stored_links(session) == [("live", "revoked", False), ("paper", "connected", True)]


def test_all_modes_are_disconnected_together(runtime, session, fake_broker, user, connection):
    create_connection(runtime, fake_broker, user, "live", status="error")

    disconnect_all_brokerages(runtime, user)

    assert list_stored_links(session) == [("live", "revoked", False), ("paper", "revoked", False)]


def test_order_in_flight_is_reconciled_first(client, approved_signal):
    result = client.delete("/broker").json()

    assert (result["openPositionCount"], result["unconfirmedSymbols"]) == (1, [])


def test_position_and_stop_remain_at_brokerage(client, broker_account, open_position):
    client.delete("/broker")

    assert broker_account.get_position_qty("NVDA") == 10
    assert [order.type for order in broker_account.list_open_orders()] == ["stop"]


def test_outage_names_unconfirmed_stop(client, fake_broker, approved_signal):
    fake_broker.add_fault("timeout", count=None)

    assert client.delete("/broker").json()["unconfirmedSymbols"] == ["NVDA"]


def test_held_lock_does_not_block_disconnect(client, runtime, session, connection):
    with lock_connection(runtime, connection.id):
        client.delete("/broker")

    assert list_stored_links(session) == [("paper", "revoked", False)]


def test_undecryptable_token_does_not_block_disconnect(client, settings, open_position):
    settings.token_encryption_keys = SecretStr(Fernet.generate_key().decode())

    assert client.delete("/broker").json()["tokenRevoked"] is False


def test_late_401_does_not_undo_disconnect(client, session, clock, connection):
    client.delete("/broker")

    mark_connection_error(session, connection, clock.get_time())

    assert list_stored_links(session) == [("paper", "revoked", False)]


def test_queued_close_is_not_executed_after_reconnect(
    client, runtime, clock, connection, broker_account, open_position
):
    clock.advance_time(hours=8)
    client.post(f"/positions/{open_position.id}/close").raise_for_status()
    client.delete("/broker")
    clock.advance_time(hours=16)

    connect_brokerage(client, runtime.http_client, account_id=broker_account.id)
    reconcile_connection(runtime, connection.id)

    assert [order.type for order in broker_account.list_open_orders()] == ["stop"]


def test_close_that_has_not_started_leaves_stop_working(client, broker_account, open_position):
    client.post(f"/positions/{open_position.id}/close").raise_for_status()

    client.delete("/broker")

    assert [order.type for order in broker_account.list_open_orders()] == ["stop"]
