"""Every background task."""

import sayso.auth.tasks
import sayso.billing.tasks
import sayso.broker.tasks
import sayso.notifications.tasks
import sayso.scanning.tasks
import sayso.signals.tasks
import sayso.trading.tasks
import sayso.workflows.plan_change

TASKS = [
    *sayso.auth.tasks.TASKS,
    *sayso.billing.tasks.TASKS,
    *sayso.broker.tasks.TASKS,
    *sayso.notifications.tasks.TASKS,
    *sayso.scanning.tasks.TASKS,
    *sayso.signals.tasks.TASKS,
    *sayso.trading.tasks.TASKS,
    *sayso.workflows.plan_change.TASKS,
]
