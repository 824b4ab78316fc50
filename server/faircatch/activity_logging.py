"""One log record per request and per task, and the request ID that links related records.

Bodies, headers, query strings and task arguments are omitted.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import structlog
from celery import Task, signals
from celery.exceptions import Retry
from flask import Flask, Response, g, request
from structlog.contextvars import (
    bind_contextvars,
    bound_contextvars,
    clear_contextvars,
    get_contextvars,
)

logger = structlog.get_logger()


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)
    app.teardown_request(lambda _error: clear_contextvars())


@contextmanager
def log_task(task: "Task[Any, Any]") -> Iterator[None]:
    """Add the task and the ID of the request that queued it to every record, and log its end."""
    # An inline task has no message, and is already inside its request's context.
    request_id = getattr(task.request, "request_id", None) or get_contextvars().get("request_id")
    start_time = time.perf_counter()
    with bound_contextvars(request_id=request_id, task=task.name, task_id=task.request.id):
        try:
            yield
        except Retry as retry:
            logger.warning("task_retry_scheduled", error_type=type(retry.exc).__name__)
            raise
        except Exception:
            logger.exception("task_failed")
            raise
        logger.info("task_completed", duration_ms=_compute_elapsed_ms(start_time))


@signals.before_task_publish.connect
def _add_request_id_header(headers: dict[str, Any], **_details: Any) -> None:
    headers["request_id"] = get_contextvars().get("request_id")


@signals.setup_logging.connect
def _keep_logging_configuration(**_details: Any) -> None:
    """Celery leaves the entry point's handlers in place when this signal has a receiver."""


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()
    bind_contextvars(request_id=g.request_id)


def _log_response(response: Response) -> Response:
    response.headers["X-Request-ID"] = g.request_id
    logger.info(
        "request_completed",
        method=request.method,
        route=str(request.url_rule),
        status_code=response.status_code,
        duration_ms=_compute_elapsed_ms(g.request_start_time),
    )
    return response


def _compute_elapsed_ms(start_time: float) -> float:
    return round((time.perf_counter() - start_time) * 1000, 1)
