"""What the two store clients share: bounded requests, and the parsing of their responses."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from faircatch.billing.errors import StoreUnavailableError
from faircatch.providers.errors import ProviderUnavailableError

# A purchase reads and then acknowledges, and the app abandons a request after 15 seconds.
STORE_TIMEOUT_SECONDS = 6.0


class StoreModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


@contextmanager
def translate_store_failures() -> Iterator[None]:
    """Raise `StoreUnavailableError` for a failed request or a response of the wrong shape."""
    try:
        yield
    except ProviderUnavailableError as error:
        raise StoreUnavailableError("The request to the store failed.") from error
    except (ValidationError, jwt.InvalidTokenError):
        # The exception's text quotes the response, which can hold a purchase token.
        raise StoreUnavailableError("The store's response is malformed.") from None


def parse_billing_account_id(text: str | None) -> UUID | None:
    try:
        return UUID(text) if text else None
    except ValueError as error:
        raise StoreUnavailableError("The store's account identifier is not a UUID.") from error
