from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from celery.schedules import crontab


@dataclass(frozen=True)
class TaskDefinition:
    """A background task. The worker calls `function(runtime, **arguments)`."""

    name: str
    function: Callable[..., object]
    schedule: timedelta | crontab | None = None
    # Applied to each scheduled run.
    delay_seconds: float = 0
