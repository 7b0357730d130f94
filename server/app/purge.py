from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.account.purge import purge_deleted_accounts
from app.auth.purge import purge_expired_codes, purge_expired_refresh_tokens
from app.media.purge import purge_unreferenced_files
from app.media.storage import MediaStorage
from app.sync.purge import purge_tombstone_content


@dataclass(frozen=True)
class PurgeCounts:
    tombstone_count: int
    code_count: int
    refresh_token_count: int
    account_count: int
    file_count: int


async def purge_expired_data(
    session: AsyncSession, media_storage: MediaStorage, now: datetime
) -> PurgeCounts:
    # The steps that need media_storage run last, so that its outage does not delay the others.
    return PurgeCounts(
        tombstone_count=await purge_tombstone_content(session, now),
        code_count=await purge_expired_codes(session, now),
        refresh_token_count=await purge_expired_refresh_tokens(session, now),
        account_count=await purge_deleted_accounts(session, media_storage),
        file_count=await purge_unreferenced_files(session, media_storage, now),
    )
