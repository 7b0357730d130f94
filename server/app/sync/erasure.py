"""A pushed tombstone without content erases the photos of the version that it replaces."""

import logging
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import Text, cast, exists, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.errors import ApiError
from app.media.models import IS_UNREFERENCED, MediaFile
from app.media.purge import UNREFERENCED_FILE_RETENTION, purge_expired_file
from app.sync.models import StoredRecord
from app.sync.versions import RecordVersion

logger = logging.getLogger(__name__)


def list_erased_keys(
    stored: Mapping[UUID, RecordVersion], incoming: Iterable[RecordVersion]
) -> set[UUID]:
    return {
        key
        for record in incoming
        if not record.has_content and record.id in stored
        for key in stored[record.id].photo_ids
    }


async def erase_photos(
    session: AsyncSession, context: AppContext, user_id: UUID, keys: set[UUID]
) -> None:
    """Delete the files of `keys` that no live or restorable record references."""
    now = context.clock()
    is_restorable = exists().where(
        StoredRecord.user_id == user_id,
        StoredRecord.content_expires_at.is_not(None),
        StoredRecord.document.contains(cast(MediaFile.key, Text)),
    )
    expired_keys = await session.scalars(
        update(MediaFile)
        .where(MediaFile.user_id == user_id, MediaFile.key.in_(keys))
        .where(IS_UNREFERENCED, ~is_restorable)
        .values(updated_at=now - UNREFERENCED_FILE_RETENTION)
        .returning(MediaFile.key)
    )
    await session.commit()
    try:
        # The limiter bounds the database connections that a stalled storage can hold.
        async with context.upload_limiter:
            for key in expired_keys:
                await purge_expired_file(session, context.media_storage, user_id, key, now)
    except ApiError:
        await session.rollback()
        logger.warning("erasing files under %s/ failed; the next purge deletes them", user_id)
