from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.media.models import MediaFile


async def update_reference_counts(
    session: AsyncSession, user_id: UUID, deltas_by_key: Counter[UUID], now: datetime
) -> None:
    rows = [
        {"user_id": user_id, "key": key, "reference_count": delta, "updated_at": now}
        for key, delta in deltas_by_key.items()
        if delta != 0
    ]
    if not rows:
        return
    statement = insert(MediaFile)
    upsert = statement.on_conflict_do_update(
        index_elements=[MediaFile.user_id, MediaFile.key],
        set_={
            "reference_count": MediaFile.reference_count + statement.excluded.reference_count,
            "updated_at": statement.excluded.updated_at,
        },
    )
    await session.execute(upsert, rows)
