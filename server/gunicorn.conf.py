"""gunicorn settings. `gunicorn wsgi:app` reads this file from the working directory."""

import os
import resource
import sys

from faircatch.log_format import LOGGING_SETTINGS

# An open WebSocket occupies one thread until it closes, which would block the default worker.
# Threads are created on demand, so the unused ones cost nothing.
worker_class = "gthread"
threads = 1000
# The connections beyond `threads` are idle HTTP keep-alive connections.
worker_connections = threads + 200
# Each worker opens up to 20 PostgreSQL connections.
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Longer than the usual 60-second idle timeout of a load balancer, so that it closes first.
keepalive = 75
# Open sockets never finish, so a restart always waits this long. It exceeds the app's timeout.
graceful_timeout = 20
logconfig_dict = LOGGING_SETTINGS

# Each WebSocket uses two file descriptors, and the usual soft limit is 1,024.
OPEN_FILE_LIMIT = 4096


def on_starting(_server: object) -> None:
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if soft_limit < OPEN_FILE_LIMIT:
        resource.setrlimit(resource.RLIMIT_NOFILE, (min(OPEN_FILE_LIMIT, hard_limit), hard_limit))


# A request gives up the GIL at every query and socket write. While another thread searches for
# trade ideas, it waits this long to get it back each time; Python's default is 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.001


def post_worker_init(_worker: object) -> None:
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
