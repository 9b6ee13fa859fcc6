from datetime import timedelta

from sayso.billing.refresh import REFRESH_TASK_NAME, enqueue_due_refreshes, refresh_entitlement
from sayso.core.task_definition import TaskDefinition

TASKS = [
    TaskDefinition("billing.enqueue_due_refreshes", enqueue_due_refreshes, timedelta(minutes=1)),
    TaskDefinition(REFRESH_TASK_NAME, refresh_entitlement),
]
