"""Operator commands: `python -m app.cli --help`."""

import asyncio
import json
import logging
import sys
from collections.abc import Awaitable, Callable
from dataclasses import asdict, dataclass, field
from pathlib import Path
from typing import TypeVar

import click
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.api import create_api
from app.clock import Clock, get_system_time
from app.database import create_database_engine, create_session
from app.logs import configure_logging
from app.media.storage import create_media_storage
from app.purge import purge_expired_data
from app.restore import start_epoch
from app.settings import SERVER_DIRECTORY, Settings, SettingsError

ResultT = TypeVar("ResultT")

# __name__ is "__main__" under `python -m`.
logger = logging.getLogger("app.cli")


@dataclass(frozen=True)
class CommandContext:
    settings: Settings = field(default_factory=Settings)
    clock: Clock = get_system_time


pass_command_context = click.make_pass_decorator(CommandContext, ensure=True)
cli = click.Group(help="Maintain a Duskleaf server.")


@cli.command("purge")
@pass_command_context
def run_purge(context: CommandContext) -> None:
    """Delete expired data and detect lost photos. Safe to repeat or interrupt."""
    media_storage = create_media_storage(context.settings)
    counts = _run_with_session(
        context.settings,
        lambda session: purge_expired_data(session, media_storage, context.clock()),
    )
    click.echo(json.dumps(asdict(counts)))
    if counts.failure_count:
        sys.exit(1)


@cli.command()
@pass_command_context
def change_epoch(context: CommandContext) -> None:
    """Repeat the account deletions and make every device resend its journal."""
    media_storage = create_media_storage(context.settings)
    click.echo(
        _run_with_session(context.settings, lambda session: start_epoch(session, media_storage))
    )


@cli.command()
@click.option(
    "--output",
    "output_path",
    type=click.Path(dir_okay=False, path_type=Path),
    default=SERVER_DIRECTORY / "openapi.json",
)
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


def _run_with_session(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        engine = create_database_engine(settings)
        try:
            async with create_session(engine) as session:
                return await operation(session)
        finally:
            await engine.dispose()

    configure_logging(settings.log_level)
    try:
        return asyncio.run(run_operation())
    except Exception:
        # Python's own traceback would print the exception's text, which can quote a record.
        logger.exception("command failed")
        sys.exit(1)


if __name__ == "__main__":
    try:
        cli()
    except (SettingsError, ValidationError) as error:
        sys.exit(str(error))
