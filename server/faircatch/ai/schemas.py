"""Request and response schemas of reports."""

from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, validate, validates_schema

from faircatch.ai.errors import FailureCode
from faircatch.ai.facts.breakdown import Suggestion
from faircatch.ai.facts.types import SuggestionType
from faircatch.ai.models import ReportKind, RequestStatus
from faircatch.ai.report import WriterName
from faircatch.schemas import MAX_ID_LENGTH, ApiSchema, DataclassSchema, Text
from faircatch.trades.schemas import (
    MAX_ABBREVIATION_LENGTH,
    MAX_LABEL_LENGTH,
    MAX_VALUE,
    TradeInputSchema,
)

MAX_SUGGESTION_COUNT = 20


class TargetId(Text):
    """A UUID loads in canonical form, so that every spelling finds the same stored report."""

    def __init__(self) -> None:
        description = "A league's ID. For a breakdown, the trade's ID; the trade may be unsaved."
        super().__init__(max_length=MAX_ID_LENGTH, metadata={"description": description})

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        try:
            return str(UUID(text))
        except ValueError:
            return text


class BalancingSuggestionSchema(DataclassSchema):
    target_class = Suggestion

    type = fields.Enum(SuggestionType, by_value=fields.String)
    player_id = Text(max_length=MAX_ID_LENGTH)
    name = Text(max_length=MAX_LABEL_LENGTH)
    position = Text(min_length=0, max_length=MAX_ABBREVIATION_LENGTH)
    value = fields.Integer(strict=True, validate=validate.Range(0, MAX_VALUE))
    from_team_key = Text(
        max_length=MAX_ID_LENGTH, metadata={"description": "The team that owns the asset."}
    )
    to_team_key = Text(max_length=MAX_ID_LENGTH)
    gap = fields.Float(validate=validate.Range(0, 1))
    is_fair = fields.Boolean()


class AiRequestInputSchema(ApiSchema):
    target_id = TargetId()
    trade = fields.Nested(
        TradeInputSchema, load_default=None, metadata={"description": "Required by a breakdown."}
    )
    suggestions = fields.List(
        fields.Nested(BalancingSuggestionSchema),
        load_default=list,
        validate=validate.Length(max=MAX_SUGGESTION_COUNT),
    )

    @validates_schema
    def validate_suggestions(self, values: dict[str, Any], **_options: Any) -> None:
        team_keys = {side.team_key for side in values["trade"]["sides"]} if values["trade"] else ()
        for suggestion in values["suggestions"]:
            if suggestion.from_team_key not in team_keys or suggestion.to_team_key not in team_keys:
                raise ValidationError("A team key is not in trade.sides.", "suggestions")


class LatestAiRequestQuerySchema(ApiSchema):
    kind = fields.Enum(ReportKind, by_value=fields.String)
    target_id = TargetId()


class ReportTradeSchema(ApiSchema):
    partner_team_id = fields.String()
    give = fields.List(fields.String())
    get = fields.List(fields.String())


class ReportItemSchema(ApiSchema):
    title = fields.String()
    text = fields.String()
    tag = fields.String(allow_none=True)
    team_id = fields.String(allow_none=True)
    trade = fields.Nested(ReportTradeSchema, allow_none=True)
    pitch = fields.String(allow_none=True)


class ReportSectionSchema(ApiSchema):
    title = fields.String()
    paragraphs = fields.List(fields.String())
    items = fields.List(fields.Nested(ReportItemSchema))


class ReportSchema(ApiSchema):
    # The stored report holds the member's value, which a string field dumps as it is.
    writer = fields.String(validate=validate.OneOf([name.value for name in WriterName]))
    headline = fields.String()
    sections = fields.List(fields.Nested(ReportSectionSchema))


class AiRequestSchema(ApiSchema):
    id = fields.UUID()
    kind = fields.Enum(ReportKind, by_value=fields.String)
    target_id = fields.String()
    league_id = fields.UUID(allow_none=True)
    status = fields.Enum(RequestStatus, by_value=fields.String)
    failure_code = fields.Enum(FailureCode, by_value=fields.String, allow_none=True)
    output = fields.Nested(ReportSchema, allow_none=True)
    has_league_changed = fields.Boolean(
        metadata={"description": "Whether the league changed after this request was made."}
    )
    created_at = fields.AwareDateTime()


class LatestAiRequestSchema(ApiSchema):
    request = fields.Nested(AiRequestSchema, allow_none=True)
