"""Starts background tasks by name, so that a lower layer can start a higher layer's task."""

import json
from dataclasses import dataclass, field
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from pydantic import JsonValue
from sqlalchemy import Engine, event
from sqlalchemy.orm import Session, SessionTransaction, sessionmaker

logger = structlog.get_logger()

# Each queue has its own workers: a fan-out or a push backlog never delays a stop or a live update.
QUEUE_BY_TASK_PATTERN = {
    "trading.*": "reconciliation",
    "live.*": "live",
    "scanning.*": "scanning",
    "*": "default",
}
QUEUE_NAMES = tuple(QUEUE_BY_TASK_PATTERN.values())

# On Redis, 0 is the highest priority and the default.
LOWEST_PRIORITY = 9

PENDING_TASKS_KEY = "pending_tasks"


@dataclass(frozen=True)
class TaskCall:
    name: str
    arguments: dict[str, JsonValue] = field(default_factory=dict)
    delay_seconds: float = 0
    # Lets every other task of its queue start first.
    is_low_priority: bool = False


class TaskQueue(Protocol):
    def enqueue_task(self, call: TaskCall) -> None: ...


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = create_celery_client(redis_url)

    def enqueue_task(self, call: TaskCall) -> None:
        try:
            self._celery.send_task(
                call.name,
                kwargs=call.arguments,
                countdown=call.delay_seconds or None,
                priority=LOWEST_PRIORITY if call.is_low_priority else None,
            )
        except OperationalError:
            # The work is recorded in PostgreSQL, and a periodic sweep starts it again.
            logger.exception("task_enqueue_failed", task_name=call.name)


def create_celery_client(redis_url: str) -> Celery:
    celery = Celery("sayso", broker=redis_url, set_as_current=False)
    celery.conf.update(
        task_routes={pattern: {"queue": queue} for pattern, queue in QUEUE_BY_TASK_PATTERN.items()},
        task_ignore_result=True,
        task_publish_retry=False,
        broker_pool_limit=32,
    )
    return celery


def enqueue_after_commit(session: Session, call: TaskCall) -> None:
    """Enqueue `call` once when `session` commits, and not at all if it rolls back."""
    key = (call.name, json.dumps(call.arguments, sort_keys=True), call.delay_seconds)
    session.info.setdefault(PENDING_TASKS_KEY, {})[key] = call


def create_session_factory(engine: Engine, task_queue: TaskQueue) -> sessionmaker[Session]:
    """Create sessions that pass the calls of `enqueue_after_commit` to `task_queue`."""
    session_factory = sessionmaker(engine, expire_on_commit=False)

    @event.listens_for(session_factory, "after_commit")
    def enqueue_pending_tasks(session: Session) -> None:
        if not session.in_nested_transaction():
            for call in session.info.pop(PENDING_TASKS_KEY, {}).values():
                task_queue.enqueue_task(call)

    @event.listens_for(session_factory, "after_transaction_end")
    def discard_pending_tasks(session: Session, transaction: SessionTransaction) -> None:
        if transaction.parent is None:
            session.info.pop(PENDING_TASKS_KEY, None)

    return session_factory
