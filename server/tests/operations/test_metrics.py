from datetime import timedelta

import pytest

from sayso.broker.models import ConnectionStatus
from sayso.notifications.outbox import SocketMessage, add_socket_events
from sayso.notifications.socket_events import AccountUpdatePayload
from sayso.operations.metrics import create_metrics_registry
from sayso.trading.enums import ProtectionState
from tests.factories.scanning import create_scan
from tests.factories.trading import create_position
from tests.support.clock import START_TIME


@pytest.fixture
def read_metric(runtime, fake_broker):
    return create_metrics_registry(runtime).get_sample_value


def test_scan_lag_is_age_of_last_finished_scan(session, read_metric):
    create_scan(session, START_TIME - timedelta(minutes=3))

    assert read_metric("sayso_scan_lag_seconds") == 180


def test_scan_without_market_data_does_not_reset_the_lag(session, read_metric):
    create_scan(session, START_TIME - timedelta(minutes=3))
    create_scan(session, START_TIME, symbol_count=0)

    assert read_metric("sayso_scan_lag_seconds") == 180


def test_scan_lag_is_zero_while_market_is_closed(clock, read_metric):
    clock.advance_time(hours=8)

    assert read_metric("sayso_scan_lag_seconds") == 0


def test_reconciliation_lag_is_age_of_oldest_confirmation(session, user, connection, read_metric):
    create_position(session, user, connection, symbol="AMD")
    create_position(session, user, connection, stop_confirmed_at=START_TIME - timedelta(minutes=2))

    assert read_metric("sayso_reconciliation_lag_seconds") == 120


def test_disconnected_account_causes_no_reconciliation_lag(session, user, connection, read_metric):
    connection.status = ConnectionStatus.REVOKED
    create_position(session, user, connection, stop_confirmed_at=START_TIME - timedelta(minutes=2))

    assert read_metric("sayso_reconciliation_lag_seconds") == 0


def test_outbox_age_is_age_of_oldest_message(session, user, clock, read_metric):
    add_socket_events(session, [SocketMessage(user.id, AccountUpdatePayload())], START_TIME)
    session.commit()
    clock.advance_time(seconds=42)

    assert read_metric("sayso_outbox_age_seconds", {"channel": "socket"}) == 42


def test_undelivered_code_mail_has_an_outbox_age(client, clock, read_metric):
    client.post("/auth/email-verification")
    clock.advance_time(seconds=42)

    assert read_metric("sayso_outbox_age_seconds", {"channel": "code_mail"}) == 42


def test_only_unprotected_positions_are_counted(session, user, connection, read_metric):
    create_position(session, user, connection, symbol="AMD")
    create_position(session, user, connection, protection_state=ProtectionState.UNPROTECTED)

    assert read_metric("sayso_unprotected_positions") == 1


def test_public_api_serves_no_metrics(anonymous_client):
    assert anonymous_client.get("/metrics").status_code == 404
