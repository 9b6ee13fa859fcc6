"""A commit starts each delivery. The sweep covers retries and tasks that Redis lost."""

from datetime import timedelta

from sayso.core.task_definition import TaskDefinition
from sayso.notifications.mail_delivery import deliver_mails
from sayso.notifications.outbox import (
    MAIL_DELIVERY_TASK_NAME,
    PUSH_DELIVERY_TASK_NAME,
    SOCKET_DELIVERY_TASK_NAME,
)
from sayso.notifications.push.delivery import deliver_pushes
from sayso.notifications.socket_publishing import (
    CLOSE_SOCKETS_TASK_NAME,
    close_sockets,
    deliver_socket_events,
    verify_socket_sessions,
)

SWEEP_INTERVAL = timedelta(seconds=10)

TASKS = [
    TaskDefinition(SOCKET_DELIVERY_TASK_NAME, deliver_socket_events, SWEEP_INTERVAL),
    TaskDefinition(PUSH_DELIVERY_TASK_NAME, deliver_pushes, SWEEP_INTERVAL),
    TaskDefinition(MAIL_DELIVERY_TASK_NAME, deliver_mails, SWEEP_INTERVAL),
    TaskDefinition(CLOSE_SOCKETS_TASK_NAME, close_sockets),
    TaskDefinition("live.verify_socket_sessions", verify_socket_sessions, timedelta(minutes=1)),
]
