"""Commands of the `flask` CLI."""

import click
from flask.cli import with_appcontext

from faircatch.leagues.yahoo.purge import purge_yahoo_data


@click.command("purge-yahoo")
@with_appcontext
def run_yahoo_purge() -> None:
    """Delete all Yahoo connections, Yahoo leagues, and the trades and reports made from them."""
    for name, row_count in purge_yahoo_data().items():
        click.echo(f"Deleted {name}: {row_count}")
