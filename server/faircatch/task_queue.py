"""The Celery application, its schedule, and the function that queues a task."""

from datetime import timedelta
from typing import Any

import structlog
from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu import Queue
from kombu.exceptions import OperationalError

from faircatch.activity_logging import log_task
from faircatch.config import Config
from faircatch.errors import ServiceUnavailableError

logger = structlog.get_logger()

BACKGROUND_QUEUE = "background"
REPORT_QUEUE = "reports"

TASK_MODULES = [
    "faircatch.accounts.tasks",
    "faircatch.ai.tasks",
    "faircatch.billing.tasks",
    "faircatch.insights.tasks",
    "faircatch.leagues.tasks",
    "faircatch.players.tasks",
]

# Times are UTC. 10:00 is after the last game of the night in every US time zone.
BEAT_SCHEDULE = {
    "refresh-values": {
        "task": "faircatch.players.tasks.refresh_all_values",
        "schedule": crontab(hour=10, minute=0),
    },
    "delete-expired-credentials": {
        "task": "faircatch.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(minute=15),
    },
    "resume-league-syncs": {
        "task": "faircatch.leagues.tasks.resume_league_syncs",
        "schedule": crontab(minute="*/15"),
    },
    "reconcile-subscriptions": {
        "task": "faircatch.billing.tasks.reconcile_subscriptions",
        "schedule": crontab(hour=8, minute=0),
    },
    "fail-abandoned-requests": {
        "task": "faircatch.ai.tasks.fail_abandoned_requests",
        "schedule": timedelta(seconds=20),
    },
}


def create_celery_app(app: Flask, config: Config) -> Celery:
    class ApplicationContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context(), log_task(self):
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=ApplicationContextTask, include=TASK_MODULES)
    celery_app.conf.update(
        beat_schedule=BEAT_SCHEDULE,
        broker_url=config.redis_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            # With emulation, Celery 5.7's worker exits if Redis fails while it runs a task.
            "ack_emulation": False,
            "global_keyprefix": f"{config.redis_key_prefix}:",
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
        },
        # Every task is idempotent, so one whose pool process died is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # A worker takes from both queues in turn, so no batch of background tasks delays a report.
        task_queues=[Queue(name, routing_key=name) for name in (BACKGROUND_QUEUE, REPORT_QUEUE)],
        task_default_queue=BACKGROUND_QUEUE,
        task_routes={"faircatch.ai.tasks.*": {"queue": REPORT_QUEUE}},
        task_always_eager=config.run_tasks_inline,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        worker_prefetch_multiplier=1,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
    return celery_app


def enqueue_task(task: "Task[Any, Any]", *arguments: str) -> None:
    """Queue `task`. Call this after the commit of the rows that `arguments` identify.

    Raises:
        ServiceUnavailableError: the broker cannot be reached.
    """
    try:
        task.delay(*arguments)
    except OperationalError as error:
        logger.error("task_queue_unavailable", task=task.name)
        raise ServiceUnavailableError("The task queue is unavailable.") from error
