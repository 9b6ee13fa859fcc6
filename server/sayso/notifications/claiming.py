"""Claims outbox rows whose delivery calls an outside service, and so happens after the commit."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any, TypeVar

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.notifications.models import RetriedOutboxRow

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLING_COUNT = 5

RowT = TypeVar("RowT", bound=RetriedOutboxRow)


def compute_retry_delay(previous_attempt_count: int) -> timedelta:
    multiplier: int = 2 ** min(previous_attempt_count, MAX_RETRY_DOUBLING_COUNT)
    return FIRST_RETRY_DELAY * multiplier


def claim_due_rows(
    runtime: Runtime,
    model: type[RowT],
    *,
    task_name: str,
    batch_size: int = 1,
    order_by: Sequence[InstrumentedAttribute[Any]] = (),
) -> list[RowT]:
    """Return up to `batch_size` due rows, and delete the expired ones among them.

    The claim schedules each row's retry, so a crash and a failed send need no further write: the
    caller only deletes what it delivered. A full batch starts `task_name` again, which spreads a
    backlog over all workers and lets other tasks run in between.
    """
    now = runtime.clock.get_time()
    with runtime.session_factory.begin() as session:
        rows = session.scalars(
            select(model)
            .where(or_(model.next_attempt_at.is_(None), model.next_attempt_at <= now))
            .order_by(*order_by, model.id)
            .limit(batch_size)
            .with_for_update(skip_locked=True)
        ).all()
        for row in rows:
            if row.expires_at <= now:
                session.delete(row)
            else:
                row.next_attempt_at = now + compute_retry_delay(row.attempt_count)
                row.attempt_count += 1
        if len(rows) == batch_size:
            enqueue_after_commit(session, TaskCall(task_name))
    return [row for row in rows if row.expires_at > now]


def delete_rows(runtime: Runtime, model: type[RowT], rows: Sequence[RowT]) -> None:
    with runtime.session_factory.begin() as session:
        session.execute(delete(model).where(model.id.in_([row.id for row in rows])))
