import pytest
from marshmallow import ValidationError

from faircatch.trades.schemas import EvaluatedTradeSchema
from faircatch.trades.types import EvaluatedTrade
from tests.trades.factories import build_trade_body


def replace_value(body, path, value):
    *parent_keys, last_key = [int(key) if key.isdigit() else key for key in path.split(".")]
    for key in parent_keys:
        body = body[key]
    body[last_key] = value


@pytest.mark.parametrize(
    ("path", "value", "expected_message"),
    [
        ("sides.1.teamKey", "team-0", "duplicate teamKey"),
        ("sides.0.label", "A\x00", "NUL"),
        ("assets.1.playerId", "nfl:0", "duplicate playerId"),
        ("assets.0.fromTeamKey", "unknown", "fromTeamKey must cover"),
        ("assets.0.toTeamKey", "unknown", "toTeamKey must cover"),
        ("assets.0.toTeamKey", "team-0", "equals its toTeamKey"),
        ("assets.0.valueAtEval", -1, "valueAtEval"),
        ("assets.0.valueAtEval", 1.5, "valueAtEval"),
        ("assets.0", None, "assets"),
        ("evaluation.receivedByTeam", {"team-0": 1}, "receivedByTeam must cover"),
        ("evaluation.givenByTeam.unknown", 1, "givenByTeam must cover"),
        ("evaluation.netByTeam", {}, "netByTeam must cover"),
        ("evaluation.winnerTeamKey", "unknown", "winnerTeamKey is not"),
        ("evaluation.gap", 7, "gap"),
        ("evaluation.reasons", [], "reasons"),
        ("evaluation.reasons.1.playerId", "nfl:99", "playerId is not in assets"),
        ("evaluation.reasons.1.rule", "unknown", "rule"),
        ("format.ppr", 2, "ppr"),
    ],
)
def test_invalid_trade_is_refused_with_the_cause(client, path, value, expected_message):
    body = build_trade_body()
    replace_value(body, path, value)

    response = client.post("/trades", json=body)

    assert response.status_code == 422
    assert expected_message in response.json["message"]


@pytest.mark.parametrize(
    ("team_count", "asset_count", "expected_field"),
    [(1, 2, "sides"), (7, 7, "sides"), (2, 61, "assets")],
)
def test_trade_outside_the_size_limits_is_refused(team_count, asset_count, expected_field):
    errors = EvaluatedTradeSchema().validate(build_trade_body(team_count, asset_count))

    assert errors.keys() == {expected_field}


def test_team_that_gives_nothing_is_refused():
    with pytest.raises(ValidationError, match="fromTeamKey must cover"):
        EvaluatedTradeSchema().load(build_trade_body(team_count=3, asset_count=2))


def test_loaded_trade_survives_a_json_round_trip():
    trade = EvaluatedTradeSchema().load(build_trade_body())

    assert EvaluatedTrade.from_json(trade.to_json()) == trade
