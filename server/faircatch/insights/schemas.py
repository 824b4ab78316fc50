"""Request and response schemas. Responses name assets by ID; the app resolves names and values."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from faircatch.insights.status import InsightsStatus
from faircatch.schemas import MAX_ID_LENGTH, ApiSchema, ScalarList, Text
from faircatch.valuation.ideas.explanation import PartnerReasonKind
from faircatch.valuation.lineup_impact import AssetMove
from faircatch.valuation.outlook import Outlook
from faircatch.valuation.types import MAX_TRADE_ASSET_COUNT, MAX_TRADE_TEAM_COUNT, Verdict


class LineupSlotSchema(ApiSchema):
    label = fields.String()
    player_id = fields.String(allow_none=True)


class PositionGroupSchema(ApiSchema):
    position = fields.String()
    starter_value = fields.Integer()
    bench_value = fields.Integer()
    rank = fields.Integer(metadata={"description": "By starter value. Ties share a rank."})
    is_rated = fields.Boolean(
        metadata={"description": "False for DH, a position that no slot accepts or an empty team."}
    )
    is_strength = fields.Boolean()
    is_weakness = fields.Boolean()
    has_depth = fields.Boolean()


class TeamInsightsSchema(ApiSchema):
    team_id = fields.String()
    rank = fields.Integer(metadata={"description": "The power rank, by starter value."})
    total_rank = fields.Integer()
    starter_value = fields.Integer()
    bench_value = fields.Integer()
    reserve_value = fields.Integer()
    pick_value = fields.Integer()
    total_value = fields.Integer()
    outlook = fields.Enum(Outlook, by_value=fields.String, allow_none=True)
    lineup = fields.List(fields.Nested(LineupSlotSchema))
    bench_ids = ScalarList(fields.String())
    reserve_ids = ScalarList(fields.String())
    pick_ids = ScalarList(fields.String())
    positions = fields.List(fields.Nested(PositionGroupSchema))


class PositionChangeSchema(ApiSchema):
    position = fields.String()
    starter_value_before = fields.Integer()
    starter_value_after = fields.Integer()
    rank_before = fields.Integer()
    rank_after = fields.Integer()


class TeamImpactSchema(ApiSchema):
    team_id = fields.String()
    starter_value_before = fields.Integer()
    starter_value_after = fields.Integer()
    lineup_delta = fields.Integer()
    rank_before = fields.Integer()
    rank_after = fields.Integer()
    positions = fields.List(fields.Nested(PositionChangeSchema))
    added_starter_ids = ScalarList(fields.String())
    removed_starter_ids = ScalarList(fields.String())
    emptied_slot_labels = ScalarList(fields.String())
    dropped_player_ids = ScalarList(fields.String())


class PartnerReasonSchema(ApiSchema):
    kind = fields.Enum(PartnerReasonKind, by_value=fields.String)
    asset_id = fields.String(metadata={"description": "The best player that the partner gets."})
    net_value = fields.Integer(metadata={"description": "The partner's received minus given."})
    improved_position = fields.Nested(PositionChangeSchema, allow_none=True)
    fixes_weakness = fields.Boolean()
    depth_position = fields.String(
        allow_none=True, metadata={"description": "The position that the partner can spare."}
    )
    outlook = fields.Enum(Outlook, by_value=fields.String, allow_none=True)


class TradeIdeaSchema(ApiSchema):
    id = fields.String()
    league_id = fields.UUID()
    partner_team_id = fields.String()
    give = ScalarList(fields.String())
    get = ScalarList(fields.String())
    give_value = fields.Integer(metadata={"description": "After consolidation."})
    get_value = fields.Integer(metadata={"description": "After consolidation."})
    gap = fields.Float(metadata={"description": "From 0 to 1, as in an Evaluation."})
    value_gap_pct = fields.Float(metadata={"description": "In percent, rounded up to 1 decimal."})
    verdict = fields.Enum(Verdict, by_value=fields.String)
    tier = fields.Integer(
        metadata={"description": "1: the partner's lineup gains. 2: the partner gains value."}
    )
    fit_score = fields.Float()
    fixed_position = fields.Nested(PositionChangeSchema, allow_none=True)
    partner_reason = fields.Nested(PartnerReasonSchema)
    user_impact = fields.Nested(TeamImpactSchema)
    partner_impact = fields.Nested(TeamImpactSchema)


class TradeIdeaListSchema(ApiSchema):
    status = fields.Enum(InsightsStatus, by_value=fields.String)
    ideas = fields.List(fields.Nested(TradeIdeaSchema))


class InsightsSchema(TradeIdeaListSchema):
    league_id = fields.UUID()
    my_team_id = fields.UUID(allow_none=True)
    computed_at = fields.AwareDateTime()
    needed_positions = ScalarList(
        fields.String(), metadata={"description": "The positions that the ideas try to improve."}
    )
    teams = fields.List(
        fields.Nested(TeamInsightsSchema), metadata={"description": "Strongest first."}
    )


class AssetIdeaQuerySchema(ApiSchema):
    outgoing_asset_id = Text(max_length=MAX_ID_LENGTH, load_default=None)
    incoming_asset_id = Text(max_length=MAX_ID_LENGTH, load_default=None)

    @validates_schema
    def validate_asset_count(self, query: dict[str, str | None], **_options: Any) -> None:
        if (query["outgoing_asset_id"] is None) == (query["incoming_asset_id"] is None):
            raise ValidationError("Set exactly one of outgoingAssetId and incomingAssetId.")


class AssetMoveSchema(ApiSchema):
    player_id = Text(max_length=MAX_ID_LENGTH)
    from_team_key = Text(max_length=MAX_ID_LENGTH)
    to_team_key = Text(max_length=MAX_ID_LENGTH)

    @post_load
    def build_move(self, values: dict[str, str], **_options: Any) -> AssetMove:
        return AssetMove(values["player_id"], values["from_team_key"], values["to_team_key"])


def validate_moves(moves: list[AssetMove]) -> None:
    if len({move.asset_id for move in moves}) < len(moves):
        raise ValidationError("A playerId appears more than once.")
    if any(move.from_team_id == move.to_team_id for move in moves):
        raise ValidationError("fromTeamKey and toTeamKey must differ.")
    team_ids = {team_id for move in moves for team_id in (move.from_team_id, move.to_team_id)}
    if len(team_ids) > MAX_TRADE_TEAM_COUNT:
        raise ValidationError(f"A trade has at most {MAX_TRADE_TEAM_COUNT} teams.")


class LineupImpactInputSchema(ApiSchema):
    assets = fields.List(
        fields.Nested(AssetMoveSchema),
        validate=[validate.Length(1, MAX_TRADE_ASSET_COUNT), validate_moves],
    )


class LineupImpactSchema(ApiSchema):
    teams = fields.List(fields.Nested(TeamImpactSchema))
