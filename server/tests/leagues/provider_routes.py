"""Minimal provider responses, as routes of the scripted server."""

SLEEPER_ID = "1049732316240723968"
FLEAFLICKER_ID = "4321"
YAHOO_KEY = "470.l.55"


def build_sleeper_league(league_id=SLEEPER_ID, **overrides):
    return {
        "league_id": league_id,
        "sport": "nfl",
        "name": "Sleeper League",
        "season": "2026",
        "status": "in_season",
        "total_rosters": 3,
        "settings": {"type": 2, "draft_rounds": 5},
        "scoring_settings": {"rec": 0.5, "bonus_rec_te": 0.5},
        "roster_positions": ["QB", "WR", "SUPER_FLEX", "BN"],
        **overrides,
    }


def build_sleeper_routes(rosters=(["1"], ["2"], ["3"]), traded_picks=(), drafts=(), **overrides):
    """`rosters` holds each team's player IDs, or a dictionary of its roster fields."""
    league = build_sleeper_league(total_rosters=len(rosters), **overrides)
    path = f"/v1/league/{league['league_id']}"
    return {
        path: league,
        f"{path}/users": [{"user_id": "101", "display_name": "ann"}],
        f"{path}/rosters": [
            {
                "roster_id": roster_id,
                "owner_id": "101" if roster_id == 1 else None,
                **(roster if isinstance(roster, dict) else {"players": roster}),
            }
            for roster_id, roster in enumerate(rosters, start=1)
        ],
        f"{path}/traded_picks": list(traded_picks),
        f"{path}/drafts": list(drafts),
    }


def build_fleaflicker_routes(reserve_id=11):
    """Teams 1 and 2 hold players 11 and 12. Each owns its own 2027 first-round pick."""
    positions = [{"label": "WR", "group": "START", "eligibility": ["WR"], "start": 1}]
    league = {
        "id": int(FLEAFLICKER_ID),
        "name": "Fleaflicker League",
        "maxKeepers": 20,
        "rosterRequirements": {"positions": positions, "rosterSize": 20},
    }
    reserve_slot = {"leaguePlayer": {"proPlayer": {"id": reserve_id}}}
    return {
        "/api/FetchLeagueStandings": {
            "league": league,
            "season": 2026,
            "divisions": [{"teams": [{"id": 1}, {"id": 2}]}],
        },
        "/api/FetchLeagueRules": {},
        "/api/FetchLeagueRosters": {
            "rosters": [
                {"team": {"id": team_id}, "players": [{"proPlayer": {"id": 10 + team_id}}]}
                for team_id in (1, 2)
            ]
        },
        "/api/FetchRoster": {"groups": [{"group": "INJURED", "slots": [reserve_slot]}]},
        "/api/FetchTeamPicks": {"picks": [{"season": 2027, "slot": {"round": 1}}]},
    }


def build_yahoo_player(player_id, name, position, team="LAD"):
    return {
        "player_id": player_id,
        "name": {"full": name},
        "display_position": position,
        "editorial_team_abbr": team,
    }


def build_yahoo_routes(rosters=([], []), league_key=YAHOO_KEY, own_team_id=2, **overrides):
    league = {
        "league_key": league_key,
        "name": "Yahoo League",
        "game_code": "mlb",
        "season": "2026",
        "num_teams": len(rosters),
        "settings": {"roster_positions": [{"position": "Util", "count": 1}]},
        **overrides,
    }
    teams = [
        {
            "team_id": team_id,
            "is_owned_by_current_login": int(team_id == own_team_id),
            "roster": {"players": players},
        }
        for team_id, players in enumerate(rosters, start=1)
    ]
    game = {"code": league["game_code"], "leagues": [league]}
    path = f"/fantasy/v2/league/{league_key}"
    return {
        f"{path};out=settings,standings": {"fantasy_content": {"league": league}},
        f"{path}/teams;out=roster": {"fantasy_content": {"league": {"teams": teams}}},
        "/fantasy/v2/users;use_login=1/games;game_keys=nfl,mlb/leagues": {
            "fantasy_content": {"users": [{"guid": "hidden", "games": [game]}]}
        },
    }
