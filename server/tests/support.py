"""Ports, concurrency and headers that tests of any area use."""

import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from dev.processes import SERVER_DIRECTORY, build_environment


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


def run_in_parallel(function, thread_count):
    """Call `function` in `thread_count` threads that start together, and return the results."""
    barrier = Barrier(thread_count)

    def run_after_barrier(_index):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_after_barrier, range(thread_count)))


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def run_flask_command(settings, *arguments):
    """Run a command of the production entry point, and return the completed process."""
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app=wsgi", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        capture_output=True,
        text=True,
    )
