import pytest
from hypothesis import given
from hypothesis import strategies as st

from faircatch.providers.normalization import (
    MAX_TEXT_LENGTH,
    clean_text,
    normalize_name,
    normalize_positions,
    normalize_team,
)
from faircatch.valuation.types import Sport


@pytest.mark.parametrize(
    ("name", "other_spelling"),
    [
        ("Ronald Acuña Jr.", "ronald acuna"),
        ("Ja’Marr Chase", "Ja'Marr Chase"),
        ("A.J. Brown", "A. J. Brown"),
        ("Amon-Ra St. Brown", "Amon Ra St Brown"),
        ("David Sills V", "David Sills"),
        ("Shohei Ohtani (Pitcher)", "Shohei Ohtani"),
    ],
)
def test_spellings_of_a_name_share_a_key(name, other_spelling):
    assert normalize_name(name) == normalize_name(other_spelling)


def test_last_name_is_never_removed_as_a_suffix():
    assert normalize_name("John V") == "johnv"


@pytest.mark.parametrize(
    ("sport", "code", "expected"),
    [
        (Sport.NFL, "Jac", "JAX"),
        (Sport.NFL, "OAK", "LV"),
        (Sport.MLB, "Oak", "ATH"),
        (Sport.MLB, "Was", "WSH"),
        (Sport.NFL, "FA", None),
        (Sport.NFL, None, None),
    ],
)
def test_team_aliases_depend_on_the_sport(sport, code, expected):
    assert normalize_team(sport, code) == expected


@pytest.mark.parametrize(
    ("sport", "codes", "expected"),
    [
        (Sport.NFL, ["D/ST"], ("DEF",)),
        (Sport.NFL, ["WR", "WR,CB"], ("WR", "DB")),
        (Sport.NFL, ["SS", "P", "IL", "OT"], ("DB", "P", "DL")),
        (Sport.MLB, ["SS", "P", "IL"], ("SS", "SP", "RP")),
        (Sport.MLB, ["LF/RF", "Util"], ("OF", "DH")),
    ],
)
def test_position_codes_depend_on_the_sport(sport, codes, expected):
    assert normalize_positions(sport, codes) == expected


def test_clean_text_keeps_emoji_sequences():
    assert clean_text("🏴\u200d☠️ Pirates") == "🏴\u200d☠️ Pirates"


@given(st.text(st.characters(), max_size=200))
def test_clean_text_is_storable_and_bounded(text):
    cleaned_text = clean_text(text)

    assert b"\x00" not in cleaned_text.encode()
    assert len(cleaned_text) <= MAX_TEXT_LENGTH
