"""Requests to Yahoo's Fantasy API, and the meaning of its errors."""

from http import HTTPStatus
from typing import Any

import structlog
from requests import Request

from faircatch.context import get_config
from faircatch.providers.errors import LeagueNotFoundError, YahooTokenExpiredError
from faircatch.providers.http import Deadline, ProviderResponse, send_request
from faircatch.providers.payloads import parse_payload
from faircatch.providers.yahoo.normalizer import normalize_json
from faircatch.providers.yahoo.payloads import Envelope

# Error bodies are JSON, XML or plain text, so they are searched as bytes.
EXPIRED_TOKEN_MARKERS = (b"token_expired", b"token_rejected")
UNAPPROVED_APP_MARKERS = (b"additional_authorization_required", b"application is not authorized")
NOT_A_MEMBER_MARKER = b"not in this league"

logger = structlog.get_logger()


def fetch_resource(path: str, access_token: str, deadline: Deadline) -> Any:
    """Return the normalized `fantasy_content` of the resource at `path`."""
    request = Request(
        "GET",
        f"{get_config().yahoo_api_base_url}/fantasy/v2/{path}",
        params={"format": "json"},
        headers={"Authorization": f"Bearer {access_token}"},
    )
    response = send_request(request, deadline)
    if response.status_code != HTTPStatus.OK:
        _raise_specific_error(response)
    return normalize_json(parse_payload(Envelope, response.parse_json()).fantasy_content)


def _raise_specific_error(response: ProviderResponse) -> None:
    """Return without raising when the error only means that the provider is unavailable."""
    body = response.body.lower()
    if any(marker in body for marker in UNAPPROVED_APP_MARKERS):
        # Reconnecting does not help: only the operator can obtain Yahoo's approval.
        logger.error("yahoo_application_not_approved", status_code=response.status_code)
    elif response.status_code == HTTPStatus.UNAUTHORIZED and any(
        marker in body for marker in EXPIRED_TOKEN_MARKERS
    ):
        raise YahooTokenExpiredError
    elif NOT_A_MEMBER_MARKER in body or response.status_code in {
        HTTPStatus.BAD_REQUEST,
        HTTPStatus.NOT_FOUND,
    }:
        raise LeagueNotFoundError
