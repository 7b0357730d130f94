from collections.abc import Sequence

from sqlalchemy import Row, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account, load_account
from app.auth.access_tokens import AccessClaims
from app.context import AppContext
from app.media.models import IS_MISSING, MediaFile
from app.sync.epoch import check_epoch_and_cursor
from app.sync.models import StoredRecord
from app.sync.schema_versions import check_schema_versions
from app.sync.schemas import PullResponse

MAX_PAGE_RECORD_COUNT = 500
# A larger record, which the field limits keep below 1.5 MB, is a page of its own.
MAX_PAGE_BYTES = 1024**2
# About 2 MB. As devices upload these files, later pulls list the others.
MAX_MISSING_KEY_COUNT = 50_000


async def load_changes(
    session: AsyncSession,
    context: AppContext,
    claims: AccessClaims,
    since: int,
    client_epoch: str | None,
    schema_version: int,
) -> PullResponse:
    """Return the first page of the records whose revision is above `since`."""
    account = await load_account(session, context, claims)
    check_schema_versions(
        request_version=schema_version,
        account_version=account.schema_version,
        server_version=context.schema_version,
    )
    await check_epoch_and_cursor(session, account, client_epoch, since)

    rows = await _load_page(session, account, since) if since < account.latest_revision else []
    cursor = rows[-1].revision if rows else since
    missing_keys = await session.scalars(
        select(MediaFile.key)
        .where(MediaFile.user_id == account.user_id, IS_MISSING)
        .limit(MAX_MISSING_KEY_COUNT)
    )
    return PullResponse(
        epoch=account.epoch,
        records=[row.document for row in rows],
        cursor=cursor,
        has_more=cursor < account.latest_revision,
        missing_media_keys=list(missing_keys),
    )


async def _load_page(
    session: AsyncSession, account: Account, since: int
) -> Sequence[Row[int, str]]:
    revision, document = StoredRecord.revision, StoredRecord.document
    candidates = (
        select(
            revision,
            document,
            func.row_number().over(order_by=revision).label("row_number"),
            func.sum(func.octet_length(document)).over(order_by=revision).label("cumulative_bytes"),
        )
        .where(StoredRecord.user_id == account.user_id, revision > since)
        # Excludes the records that were written after the schema version check.
        .where(revision <= account.latest_revision)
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
