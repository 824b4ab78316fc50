import pytest

from faircatch.ai.facts.assets import convert_gap_to_percent
from faircatch.ai.facts.types import AssetFacts, SideFacts
from faircatch.ai.rule_based.grammar import join_sentences, start_sentence
from faircatch.ai.rule_based.phrases import list_assets
from faircatch.ordinals import format_ordinal

PICK = AssetFacts("pick", "2028 2nd", "PICK", 900)
PLAYERS = [AssetFacts(name, name, "WR", 1000) for name in "ABCDEF"]


@pytest.mark.parametrize("ordinal", ["1st", "2nd", "3rd", "4th", "11th", "12th", "13th", "21st"])
def test_ordinal_has_its_suffix(ordinal):
    assert format_ordinal(int(ordinal[:-2])) == ordinal


@pytest.mark.parametrize(
    ("team_name", "is_user_team", "expected"),
    [
        ("Team 2", False, "Team 2 has"),
        ("Pylon Pirates", False, "Pylon Pirates have"),
        ("Kings of Chaos", False, "Kings of Chaos have"),
        ("The Boss", False, "The Boss has"),
        ("jdoe42", False, "jdoe42 has"),
        ("You", False, "You have"),
        ("Team 2", True, "You have"),
    ],
)
def test_verb_agrees_with_the_team_name(team_name, is_user_team, expected):
    side = SideFacts("id", team_name, is_user_team, [], [], 0, 0, 0)

    assert start_sentence(side, "have") == expected


@pytest.mark.parametrize(
    ("assets", "expected"),
    [
        ([PICK], "a 2028 2nd"),
        ([PLAYERS[0], PICK, PICK], "A and two 2028 2nd picks"),
        (PLAYERS[:3], "A, B and C"),
        (PLAYERS, "A, B, C, D and two more"),
    ],
)
def test_assets_read_as_a_list(assets, expected):
    assert list_assets(assets) == expected


def test_name_that_ends_a_sentence_with_a_period_gets_no_second_one():
    assert join_sentences("Get Harrison Jr..", None, "Now.") == "Get Harrison Jr. Now."


@pytest.mark.parametrize(("gap", "expected"), [(0.05, 5.0), (0.0501, 5.1), (0.07, 7.0)])
def test_gap_is_rounded_up_as_on_the_verdict(gap, expected):
    assert convert_gap_to_percent(gap) == expected
