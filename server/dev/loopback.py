"""In-process HTTP and SMTP servers for development, tests and benchmarks."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from typing import Any
from wsgiref.types import WSGIApplication

from aiosmtpd.smtp import SMTP
from werkzeug.serving import WSGIRequestHandler, make_server

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.005


class SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Omit the access log, whose query strings can hold e-mail addresses."""


@contextmanager
def serve_http(app: WSGIApplication, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[str]:
    """Serve `app` from background threads and yield its base URL."""
    server = make_server(host, port, app, threaded=True, request_handler=SilentRequestHandler)
    thread = Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS])
    thread.start()
    try:
        yield f"http://{host}:{server.port}"
    finally:
        server.shutdown()
        thread.join()


@contextmanager
def serve_smtp(handler: object, **options: Any) -> Iterator[int]:
    """Yield the port of an SMTP server that delivers to the aiosmtpd `handler`."""
    # aiosmtpd's own controller cannot be given port 0.
    with asyncio.Runner() as runner:
        loop = runner.get_loop()
        server = runner.run(
            loop.create_server(
                lambda: SMTP(handler, hostname="localhost", loop=loop, **options), LOOPBACK_HOST, 0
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
