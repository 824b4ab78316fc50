"""Commands of the `flask` CLI."""

import click
from flask.cli import with_appcontext

from faircatch.errors import ApiError
from faircatch.players.refresh import refresh_values
from faircatch.players.tasks import announce_new_values
from faircatch.valuation.types import Sport


@click.command("refresh-values")
@click.option("--sport", required=True, type=click.Choice(Sport, case_sensitive=False))
@with_appcontext
def run_values_refresh(sport: Sport) -> None:
    """Download a sport's feeds and store new player values."""
    try:
        click.echo(f"Stored {refresh_values(sport)} {sport} assets.")
        announce_new_values(sport)
    except ApiError as error:
        raise click.ClickException(str(error)) from error
