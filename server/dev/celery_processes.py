"""Runs the Celery worker and scheduler as child processes."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from subprocess import Popen, TimeoutExpired
from tempfile import TemporaryDirectory

from dev.backends import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
STOP_TIMEOUT_SECONDS = 5


@contextmanager
def run_worker(settings: Settings) -> Iterator[Popen[bytes]]:
    # Threads start faster than forked processes, and work on every operating system.
    arguments = ["--pool=threads", "--concurrency=4", "--without-mingle", "--without-gossip"]
    with _run_celery(settings, "worker", *arguments) as process:
        yield process


@contextmanager
def run_scheduler(settings: Settings) -> Iterator[Popen[bytes]]:
    with (
        TemporaryDirectory() as state_directory,
        _run_celery(settings, "beat", f"--schedule={state_directory}/schedule") as process,
    ):
        yield process


@contextmanager
def _run_celery(settings: Settings, *arguments: str) -> Iterator[Popen[bytes]]:
    command = [sys.executable, "-m", "celery", "--quiet", "--app=dev.worker:celery_app", *arguments]
    environment = os.environ | {name.upper(): str(value) for name, value in settings.items()}
    with Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except TimeoutExpired:
                process.kill()
