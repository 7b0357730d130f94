"""A deletion also leaves a marker in the media storage, which no database restore undoes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import DeletedAccount, User
from app.database import unnest_values
from app.media.storage import MediaStorage, call_storage


async def delete_user(session: AsyncSession, media_storage: MediaStorage, user_id: UUID) -> None:
    await delete_user_rows(session, [user_id])
    # Committed first: a marker left by a failed commit would later delete an account in use.
    await session.commit()
    await call_storage(media_storage.write_deletion_marker, user_id)


async def delete_user_by_email(
    session: AsyncSession, media_storage: MediaStorage, email: str
) -> None:
    if user_id := await session.scalar(select(User.id).filter_by(email=email)):
        await delete_user(session, media_storage, user_id)
    await session.commit()


async def delete_user_rows(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Delete the users, and by cascade their tokens, identities and records. The caller commits."""
    deleted_ids = await session.scalars(
        delete(User).where(User.id.in_(select(unnest_values(User.id, user_ids)))).returning(User.id)
    )
    session.add_all(DeletedAccount(user_id=user_id) for user_id in deleted_ids)


async def confirm_deletion(
    session: AsyncSession, media_storage: MediaStorage, user_id: UUID
) -> bool:
    """Return whether the user was deleted, and write the marker if `delete_user` failed to."""
    awaits_purge = await session.get(DeletedAccount, user_id) is not None
    # No transaction spans a storage call: a slow storage would exhaust the connection pool.
    await session.rollback()
    if awaits_purge:
        await call_storage(media_storage.write_deletion_marker, user_id)
    return await call_storage(media_storage.has_deletion_marker, user_id)
