import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from app.database import Base, create_database_engine
from app.settings import Settings

# Importing a models module registers its tables in Base.metadata.
for domain in ("account", "auth", "media", "sync"):
    import_module(f"app.{domain}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database(settings: Settings) -> None:
    engine = create_database_engine(settings)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("settings") or Settings()))
