"""Sample players. The names are real; the order, injuries and all IDs are invented."""

import csv
from dataclasses import dataclass
from datetime import date
from functools import cache
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5

from faircatch.valuation.types import Sport

SAMPLE_DATA_DIRECTORY = Path(__file__).parent / "sample_data"
# Above the providers' real IDs, so a sample roster never names an unrelated real player.
FIRST_ID_BY_SPORT = {Sport.NFL: 100_000, Sport.MLB: 200_000}
FLEAFLICKER_ID_OFFSET = 300_000
YAHOO_ID_OFFSET = 600_000


@dataclass(frozen=True, slots=True)
class SamplePlayer:
    sport: Sport
    # The 1-based position in the file, which is ordered by this season's value.
    rank: int
    name: str
    # In the project's position, team and injury codes, with the primary position first.
    positions: tuple[str, ...]
    team: str
    birth_date: date | None
    injury_status: str | None
    sleeper_id: str
    fleaflicker_id: str
    yahoo_id: str
    # None for a team defense.
    sportradar_id: str | None

    @property
    def position(self) -> str:
        return self.positions[0]


@cache
def get_sample_players(sport: Sport) -> tuple[SamplePlayer, ...]:
    """Return the players of `sport`, most valuable first. Unvalued NFL positions are last."""
    path = SAMPLE_DATA_DIRECTORY / f"sample_{sport.lower()}_players.csv"
    rows = csv.DictReader(path.read_text(encoding="utf-8").splitlines())
    return tuple(_parse_row(sport, rank, row) for rank, row in enumerate(rows, start=1))


def _parse_row(sport: Sport, rank: int, row: dict[str, str]) -> SamplePlayer:
    number = FIRST_ID_BY_SPORT[sport] + rank
    is_team_defense = row["positions"] == "DEF"
    return SamplePlayer(
        sport=sport,
        rank=rank,
        name=row["name"],
        positions=tuple(row["positions"].split("/")),
        team=row["team"],
        birth_date=date.fromisoformat(row["birth_date"]) if row["birth_date"] else None,
        injury_status=row["injury_status"] or None,
        sleeper_id=row["team"] if is_team_defense else str(number),
        fleaflicker_id=str(number + FLEAFLICKER_ID_OFFSET),
        yahoo_id=str(number + YAHOO_ID_OFFSET),
        sportradar_id=None if is_team_defense else str(uuid5(NAMESPACE_OID, str(number))),
    )
