import pytest


def request_impact(client, league, *moves):
    assets = [
        dict(zip(("playerId", "fromTeamKey", "toTeamKey"), move, strict=True)) for move in moves
    ]
    return client.post(f"/leagues/{league.id}/lineup-impact", json={"assets": assets})


def test_each_team_has_its_lineup_change_ranks_and_drops(client, league, team_ids):
    first, second, third, _ = team_ids

    response = request_impact(
        client,
        league,
        ("WR:4000", first, second),
        ("RB:4100", second, first),
        ("RB:3000", third, first),
        ("WR:1100", second, third),
    )

    teams = response.json["teams"]
    assert [(team["teamId"], team["lineupDelta"], team["droppedPlayerIds"]) for team in teams] == [
        (first, 3100, ["K:0"]),
        (second, 2900, []),
        (third, -3000, []),
    ]
    assert teams[0]["positions"][1] == {
        "position": "RB",
        "starterValueBefore": 1000,
        "starterValueAfter": 4100,
        "rankBefore": 4,
        "rankAfter": 2,
    }


def test_an_asset_that_is_not_on_the_giving_team_is_a_conflict(client, league, team_ids):
    response = request_impact(client, league, ("RB:5000", team_ids[0], team_ids[1]))

    assert (response.status_code, response.json["code"]) == (409, "asset_not_on_team")


@pytest.mark.parametrize(
    "moves",
    [
        [],
        [("RB:1000", "a", "a")],
        [("RB:1000", "a", "b"), ("RB:1000", "a", "c")],
        [(f"player-{index}", f"team-{index}", "a") for index in range(6)],
        [(f"player-{index}", "a", "b") for index in range(61)],
        [("RB:1000", None, "b")],
    ],
    ids=["no assets", "same team", "repeated asset", "seven teams", "61 assets", "null team"],
)
def test_a_malformed_trade_is_refused(client, league, moves):
    assert request_impact(client, league, *moves).status_code == 422


def test_another_users_league_is_not_found(create_client, create_user, league, team_ids):
    response = request_impact(create_client(create_user()), league, ("RB:1000", *team_ids[:2]))

    assert response.status_code == 404
