from datetime import timedelta

from sayso.broker.account_refresh import (
    REFRESH_TASK_NAME,
    refresh_account_by_id,
    schedule_account_refreshes,
)
from sayso.core.task_definition import TaskDefinition

TASKS = [
    TaskDefinition(REFRESH_TASK_NAME, refresh_account_by_id),
    TaskDefinition(
        "broker.schedule_account_refreshes", schedule_account_refreshes, timedelta(seconds=10)
    ),
]
