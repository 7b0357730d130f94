from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.media.models import IS_UNREFERENCED, MediaFile
from app.media.storage import MediaStorage, call_storage

UNREFERENCED_FILE_RETENTION = timedelta(days=30)


async def list_expired_files(session: AsyncSession, now: datetime) -> Sequence[Row[UUID, UUID]]:
    """Return the user id and key of each file that has been unreferenced for 30 days."""
    statement = select(MediaFile.user_id, MediaFile.key).where(_build_expiry_condition(now))
    return (await session.execute(statement)).all()


async def purge_expired_file(
    session: AsyncSession, media_storage: MediaStorage, user_id: UUID, key: UUID, now: datetime
) -> bool:
    """Return whether the file was deleted."""
    # A push can reference the file again at any time, so each step repeats the condition.
    is_expired = and_(
        MediaFile.user_id == user_id, MediaFile.key == key, _build_expiry_condition(now)
    )
    # Committed first: after an interruption, a deleted file must have no byte_count.
    await session.execute(update(MediaFile).where(is_expired).values(byte_count=None))
    await session.commit()
    deleted_key = await session.scalar(delete(MediaFile).where(is_expired).returning(MediaFile.key))
    if deleted_key is not None:
        await call_storage(media_storage.delete_file, user_id, key)
    await session.commit()
    return deleted_key is not None


def _build_expiry_condition(now: datetime) -> ColumnElement[bool]:
    return and_(IS_UNREFERENCED, MediaFile.updated_at <= now - UNREFERENCED_FILE_RETENTION)
