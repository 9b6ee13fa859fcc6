"""Development entry point of the worker and the scheduler."""

from dev.config import StackConfig
from dev.runtime import create_stack_runtime
from sayso.celery_app import create_celery_app
from sayso.scanning.scan import run_scan
from sayso.tasks import TASKS

config = StackConfig.load_from_environment()
tasks = [task for task in TASKS if not (config.test_mode and task.function is run_scan)]
app = create_celery_app(create_stack_runtime(config), tasks)
