"""HTTP requests to providers, bounded in total time and in response size."""

import time
from collections.abc import Iterator, Mapping
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from contextvars import copy_context
from dataclasses import dataclass
from http import HTTPStatus
from http.cookiejar import DefaultCookiePolicy
from io import BytesIO
from tempfile import TemporaryFile
from typing import IO, Any, Self
from urllib.parse import urlsplit

import orjson
import requests
import structlog
import urllib3
from requests import Request

from faircatch.providers.errors import ProviderUnavailableError

MAX_RESPONSE_BYTES = 50_000_000
CHUNK_BYTES = 65_536
# The app abandons a request after 15 seconds.
IMPORT_TIMEOUT_SECONDS = 12

QueryParameters = Mapping[str, str | int | list[str]]

logger = structlog.get_logger()

# One session reuses TLS connections. It serves every user, so it must keep no cookies.
_session = requests.Session()
_session.cookies.set_policy(DefaultCookiePolicy(allowed_domains=[]))
_session.headers["User-Agent"] = "FairCatch/1.0"


@dataclass(frozen=True, slots=True)
class Deadline:
    """The `time.monotonic` instant by which a group of requests must have finished."""

    expires_at: float

    @classmethod
    def after(cls, seconds: float) -> Self:
        return cls(time.monotonic() + seconds)

    def get_remaining_seconds(self) -> float:
        """Return a positive number, or raise `ProviderUnavailableError` once expired."""
        remaining_seconds = self.expires_at - time.monotonic()
        if remaining_seconds <= 0:
            raise ProviderUnavailableError("The deadline expired.")
        return remaining_seconds


def create_import_deadline() -> Deadline:
    return Deadline.after(IMPORT_TIMEOUT_SECONDS)


@dataclass(frozen=True, slots=True)
class ProviderResponse:
    status_code: int
    body: bytes

    def parse_json(self) -> Any:
        """Decode the body of a 200 response. Any other status is a failure."""
        _require_status_ok(self.status_code)
        return self.decode_body()

    def decode_body(self) -> Any:
        try:
            return orjson.loads(self.body)
        except orjson.JSONDecodeError as error:
            logger.warning("provider_response_not_json", byte_count=len(self.body))
            raise ProviderUnavailableError("The response body is not JSON.") from error


@contextmanager
def open_stream(
    url: str, deadline: Deadline, params: QueryParameters | None = None
) -> Iterator[IO[bytes]]:
    """Yield a 200 response's body as a temporary file, for incremental parsing."""
    with TemporaryFile() as body:
        download = _start_download(Request("GET", url, params=params), deadline, body)
        _require_status_ok(_wait_for_status(download, deadline))
        body.seek(0)
        yield body


def send_request(request: Request, deadline: Deadline) -> ProviderResponse:
    """Return the response whatever its status, for callers that interpret error bodies."""
    return send_requests([request], deadline)[0]


def send_requests(batch: list[Request], deadline: Deadline) -> list[ProviderResponse]:
    """Send `batch` concurrently, and return the responses in the same order."""
    bodies = [BytesIO() for _ in batch]
    downloads = [
        _start_download(request, deadline, body)
        for request, body in zip(batch, bodies, strict=True)
    ]
    return [
        ProviderResponse(_wait_for_status(download, deadline), body.getvalue())
        for download, body in zip(downloads, bodies, strict=True)
    ]


def _start_download(request: Request, deadline: Deadline, output: IO[bytes]) -> Future[int]:
    # A socket timeout restarts with every byte and does not cover DNS, so only waiting on
    # another thread bounds the total time.
    executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="provider-request")
    # The copied context carries the request ID to the thread's log records.
    download = executor.submit(copy_context().run, _download_body, request, deadline, output)
    executor.shutdown(wait=False)
    return download


def _wait_for_status(download: Future[int], deadline: Deadline) -> int:
    try:
        return download.result(timeout=deadline.expires_at - time.monotonic())
    except TimeoutError as error:
        logger.warning("provider_request_timed_out")
        raise ProviderUnavailableError("The deadline expired.") from error


def _download_body(request: Request, deadline: Deadline, output: IO[bytes]) -> int:
    """Write the decompressed body to `output`, and return the status code."""
    host = urlsplit(request.url).hostname
    try:
        with _session.request(
            request.method,
            request.url,
            params=request.params,
            data=request.data,
            headers=request.headers,
            auth=request.auth,
            timeout=deadline.get_remaining_seconds(),
            allow_redirects=False,
            stream=True,
        ) as response:
            # Unlike `read`, `read1` returns whatever has arrived, so the checks run often.
            while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
                deadline.get_remaining_seconds()
                output.write(chunk)
                if output.tell() > MAX_RESPONSE_BYTES:
                    logger.warning("provider_response_too_large", host=host)
                    raise ProviderUnavailableError(f"The body exceeds {MAX_RESPONSE_BYTES} bytes.")
    except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
        # The exception's text can quote a header, so only its type is kept.
        error_type = type(error).__name__
        logger.warning("provider_request_failed", host=host, error_type=error_type)
        raise ProviderUnavailableError(f"The request to {host} raised {error_type}.") from None
    if response.status_code != HTTPStatus.OK:
        logger.warning("provider_error_status", host=host, status_code=response.status_code)
    return response.status_code


def _require_status_ok(status_code: int) -> None:
    # `raise_for_status` would accept Yahoo's rate-limit status, 999.
    if status_code != HTTPStatus.OK:
        raise ProviderUnavailableError(f"The response has status {status_code}.")
