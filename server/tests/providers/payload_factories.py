"""Small synthetic responses in each provider's shape, and the routes that serve them."""

from dev.fake_providers.yahoo_json import encode_collection

SLEEPER_LEAGUE_ID = "1049732316240723968"
YAHOO_LEAGUE_KEY = "470.l.100"


def build_sleeper_league(**overrides):
    return {
        "league_id": SLEEPER_LEAGUE_ID,
        "previous_league_id": None,
        "sport": "nfl",
        "name": "Test League",
        "season": "2026",
        "status": "in_season",
        "total_rosters": 2,
        "roster_positions": ["QB", "RB", "FLEX", "BN", "BN"],
        "settings": {"type": 2, "draft_rounds": 2},
        "scoring_settings": {"rec": 1.0},
        **overrides,
    }


def build_sleeper_routes(league=None, **resources):
    """`resources` replaces the default `users`, `rosters`, `traded_picks` or `drafts`."""
    league = league or build_sleeper_league()
    default_resources = {
        "users": [
            {"user_id": "11", "display_name": "ana", "metadata": {"team_name": "Aces"}},
            {"user_id": "12", "display_name": "ben", "metadata": None},
        ],
        "rosters": [
            {"roster_id": 1, "owner_id": "11", "players": ["4881", "KC"]},
            {"roster_id": 2, "owner_id": "12", "players": ["6794"]},
        ],
        "traded_picks": [],
        "drafts": [],
    }
    path = f"/v1/league/{league['league_id']}"
    return {path: league} | {
        f"{path}/{name}": payload for name, payload in (default_resources | resources).items()
    }


def build_fleaflicker_routes(*, positions=None, teams=None, rules=(), players=(), **league_fields):
    default_positions = [{"label": "QB", "group": "START", "eligibility": ["QB"], "start": 1}]
    league = {
        "id": 123,
        "name": "Test League",
        "rosterRequirements": {"positions": positions or default_positions, "rosterSize": 24},
        **league_fields,
    }
    roster = {"team": {"id": 1}, "players": [{"proPlayer": player} for player in players]}
    return {
        "/api/FetchLeagueStandings": {
            "league": league,
            "season": 2026,
            "divisions": [{"teams": teams or [{"id": 1, "name": "Aces"}]}, {"id": 9}],
        },
        "/api/FetchLeagueRules": {"groups": [{"scoringRules": list(rules)}, {"label": "Punting"}]},
        "/api/FetchLeagueRosters": {"rosters": [roster, {"team": {"id": 2}}]},
    }


def build_yahoo_metadata(**overrides):
    return {
        "league_key": YAHOO_LEAGUE_KEY,
        "name": "Test League",
        "game_code": "nfl",
        "season": "2026",
        "num_teams": 1,
        "renew": "",
        "renewed": "",
        **overrides,
    }


def build_yahoo_player(player_id, name, display_position, slot_label="BN", **fields):
    metadata = [
        {"player_id": player_id},
        [],
        {"name": {"full": name}},
        {"display_position": display_position},
        *({key: value} for key, value in fields.items()),
    ]
    return [metadata, {"selected_position": [{"coverage_type": "week"}, {"position": slot_label}]}]


def build_yahoo_routes(
    *, slot_counts=None, stats=(), players=(), team_fields=None, standings=None, **overrides
):
    metadata = build_yahoo_metadata(**overrides)
    settings = {
        "roster_positions": [
            {"roster_position": {"position": label, "count": count}}
            for label, count in (slot_counts or {"QB": 1}).items()
        ],
        "stat_modifiers": {"stats": [{"stat": stat} for stat in stats]},
    }
    team = [{"team_id": "1"}, [], {"name": "Aces"}, team_fields or []]
    roster = {"week": 1, "0": {"players": encode_collection("player", list(players))}}
    standings_teams = encode_collection("team", [[team, {"team_standings": standings}]])
    league = [metadata, {"settings": [settings]}, {"standings": [{"teams": standings_teams}]}]
    rosters = [metadata, {"teams": encode_collection("team", [[team, {"roster": roster}]])}]
    path = f"/fantasy/v2/league/{metadata['league_key']}"
    return {
        f"{path};out=settings,standings": {"fantasy_content": {"league": league}},
        f"{path}/teams;out=roster": {"fantasy_content": {"league": rosters}},
    }
