"""Disconnecting, which succeeds whatever state the brokerage is in."""

import time
from contextlib import ExitStack
from datetime import datetime

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import update
from sqlalchemy.orm import Session

from sayso.broker.authorization import create_oauth_client
from sayso.broker.connections import announce_account_update, find_connection, list_connections
from sayso.broker.encryption import decrypt_token
from sayso.broker.locking import lock_connection
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.broker.schemas import DisconnectResult
from sayso.core.errors import BrokerageBusyError
from sayso.core.runtime import Runtime
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind
from sayso.event_log.recording import NewLogEvent, record_event
from sayso.signals.withdrawal import withdraw_pending_signals
from sayso.trading.exposure import load_exposures
from sayso.trading.intents import clear_position_intents
from sayso.trading.queries import list_unconfirmed_symbols
from sayso.trading.reconciliation.reconcile import reconcile_connection
from sayso.users.models import User

logger = structlog.get_logger()

RECONCILIATION_TIMEOUT_SECONDS = 3
# Enough to cancel an order, submit the stop that follows it and confirm that stop.
MAX_RECONCILIATION_PASSES = 3
LOCK_TIMEOUT_SECONDS = 0.5


def disconnect_brokerage(runtime: Runtime, user: User, mode: TradingMode) -> DisconnectResult:
    """Opens its own sessions, so the caller must hold no lock on the user's rows."""
    with runtime.session_factory() as session:
        connection = find_connection(session, user.id, mode)
    if connection is None:
        return DisconnectResult(token_revoked=False, open_position_count=0, unconfirmed_symbols=[])
    started_at = runtime.clock.get_time()
    _attempt_reconciliation(runtime, connection, started_at)
    with ExitStack() as stack:
        try:
            session = stack.enter_context(
                lock_connection(runtime, connection.id, LOCK_TIMEOUT_SECONDS)
            )
        except BrokerageBusyError:
            # The holder is waiting for a hung brokerage, which must not block a disconnect.
            session = stack.enter_context(runtime.session_factory.begin())
        now = runtime.clock.get_time()
        # Comes first: without the lock, an approval can commit until its signal is withdrawn.
        revoke_connection(session, connection, now)
        open_position_count = count_open_positions(session, connection, now)
        unconfirmed_symbols = list_unconfirmed_symbols(session, connection.id, started_at)
    return DisconnectResult(
        token_revoked=_attempt_token_revocation(runtime, connection.encrypted_access_token or ""),
        open_position_count=open_position_count,
        unconfirmed_symbols=unconfirmed_symbols,
    )


def disconnect_all_brokerages(runtime: Runtime, user: User) -> list[DisconnectResult]:
    """Return one result for each connection that the user had."""
    with runtime.session_factory() as session:
        connections = list_connections(session, user.id)
    return [disconnect_brokerage(runtime, user, connection.mode) for connection in connections]


def count_open_positions(session: Session, connection: BrokerConnection, now: datetime) -> int:
    return load_exposures(session, [connection.id], now)[connection.id].open_position_count


def revoke_connection(session: Session, connection: BrokerConnection, now: datetime) -> None:
    """Erase the stored token, and cancel everything that was waiting to use it."""
    reason = "Withdrawn when you disconnected your brokerage."
    withdraw_pending_signals(session, connection.user_id, reason, now, connection.mode)
    # Positions are locked before their connection everywhere, which prevents a deadlock.
    clear_position_intents(session, connection.id)
    revoked_id = session.scalar(
        update(BrokerConnection)
        .where(
            BrokerConnection.id == connection.id,
            BrokerConnection.status != ConnectionStatus.REVOKED,
        )
        .values(
            status=ConnectionStatus.REVOKED,
            encrypted_access_token=None,
            next_reconcile_at=None,
            next_refresh_at=None,
        )
        .returning(BrokerConnection.id)
    )
    if revoked_id is None:
        return
    announce_account_update(session, connection.user_id, now)
    event = NewLogEvent(
        user_id=connection.user_id,
        mode=connection.mode,
        connection_id=connection.id,
        kind=LogEventKind.DISCONNECTED,
        ref_id=connection.id,
        summary="Disconnected brokerage",
        detail="Positions and stops stay at your brokerage",
        at=now,
    )
    record_event(session, event)


def _attempt_reconciliation(
    runtime: Runtime, connection: BrokerConnection, started_at: datetime
) -> None:
    """Settle the orders in flight. A close or trailing could cancel a stop, so neither starts."""
    with runtime.session_factory.begin() as session:
        clear_position_intents(session, connection.id)
    deadline = time.monotonic() + RECONCILIATION_TIMEOUT_SECONDS
    for _ in range(MAX_RECONCILIATION_PASSES):
        try:
            reconcile_connection(
                runtime, connection.id, monotonic_deadline=deadline, allows_trailing=False
            )
        except Exception:
            logger.exception("final_reconciliation_failed", connection_id=str(connection.id))
            return
        with runtime.session_factory() as session:
            is_settled = not list_unconfirmed_symbols(session, connection.id, started_at)
        if is_settled or time.monotonic() >= deadline:
            return


def _attempt_token_revocation(runtime: Runtime, encrypted_token: str) -> bool:
    try:
        access_token = decrypt_token(runtime.settings, encrypted_token)
    except InvalidToken:
        return False
    return create_oauth_client(runtime).revoke_token(access_token)
