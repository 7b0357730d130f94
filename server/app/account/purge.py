from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncEngine

from app.account.models import DeletedAccount
from app.media.storage import MediaStorage, call_storage


async def purge_deleted_accounts(engine: AsyncEngine, media_storage: MediaStorage) -> int:
    async with engine.connect() as connection:
        user_ids = (await connection.scalars(select(DeletedAccount.user_id))).all()
    for user_id in user_ids:
        await call_storage(media_storage.delete_user_files, user_id)
        async with engine.begin() as connection:
            await connection.execute(delete(DeletedAccount).filter_by(user_id=user_id))
    return len(user_ids)
