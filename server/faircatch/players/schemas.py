"""Request and response schemas of the player list."""

from marshmallow import fields

from faircatch.schemas import ApiSchema, ScalarList
from faircatch.valuation.types import Sport

TREND_DESCRIPTION = "One value per day, oldest first. Fewer than 2 means not available yet."


class PlayerSchema(ApiSchema):
    id = fields.String()
    sport = fields.Enum(Sport, by_value=fields.String)
    name = fields.String()
    team = fields.String(allow_none=True)
    position = fields.String()
    eligible_positions = ScalarList(fields.String())
    age = fields.Integer(allow_none=True)
    injury_status = fields.String(allow_none=True)
    base_value = fields.Integer()
    dynasty_value = fields.Integer(allow_none=True)
    ros_value = fields.Integer(allow_none=True)
    overall_rank = fields.Integer(metadata={"description": "0 when unranked."})
    position_rank = fields.Integer(metadata={"description": "0 when unranked."})
    # The keys are explicit because the camelCase conversion would produce "trend30D".
    trend_30d = ScalarList(
        fields.Integer(), data_key="trend30d", metadata={"description": TREND_DESCRIPTION}
    )
    dynasty_trend_30d = ScalarList(
        fields.Integer(), data_key="dynastyTrend30d", metadata={"description": TREND_DESCRIPTION}
    )
    provider_ids = fields.Dict(keys=fields.String(), values=fields.String())
    updated_at = fields.AwareDateTime()


class PlayerListSchema(ApiSchema):
    players = fields.List(fields.Nested(PlayerSchema))
    updated_at = fields.AwareDateTime(
        allow_none=True, metadata={"description": "Null when the sport has no values yet."}
    )


class PlayerListQuerySchema(ApiSchema):
    sport = fields.Enum(Sport, by_value=fields.String)
