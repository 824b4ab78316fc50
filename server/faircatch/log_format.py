"""Writes every log record of a process to stderr, one JSON object per line."""

import logging.config
import re
import traceback
from types import TracebackType
from typing import Any

import structlog
from structlog.typing import EventDict, Processor

# gunicorn follows these phrases with the request line or a header, which can hold a credential.
GUNICORN_REQUEST_MESSAGE = re.compile(r"(Invalid request from ip=\S+|Error handling request)")


def _format_exception(
    exc_info: tuple[type[BaseException], BaseException, TracebackType | None],
) -> str:
    """Return the stack and type of an exception and of its causes, without their messages.

    A message can quote any value: PostgreSQL, for example, quotes the row that it rejected.
    """
    lines: list[str] = []
    error: BaseException | None = exc_info[1]
    while error:
        lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
        lines += traceback.format_tb(error.__traceback__)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return "".join(lines)


def _remove_request_text(_logger: object, _method_name: str, record: EventDict) -> EventDict:
    if match := GUNICORN_REQUEST_MESSAGE.match(record["event"]):
        record["event"] = match[0]
    return record


SHARED_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.ExceptionRenderer(_format_exception),
]

LOGGING_SETTINGS: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "foreign_pre_chain": [*SHARED_PROCESSORS, _remove_request_text],
            "processor": structlog.processors.JSONRenderer(),
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"handlers": [], "propagate": True},
        # Socket.IO adds a plain-text handler to a logger that has no level.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
        # Celery's pool does not propagate its records.
        "multiprocessing": {"level": "ERROR", "handlers": ["stderr"]},
        "alembic.runtime.plugins": {"level": "WARNING"},
        # These quote query strings and exception messages. `activity_logging` replaces them.
        "gunicorn.access": {"handlers": [], "propagate": False},
        "celery.app.trace": {"level": "CRITICAL"},
        "celery.worker.strategy": {"level": "WARNING"},
    },
}


def configure_logging() -> None:
    logging.config.dictConfig(LOGGING_SETTINGS)
    logging.captureWarnings(True)
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
