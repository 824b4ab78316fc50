"""A loopback HTTP server that answers with scripted responses, for tests of provider calls."""

import json
from collections.abc import Iterable
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event
from typing import Any

from werkzeug import Request, Response

from dev.loopback import serve_http

BASE_URL_SETTINGS = [
    "sleeper_base_url",
    "fleaflicker_base_url",
    "yahoo_login_base_url",
    "yahoo_api_base_url",
]


@dataclass(frozen=True)
class Reply:
    """A raw response. An iterable `body` is sent chunk by chunk."""

    status: int = 200
    body: bytes | str | Iterable[bytes] = b""
    headers: dict[str, str] = field(default_factory=dict)


def build_json_reply(payload, status=200):
    return Reply(status, json.dumps(payload), {"Content-Type": "application/json"})


@dataclass
class ScriptedServer:
    """`routes` maps a path to a JSON value, a `Reply`, or a function from the request to either.

    A path without a route gets `default_reply`. `requests` records what arrived.
    """

    url: str = ""
    routes: dict[str, Any] = field(default_factory=dict)
    default_reply: Any = Reply(404, "null")
    requests: list[Request] = field(default_factory=list)
    stopped: Event = field(default_factory=Event)

    @property
    def requested_paths(self):
        return [request.path for request in self.requests]

    def withhold_reply(self, _request):
        """A route that does not answer until the server stops."""
        self.stopped.wait()
        return Reply(503)

    def trickle_reply(self, _request):
        """A route that sends one byte at a time until the server stops."""

        def generate_bytes():
            while not self.stopped.wait(0.02):
                yield b" "

        return Reply(200, generate_bytes())

    def __call__(self, environ, start_response):
        request = Request(environ)
        request.get_data()
        self.requests.append(request)
        route = self.routes.get(request.path, self.default_reply)
        result = route(request) if callable(route) else route
        reply = result if isinstance(result, Reply) else build_json_reply(result)
        response = Response(reply.body, reply.status)
        response.headers.update(reply.headers)
        return response(environ, start_response)


@contextmanager
def serve_scripted_responses(config=None):
    """Yield a running `ScriptedServer`. With `config`, point every provider's base URL at it."""
    scripted_server = ScriptedServer()
    with serve_http(scripted_server) as scripted_server.url:
        if config is not None:
            for setting in BASE_URL_SETTINGS:
                setattr(config, setting, scripted_server.url)
        try:
            yield scripted_server
        finally:
            scripted_server.stopped.set()
