"""Yahoo's OAuth 2 authorization-code flow."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

import structlog
from pydantic import Field
from requests import Request

from faircatch.context import get_config
from faircatch.providers.errors import ProviderUnavailableError, YahooReconnectError
from faircatch.providers.http import Deadline, ProviderResponse, send_request
from faircatch.providers.payloads import CleanText, Payload, parse_payload

READ_ONLY_SCOPE = "fspt-r"
REFUSAL_STATUSES = frozenset(
    {HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN}
)
# The refusals that a new sign-in resolves. Any other is a fault in the server's configuration.
RECONNECT_ERROR_CODES = frozenset(
    {
        "invalid_grant",
        "invalid_refresh_token",
        "invalid_authorization_code",
        "token_expired",
        "account_not_authorized",
    }
)

# Printable ASCII, as an HTTP header requires.
Token = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=8192)]

logger = structlog.get_logger()


class TokenResponse(Payload):
    access_token: Token
    refresh_token: Token | None = None
    expires_in: int = Field(default=3600, ge=0, le=365 * 86_400)


class TokenErrorResponse(Payload):
    error: CleanText


@dataclass(frozen=True, slots=True)
class YahooTokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True, slots=True)
class YahooCredentials:
    client_id: str
    client_secret: str = field(repr=False)
    redirect_uri: str


def is_yahoo_configured() -> bool:
    return _find_credentials() is not None


def build_authorize_url(state: str) -> str:
    credentials = _get_credentials()
    query = {
        "client_id": credentials.client_id,
        "redirect_uri": credentials.redirect_uri,
        "response_type": "code",
        "scope": READ_ONLY_SCOPE,
        "state": state,
    }
    return f"{get_config().yahoo_login_base_url}/oauth2/request_auth?{urlencode(query)}"


def exchange_code(code: str, deadline: Deadline) -> YahooTokens:
    return _request_tokens({"grant_type": "authorization_code", "code": code}, deadline)


def refresh_tokens(refresh_token: str, deadline: Deadline) -> YahooTokens:
    """Store the result: Yahoo may rotate the refresh token, which revokes `refresh_token`."""
    grant = {"grant_type": "refresh_token", "refresh_token": refresh_token}
    return _request_tokens(grant, deadline)


def _request_tokens(grant: dict[str, str], deadline: Deadline) -> YahooTokens:
    credentials = _get_credentials()
    request = Request(
        "POST",
        f"{get_config().yahoo_login_base_url}/oauth2/get_token",
        data={**grant, "redirect_uri": credentials.redirect_uri},
        auth=(credentials.client_id, credentials.client_secret),
    )
    response = send_request(request, deadline)
    if response.status_code in REFUSAL_STATUSES:
        raise _build_refusal_error(response)
    tokens = parse_payload(TokenResponse, response.parse_json())
    refresh_token = tokens.refresh_token or grant.get("refresh_token")
    if refresh_token is None:
        raise ProviderUnavailableError("The token response has no refresh_token.")
    expires_at = datetime.now(UTC) + timedelta(seconds=tokens.expires_in)
    return YahooTokens(tokens.access_token, refresh_token, expires_at)


def _build_refusal_error(response: ProviderResponse) -> Exception:
    error_code = parse_payload(TokenErrorResponse, response.decode_body()).error.lower()
    if error_code in RECONNECT_ERROR_CODES:
        return YahooReconnectError()
    logger.error("yahoo_configuration_refused", oauth_error=error_code)
    return ProviderUnavailableError(f"The token endpoint answered {error_code}.")


def _find_credentials() -> YahooCredentials | None:
    config = get_config()
    if not (config.yahoo_client_id and config.yahoo_client_secret and config.yahoo_redirect_uri):
        return None
    client_secret = config.yahoo_client_secret.get_secret_value()
    return YahooCredentials(config.yahoo_client_id, client_secret, config.yahoo_redirect_uri)


def _get_credentials() -> YahooCredentials:
    credentials = _find_credentials()
    if credentials is None:
        raise ProviderUnavailableError("The YAHOO_* settings are incomplete.")
    return credentials
