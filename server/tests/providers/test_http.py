import gzip
import socket
from contextlib import contextmanager, suppress
from threading import Event, Thread

import pytest
from requests import Request

from faircatch.providers import http
from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.http import Deadline, create_import_deadline, open_stream, send_request
from tests.scripted_server import Reply


def fetch_json(url, deadline):
    return send_request(Request("GET", url), deadline).parse_json()


@contextmanager
def serve_raw_bytes(prefix, *, trickles):
    """Send `prefix` to one client. Then close, or keep sending one byte at a time."""
    stopped = Event()

    def answer(listener):
        with listener.accept()[0] as connection, suppress(OSError):
            connection.recv(65_536)
            connection.sendall(prefix)
            while trickles and not stopped.wait(0.02):
                connection.sendall(b"x")

    with socket.create_server(("127.0.0.1", 0)) as listener:
        Thread(target=answer, args=[listener], daemon=True).start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            stopped.set()


def test_compressed_body_is_decoded(server):
    server.default_reply = Reply(200, gzip.compress(b"[1]"), {"Content-Encoding": "gzip"})

    assert fetch_json(server.url, create_import_deadline()) == [1]


def test_stream_holds_the_whole_body(server):
    server.default_reply = Reply(200, [b"a" * 100_000, b"b"])

    with open_stream(server.url, create_import_deadline()) as body:
        assert body.read() == b"a" * 100_000 + b"b"


def test_stream_requires_status_200(server):
    server.default_reply = Reply(999, "[]")

    with pytest.raises(ProviderUnavailableError), open_stream(server.url, create_import_deadline()):
        pass


def test_size_limit_applies_to_the_decompressed_body(server):
    body = gzip.compress(b" " * http.MAX_RESPONSE_BYTES + b"1", compresslevel=1)
    server.default_reply = Reply(200, body, {"Content-Encoding": "gzip"})

    with pytest.raises(ProviderUnavailableError, match="exceeds"):
        fetch_json(server.url, create_import_deadline())


def test_refused_connection_means_provider_unavailable(closed_port):
    with pytest.raises(ProviderUnavailableError):
        fetch_json(f"http://127.0.0.1:{closed_port}", create_import_deadline())


def test_body_shorter_than_its_content_length_fails():
    response = b"HTTP/1.1 200 OK\r\nContent-Length: 10\r\n\r\n[1]"

    with serve_raw_bytes(response, trickles=False) as url, pytest.raises(ProviderUnavailableError):
        fetch_json(url, create_import_deadline())


def test_deadline_ends_headers_that_never_complete():
    with (
        serve_raw_bytes(b"HTTP/1.1 200 OK\r\nX-Padding: ", trickles=True) as url,
        pytest.raises(ProviderUnavailableError, match="deadline"),
    ):
        fetch_json(url, Deadline.after(0.2))


def test_expired_deadline_sends_no_request(server):
    with pytest.raises(ProviderUnavailableError):
        fetch_json(server.url, Deadline.after(0))

    assert server.requests == []


def test_cookies_are_not_sent_back(server):
    server.default_reply = Reply(200, "1", {"Set-Cookie": "session=first-user"})

    fetch_json(server.url, create_import_deadline())
    fetch_json(server.url, create_import_deadline())

    assert "Cookie" not in server.requests[1].headers
