"""Runs Celery and gunicorn as child processes, with their settings in the environment."""

import os
import signal
import socket
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from subprocess import Popen, TimeoutExpired
from tempfile import TemporaryDirectory
from typing import Any

import requests

from dev.backends import Settings
from dev.loopback import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 60
STOP_TIMEOUT_SECONDS = 5


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {name.upper(): str(value) for name, value in settings.items()}


@contextmanager
def run_dev_worker(settings: Settings) -> Iterator[Popen[bytes]]:
    # Threads start faster than forked processes, and work on every operating system.
    options = ["--pool=threads", "--concurrency=4", "--without-mingle", "--without-gossip"]
    with _run_module(_build_celery_command("dev.worker", "worker", *options), settings) as process:
        yield process


@contextmanager
def run_scheduler(
    settings: Settings, entry_point: str, **popen_options: Any
) -> Iterator[Popen[bytes]]:
    with TemporaryDirectory() as state_directory:
        command = _build_celery_command(entry_point, "beat", f"--schedule={state_directory}/beat")
        with _run_module(command, settings, **popen_options) as process:
            yield process


@contextmanager
def run_production_worker(settings: Settings, **popen_options: Any) -> Iterator[Popen[bytes]]:
    command = _build_celery_command("wsgi", "worker", "--concurrency=2")
    with _run_process_group(command, settings, **popen_options) as process:
        yield process


@contextmanager
def run_production_api(
    settings: Settings, worker_count: int = 1, **popen_options: Any
) -> Iterator[str]:
    """Run `gunicorn wsgi:app` on a loopback port, and yield its URL once it is healthy."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        descriptor = listener.fileno()
        command = ["gunicorn", f"--bind=fd://{descriptor}", "--no-control-socket", "wsgi:app"]
        settings = settings | {"web_concurrency": worker_count}
        with _run_process_group(command, settings, pass_fds=[descriptor], **popen_options):
            url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
            requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()
            yield url


def _build_celery_command(entry_point: str, *arguments: str) -> list[str]:
    return ["celery", "--quiet", f"--app={entry_point}:celery_app", *arguments]


@contextmanager
def _run_module(command: list[str], settings: Settings, **options: Any) -> Iterator[Popen[bytes]]:
    arguments = [sys.executable, "-m", *command]
    environment = build_environment(settings)
    with Popen(arguments, cwd=SERVER_DIRECTORY, env=environment, **options) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except TimeoutExpired:
                process.kill()


@contextmanager
def _run_process_group(
    command: list[str], settings: Settings, **options: Any
) -> Iterator[Popen[bytes]]:
    """Run a process that forks. On exit, kill it and its children without a grace period."""
    with _run_module(command, settings, start_new_session=True, **options) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
