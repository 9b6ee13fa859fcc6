"""JSON logs on standard output, for structlog and the standard library alike."""

import logging
import sys

import structlog
from structlog.typing import Processor

# These log URLs or task arguments, which can hold OAuth codes, device tokens and mailed codes.
SILENCED_LOGGER_NAMES = ("httpx", "httpcore", "uvicorn.access", "celery")


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(level=level.upper(), handlers=[handler], force=True)
    for logger_name in SILENCED_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
