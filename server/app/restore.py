"""Detects that the database was restored, and repeats the deletions that the restore undid."""

import logging
from uuid import uuid4

from sqlalchemy import Select, Text, delete, exists, func, insert, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.deletion import delete_user_rows
from app.database import acquire_advisory_lock
from app.media.storage import MediaStorage, call_storage
from app.sync.models import DatabaseFingerprint, SyncEpoch

logger = logging.getLogger(__name__)

DATABASE_ID = literal_column(
    "(SELECT concat_ws(':', system_identifier, oid) FROM pg_control_system(), pg_database "
    "WHERE datname = current_database())",
    Text,
)
# The row names the transaction that wrote it. Restoring a dump writes it in another transaction.
NEW_FINGERPRINT = func.concat_ws(":", DATABASE_ID, literal_column("pg_current_xact_id()::xid"))
EXPECTED_FINGERPRINT = func.concat_ws(":", DATABASE_ID, literal_column("database_fingerprint.xmin"))


def select_epoch() -> Select[str]:
    """Build a query for the epoch, which has no row between a restore and `start_epoch`."""
    return select(SyncEpoch.value).where(
        exists().where(DatabaseFingerprint.value == EXPECTED_FINGERPRINT)
    )


async def recover_from_restore(session: AsyncSession, media_storage: MediaStorage) -> None:
    """Start an epoch if the database was restored. Call this before reading any account."""
    if await session.scalar(select_epoch()) is not None:
        return
    await acquire_advisory_lock(session, "restore")
    if await session.scalar(select_epoch()) is None:
        await start_epoch(session, media_storage)
    await session.commit()


async def start_epoch(session: AsyncSession, media_storage: MediaStorage) -> str:
    """Delete the accounts that have a deletion marker, and make each device resend its journal."""
    marked_user_ids = await call_storage(media_storage.list_deletion_markers)
    # Random, because a counter would repeat a value when the same backup is restored twice.
    epoch = str(uuid4())
    await session.execute(update(SyncEpoch).values(value=epoch))
    await delete_user_rows(session, marked_user_ids)
    await session.execute(delete(DatabaseFingerprint))
    await session.execute(insert(DatabaseFingerprint).values(value=NEW_FINGERPRINT))
    await session.commit()
    logger.info("started a new sync epoch")
    return epoch
