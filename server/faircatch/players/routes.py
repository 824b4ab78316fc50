"""The player list route."""

import gzip
from functools import lru_cache

import orjson
from flask import Response, request
from flask_smorest import Blueprint

from faircatch.accounts.authentication import allow_anonymous
from faircatch.players.catalog import PlayerCatalog, get_catalog
from faircatch.players.commands import run_values_refresh
from faircatch.players.schemas import PlayerListQuerySchema, PlayerListSchema
from faircatch.valuation.types import Sport

blueprint = Blueprint("players", __name__, cli_group=None)
blueprint.cli.add_command(run_values_refresh)


@blueprint.get("/players")
@allow_anonymous
@blueprint.arguments(PlayerListQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PlayerListSchema)
@blueprint.alt_response(304, description="The list matches If-None-Match.", success=True)
def list_players(sport: Sport) -> Response:
    """List a sport's valued players, draft picks and other fantasy players who have a team."""
    catalog = get_catalog(sport)
    plain_body, gzip_body = _encode_player_list(catalog)
    accepts_gzip = request.accept_encodings["gzip"] > 0
    response = Response(
        gzip_body if accepts_gzip else plain_body,
        mimetype="application/json",
        headers={"Cache-Control": "public, no-cache", "Vary": "Accept-Encoding"},
    )
    if accepts_gzip:
        response.content_encoding = "gzip"
    # The tag is weak because both encodings share it.
    response.set_etag(catalog.version, weak=True)
    response.make_conditional(request)
    return response


@lru_cache(maxsize=len(Sport))
def _encode_player_list(catalog: PlayerCatalog) -> tuple[bytes, bytes]:
    """Return the JSON body and its gzip form."""
    records = sorted(
        map(catalog.build_record, catalog.listed_ids),
        key=lambda record: (record["overall_rank"] == 0, record["overall_rank"], record["id"]),
    )
    player_list = {"players": records, "updated_at": catalog.updated_at}
    body = orjson.dumps(PlayerListSchema().dump(player_list))
    return body, gzip.compress(body)
