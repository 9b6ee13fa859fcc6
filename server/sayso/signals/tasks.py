from datetime import timedelta

from sayso.core.runtime import Runtime
from sayso.core.task_definition import TaskDefinition
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.signals.outcomes import follow_outcomes
from sayso.signals.withdrawal import expire_overdue_signals

EXPIRY_TASK_NAME = "live.expire_signals"
EXPIRY_BATCH_SIZE = 1000


def expire_signals(runtime: Runtime) -> None:
    """Expire one batch, and queue the next behind the live updates that are waiting."""
    with runtime.session_factory.begin() as session:
        expired_count = expire_overdue_signals(session, runtime.clock.get_time(), EXPIRY_BATCH_SIZE)
        if expired_count == EXPIRY_BATCH_SIZE:
            enqueue_after_commit(session, TaskCall(EXPIRY_TASK_NAME))


TASKS = [
    TaskDefinition(EXPIRY_TASK_NAME, expire_signals, timedelta(seconds=5)),
    TaskDefinition("signals.follow_outcomes", follow_outcomes, timedelta(minutes=15)),
]
