"""Development entry point of the worker and the scheduler."""

from dataclasses import replace

from dev.config import StackConfig
from dev.runtime import create_stack_runtime
from sayso.celery_app import create_celery_app
from sayso.scanning.scan import run_scan
from sayso.tasks import TASKS

config = StackConfig.load_from_environment()
tasks = [
    replace(task, schedule=None) if config.test_mode and task.function is run_scan else task
    for task in TASKS
]
app = create_celery_app(create_stack_runtime(config), tasks)
