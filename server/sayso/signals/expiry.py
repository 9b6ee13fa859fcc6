"""The job that stores the expiry of overdue signals."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.core.database import match_any_id
from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.signals.models import IS_UNDECIDED, Signal
from sayso.signals.withdrawal import TIMEOUT_REASON, withdraw_signals

EXPIRY_TASK_NAME = "live.expire_signals"
EXPIRY_BATCH_SIZE = 1000


def expire_signals(runtime: Runtime) -> None:
    """Expire one batch, and queue the next behind the live updates that are waiting."""
    with runtime.session_factory.begin() as session:
        expired_count = expire_overdue_signals(session, runtime.clock.get_time(), EXPIRY_BATCH_SIZE)
        if expired_count == EXPIRY_BATCH_SIZE:
            enqueue_after_commit(session, TaskCall(EXPIRY_TASK_NAME))


def expire_overdue_signals(session: Session, now: datetime, max_count: int) -> int:
    overdue_ids = session.scalars(
        select(Signal.id)
        .where(IS_UNDECIDED, Signal.expires_at <= now)
        .limit(max_count)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    return withdraw_signals(session, match_any_id(Signal.id, overdue_ids), TIMEOUT_REASON, now)
