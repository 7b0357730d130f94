from datetime import datetime
from typing import TypeVar

from sqlalchemy import ARRAY, DateTime, Label, MetaData, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, registry

from app.settings import Settings

CONNECTION_TIMEOUT_SECONDS = 8

ValueT = TypeVar("ValueT")


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "%(table_name)s_pkey",
                "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
                "uq": "%(table_name)s_%(column_0_N_name)s_key",
                "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg accepts libpq options such as sslmode only when it parses the URL itself.
        connect_args={"dsn": settings.database_url, "timeout": CONNECTION_TIMEOUT_SECONDS},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        # Statement parameters contain journal text, which must not reach a logged exception.
        hide_parameters=True,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    # An expired attribute would be reloaded on access, which is not possible without an await.
    return AsyncSession(engine, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """Serialize transactions on `lock_name`, for work that has no row to lock yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def unnest_parameter(column: InstrumentedAttribute[ValueT], parameter_name: str) -> Label[ValueT]:
    """Select the elements of an array parameter as rows with the name and type of `column`."""
    array = bindparam(parameter_name, type_=ARRAY(column.type, dimensions=1))
    return func.unnest(array).label(column.key)
