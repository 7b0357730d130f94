from datetime import datetime

from sqlalchemy import Text, cast, select, tuple_, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine

from app.sync.models import StoredRecord

BATCH_SIZE = 1000


async def purge_tombstone_content(engine: AsyncEngine, now: datetime) -> int:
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
    )

    erased_count = 0
    while True:
        async with engine.begin() as connection:
            result = await connection.execute(erase_batch)
        if result.rowcount == 0:
            return erased_count
        erased_count += result.rowcount
