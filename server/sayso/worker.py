"""Production entry point of the workers and the scheduler: `celery -A sayso.worker`."""

from sayso.celery_app import create_celery_app
from sayso.production import create_production_runtime
from sayso.tasks import TASKS

app = create_celery_app(create_production_runtime(), TASKS)
