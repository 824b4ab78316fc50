"""The base model and field types for providers' JSON, bounded so that every value is storable."""

from functools import cache
from typing import Annotated, Any, TypeVar

import structlog
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    TypeAdapter,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.normalization import clean_text

# Far above any real league. The import applies the product's own limits, with a clearer error.
MAX_LIST_LENGTH = 500

Parsed = TypeVar("Parsed")

logger = structlog.get_logger()


def _discard_if_invalid(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


CleanText = Annotated[str, AfterValidator(clean_text)]
# Both kinds of ID are safe in a URL path.
NumericId = Annotated[str, Field(pattern=r"^[0-9]{1,20}$")]
PlayerId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
Season = Annotated[int, Field(ge=1990, le=2200)]
Count = Annotated[int, Field(ge=0, le=100_000)]
SlotCount = Annotated[int, Field(ge=0, le=MAX_LIST_LENGTH)]
Points = Annotated[float, Field(ge=-1000, le=1000)]
# A standings rank only refines the outlook, so an unexpected form does not fail the import.
OptionalRank = Annotated[
    Annotated[int, Field(ge=1, le=MAX_LIST_LENGTH)] | None, WrapValidator(_discard_if_invalid)
]
BoundedTuple = Annotated[tuple[Parsed, ...], Field(max_length=MAX_LIST_LENGTH)]


class Payload(BaseModel):
    """A JSON object in which a key with a missing value takes its default."""

    model_config = ConfigDict(frozen=True, coerce_numbers_to_str=True)

    @staticmethod
    def is_missing(value: Any) -> bool:
        return value is None

    @model_validator(mode="before")
    @classmethod
    def drop_missing_values(cls, fields: Any) -> Any:
        if not isinstance(fields, dict):
            return fields
        return {key: value for key, value in fields.items() if not cls.is_missing(value)}


def parse_payload(payload_type: type[Parsed], payload: Any) -> Parsed:
    """Validate decoded JSON. Raise `ProviderUnavailableError` when it has another shape."""
    try:
        parsed: Parsed = _create_type_adapter(payload_type).validate_python(payload)  # type: ignore[arg-type]
    except ValidationError as error:
        # The exception's own text quotes the input, which can hold a token.
        first_error = error.errors()[0]
        location = ".".join(map(str, (error.title, *first_error["loc"])))
        logger.warning("provider_response_invalid", location=location, rule=first_error["type"])
        raise ProviderUnavailableError(f"Unexpected response shape at {location}.") from None
    return parsed


@cache
def _create_type_adapter(payload_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(payload_type)
