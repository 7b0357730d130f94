"""Keeps `MediaFile.byte_count` true to the storage, so that devices upload a lost file again."""

from datetime import datetime
from uuid import UUID

from anyio import to_thread
from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.media.jpeg import is_valid_jpeg
from app.media.models import MediaFile
from app.media.storage import MediaStorage, call_storage


async def read_intact_file(
    media_storage: MediaStorage, user_id: UUID, key: UUID, expected_byte_count: int | None
) -> bytes | None:
    """Return the file's content, or None if it is absent or truncated."""
    content = await call_storage(media_storage.read_file, user_id, key)
    if content is None or len(content) == expected_byte_count:
        return content
    return content if await to_thread.run_sync(is_valid_jpeg, content) else None


async def save_byte_count(
    session: AsyncSession, user_id: UUID, key: UUID, content: bytes | None, now: datetime
) -> None:
    """Record that the storage has `content`, unless the user has been deleted."""
    byte_count = literal(len(content) if content else None, MediaFile.byte_count.type)
    row = select(User.id, literal(key), byte_count, literal(now)).filter_by(id=user_id)
    await session.execute(
        insert(MediaFile)
        .from_select(["user_id", "key", "byte_count", "updated_at"], row)
        .on_conflict_do_update(
            index_elements=[MediaFile.user_id, MediaFile.key], set_={"byte_count": byte_count}
        )
    )


async def audit_user_files(
    session: AsyncSession, media_storage: MediaStorage, user_id: UUID, now: datetime
) -> int:
    """Compare the user's rows with the storage, and return the number of newly lost files."""
    rows = await session.execute(
        select(MediaFile.key, MediaFile.byte_count).filter_by(user_id=user_id)
    )
    expected_sizes = {row.key: row.byte_count for row in rows}
    await session.commit()
    stored_sizes = await call_storage(media_storage.list_file_sizes, user_id)

    lost_count = 0
    for key in expected_sizes | stored_sizes:
        expected_size = expected_sizes.get(key)
        if stored_sizes.get(key) == expected_size:
            continue
        content = await read_intact_file(media_storage, user_id, key, expected_size)
        await save_byte_count(session, user_id, key, content, now)
        await session.commit()
        if content is None and expected_size is not None:
            lost_count += 1
    return lost_count
