"""Request and response schemas of trades. The AI breakdown request reuses the trade's."""

from typing import Any

from marshmallow import ValidationError, fields, pre_dump, validate, validates_schema

from faircatch.providers.types import Provider
from faircatch.schemas import MAX_ID_LENGTH, ApiSchema, DataclassSchema, LeagueFormatSchema, Text
from faircatch.trades.consistency import find_inconsistencies
from faircatch.trades.cursor import CURSOR_PATTERN
from faircatch.trades.models import Trade
from faircatch.trades.types import (
    EvaluatedTrade,
    Evaluation,
    Reason,
    ReasonRule,
    TradeAsset,
    TradeSide,
)
from faircatch.valuation.types import MAX_TRADE_ASSET_COUNT, MAX_TRADE_TEAM_COUNT, Sport, Verdict

MAX_LABEL_LENGTH = 200
MAX_ABBREVIATION_LENGTH = 32
MAX_REASON_LENGTH = 2000
MAX_REASON_COUNT = MAX_TRADE_ASSET_COUNT * len(ReasonRule)
MAX_VALUE = 10_000_000
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


def _create_value_field(minimum: int) -> fields.Integer:
    return fields.Integer(strict=True, validate=validate.Range(minimum, MAX_VALUE))


def _create_totals_field(minimum: int) -> fields.Dict:
    return fields.Dict(keys=Text(max_length=MAX_ID_LENGTH), values=_create_value_field(minimum))


class TradeSideSchema(DataclassSchema):
    target_class = TradeSide

    team_key = Text(max_length=MAX_ID_LENGTH)
    label = Text(max_length=MAX_LABEL_LENGTH)


class TradeAssetSchema(DataclassSchema):
    target_class = TradeAsset

    player_id = Text(max_length=MAX_ID_LENGTH)
    name = Text(max_length=MAX_LABEL_LENGTH)
    # A rostered player that the catalog lacks can have no position.
    position = Text(min_length=0, max_length=MAX_ABBREVIATION_LENGTH)
    team = Text(min_length=0, max_length=MAX_ABBREVIATION_LENGTH, allow_none=True)
    from_team_key = Text(max_length=MAX_ID_LENGTH)
    to_team_key = Text(max_length=MAX_ID_LENGTH)
    value_at_eval = _create_value_field(minimum=0)


class ReasonSchema(DataclassSchema):
    target_class = Reason

    rule = fields.Enum(ReasonRule, by_value=fields.String)
    text = Text(max_length=MAX_REASON_LENGTH)
    player_id = Text(max_length=MAX_ID_LENGTH, allow_none=True)
    amount = _create_value_field(minimum=-MAX_VALUE)


class EvaluationSchema(DataclassSchema):
    target_class = Evaluation

    received_by_team = _create_totals_field(minimum=0)
    given_by_team = _create_totals_field(minimum=0)
    net_by_team = _create_totals_field(minimum=-MAX_VALUE)
    gap = fields.Float(validate=validate.Range(0, 1))
    verdict = fields.Enum(Verdict, by_value=fields.String)
    winner_team_key = Text(max_length=MAX_ID_LENGTH, allow_none=True)
    reasons = fields.List(
        fields.Nested(ReasonSchema), validate=validate.Length(1, MAX_REASON_COUNT)
    )


class EvaluatedTradeFields(ApiSchema):
    """The fields of an EvaluatedTrade, for schemas that hold them at their top level."""

    sport = fields.Enum(Sport, by_value=fields.String)
    format = fields.Nested(LeagueFormatSchema)
    sides = fields.List(
        fields.Nested(TradeSideSchema), validate=validate.Length(2, MAX_TRADE_TEAM_COUNT)
    )
    assets = fields.List(
        fields.Nested(TradeAssetSchema), validate=validate.Length(2, MAX_TRADE_ASSET_COUNT)
    )
    evaluation = fields.Nested(EvaluationSchema)

    @validates_schema
    def validate_consistency(self, values: dict[str, Any], **_options: Any) -> None:
        messages = list(
            find_inconsistencies(values["sides"], values["assets"], values["evaluation"])
        )
        if messages:
            raise ValidationError(messages)


class EvaluatedTradeSchema(EvaluatedTradeFields, DataclassSchema):
    target_class = EvaluatedTrade


class TradeInputSchema(EvaluatedTradeFields):
    id = fields.UUID(
        load_default=None, metadata={"description": "Chosen by the client, so a retry saves once."}
    )
    league_id = fields.UUID(load_default=None)


class SavedTradeSchema(EvaluatedTradeFields):
    id = fields.UUID()
    league_id = fields.UUID(allow_none=True)
    league_provider = fields.Enum(
        Provider,
        by_value=fields.String,
        allow_none=True,
        metadata={"description": "Stays set after the league is deleted."},
    )
    created_at = fields.AwareDateTime()

    @pre_dump
    def flatten_snapshot(self, trade: Trade, **_options: Any) -> dict[str, Any]:
        return {
            "id": trade.id,
            "league_id": trade.league_id,
            "league_provider": trade.league_provider,
            "created_at": trade.created_at,
            **vars(EvaluatedTrade.from_json(trade.snapshot)),
        }


class TradePageQuerySchema(ApiSchema):
    cursor = fields.String(load_default=None, validate=validate.Regexp(CURSOR_PATTERN))
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class TradePageSchema(ApiSchema):
    trades = fields.List(fields.Nested(SavedTradeSchema))
    next_cursor = fields.String(allow_none=True)
