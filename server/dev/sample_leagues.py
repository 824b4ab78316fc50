"""The leagues that the fake providers serve. Team names and handles are invented."""

import csv
from dataclasses import replace

from dev.fake_providers.value_feeds import SAMPLE_SEASON
from dev.sample_players import SAMPLE_DATA_DIRECTORY
from dev.sample_rosters import SampleLeague
from faircatch.providers.types import Provider
from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat, Slot, Sport

SLEEPER_USERNAME = "sample"
UNAVAILABLE_SLEEPER_LEAGUE_ID = "5030000000000000000"
# Every Sleeper ID with this prefix is a separate copy of `MOVING_PLAYER_LEAGUE`.
MOVING_PLAYER_ID_PREFIX = "777"
MOVING_PLAYER_NAME = "Ja'Marr Chase"

HITTER_POSITIONS = ("C", "1B", "2B", "3B", "SS", "OF", "DH")
POSITIONS_BY_FLEX_LABEL = {
    **dict.fromkeys(["FLEX", "RB/WR/TE", "W/R/T"], ("RB", "WR", "TE")),
    **dict.fromkeys(["UTIL", "Util"], HITTER_POSITIONS),
    "SUPER_FLEX": ("QB", "RB", "WR", "TE"),
    "D/ST": ("DEF",),
    "P": ("SP", "RP"),
}


def _build_slots(labels: str) -> tuple[Slot, ...]:
    return tuple(Slot(item, POSITIONS_BY_FLEX_LABEL.get(item, (item,))) for item in labels.split())


def _read_managers() -> tuple[tuple[str, str | None], ...]:
    lines = (SAMPLE_DATA_DIRECTORY / "sample_teams.csv").read_text(encoding="utf-8").splitlines()
    return tuple((row["name"], row["handle"] or None) for row in csv.DictReader(lines))


NFL_MANAGERS = _read_managers()
MLB_MANAGERS = (
    ("Dinger Dynasty", "sample"),
    ("Bullpen Bandits", "marcus_t"),
    ("Farm System Five", "priya88"),
    ("Aces High", "coach_dana"),
    ("Walk-Off Wonders", "leo_the_gm"),
    ("Hot Corner Heroes", "tashaB"),
    ("Warning Track Power", "big_walt"),
    ("Can of Corn", "nina_k"),
    ("Seventh Inning Stretch", "oscar_v"),
    ("Designated Sitters", "jules22"),
)
HALF_PPR_REDRAFT = LeagueFormat(LeagueType.REDRAFT, QbFormat.ONE_QB, 0.5, 0)

