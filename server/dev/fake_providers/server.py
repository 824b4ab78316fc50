"""The fake providers' Flask application, and a loopback server for it."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from flask import Blueprint, Flask
from werkzeug.serving import WSGIRequestHandler, make_server

from dev.fake_providers import fleaflicker_leagues, sleeper_leagues, value_feeds, yahoo_leagues

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.02

BLUEPRINTS: list[Blueprint] = [
    value_feeds.blueprint,
    sleeper_leagues.blueprint,
    fleaflicker_leagues.blueprint,
    yahoo_leagues.blueprint,
]


class SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Omit the access log, whose query strings can hold e-mail addresses."""


def create_fake_providers_app() -> Flask:
    app = Flask("fake_providers", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


@contextmanager
def serve_fake_providers(app: Flask | None = None, port: int = 0) -> Iterator[str]:
    """Serve `app`, by default the sample data, and yield the base URL of every provider."""
    with serve_in_thread(app or create_fake_providers_app(), LOOPBACK_HOST, port) as bound_port:
        yield f"http://{LOOPBACK_HOST}:{bound_port}"


@contextmanager
def serve_in_thread(app: Flask, host: str, port: int) -> Iterator[int]:
    """Serve `app` from background threads and yield the bound port."""
    server = make_server(host, port, app, threaded=True, request_handler=SilentRequestHandler)
    thread = Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS])
    thread.start()
    try:
        yield server.port
    finally:
        server.shutdown()
        thread.join()
