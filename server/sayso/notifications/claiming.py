"""Lets any number of workers take rows from one outbox table."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, any_, delete, func, literal, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute

from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.notifications.models import OutboxRow, RetriedOutboxRow

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLING_COUNT = 5

RowT = TypeVar("RowT", bound=RetriedOutboxRow)


def build_claim_condition(model: type[OutboxRow], id_query: Select[int]) -> ColumnElement[bool]:
    """Match the rows of `id_query` that no other worker has locked.

    The ids form an array because an outbox is empty whenever PostgreSQL gathers its statistics,
    and a join or `IN` then gets a plan that is quadratic in the size of a fan-out.
    """
    return model.id == any_(
        func.array(id_query.with_for_update(skip_locked=True).scalar_subquery())
    )


def claim_due_rows(
    runtime: Runtime,
    model: type[RowT],
    *,
    task_name: str,
    batch_size: int = 1,
    order_by: Sequence[InstrumentedAttribute[Any]] = (),
) -> list[RowT]:
    """Claim up to `batch_size` due rows, delete the expired ones and return the rest.

    The claim schedules each row's retry, so a crash and a failed send need no further write: the
    caller only deletes what it delivered. A full batch starts `task_name` again, which spreads a
    backlog over all workers and lets other tasks run in between.
    """
    now = runtime.clock.get_time()
    due_ids = (
        select(model.id)
        .where(or_(model.next_attempt_at.is_(None), model.next_attempt_at <= now))
        .order_by(*order_by, model.id)
        .limit(batch_size)
    )
    delay_multiplier = func.power(2, func.least(model.attempt_count, MAX_RETRY_DOUBLING_COUNT))
    retry_delay = literal(FIRST_RETRY_DELAY).op("*")(delay_multiplier)
    with runtime.session_factory.begin() as session:
        rows = session.scalars(
            update(model)
            .where(build_claim_condition(model, due_ids))
            .values(
                attempt_count=model.attempt_count + 1,
                next_attempt_at=literal(now) + retry_delay,
            )
            .returning(model)
            .execution_options(synchronize_session=False)
        ).all()
        if len(rows) == batch_size:
            enqueue_after_commit(session, TaskCall(task_name))
    delete_rows(runtime, model, [row for row in rows if row.expires_at <= now])
    return [row for row in rows if row.expires_at > now]


def delete_rows(runtime: Runtime, model: type[RowT], rows: Sequence[RowT]) -> None:
    if not rows:
        return
    with runtime.session_factory.begin() as session:
        session.execute(delete(model).where(model.id.in_([row.id for row in rows])))
