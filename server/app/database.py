import math
import time
from collections.abc import Iterable
from datetime import datetime
from typing import TypeVar

import asyncpg
from sqlalchemy import (
    ARRAY,
    AdaptedConnection,
    DateTime,
    ExceptionContext,
    Label,
    MetaData,
    Text,
    event,
    func,
    literal,
    select,
)
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, registry
from sqlalchemy.pool import ConnectionPoolEntry

from app.database_url import CONNECTION_TIMEOUT_SECONDS, build_connect_arguments
from app.settings import Settings

MAX_UNCHECKED_IDLE_SECONDS = 1
PING_TIMEOUT_SECONDS = 2
READ_ONLY_SQLSTATE = "25006"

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
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg accepts libpq options such as sslmode only when it parses the URL itself.
        connect_args=build_connect_arguments(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        # Statement parameters contain journal text, which must not reach a logged exception.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkin", _record_checkin_time)
    event.listen(engine.sync_engine, "checkout", _check_idle_connection)
    event.listen(engine.sync_engine, "handle_error", _disconnect_if_read_only)
    return engine


def _record_checkin_time(_connection: object, pool_entry: ConnectionPoolEntry) -> None:
    pool_entry.info["checkin_time"] = time.monotonic()


def _check_idle_connection(
    connection: AdaptedConnection, pool_entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool replace a dropped connection. `pool_pre_ping` would slow every request."""
    idle_seconds = time.monotonic() - pool_entry.info.get("checkin_time", math.inf)
    if idle_seconds < MAX_UNCHECKED_IDLE_SECONDS and not connection.driver_connection.is_closed():
        return
    try:
        connection.run_async(
            lambda driver: driver.fetchval("SELECT 1", timeout=PING_TIMEOUT_SECONDS)
        )
    except (
        OSError,
        asyncpg.InterfaceError,
        asyncpg.InternalClientError,
        asyncpg.PostgresError,
    ) as error:
        connection.driver_connection.terminate()
        raise DisconnectionError from error


def _disconnect_if_read_only(context: ExceptionContext) -> None:
    # After a failover, the pooled connections would otherwise stay on the former primary.
    if getattr(context.original_exception, "sqlstate", None) == READ_ONLY_SQLSTATE:
        context.is_disconnect = True  # type: ignore[misc]


def create_session(engine: AsyncEngine) -> AsyncSession:
    # An expired attribute would be reloaded on access, which is not possible without an await.
    return AsyncSession(engine, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """Serialize transactions on `lock_name`, for work that has no row to lock yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def unnest_values(column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]) -> Label[ValueT]:
    """Select `values` as rows with the name and type of `column`, from one array parameter."""
    return func.unnest(literal(list(values), ARRAY(column.type, dimensions=1))).label(column.key)
