"""Loopback servers and concurrency helpers."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path
from threading import Barrier, Thread

from aiosmtpd.smtp import SMTP

SERVER_DIRECTORY = Path(__file__).parents[2]


class Inbox:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    def get_last_code(self):
        return self.messages[-1]["Subject"].split()[0]


@contextmanager
def serve_smtp(inbox, **options):
    """Yield the port of an SMTP server that delivers to `inbox`."""
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(
            lambda: SMTP(inbox, hostname="localhost", loop=loop, **options), "127.0.0.1", 0
        )
    )
    thread = Thread(target=loop.run_forever)
    thread.start()
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        server.close()
        for task in asyncio.all_tasks(loop):
            task.cancel()
        loop.run_until_complete(asyncio.sleep(0.01))
        loop.close()


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@contextmanager
def reserve_silent_port():
    """Yield a port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@contextmanager
def serve_with_gunicorn(config, **overrides):
    """Yield the URL of the production entry point, run with gunicorn.conf.py and one worker."""
    settings = {
        **config.model_dump(include={"database_url", "redis_url", "redis_key_prefix"}),
        **config.model_dump(include={"mail_server", "mail_port", "mail_use_tls"}),
        "mail_default_sender": config.mail_default_sender,
        "secret_key": config.secret_key.get_secret_value(),
        "web_concurrency": 1,
        **overrides,
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["--bind", f"fd://{listener.fileno()}", "--no-control-socket", "wsgi:app"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {name.upper(): str(value) for name, value in settings.items()},
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()


def run_in_parallel(function, thread_count):
    """Call `function` in `thread_count` threads that start together, and return the results."""
    barrier = Barrier(thread_count)

    def run_after_barrier(_index):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_after_barrier, range(thread_count)))


def wait_until(condition, timeout_seconds=15):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"Condition not met in {timeout_seconds} seconds."
        time.sleep(0.02)


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}
