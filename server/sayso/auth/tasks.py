from celery.schedules import crontab

from sayso.auth.code_mails import CODE_DELIVERY_TASK_NAME, deliver_code_mails
from sayso.auth.revocation import revoke_expired_sessions
from sayso.core.task_definition import TaskDefinition
from sayso.notifications.tasks import SWEEP_INTERVAL

TASKS = [
    TaskDefinition(CODE_DELIVERY_TASK_NAME, deliver_code_mails, SWEEP_INTERVAL),
    TaskDefinition(
        "auth.revoke_expired_sessions", revoke_expired_sessions, crontab(minute=0, hour=7)
    ),
]
