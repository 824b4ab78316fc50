"""Expected failures of sign-in."""

from datetime import datetime

from faircatch.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("The code is incorrect, expired or already used.")


class AddressLockedError(ApiError):
    status_code = 429
    code = "address_locked"

    def __init__(self, locked_until: datetime) -> None:
        super().__init__(
            "The address is locked after too many incorrect codes.", retry_at=locked_until
        )
