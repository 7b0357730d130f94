"""Creates and drops the databases of the dev entry and the tests."""

import asyncio

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from app.settings import SERVER_DIRECTORY, Settings


def create_alembic_config(settings: Settings) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def prepare_database(settings: Settings) -> None:
    """Create the database if it is missing, and apply all migrations."""
    asyncio.run(_create_missing_database(settings.database_url))
    command.upgrade(create_alembic_config(settings), "head")


def drop_database(settings: Settings) -> None:
    statement = f"DROP DATABASE IF EXISTS {_quote_name(settings.database_url)} WITH (FORCE)"
    asyncio.run(_execute_maintenance_statement(settings.database_url, statement))


async def _create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        statement = f"CREATE DATABASE {_quote_name(database_url)} TEMPLATE template0 ENCODING UTF8"
        await _execute_maintenance_statement(database_url, statement)
    else:
        await connection.close()


async def _execute_maintenance_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def _quote_name(database_url: str) -> str:
    escaped_name = (make_url(database_url).database or "").replace('"', '""')
    return f'"{escaped_name}"'
