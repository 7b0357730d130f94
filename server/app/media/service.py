from uuid import UUID

from anyio import to_thread
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import load_account
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.media.jpeg import validate_jpeg
from app.media.models import MediaFile
from app.media.storage import call_storage


async def store_photo(
    session: AsyncSession, context: AppContext, user_id: UUID, key: UUID, content: bytes
) -> None:
    """Store `content` unless `key` already has a file."""
    await to_thread.run_sync(validate_jpeg, content)
    stored_values = {"byte_count": len(content), "updated_at": context.clock()}
    async with context.upload_limiter:
        # The lock delays an account deletion until the transaction ends, but not a push.
        await load_account(session, context, user_id, "key_share")
        # The row stays locked during the write, which excludes a second upload and the purge.
        claimed_key = await session.scalar(
            insert(MediaFile)
            .values(user_id=user_id, key=key, **stored_values)
            .on_conflict_do_update(
                index_elements=[MediaFile.user_id, MediaFile.key],
                set_=stored_values,
                where=MediaFile.byte_count.is_(None),
            )
            .returning(MediaFile.key)
        )
        if claimed_key is not None:
            await _check_quota(session, user_id, context.settings.media_quota_bytes)
            await call_storage(context.media_storage.write_file, user_id, key, content)
        await session.commit()


async def load_photo(session: AsyncSession, context: AppContext, user_id: UUID, key: UUID) -> bytes:
    await load_account(session, context, user_id)
    # No transaction spans the read: a slow storage would exhaust the connection pool.
    await session.rollback()
    content = await call_storage(context.media_storage.read_file, user_id, key)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "no file is stored for key")
    return content


async def _check_quota(session: AsyncSession, user_id: UUID, quota_bytes: int) -> None:
    """Concurrent uploads are not counted, so the total can exceed `quota_bytes` by their size."""
    is_over_quota = await session.scalar(
        select(func.sum(MediaFile.byte_count) > quota_bytes).where(MediaFile.user_id == user_id)
    )
    if is_over_quota:
        message = f"upload exceeds the account's quota of {quota_bytes} bytes"
        raise ApiError(ErrorCode.MEDIA_QUOTA_EXCEEDED, message)
