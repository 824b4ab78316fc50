"""Starts the API with sample data, fake providers and a mail inbox: `python -m dev`."""

import argparse
import os
import signal
import time
from contextlib import ExitStack, suppress
from subprocess import Popen

from flask_migrate import upgrade

from dev.application import (
    BASE_SETTINGS,
    build_fake_provider_settings,
    configure_quiet_logging,
    create_dev_app,
)
from dev.backends import open_memory_backend, open_persistent_backend, open_temporary_backend
from dev.banner import print_banner
from dev.fake_providers.server import create_replaying_providers_app
from dev.loopback import LOOPBACK_HOST, serve_http
from dev.mail_inbox import serve_mail_inbox
from dev.processes import run_dev_worker, run_scheduler
from dev.seed import seed_test_logins, seed_values
from faircatch.config import Config

OPEN_BACKEND_BY_MODE = {
    "persistent": open_persistent_backend,
    "temporary": open_temporary_backend,
    "memory": open_memory_backend,
}
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
CHILD_POLL_INTERVAL_SECONDS = 0.5


def parse_mode() -> str:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.set_defaults(mode="persistent")
    modes = parser.add_mutually_exclusive_group()
    for mode, description in {
        "memory": "use in-memory SQLite and inline tasks, without PostgreSQL or Redis",
        "temporary": "use a database and Redis keys that are deleted on exit",
    }.items():
        modes.add_argument(
            f"--{mode}", dest="mode", action="store_const", const=mode, help=description
        )
    return str(parser.parse_args().mode)


def run_servers(mode: str, stack: ExitStack) -> None:
    """Start everything, registering each part's shutdown with `stack`, and wait."""
    uses_live_providers = os.environ.get("LIVE_PROVIDERS") == "1"
    settings = BASE_SETTINGS | stack.enter_context(OPEN_BACKEND_BY_MODE[mode]())

    fakes_app = create_replaying_providers_app()
    settings["mail_port"] = stack.enter_context(serve_mail_inbox(fakes_app))
    fakes_port = int(os.environ.get("FAKE_PROVIDERS_PORT", 8001))
    fakes_url = stack.enter_context(serve_http(fakes_app, port=fakes_port))
    api_host = os.environ.get("API_HOST", LOOPBACK_HOST)
    api_port = int(os.environ.get("API_PORT", 8000))
    if not uses_live_providers:
        settings |= build_fake_provider_settings(fakes_url, f"http://{LOOPBACK_HOST}:{api_port}")

    app = create_dev_app(Config(**settings))
    with app.app_context():
        upgrade()
        children = [] if mode == "memory" else [stack.enter_context(run_dev_worker(settings))]
        if mode == "persistent":
            children.append(stack.enter_context(run_scheduler(settings, "dev.worker")))
        seed_values(with_sample_history=not uses_live_providers)
        seed_test_logins()

    # The port opens last, so a successful GET /health means that the data is ready.
    api_url = stack.enter_context(serve_http(app, api_host, api_port))
    print_banner(api_url, fakes_url, uses_live_providers)
    wait_for_child_exit(children)


def wait_for_child_exit(children: list[Popen[bytes]]) -> None:
    while all(child.poll() is None for child in children):
        time.sleep(CHILD_POLL_INTERVAL_SECONDS)
    raise SystemExit("A Celery process exited unexpectedly.")


def interrupt_once(_signal_number: int, _frame: object) -> None:
    # A parent such as npm forwards Ctrl-C, and that second signal must not abort the clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


def main() -> None:
    mode = parse_mode()
    configure_quiet_logging()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, interrupt_once)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        run_servers(mode, stack)


if __name__ == "__main__":
    main()
