"""The SQL of a merge: one statement per function, whatever the number of records."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, DateTime, Text, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.models import User
from app.errors import AccountDeletedError
from app.sync.epoch import CURRENT_EPOCH
from app.sync.models import StoredRecord
from app.sync.records import SyncRecord, record_adapter

TOMBSTONE_CONTENT_RETENTION = timedelta(days=30)

LOCK_USER = (
    select(CURRENT_EPOCH, User.latest_revision)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
)
# A subquery for each id forces a lookup by the whole primary key. With `id = ANY(...)`, PostgreSQL
# scans all records of a user who is not in its statistics yet.
REQUESTED_ID = func.unnest(bindparam("record_ids", type_=ARRAY(Uuid))).alias("requested_id")
SELECT_DOCUMENTS = select(
    select(StoredRecord.document)
    .where(StoredRecord.user_id == bindparam("user_id"), StoredRecord.id == REQUESTED_ID.column)
    .scalar_subquery()
).select_from(REQUESTED_ID)
# One array per column, so that a whole batch is a single execution.
RECORD_ROWS = select(
    bindparam("owner_id", type_=Uuid),
    func.unnest(bindparam("ids", type_=ARRAY(Uuid))),
    func.unnest(bindparam("revisions", type_=ARRAY(BigInteger))),
    func.unnest(bindparam("documents", type_=ARRAY(Text))),
    func.unnest(bindparam("content_expiries", type_=ARRAY(DateTime(timezone=True)))),
)
INSERT_RECORDS = insert(StoredRecord).from_select(
    ["user_id", "id", "revision", "document", "content_expires_at"], RECORD_ROWS
)
UPDATE_LATEST_REVISION = (
    update(User)
    .where(User.id == bindparam("owner_id"))
    .values(latest_revision=bindparam("new_latest_revision"))
)
SAVE_RECORDS = INSERT_RECORDS.on_conflict_do_update(
    index_elements=[StoredRecord.user_id, StoredRecord.id],
    set_={
        "revision": INSERT_RECORDS.excluded.revision,
        "document": INSERT_RECORDS.excluded.document,
        "content_expires_at": INSERT_RECORDS.excluded.content_expires_at,
    },
).add_cte(UPDATE_LATEST_REVISION.cte())


async def lock_user(connection: AsyncConnection, user_id: UUID) -> tuple[str, int]:
    """Return the epoch and the user's latest revision.

    The lock makes revisions commit in ascending order, so a pull's cursor never skips one.
    """
    row = (await connection.execute(LOCK_USER, {"user_id": user_id})).first()
    if row is None:
        raise AccountDeletedError
    return row.epoch, row.latest_revision


async def load_records(
    connection: AsyncConnection, user_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, SyncRecord]:
    documents = await connection.scalars(
        SELECT_DOCUMENTS, {"user_id": user_id, "record_ids": list(record_ids)}
    )
    records = (record_adapter.validate_json(document) for document in documents.all() if document)
    return {record.id: record for record in records}


async def save_records(
    connection: AsyncConnection,
    user_id: UUID,
    records: Collection[SyncRecord],
    documents_by_id: Mapping[UUID, str],
    latest_revision: int,
    now: datetime,
) -> None:
    """Write `records` with the revisions that follow `latest_revision`."""
    if not records:
        return
    revisions = [latest_revision + 1 + index for index in range(len(records))]
    parameters = {
        "owner_id": user_id,
        "ids": [record.id for record in records],
        "revisions": revisions,
        "documents": [documents_by_id[record.id] for record in records],
        "content_expiries": [_get_content_expiry(record, now) for record in records],
        "new_latest_revision": revisions[-1],
    }
    await connection.execute(SAVE_RECORDS, parameters)


def _get_content_expiry(record: SyncRecord, now: datetime) -> datetime | None:
    if record.deleted_at is None or record.content is None:
        return None
    # A device clock in the future must not extend the retention.
    return min(datetime.fromisoformat(record.deleted_at), now) + TOMBSTONE_CONTENT_RETENTION
