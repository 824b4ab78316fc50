import gzip

import pytest

from faircatch.players.catalog import get_catalog
from faircatch.valuation.types import Sport
from tests.players.factories import create_player

NFL_URL = "/players?sport=NFL"


def test_sport_without_values_has_no_players_and_no_date(anonymous_client):
    create_player(sport=Sport.NFL)

    assert anonymous_client.get("/players?sport=MLB").json == {"players": [], "updatedAt": None}


@pytest.mark.parametrize("url", ["/players", "/players?sport=NBA"])
def test_missing_or_unknown_sport_is_refused(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 422


def test_player_has_the_documented_fields(anonymous_client, time_machine):
    time_machine.move_to("2027-01-11T10:00:00+00:00", tick=False)
    create_player(id="nfl:1", overall_rank=4, position_rank=2, provider_ids={"sleeper": "1"})

    assert anonymous_client.get(NFL_URL).json["players"] == [
        {
            "id": "nfl:1",
            "sport": "NFL",
            "name": "Test Player",
            "team": "CIN",
            "position": "WR",
            "eligiblePositions": ["WR"],
            "age": 25,
            "injuryStatus": None,
            "baseValue": 1000,
            "dynastyValue": 1000,
            "rosValue": None,
            "overallRank": 4,
            "positionRank": 2,
            "trend30d": [],
            "dynastyTrend30d": [],
            "providerIds": {"sleeper": "1"},
            "updatedAt": "2027-01-11T10:00:00+00:00",
        }
    ]


@pytest.mark.parametrize(
    ("overrides", "is_listed"),
    [
        ({"team": None, "base_value": 0, "dynasty_value": 40}, True),
        ({"position": "K", "base_value": 0}, True),
        ({"team": None, "base_value": 0}, False),
        ({"position": "LB", "base_value": 0}, False),
    ],
)
def test_list_omits_unvalued_free_agents_and_defensive_players(
    anonymous_client, overrides, is_listed
):
    player = create_player(**overrides)

    assert bool(anonymous_client.get(NFL_URL).json["players"]) is is_listed
    assert player.id in get_catalog(Sport.NFL).assets_by_id


def test_players_are_in_rank_order_with_the_unranked_last(anonymous_client):
    for rank in (0, 2, 1):
        create_player(overall_rank=rank)

    players = anonymous_client.get(NFL_URL).json["players"]

    assert [player["overallRank"] for player in players] == [1, 2, 0]


def test_list_is_compressed_for_a_client_that_accepts_gzip(anonymous_client):
    create_player()

    response = anonymous_client.get(NFL_URL, headers={"Accept-Encoding": "br, gzip"})

    assert (response.content_encoding, response.headers["Vary"]) == ("gzip", "Accept-Encoding")
    assert gzip.decompress(response.data) == anonymous_client.get(NFL_URL).data


def test_list_is_compressed_once_per_version(anonymous_client, monkeypatch):
    create_player()
    bodies = []
    monkeypatch.setattr(gzip, "compress", lambda body: bodies.append(body) or body)

    for _ in range(3):
        anonymous_client.get(NFL_URL, headers={"Accept-Encoding": "gzip"})

    assert len(bodies) == 1


def test_unchanged_list_answers_304(anonymous_client):
    create_player()
    etag = anonymous_client.get(NFL_URL).headers["ETag"]

    response = anonymous_client.get(NFL_URL, headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_new_values_replace_the_cached_list(anonymous_client):
    create_player()
    etag = anonymous_client.get(NFL_URL).headers["ETag"]
    create_player()

    response = anonymous_client.get(NFL_URL, headers={"If-None-Match": etag})

    assert len(response.json["players"]) == 2