SUNDAY_SYNDICATE = SampleLeague(
    provider=Provider.SLEEPER,
    external_id="1049732316240723968",
    description="12 teams, dynasty, Superflex, PPR",
    name="Sunday Syndicate",
    season=SAMPLE_SEASON,
    format=LeagueFormat(LeagueType.DYNASTY, QbFormat.SUPERFLEX, 1, 0),
    slots=_build_slots("QB RB RB WR WR WR TE FLEX SUPER_FLEX"),
    bench_size=10,
    managers=NFL_MANAGERS[:12],
)
REDRAFT_LEAGUE = SampleLeague(
    provider=Provider.SLEEPER,
    external_id="1049732316240720010",
    description="10 teams, redraft, 1QB, half PPR",
    name="Backyard Bowl",
    season=SAMPLE_SEASON,
    format=HALF_PPR_REDRAFT,
    slots=_build_slots("QB RB RB WR WR TE FLEX K DEF"),
    bench_size=7,
    managers=NFL_MANAGERS[:10],
)
PRE_DRAFT_LEAGUE = replace(
    REDRAFT_LEAGUE,
    external_id="1049732316240720000",
    description="before its draft, with empty rosters",
    name="Fresh Start",
    status="pre_draft",
)
SMALL_LEAGUE = replace(
    REDRAFT_LEAGUE,
    external_id="1049732316240720004",
    description="4 teams",
    name="Family Four",
    managers=NFL_MANAGERS[:4],
)
IDP_LEAGUE = replace(
    SUNDAY_SYNDICATE,
    external_id="1049732316240720032",
    description="32 teams, IDP, TE premium, a 40-character team name, a roster without an owner",
    name="The Full Thirty-Two",
    format=LeagueFormat(LeagueType.DYNASTY, QbFormat.ONE_QB, 1, 0.5),
    slots=_build_slots("QB RB WR WR TE DL LB DB"),
    bench_size=2,
    managers=NFL_MANAGERS,
)
COMPLETED_LEAGUE = replace(
    SUNDAY_SYNDICATE,
    external_id="1049732316240720101",
    description="last season's ID; a refresh moves to this season",
    name="Old Guard",
    season=SAMPLE_SEASON - 1,
    status="complete",
    managers=NFL_MANAGERS[:10],
)
SUCCESSOR_LEAGUE = replace(
    COMPLETED_LEAGUE,
    external_id="1049732316240720102",
    description="this season's ID",
    season=SAMPLE_SEASON,
    status="in_season",
    previous_external_id=COMPLETED_LEAGUE.external_id,
)
MOVING_PLAYER_LEAGUE = replace(
    REDRAFT_LEAGUE,
    external_id=f"{MOVING_PLAYER_ID_PREFIX}0000000000000000",
    description=f"{MOVING_PLAYER_NAME} moves on POST /control/sleeper/<ID>/move-player",
    name="Deadline Deals",
    first_pick_name=MOVING_PLAYER_NAME,
)
OFFICE_LEAGUE = replace(
    REDRAFT_LEAGUE,
    provider=Provider.FLEAFLICKER,
    external_id="349505",
    description="NFL, 10 teams, keeper, half PPR",
    name="Office League",
    format=replace(HALF_PPR_REDRAFT, league_type=LeagueType.KEEPER),
    slots=_build_slots("QB RB RB WR WR TE RB/WR/TE K D/ST"),
)
FLEAFLICKER_MLB_LEAGUE = replace(
    REDRAFT_LEAGUE,
    provider=Provider.FLEAFLICKER,
    external_id="28417",
    description="MLB, 10 teams",
    name="Diamond Club",
    sport=Sport.MLB,
    slots=_build_slots("C 1B 2B 3B SS OF OF OF UTIL SP SP SP RP RP P"),
    managers=MLB_MANAGERS,
)
YAHOO_NFL_LEAGUE = replace(
    REDRAFT_LEAGUE,
    provider=Provider.YAHOO,
    external_id="470.l.48213",
    description="NFL, 12 teams",
    name="Hometown Huddle",
    slots=_build_slots("QB WR WR RB RB TE W/R/T K DEF"),
    managers=NFL_MANAGERS[:12],
)
YAHOO_MLB_LEAGUE = replace(
    FLEAFLICKER_MLB_LEAGUE,
    provider=Provider.YAHOO,
    external_id="469.l.73104",
    description="MLB, 10 teams, with Ohtani as two players",
    name="Sandlot Society",
    slots=_build_slots("C 1B 2B 3B SS OF OF OF Util SP SP RP RP P P"),
    first_pick_name="Shohei Ohtani",
)

SLEEPER_LEAGUES = (
    SUNDAY_SYNDICATE,
    REDRAFT_LEAGUE,
    PRE_DRAFT_LEAGUE,
    SMALL_LEAGUE,
    IDP_LEAGUE,
    COMPLETED_LEAGUE,
    SUCCESSOR_LEAGUE,
)
FLEAFLICKER_LEAGUES = (OFFICE_LEAGUE, FLEAFLICKER_MLB_LEAGUE)
YAHOO_LEAGUES = (YAHOO_NFL_LEAGUE, YAHOO_MLB_LEAGUE)
SAMPLE_LEAGUES = (*SLEEPER_LEAGUES, MOVING_PLAYER_LEAGUE, *FLEAFLICKER_LEAGUES, *YAHOO_LEAGUES)

# (provider, what to type, description)
SAMPLE_LEAGUE_LISTING = [
    (Provider.SLEEPER, SLEEPER_USERNAME, "A username that lists the Sleeper leagues"),
    (Provider.SLEEPER, UNAVAILABLE_SLEEPER_LEAGUE_ID, "Answers 503"),
    *(
        (league.provider, league.external_id, f"{league.name}: {league.description}")
        for league in SAMPLE_LEAGUES
    ),
]
