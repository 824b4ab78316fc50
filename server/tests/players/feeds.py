"""Small feeds in the providers' shapes, as routes of the scripted server."""

NFL_PLAYER_COUNT = 220
MLB_PAGE_SIZE = 30


def build_sleeper_player(number, **overrides):
    return {
        "full_name": f"Player {number}",
        "team": "CIN",
        "position": "WR",
        "fantasy_positions": ["WR"],
        "birth_date": "2000-06-01",
        "search_rank": NFL_PLAYER_COUNT + 1 - number,
        **overrides,
    }


def build_sleeper_players(count=NFL_PLAYER_COUNT):
    return {str(number): build_sleeper_player(number) for number in range(1, count + 1)}


def build_state(season, season_type, week=0):
    return {"season": str(season), "season_type": season_type, "week": week}


def build_adp(count=NFL_PLAYER_COUNT, first_id=1):
    """Player `first_id` is drafted first, and the others in ID order."""
    return [
        {
            "player_id": str(number),
            "stats": dict.fromkeys(
                ["adp_ppr", "adp_dynasty_ppr"], 0.5 if number == first_id else number
            ),
        }
        for number in range(1, count + 1)
    ]


def build_points(best_id):
    """Player `best_id` scores most, and the others in ID order."""
    numbers = range(1, NFL_PLAYER_COUNT + 1)
    return {str(number): 400 if number == best_id else 300 - number for number in numbers}


def build_stats(best_id):
    return {key: {"gp": 10, "pts_ppr": points} for key, points in build_points(best_id).items()}


def build_weekly_projections(best_id):
    points_by_id = build_points(best_id)
    return [{"player_id": key, "stats": {"pts_ppr": value}} for key, value in points_by_id.items()]


def build_off_season_routes():
    return {
        "/v1/state/nfl": build_state(2026, "off"),
        "/v1/players/nfl": build_sleeper_players(),
        "/projections/nfl/2026": build_adp(),
    }


def build_mlb_entry(number, **overrides):
    return {
        "proPlayer": {
            "id": number,
            "nameFull": f"Batter {number}",
            "proTeamAbbreviation": "NYY",
            "position": "CF",
            "percentOwnedRatio": 1 / number,
            **overrides,
        },
        "rankDraft": {"ordinal": number, "season": 2027},
    }


def build_mlb_entries(count):
    return [build_mlb_entry(number) for number in range(1, count + 1)]


def build_listing_route(entries):
    def send_page(request):
        start = int(request.args["result_offset"])
        end = start + MLB_PAGE_SIZE
        next_page = {"resultOffsetNext": end} if end < len(entries) else {}
        return {"players": entries[start:end], **next_page}

    return send_page


def build_mlb_routes():
    return {
        "/api/FetchPlayerListing": build_listing_route(build_mlb_entries(70)),
        "/api/FetchLeagueRosters": {"rosters": [{}]},
    }
