"""Keeps the stored figures current for accounts that reconciliation is not reading."""

import uuid
from datetime import timedelta

from sqlalchemy import any_, func, select, true, update
from sqlalchemy.orm import Session

from sayso.broker.account_state import fetch_account_state
from sayso.broker.connections import (
    REFRESH_INTERVAL,
    create_trading_client,
    record_broker_error,
    record_broker_success,
    store_account_snapshot,
)
from sayso.broker.errors import BrokerError
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.market_data.calendar import get_market_status

REFRESH_TASK_NAME = "broker.refresh_account"
MIN_REFRESH_INTERVAL = timedelta(seconds=5)
REFRESH_TIMEOUT_SECONDS = 3
# Spreads the first refresh of the day, when every account is due at once.
MAX_REFRESHES_PER_SWEEP = 1_000


def refresh_account(runtime: Runtime, session: Session, connection: BrokerConnection) -> None:
    """Read the account, unless that was done seconds ago. A failure keeps the stored figures."""
    now = runtime.clock.get_time()
    is_recent = now - connection.account_synced_at < MIN_REFRESH_INTERVAL
    if connection.status != ConnectionStatus.CONNECTED or (is_recent and connection.is_reachable):
        return
    # Returns the database connection to the pool while the brokerage answers.
    session.commit()
    try:
        client = create_trading_client(runtime, connection, REFRESH_TIMEOUT_SECONDS)
        state = fetch_account_state(client)
    except BrokerError as error:
        record_broker_error(session, connection, error, now)
    else:
        store_account_snapshot(connection, *state, now)
        record_broker_success(session, connection, now)


def refresh_account_by_id(runtime: Runtime, connection_id: str) -> None:
    with runtime.session_factory() as session:
        if connection := session.get(BrokerConnection, uuid.UUID(connection_id)):
            refresh_account(runtime, session, connection)
            session.commit()


def schedule_account_refreshes(runtime: Runtime) -> None:
    """While the market is closed, only unreachable accounts are read: to notice their recovery."""
    market = get_market_status(runtime)
    due_ids = (
        select(BrokerConnection.id)
        .where(
            BrokerConnection.status == ConnectionStatus.CONNECTED,
            BrokerConnection.next_refresh_at <= market.at,
            true() if market.is_open else ~BrokerConnection.is_reachable,
        )
        .order_by(BrokerConnection.next_refresh_at)
        .limit(MAX_REFRESHES_PER_SWEEP)
        .with_for_update(key_share=True, skip_locked=True)
        .scalar_subquery()
    )
    statement = (
        update(BrokerConnection)
        .where(BrokerConnection.id == any_(func.array(due_ids)))
        .values(next_refresh_at=market.at + REFRESH_INTERVAL)
        .returning(BrokerConnection.id)
    )
    with runtime.session_factory.begin() as session:
        for connection_id in session.scalars(statement):
            call = TaskCall(REFRESH_TASK_NAME, {"connection_id": str(connection_id)})
            enqueue_after_commit(session, call)
