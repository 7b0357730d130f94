import logging
from collections.abc import Awaitable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.account.purge import apply_deletion_markers, purge_deleted_account
from app.auth.purge import purge_expired_codes, purge_expired_refresh_tokens
from app.errors import ApiError
from app.logs import describe_exception
from app.media.purge import list_expired_files, purge_expired_file
from app.media.repair import audit_user_files
from app.media.storage import MediaStorage
from app.sync.purge import purge_tombstone_content

logger = logging.getLogger(__name__)


@dataclass
class PurgeCounts:
    tombstone_count: int = 0
    code_count: int = 0
    refresh_token_count: int = 0
    account_count: int = 0
    file_count: int = 0
    lost_file_count: int = 0
    failure_count: int = 0


async def purge_expired_data(
    session: AsyncSession, storage: MediaStorage, now: datetime
) -> PurgeCounts:
    counts = PurgeCounts(
        tombstone_count=await purge_tombstone_content(session, now),
        code_count=await purge_expired_codes(session, now),
        refresh_token_count=await purge_expired_refresh_tokens(session, now),
    )

    async def attempt_step(user_id: UUID, step: Awaitable[int]) -> int:
        """Return the count of `step`, or 0 after a storage failure. The next purge repeats it."""
        try:
            return await step
        except ApiError as error:
            await session.rollback()
            counts.failure_count += 1
            cause = describe_exception(error.__cause__ or error)
            logger.error("storage operation under %s/ failed: %s", user_id, cause)
            return 0

    # The steps that need the storage run last, so that its outage does not delay the others.
    for user_id in await apply_deletion_markers(session, storage):
        counts.account_count += await attempt_step(
            user_id, purge_deleted_account(session, storage, user_id)
        )
    for user_id, key in await list_expired_files(session, now):
        counts.file_count += await attempt_step(
            user_id, purge_expired_file(session, storage, user_id, key, now)
        )
    for user_id in await session.scalars(select(User.id)):
        counts.lost_file_count += await attempt_step(
            user_id, audit_user_files(session, storage, user_id, now)
        )
    return counts
