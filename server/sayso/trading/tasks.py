import uuid
from datetime import timedelta

from sayso.broker.models import BrokerConnection
from sayso.core.errors import BrokerageBusyError
from sayso.core.runtime import Runtime
from sayso.core.task_definition import TaskDefinition
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.trading.reconciliation.reconcile import reconcile_connection
from sayso.trading.review_reminders import send_review_reminders
from sayso.trading.scheduling import (
    RECONCILE_IF_DUE_TASK_NAME,
    lease_due_connections,
    set_next_reconcile_at,
)

RECONCILE_TASK_NAME = "trading.reconcile_leased_connection"


def dispatch_due_connections(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        for connection_id in lease_due_connections(session, runtime.clock.get_time()):
            # Every account is due at the open, and a fill or a close must not wait for them all.
            call = TaskCall(
                RECONCILE_TASK_NAME, {"connection_id": str(connection_id)}, is_low_priority=True
            )
            enqueue_after_commit(session, call)


def reconcile_if_due(runtime: Runtime, connection_id: str) -> None:
    """Of several tasks for one connection, only the first finds it due."""
    is_connection = BrokerConnection.id == uuid.UUID(connection_id)
    with runtime.session_factory.begin() as session:
        leased_ids = lease_due_connections(session, runtime.clock.get_time(), is_connection)
    if leased_ids:
        reconcile_leased_connection(runtime, connection_id)


def reconcile_leased_connection(runtime: Runtime, connection_id: str) -> None:
    try:
        reconcile_connection(runtime, uuid.UUID(connection_id))
    except BrokerageBusyError:
        # Ending the lease lets the next sweep try again.
        is_connection = BrokerConnection.id == uuid.UUID(connection_id)
        with runtime.session_factory.begin() as session:
            set_next_reconcile_at(session, is_connection, runtime.clock.get_time())


TASKS = [
    TaskDefinition("live.dispatch_reconciliations", dispatch_due_connections, timedelta(seconds=1)),
    TaskDefinition(RECONCILE_IF_DUE_TASK_NAME, reconcile_if_due),
    TaskDefinition(RECONCILE_TASK_NAME, reconcile_leased_connection),
    TaskDefinition("positions.send_review_reminders", send_review_reminders, timedelta(minutes=1)),
]
