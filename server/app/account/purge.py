from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import DeletedAccount
from app.media.storage import MediaStorage, call_storage


async def purge_deleted_accounts(session: AsyncSession, media_storage: MediaStorage) -> int:
    user_ids = (await session.scalars(select(DeletedAccount.user_id))).all()
    for user_id in user_ids:
        await call_storage(media_storage.write_deletion_marker, user_id)
        await call_storage(media_storage.delete_user_files, user_id)
        await session.execute(delete(DeletedAccount).filter_by(user_id=user_id))
        await session.commit()
    return len(user_ids)
