from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Integer, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.media.models import MediaFile

INSERT_REFERENCES = insert(MediaFile).from_select(
    ["user_id", "key", "reference_count", "updated_at"],
    select(
        bindparam("owner_id", type_=Uuid),
        func.unnest(bindparam("keys", type_=ARRAY(Uuid))),
        func.unnest(bindparam("deltas", type_=ARRAY(Integer))),
        bindparam("now", type_=DateTime(timezone=True)),
    ),
)
ADD_REFERENCES = INSERT_REFERENCES.on_conflict_do_update(
    index_elements=[MediaFile.user_id, MediaFile.key],
    set_={
        "reference_count": MediaFile.reference_count + INSERT_REFERENCES.excluded.reference_count,
        "updated_at": INSERT_REFERENCES.excluded.updated_at,
    },
)


async def update_reference_counts(
    connection: AsyncConnection, user_id: UUID, deltas_by_key: Counter[UUID], now: datetime
) -> None:
    keys = [key for key, delta in deltas_by_key.items() if delta != 0]
    if not keys:
        return
    deltas = [deltas_by_key[key] for key in keys]
    await connection.execute(
        ADD_REFERENCES, {"owner_id": user_id, "keys": keys, "deltas": deltas, "now": now}
    )
