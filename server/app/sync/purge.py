from datetime import datetime

from sqlalchemy import Text, cast, select, tuple_, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from app.sync.models import StoredRecord

BATCH_SIZE = 1000


async def purge_tombstone_content(session: AsyncSession, now: datetime) -> int:
    """Erase expired content. Revisions stay unchanged, because each device erases its own copy."""
    expired_keys = (
        select(StoredRecord.user_id, StoredRecord.id)
        .where(StoredRecord.content_expires_at <= now)
        .limit(BATCH_SIZE)
        # Waiting for a row that a push holds could deadlock with that push.
        .with_for_update(skip_locked=True)
    )
    erased_document = cast(StoredRecord.document, JSONB).concat({"content": None})
    erase_batch = (
        update(StoredRecord)
        .where(tuple_(StoredRecord.user_id, StoredRecord.id).in_(expired_keys))
        .values(document=cast(erased_document, Text), content_expires_at=None)
        .returning(StoredRecord.id)
    )

    erased_count = 0
    while erased_ids := (await session.scalars(erase_batch)).all():
        await session.commit()
        erased_count += len(erased_ids)
    return erased_count
