from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, case, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account
from app.account.models import User
from app.database import unnest_values
from app.sync.limits import MAX_LOADED_BYTES, check_push_limit
from app.sync.models import StoredRecord
from app.sync.records import record_adapter
from app.sync.versions import RecordVersion, create_version

TOMBSTONE_CONTENT_RETENTION = timedelta(days=30)


async def load_records(
    session: AsyncSession, user_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, RecordVersion]:
    # Filters by id first. Given both conditions at once, PostgreSQL scans all records of a user
    # whom the table statistics omit, because it estimates that there are none.
    matches = (
        select(StoredRecord.user_id, StoredRecord.document)
        .where(StoredRecord.id == any_(literal(list(record_ids), ARRAY(Uuid))))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    total_bytes = func.sum(func.octet_length(matches.c.document)).over()
    # Above the limit, no document is transferred.
    document = case((total_bytes <= MAX_LOADED_BYTES, matches.c.document))
    rows = await session.execute(
        select(total_bytes.label("total_bytes"), document.label("document")).where(
            matches.c.user_id == user_id
        )
    )
    records = {}
    for row in rows:
        check_push_limit(row.total_bytes, MAX_LOADED_BYTES, "bytes of stored records")
        record = create_version(record_adapter.validate_json(row.document))
        records[record.id] = record
    return records


async def save_records(
    session: AsyncSession,
    account: Account,
    records: Sequence[RecordVersion],
    now: datetime,
) -> None:
    """Upsert `records` with the next revisions, and save `account`."""
    first_revision = account.latest_revision + 1
    rows = select(
        literal(account.user_id).label("user_id"),
        unnest_values(StoredRecord.id, [record.id for record in records]),
        unnest_values(StoredRecord.revision, range(first_revision, first_revision + len(records))),
        unnest_values(StoredRecord.document, [record.document for record in records]),
        unnest_values(
            StoredRecord.content_expires_at,
            [_get_content_expiry(record, now) for record in records],
        ),
    )
    statement = insert(StoredRecord).from_select(rows.selected_columns.keys(), rows)
    upsert = statement.on_conflict_do_update(
        index_elements=[StoredRecord.id, StoredRecord.user_id],
        set_={
            "revision": statement.excluded.revision,
            "document": statement.excluded.document,
            "content_expires_at": statement.excluded.content_expires_at,
        },
    )
    await session.execute(upsert)
    await session.execute(
        update(User)
        .filter_by(id=account.user_id)
        .values(
            latest_revision=account.latest_revision + len(records),
            schema_version=account.schema_version,
            record_byte_count=account.record_byte_count,
        )
    )


def _get_content_expiry(record: RecordVersion, now: datetime) -> datetime | None:
    if record.deleted_at is None or not record.has_content:
        return None
    # A device clock in the future must not extend the retention.
    return min(datetime.fromisoformat(record.deleted_at), now) + TOMBSTONE_CONTENT_RETENTION
