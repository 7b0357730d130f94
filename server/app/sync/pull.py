from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, func, or_, select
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
# A larger record, which the field limits keep below 1.5 MB, is a page of its own.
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
    revision, document = StoredRecord.revision, StoredRecord.document
    candidates = (
        select(
            revision,
            document,
            func.row_number().over(order_by=revision).label("row_number"),
            func.sum(func.octet_length(document)).over(order_by=revision).label("cumulative_bytes"),
        )
        .where(StoredRecord.user_id == user_id, revision > since)
        .order_by(revision)
        .limit(MAX_PAGE_RECORD_COUNT)
        .subquery()
    )
    result = await session.execute(
        select(candidates.c.revision, candidates.c.document)
        .where(or_(candidates.c.row_number == 1, candidates.c.cumulative_bytes <= MAX_PAGE_BYTES))
        .order_by(candidates.c.revision)
    )
    return result.all()
