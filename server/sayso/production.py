"""Builds the runtime of every production entry point from the environment."""

from sayso.core.clock import SystemClock
from sayso.core.logging import configure_logging
from sayso.core.runtime import Runtime, create_runtime
from sayso.core.settings import Settings


def create_production_runtime() -> Runtime:
    settings = Settings()
    configure_logging(settings.log_level)
    return create_runtime(settings, SystemClock())
