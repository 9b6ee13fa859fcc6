"""`next_reconcile_at` drives reconciliation. A task only shortens the wait, so it can be lost."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, any_, case, func, select, update
from sqlalchemy.orm import Session

from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.core.task_queue import TaskCall, enqueue_after_commit

RECONCILE_IF_DUE_TASK_NAME = "trading.reconcile_if_due"

# A leased connection becomes due again after this long, in case its worker died.
LEASE_DURATION = timedelta(seconds=30)
# A longer delay is left to the periodic sweep.
MAX_TASK_DELAY = timedelta(seconds=2)


def request_reconciliation(session: Session, connection_id: uuid.UUID, now: datetime) -> None:
    """Reconcile the connection as soon as `session` commits."""
    request_reconciliations(session, BrokerConnection.id == connection_id, now)


def request_reconciliations(
    session: Session, condition: ColumnElement[bool], now: datetime
) -> None:
    for connection_id in set_next_reconcile_at(session, condition, now):
        enqueue_reconciliation(session, connection_id)


def lease_due_connections(
    session: Session, now: datetime, *conditions: ColumnElement[bool]
) -> Sequence[uuid.UUID]:
    """Return the ids of the due connections, and keep other callers from returning them too."""
    due_ids = (
        select(BrokerConnection.id)
        .where(BrokerConnection.next_reconcile_at <= now, *conditions)
        .where(BrokerConnection.status == ConnectionStatus.CONNECTED)
        .with_for_update(key_share=True, skip_locked=True)
        .correlate(None)
    )
    # An array is computed once. With IN, stale statistics can lead to a quadratic nested loop.
    is_due = BrokerConnection.id == any_(func.array(due_ids.scalar_subquery()))
    return set_next_reconcile_at(session, is_due, now + LEASE_DURATION)


def schedule_reconciliation(
    session: Session, connection: BrokerConnection, delay: timedelta | None, now: datetime
) -> None:
    """Set the next pass after a finished one. A `delay` of None ends the polling.

    A stored time that differs from `connection.next_reconcile_at` is a request that arrived
    during the pass, and is kept if it is earlier.
    """
    next_at = None if delay is None else now + delay
    stored_at = BrokerConnection.next_reconcile_at
    value = case(
        (stored_at.is_not_distinct_from(connection.next_reconcile_at), next_at),
        else_=func.least(stored_at, next_at),
    )
    set_next_reconcile_at(session, BrokerConnection.id == connection.id, value)
    if delay is not None and delay <= MAX_TASK_DELAY:
        enqueue_reconciliation(session, connection.id, delay.total_seconds())


def set_next_reconcile_at(
    session: Session, condition: ColumnElement[bool], value: datetime | ColumnElement[datetime]
) -> Sequence[uuid.UUID]:
    return session.scalars(
        update(BrokerConnection)
        .where(condition, BrokerConnection.status == ConnectionStatus.CONNECTED)
        .values(next_reconcile_at=value)
        .returning(BrokerConnection.id)
        .execution_options(synchronize_session=False)
    ).all()


def enqueue_reconciliation(
    session: Session, connection_id: uuid.UUID, delay_seconds: float = 0
) -> None:
    call = TaskCall(
        RECONCILE_IF_DUE_TASK_NAME, {"connection_id": str(connection_id)}, delay_seconds
    )
    enqueue_after_commit(session, call)
