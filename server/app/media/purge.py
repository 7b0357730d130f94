from datetime import datetime, timedelta

from sqlalchemy import and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.media.models import IS_UNREFERENCED, MediaFile
from app.media.storage import MediaStorage, call_storage

UNREFERENCED_FILE_RETENTION = timedelta(days=30)


async def purge_unreferenced_files(
    session: AsyncSession, media_storage: MediaStorage, now: datetime
) -> int:
    is_expired = and_(IS_UNREFERENCED, MediaFile.updated_at <= now - UNREFERENCED_FILE_RETENTION)
    files = await session.execute(select(MediaFile.user_id, MediaFile.key).where(is_expired))

    deleted_count = 0
    for user_id, key in files:
        # A push can reference the file again at any time, so each step repeats the condition.
        is_still_expired = and_(MediaFile.user_id == user_id, MediaFile.key == key, is_expired)
        # Committed first: after an interruption, a deleted file must have no byte_count.
        await session.execute(update(MediaFile).where(is_still_expired).values(byte_count=None))
        await session.commit()
        if await session.scalar(delete(MediaFile).where(is_still_expired).returning(MediaFile.key)):
            await call_storage(media_storage.delete_file, user_id, key)
            deleted_count += 1
        await session.commit()
    return deleted_count
