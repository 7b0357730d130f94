from uuid import UUID

from anyio import to_thread
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import load_account
from app.auth.access_tokens import AccessClaims
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.media.jpeg import validate_jpeg
from app.media.models import MediaFile
from app.media.repair import read_intact_file, save_byte_count
from app.media.storage import call_storage


async def store_photo(
    session: AsyncSession, context: AppContext, claims: AccessClaims, key: UUID, content: bytes
) -> None:
    """Store `content` unless `key` already has an intact file."""
    await to_thread.run_sync(validate_jpeg, content)
    user_id, storage, now = claims.user_id, context.media_storage, context.clock()
    async with context.upload_limiter:
        # The lock delays an account deletion until the transaction ends, but not a push.
        await load_account(session, context, claims, "key_share")
        # The row stays locked during the write, which excludes a second upload and the purge.
        byte_count = await session.scalar(
            insert(MediaFile)
            .values(user_id=user_id, key=key, updated_at=now)
            .on_conflict_do_update(
                index_elements=[MediaFile.user_id, MediaFile.key], set_={"updated_at": now}
            )
            .returning(MediaFile.byte_count)
        )
        if byte_count is None or not await read_intact_file(storage, user_id, key, byte_count):
            await save_byte_count(session, user_id, key, content, now)
            await _check_quota(session, user_id, context.settings.media_quota_bytes)
            await call_storage(storage.write_file, user_id, key, content)
        await session.commit()


async def load_photo(
    session: AsyncSession, context: AppContext, claims: AccessClaims, key: UUID
) -> bytes:
    user_id = (await load_account(session, context, claims)).user_id
    byte_count = await session.scalar(
        select(MediaFile.byte_count).filter_by(user_id=user_id, key=key)
    )
    # No transaction spans the read: a slow storage would exhaust the connection pool.
    await session.rollback()
    if content := await read_intact_file(context.media_storage, user_id, key, byte_count):
        return content
    if byte_count is not None:
        await save_byte_count(session, user_id, key, None, context.clock())
        await session.commit()
    raise ApiError(ErrorCode.NOT_FOUND, "no file is stored for key")


async def _check_quota(session: AsyncSession, user_id: UUID, quota_bytes: int) -> None:
    """Concurrent uploads are not counted, so the total can exceed `quota_bytes` by their size."""
    is_over_quota = await session.scalar(
        select(func.sum(MediaFile.byte_count) > quota_bytes).where(MediaFile.user_id == user_id)
    )
    if is_over_quota:
        message = f"upload exceeds the account's quota of {quota_bytes} bytes"
        raise ApiError(ErrorCode.MEDIA_QUOTA_EXCEEDED, message)
