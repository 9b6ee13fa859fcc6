"""Assembles the Celery application from a runtime."""

from collections.abc import Iterable
from datetime import timedelta

import structlog
from celery import Celery

from sayso.core.runtime import Runtime
from sayso.core.task_definition import TaskDefinition
from sayso.core.task_queue import QUEUE_NAMES, create_celery_client

WORKER_THREAD_COUNT = 12
# A scheduled run that waited this long is dropped: a newer one is already queued behind it.
MIN_SCHEDULED_RUN_LIFETIME = timedelta(minutes=1)


def create_celery_app(runtime: Runtime, tasks: Iterable[TaskDefinition]) -> Celery:
    celery = create_celery_client(runtime.settings.redis_url.get_secret_value())
    celery.conf.update(
        task_queues={queue_name: {} for queue_name in QUEUE_NAMES},
        # Tasks wait on the network, and threads share the runtime's connection pools.
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
        # A prefetched task can be neither overtaken by an urgent one nor taken by an idle worker.
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # Every scheduled task is a sweep, so the scheduler needs no state on disk.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={},
    )
    for task in tasks:
        register_task(celery, runtime, task)
    return celery


def register_task(celery: Celery, runtime: Runtime, task: TaskDefinition) -> None:
    @celery.task(name=task.name, shared=False)
    def run_task(**arguments: object) -> None:
        with structlog.contextvars.bound_contextvars(task_name=task.name):
            task.function(runtime, **arguments)

    if task.schedule is None:
        return
    options: dict[str, float | None] = {"countdown": task.delay_seconds or None}
    if isinstance(task.schedule, timedelta):
        options["expires"] = max(task.schedule, MIN_SCHEDULED_RUN_LIFETIME).total_seconds()
    celery.conf.beat_schedule[task.name] = {
        "task": task.name,
        "schedule": task.schedule,
        "options": options,
    }
