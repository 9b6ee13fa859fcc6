from datetime import timedelta

from sayso.core.task_definition import TaskDefinition
from sayso.signals.expiry import EXPIRY_TASK_NAME, expire_signals
from sayso.signals.outcomes import follow_outcomes

TASKS = [
    TaskDefinition(EXPIRY_TASK_NAME, expire_signals, timedelta(seconds=5)),
    TaskDefinition("signals.follow_outcomes", follow_outcomes, timedelta(minutes=15)),
]
