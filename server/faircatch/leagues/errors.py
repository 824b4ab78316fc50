"""Expected failures of the league routes."""

from faircatch.errors import ApiError


class TooManyLeaguesError(ApiError):
    status_code = 409
    code = "too_many_leagues"


class TooManyTeamsError(ApiError):
    status_code = 422
    code = "too_many_teams"


class TooFewTeamsError(ApiError):
    status_code = 422
    code = "too_few_teams"


class TooManyPlayersError(ApiError):
    status_code = 422
    code = "too_many_players"


class UnknownPlayerError(ApiError):
    status_code = 422
    code = "unknown_player"


class PlayerAlreadyRosteredError(ApiError):
    status_code = 409
    code = "player_already_rostered"


class LeagueNotManualError(ApiError):
    status_code = 409
    code = "league_not_manual"


class LeagueNotImportedError(ApiError):
    status_code = 409
    code = "league_not_imported"


class InvalidYahooStateError(ApiError):
    status_code = 400
    code = "invalid_yahoo_state"


class YahooNotConfiguredError(ApiError):
    status_code = 409
    code = "yahoo_not_configured"


class LeagueAlreadySavedError(ApiError):
    status_code = 409
    code = "league_already_saved"
