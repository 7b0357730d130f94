from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.deletion import delete_user_rows
from app.account.models import DeletedAccount
from app.media.storage import MediaStorage, call_storage


async def apply_deletion_markers(session: AsyncSession, media_storage: MediaStorage) -> set[UUID]:
    """Return every deleted user's id, because a restore of the storage can bring files back."""
    marked_user_ids = await call_storage(media_storage.list_deletion_markers)
    await delete_user_rows(session, marked_user_ids)
    await session.commit()
    return {*marked_user_ids, *await session.scalars(select(DeletedAccount.user_id))}


async def purge_deleted_account(
    session: AsyncSession, media_storage: MediaStorage, user_id: UUID
) -> bool:
    """Delete the account's files, and return whether this was its first complete purge."""
    statement = delete(DeletedAccount).filter_by(user_id=user_id).returning(DeletedAccount.user_id)
    is_first_purge = await session.scalar(statement) is not None
    if is_first_purge:
        await call_storage(media_storage.write_deletion_marker, user_id)
    await call_storage(media_storage.delete_user_files, user_id)
    await session.commit()
    return is_first_purge
