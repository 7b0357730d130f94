from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.context import AppContext
from app.errors import AccountDeletedError
from app.media.models import IS_MISSING, MediaFile
from app.sync.epoch import check_epoch
from app.sync.models import StoredRecord, SyncEpoch
from app.sync.schema_versions import check_schema_versions
from app.sync.schemas import PullResponse

MAX_PAGE_RECORD_COUNT = 500
# The field limits keep one record below this size, so a page has at least one record.
MAX_PAGE_BYTES = 1024**2


async def load_changes(
    session: AsyncSession,
    context: AppContext,
    user_id: UUID,
    since: int,
    client_epoch: str | None,
    schema_version: int,
) -> PullResponse:
    """Return the first page of the records whose revision is above `since`."""
    # One snapshot, so that the page has no record that was written after the checks below.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    missing_keys = select(func.array_agg(MediaFile.key)).where(
        MediaFile.user_id == user_id, IS_MISSING
    )
    result = await session.execute(
        select(
            User.latest_revision,
            User.schema_version,
            select(SyncEpoch.value).label("epoch"),
            missing_keys.label("missing_media_keys"),
        ).where(User.id == user_id)
    )
    account = result.first()
    if account is None:
        raise AccountDeletedError
    check_schema_versions(
        request_version=schema_version,
        account_version=account.schema_version,
        server_version=context.schema_version,
    )
    check_epoch(client_epoch, account.epoch)

    rows = await _load_page(session, user_id, since) if since < account.latest_revision else []
    cursor = rows[-1].revision if rows else since
    return PullResponse(
        epoch=account.epoch,
        records=[row.document for row in rows],
        cursor=cursor,
        has_more=since < cursor < account.latest_revision,
        missing_media_keys=account.missing_media_keys or [],
    )


async def _load_page(session: AsyncSession, user_id: UUID, since: int) -> Sequence[Row[int, str]]:
    cumulative_bytes = func.sum(func.octet_length(StoredRecord.document)).over(
        order_by=StoredRecord.revision
    )
    candidates = (
        select(StoredRecord.revision, StoredRecord.document, cumulative_bytes.label("byte_count"))
        .where(StoredRecord.user_id == user_id, StoredRecord.revision > since)
        .order_by(StoredRecord.revision)
        .limit(MAX_PAGE_RECORD_COUNT)
        .subquery()
    )
    result = await session.execute(
        select(candidates.c.revision, candidates.c.document)
        .where(candidates.c.byte_count <= MAX_PAGE_BYTES)
        .order_by(candidates.c.revision)
    )
    return result.all()
