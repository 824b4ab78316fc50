"""The base schema and the fields that several resources share."""

import dataclasses
import re
from typing import Any, ClassVar

from marshmallow import Schema, ValidationError, fields, missing, post_load, validate
from pydantic.alias_generators import to_camel

from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat

MAX_ID_LENGTH = 128
MAX_NAME_LENGTH = 100

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class ApiSchema(Schema):
    """Uses camelCase JSON keys. A field is required unless it declares a `load_default`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)
        field_obj.required = field_obj.load_default is missing


class DataclassSchema(ApiSchema):
    """Loads an instance of `target_class`."""

    target_class: ClassVar[type]

    @post_load
    def build_instance(self, values: dict[str, Any], **_options: Any) -> Any:
        return self.target_class(**values)


class Text(fields.String):
    """User-supplied text: trimmed, storable, and of bounded length."""

    def __init__(self, *, max_length: int, min_length: int = 1, **options: Any) -> None:
        super().__init__(validate=validate.Length(min_length, max_length), **options)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Contains a NUL character or an unpaired surrogate.")
        return text.strip()


class ScalarList(fields.List[Any]):
    """A response's list of strings or integers. It skips the per-item conversion, for speed."""

    def _serialize(self, value: Any, *_args: Any, **_options: Any) -> list[Any]:
        return list(value)


class LeagueFormatFields(ApiSchema):
    """The four format fields, for schemas that hold them at their top level."""

    league_type = fields.Enum(LeagueType, by_value=fields.String)
    qb_format = fields.Enum(QbFormat, by_value=fields.String)
    ppr = fields.Float(validate=validate.OneOf([0, 0.5, 1]))
    te_premium = fields.Float(validate=validate.Range(0, 1))


class LeagueFormatSchema(LeagueFormatFields, DataclassSchema):
    target_class = LeagueFormat


def get_field_values(instance: Any) -> dict[str, Any]:
    """Return a dataclass's fields as a schema's input. Unlike `asdict`, this copies no value."""
    return {field.name: getattr(instance, field.name) for field in dataclasses.fields(instance)}
