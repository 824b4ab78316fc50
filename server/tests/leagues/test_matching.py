from hypothesis import given
from hypothesis import strategies as st

from faircatch.leagues.matching import PlayerIndex, match_players
from faircatch.providers.types import Provider, ProviderPlayer
from faircatch.valuation.types import Asset, Sport


def build_entry(asset_id, name, position="WR", team="CIN", **external_ids):
    return Asset(asset_id, Sport.NFL, name, position, (position,), team), external_ids


def match_ids(entries, players, provider=Provider.YAHOO):
    matches = match_players(PlayerIndex(entries), provider, players)
    return {provider_id: asset.id for provider_id, asset in matches.items()}


def test_provider_id_separates_two_players_with_one_name():
    entries = [build_entry("a", "Lamar Jackson", yahoo="1"), build_entry("b", "Lamar Jackson")]

    assert match_ids(entries, [ProviderPlayer("1", "Lamar Jackson", ("WR",))]) == {"1": "a"}


def test_id_of_another_provider_does_not_match():
    assert match_ids([build_entry("a", "A B", sleeper="1")], [ProviderPlayer("1")]) == {}


def test_athlete_id_matches_when_the_player_id_does_not():
    entries = [build_entry("a", "Travis Hunter", yahoo="41787")]

    assert match_ids(entries, [ProviderPlayer("99001", athlete_id="41787")]) == {"99001": "a"}


def test_sportradar_id_outranks_the_name():
    entries = [build_entry("a", "Marquise Brown", sportradar="x"), build_entry("b", "H Brown")]
    player = ProviderPlayer("1", "H Brown", ("WR",), sportradar_id="x")

    assert match_ids(entries, [player]) == {"1": "a"}


def test_id_that_two_assets_share_falls_back_to_the_name():
    entries = [
        build_entry("a", "Duplicate Player", sportradar="x"),
        build_entry("b", "Real Name", sportradar="x"),
    ]
    player = ProviderPlayer("1", "Real Name", ("WR",), sportradar_id="x")

    assert match_ids(entries, [player]) == {"1": "b"}


def test_name_matches_without_accents_punctuation_or_suffix():
    player = ProviderPlayer("1", "José O’Neil V", ("WR",))

    assert match_ids([build_entry("a", "Jose O'Neil")], [player]) == {"1": "a"}


def test_position_separates_namesakes():
    entries = [build_entry("a", "Josh Allen", "DL"), build_entry("b", "Josh Allen", "QB")]

    assert match_ids(entries, [ProviderPlayer("1", "Josh Allen", ("QB",))]) == {"1": "b"}


def test_team_separates_namesakes_at_one_position():
    entries = [build_entry("a", "Mike Williams"), build_entry("b", "Mike Williams", team="LAC")]
    player = ProviderPlayer("1", "Mike Williams", ("WR",), "LAC")

    assert match_ids(entries, [player]) == {"1": "b"}


def test_ambiguous_name_stays_unmatched():
    entries = [build_entry("a", "Mike Williams"), build_entry("b", "Mike Williams", team=None)]

    assert match_ids(entries, [ProviderPlayer("1", "Mike Williams", ("WR",))]) == {}


def test_namesake_at_another_position_and_team_stays_unmatched():
    player = ProviderPlayer("1", "Josh Allen", ("DL",), "JAX")

    assert match_ids([build_entry("a", "Josh Allen", "QB", "BUF")], [player]) == {}


def test_name_and_team_match_when_providers_disagree_on_the_position():
    player = ProviderPlayer("1", "Taysom Hill", ("QB",), "NO")

    assert match_ids([build_entry("a", "Taysom Hill", "TE", "NO")], [player]) == {"1": "a"}


def test_two_rostered_namesakes_do_not_share_one_asset():
    players = [
        ProviderPlayer("1", "Max Muncy", ("WR",), "SEA"),
        ProviderPlayer("2", "Max Muncy", ("WR",), "CIN"),
    ]

    assert match_ids([build_entry("a", "Max Muncy")], players) == {"2": "a"}


def test_defense_matches_by_team_code():
    entries = [build_entry(team, f"Los Angeles {team}", "DEF", team) for team in ("LAC", "LAR")]

    assert match_ids(entries, [ProviderPlayer("1", "Los Angeles", ("DEF",), "LAR")]) == {"1": "LAR"}


names = st.sampled_from(["A One", "B Two"])
positions = st.sampled_from(["QB", "WR"])
teams = st.sampled_from(["CIN", "KC", None])
descriptions = st.lists(st.tuples(names, positions, teams), max_size=6)


@given(descriptions, descriptions, st.randoms())
def test_matching_is_one_to_one_and_independent_of_roster_order(catalog, rostered, random):
    entries = [build_entry(f"a{index}", *row) for index, row in enumerate(catalog)]
    players = [
        ProviderPlayer(str(index), name, (position,), team)
        for index, (name, position, team) in enumerate(rostered)
    ]

    matches = match_ids(entries, players)

    assert len(set(matches.values())) == len(matches)
    assert match_ids(entries, random.sample(players, len(players))) == matches
