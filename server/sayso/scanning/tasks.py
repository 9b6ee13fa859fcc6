from datetime import timedelta

from celery.schedules import crontab

from sayso.core.task_definition import TaskDefinition
from sayso.scanning.fan_out import FAN_OUT_TASK_NAME, run_fan_out
from sayso.scanning.price_updates import update_bar_closes, update_quotes
from sayso.scanning.scan import run_scan

EVERY_MINUTE = crontab()
# The provider publishes a bar shortly after its minute ends.
BAR_DELAY_SECONDS = 3

TASKS = [
    TaskDefinition("scanning.run_scan", run_scan, EVERY_MINUTE, BAR_DELAY_SECONDS),
    TaskDefinition("live.update_bar_closes", update_bar_closes, EVERY_MINUTE, BAR_DELAY_SECONDS),
    # The schedule resumes a fan-out whose worker died.
    TaskDefinition(FAN_OUT_TASK_NAME, run_fan_out, timedelta(seconds=10)),
    TaskDefinition("live.update_quotes", update_quotes, timedelta(seconds=5)),
]
