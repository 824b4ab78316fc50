"""Paced requests to Fleaflicker's API."""

from http import HTTPStatus
from typing import Any

from requests import Request

from faircatch.context import get_config
from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.fleaflicker.pacing import reserve_background_request
from faircatch.providers.http import Deadline, QueryParameters, send_request

BACKGROUND_TIMEOUT_SECONDS = 60


def fetch_in_background(method: str, params: QueryParameters) -> Any:
    """Call the API `method` from a task, giving way to imports. Return the decoded JSON."""
    deadline = Deadline.after(BACKGROUND_TIMEOUT_SECONDS)
    reserve_background_request(deadline)
    return fetch_reserved(method, params, deadline)


def fetch_reserved(method: str, params: QueryParameters, deadline: Deadline) -> Any:
    """Call the API `method` at once. The caller has reserved the request through `pacing`."""
    url = f"{get_config().fleaflicker_base_url}/api/{method}"
    response = send_request(Request("GET", url, params=params), deadline)
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise LeagueNotFoundError
    payload = response.parse_json()
    # An unknown league can also be a 200 response that holds an `error` object.
    if isinstance(payload, dict) and "error" in payload:
        raise LeagueNotFoundError
    return payload
