"""Expected failures of the insights routes."""

from faircatch.errors import ApiError


class AssetNotOnTeamError(ApiError):
    """The request does not match the league's current rosters, usually after a refresh."""

    status_code = 409
    code = "asset_not_on_team"
