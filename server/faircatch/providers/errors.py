"""The failures that adapters raise. Each message is the text that the user reads."""

from faircatch.errors import ApiError


class LeagueNotFoundError(ApiError):
    status_code = 404
    code = "league_not_found"

    def __init__(self) -> None:
        super().__init__("League not found")


class ProviderUnavailableError(ApiError):
    """`reason` is for logs and tracebacks, and never reaches the response."""

    status_code = 502
    code = "provider_unavailable"

    def __init__(self, reason: str) -> None:
        super().__init__("Provider unavailable, try again")
        self.reason = reason

    def __str__(self) -> str:
        return self.reason


class YahooReconnectError(ApiError):
    status_code = 409
    code = "yahoo_reconnect"

    def __init__(self) -> None:
        super().__init__("Reconnect your Yahoo account")


class YahooTokenExpiredError(YahooReconnectError):
    """Yahoo refused the access token. The caller refreshes it and retries once."""
