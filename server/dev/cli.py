"""The operator commands with the dev settings: `python -m dev.cli --help`."""

from datetime import datetime

import click

from app import cli as production_cli
from app.clock import get_system_time
from dev.database import drop_database
from dev.settings import DevSettings


@click.group(commands=dict(production_cli.cli.commands))
@click.option("--now", type=datetime.fromisoformat, help="Run as of this ISO 8601 time.")
@click.pass_context
def cli(click_context: click.Context, /, now: datetime | None) -> None:
    command_time = now or get_system_time()
    click_context.obj = production_cli.CommandContext(DevSettings(), clock=lambda: command_time)


@cli.command("drop-database")
@click.confirmation_option(prompt="Drop the database in DATABASE_URL?")
def drop_dev_database() -> None:
    """Drop the database. The dev entry creates it again."""
    drop_database(DevSettings())


if __name__ == "__main__":
    cli()
