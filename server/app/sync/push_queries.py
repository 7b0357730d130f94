"""The statements are built once, because building one takes longer than executing it."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account
from app.account.models import User
from app.database import unnest_parameter
from app.sync.limits import MAX_LOADED_BYTES, check_push_limit
from app.sync.models import StoredRecord
from app.sync.records import SyncRecord, record_adapter

TOMBSTONE_CONTENT_RETENTION = timedelta(days=30)


def _build_document_query() -> Select[int, str]:
    # Filters by id first. Given both conditions at once, PostgreSQL scans all records of a user
    # whom the table statistics omit, because it estimates that there are none.
    matches = (
        select(StoredRecord.user_id, StoredRecord.document)
        .where(StoredRecord.id == any_(bindparam("record_ids", type_=ARRAY(Uuid))))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    total_bytes = func.sum(func.octet_length(matches.c.document)).over()
    # Above the limit, no document is transferred.
    document = case((total_bytes <= MAX_LOADED_BYTES, matches.c.document))
    return select(total_bytes, document).where(matches.c.user_id == bindparam("user_id"))


def _build_record_upsert() -> Insert:
    rows = select(
        bindparam("account_id", type_=Uuid).label("user_id"),
        unnest_parameter(StoredRecord.id, "record_ids"),
        unnest_parameter(StoredRecord.revision, "revisions"),
        unnest_parameter(StoredRecord.document, "documents"),
        unnest_parameter(StoredRecord.content_expires_at, "expiry_times"),
    )
    statement = insert(StoredRecord).from_select(rows.selected_columns.keys(), rows)
    return statement.on_conflict_do_update(
        index_elements=[StoredRecord.id, StoredRecord.user_id],
        set_={
            "revision": statement.excluded.revision,
            "document": statement.excluded.document,
            "content_expires_at": statement.excluded.content_expires_at,
        },
    )


SELECT_DOCUMENTS = _build_document_query()
UPSERT_RECORDS = _build_record_upsert()
UPDATE_USER = update(User).where(User.id == bindparam("account_id"))


async def load_records(
    session: AsyncSession, user_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, SyncRecord]:
    rows = await session.execute(
        SELECT_DOCUMENTS, {"user_id": user_id, "record_ids": list(record_ids)}
    )
    records = {}
    for total_bytes, document in rows:
        check_push_limit(total_bytes, MAX_LOADED_BYTES, "bytes of stored records")
        record = record_adapter.validate_json(document)
        records[record.id] = record
    return records


async def save_records(
    session: AsyncSession,
    account: Account,
    records: Sequence[SyncRecord],
    documents: Sequence[str],
    now: datetime,
) -> None:
    """Upsert `records`, whose JSON is `documents`, with the next revisions, and save `account`."""
    latest_revision = account.latest_revision + len(records)
    record_parameters = {
        "account_id": account.user_id,
        "record_ids": [record.id for record in records],
        "revisions": list(range(account.latest_revision + 1, latest_revision + 1)),
        "documents": documents,
        "expiry_times": [_get_content_expiry(record, now) for record in records],
    }
    user_parameters = {
        "account_id": account.user_id,
        "latest_revision": latest_revision,
        "schema_version": account.schema_version,
        "record_byte_count": account.record_byte_count,
    }
    # The session would treat the parameters as the rows of an ORM bulk operation.
    connection = await session.connection()
    await connection.execute(UPSERT_RECORDS, record_parameters)
    await connection.execute(UPDATE_USER, user_parameters)


def _get_content_expiry(record: SyncRecord, now: datetime) -> datetime | None:
    if record.deleted_at is None or record.content is None:
        return None
    # A device clock in the future must not extend the retention.
    return min(datetime.fromisoformat(record.deleted_at), now) + TOMBSTONE_CONTENT_RETENTION
