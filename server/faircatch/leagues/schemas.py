"""Request and response schemas of leagues."""

from marshmallow import fields, validate

from faircatch.players.schemas import PlayerSchema
from faircatch.providers.types import Provider
from faircatch.schemas import (
    MAX_ID_LENGTH,
    MAX_NAME_LENGTH,
    ApiSchema,
    LeagueFormatFields,
    LeagueFormatSchema,
    ScalarList,
    Text,
)
from faircatch.valuation.types import Sport

MAX_PASTED_TEXT_LENGTH = 2000
# Above the league limits, so that exceeding one of those gets its own error code.
MAX_LIST_LENGTH = 1000
IMPORT_PROVIDERS = [provider for provider in Provider if provider is not Provider.MANUAL]


class DetectedFieldsSchema(ApiSchema):
    league_type = fields.Boolean()
    qb_format = fields.Boolean()
    ppr = fields.Boolean()
    te_premium = fields.Boolean()


class LeagueIdentityFields(ApiSchema):
    provider = fields.Enum(Provider, by_value=fields.String)
    external_id = fields.String()
    sport = fields.Enum(Sport, by_value=fields.String)
    name = fields.String()
    season = fields.Integer()
    team_count = fields.Integer()


class LeagueSummarySchema(LeagueIdentityFields, LeagueFormatFields):
    id = fields.UUID()
    detected = fields.Nested(DetectedFieldsSchema)
    my_team_id = fields.UUID(allow_none=True)
    my_team_rank = fields.Integer(allow_none=True, metadata={"description": "The power rank."})
    is_syncing = fields.Boolean(metadata={"description": "Picks and reserves are still loading."})
    has_sync_failed = fields.Boolean(
        metadata={"description": "Picks and reserves could not be loaded. A refresh tries again."}
    )
    imported_at = fields.AwareDateTime()
    synced_at = fields.AwareDateTime()


class LeagueListSchema(ApiSchema):
    leagues = fields.List(fields.Nested(LeagueSummarySchema))


class SlotSchema(ApiSchema):
    label = fields.String()
    eligible_positions = ScalarList(fields.String())


class TeamSchema(ApiSchema):
    id = fields.UUID()
    name = fields.String()
    manager_name = fields.String(allow_none=True)
    player_ids = ScalarList(fields.String())
    reserve_player_ids = ScalarList(
        fields.String(), metadata={"description": "The playerIds on IR, taxi or in the minors."}
    )
    pick_ids = ScalarList(fields.String())
    wins = fields.Integer()
    losses = fields.Integer()
    ties = fields.Integer()
    power_rank = fields.Integer(allow_none=True)


class LeagueAssetSchema(PlayerSchema):
    original_team_id = fields.UUID(allow_none=True)


class LeagueSchema(LeagueSummarySchema):
    slots = fields.List(fields.Nested(SlotSchema))
    roster_limit = fields.Integer(allow_none=True)
    teams = fields.List(fields.Nested(TeamSchema))
    extra_assets = fields.List(
        fields.Nested(LeagueAssetSchema),
        metadata={"description": "The rostered players and picks that GET /players does not list."},
    )


class LeagueImportSchema(ApiSchema):
    provider = fields.Enum(
        Provider, by_value=fields.String, validate=validate.OneOf(IMPORT_PROVIDERS)
    )
    external_id = Text(
        max_length=MAX_PASTED_TEXT_LENGTH, metadata={"description": "The league's ID or URL."}
    )
    sport = fields.Enum(Sport, by_value=fields.String, load_default=Sport.NFL)


class LeagueUpdateSchema(LeagueFormatFields):
    """Used with `partial=True`: an absent field stays as it is."""

    name = Text(max_length=MAX_NAME_LENGTH)
    my_team_id = fields.UUID(allow_none=True)


class ManualLeagueInputSchema(ApiSchema):
    name = Text(max_length=MAX_NAME_LENGTH)
    sport = fields.Enum(Sport, by_value=fields.String)
    league_format = fields.Nested(LeagueFormatSchema, data_key="format")
    team_names = fields.List(
        Text(max_length=MAX_NAME_LENGTH), validate=validate.Length(max=MAX_LIST_LENGTH)
    )


class TeamInputSchema(ApiSchema):
    name = Text(max_length=MAX_NAME_LENGTH)


class RosterInputSchema(ApiSchema):
    player_ids = fields.List(
        Text(max_length=MAX_ID_LENGTH), validate=validate.Length(max=MAX_LIST_LENGTH)
    )
    reserve_player_ids = fields.List(
        Text(max_length=MAX_ID_LENGTH),
        validate=validate.Length(max=MAX_LIST_LENGTH),
        load_default=list,
    )


class SleeperUserQuerySchema(ApiSchema):
    username = Text(max_length=MAX_PASTED_TEXT_LENGTH)


class ProviderLeagueSchema(LeagueIdentityFields):
    """A league that the user can import."""


class ProviderLeagueListSchema(ApiSchema):
    leagues = fields.List(fields.Nested(ProviderLeagueSchema))
