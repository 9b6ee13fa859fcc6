"""Builds the runtime of every production entry point from the environment."""

import structlog

from sayso.billing.stores.factory import list_unconfigured_stores
from sayso.core.clock import SystemClock
from sayso.core.logging import configure_logging
from sayso.core.runtime import Runtime, create_runtime
from sayso.core.settings import Settings
from sayso.notifications.push.availability import list_unconfigured_push_services

logger = structlog.get_logger()


def create_production_runtime() -> Runtime:
    settings = Settings()
    configure_logging(settings.log_level)
    runtime = create_runtime(settings, SystemClock())
    for service in (*list_unconfigured_push_services(runtime), *list_unconfigured_stores(settings)):
        logger.warning("optional_service_unconfigured", service=service)
    return runtime
