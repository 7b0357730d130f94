from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.account.models import User
from app.errors import AccountDeletedError
from app.media.models import IS_MISSING, MediaFile
from app.sync.epoch import CURRENT_EPOCH, check_epoch
from app.sync.models import REVISION_INDEX_CONDITION, StoredRecord
from app.sync.schemas import PullResponse
from app.sync.serialization import serialize_with_items

MAX_PAGE_RECORD_COUNT = 500
MAX_PAGE_BYTES = 1024**2

SELECT_SYNC_STATE = select(
    CURRENT_EPOCH,
    User.latest_revision,
    select(func.array_agg(MediaFile.key))
    .where(MediaFile.user_id == User.id, IS_MISSING)
    .label("missing_media_keys"),
).where(User.id == bindparam("user_id"))

PAGE_CANDIDATES = (
    select(
        StoredRecord.document,
        StoredRecord.revision,
        func.lead(StoredRecord.revision)
        .over(order_by=StoredRecord.revision)
        .label("next_revision"),
        func.sum(func.octet_length(StoredRecord.document))
        .over(order_by=StoredRecord.revision)
        .label("cumulative_bytes"),
    )
    .where(StoredRecord.user_id == bindparam("user_id"), StoredRecord.revision > bindparam("since"))
    .where(REVISION_INDEX_CONDITION)
    .order_by(StoredRecord.revision)
    .limit(MAX_PAGE_RECORD_COUNT)
    .subquery()
)
# The field limits keep one record below MAX_PAGE_BYTES, so the first candidate always fits.
SELECT_PAGE = (
    select(PAGE_CANDIDATES)
    .where(PAGE_CANDIDATES.c.cumulative_bytes <= MAX_PAGE_BYTES)
    .order_by(PAGE_CANDIDATES.c.revision)
)


@dataclass(frozen=True)
class Page:
    documents: list[str]
    cursor: int
    has_more: bool


async def load_changes_json(
    engine: AsyncEngine, user_id: UUID, since: int, client_epoch: str | None
) -> str:
    """Return a serialized PullResponse with the records whose revision is above `since`."""
    async with engine.connect() as connection:
        # BEGIN and ROLLBACK would triple the round trips of an empty pull, the commonest request.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        state = (await connection.execute(SELECT_SYNC_STATE, {"user_id": user_id})).first()
        if state is None:
            raise AccountDeletedError
        check_epoch(client_epoch, state.epoch)
        page = await _load_page(connection, user_id, since, state.latest_revision)

    envelope = PullResponse(
        epoch=state.epoch,
        records=[],
        cursor=page.cursor,
        has_more=page.has_more,
        missing_media_keys=state.missing_media_keys or [],
    )
    return serialize_with_items(envelope, "records", page.documents)


async def _load_page(
    connection: AsyncConnection, user_id: UUID, since: int, latest_revision: int
) -> Page:
    if since < latest_revision:
        rows = (await connection.execute(SELECT_PAGE, {"user_id": user_id, "since": since})).all()
        if rows:
            return Page(
                documents=[row.document for row in rows],
                cursor=rows[-1].revision,
                has_more=rows[-1].next_revision is not None,
            )
    return Page(documents=[], cursor=since, has_more=False)
