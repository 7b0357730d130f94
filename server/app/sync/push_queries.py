from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account
from app.account.models import User
from app.database import unnest_values
from app.sync.models import StoredRecord
from app.sync.records import SyncRecord, record_adapter

TOMBSTONE_CONTENT_RETENTION = timedelta(days=30)


async def load_records(
    session: AsyncSession, user_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, SyncRecord]:
    # Filters by id first. Given both conditions at once, PostgreSQL scans all records of a user
    # whom the table statistics omit, because it estimates that there are none.
    matches = (
        select(StoredRecord.user_id, StoredRecord.document)
        .where(StoredRecord.id == any_(literal(list(record_ids), ARRAY(Uuid))))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    documents = await session.scalars(select(matches.c.document).filter_by(user_id=user_id))
    records = (record_adapter.validate_json(document) for document in documents)
    return {record.id: record for record in records}


async def save_records(
    session: AsyncSession,
    account: Account,
    records: Collection[SyncRecord],
    documents: Mapping[UUID, str],
    now: datetime,
) -> None:
    """Upsert `records` with the next revisions of `account`. `documents` has their JSON by id."""
    if not records:
        return
    first_revision = account.latest_revision + 1
    rows = select(
        literal(account.user_id).label("user_id"),
        unnest_values(StoredRecord.id, [record.id for record in records]),
        unnest_values(StoredRecord.revision, range(first_revision, first_revision + len(records))),
        unnest_values(StoredRecord.document, [documents[record.id] for record in records]),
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


async def update_account(
    session: AsyncSession, user_id: UUID, *, latest_revision: int, schema_version: int
) -> None:
    await session.execute(
        update(User)
        .filter_by(id=user_id)
        .values(latest_revision=latest_revision, schema_version=schema_version)
    )


def _get_content_expiry(record: SyncRecord, now: datetime) -> datetime | None:
    if record.deleted_at is None or record.content is None:
        return None
    # A device clock in the future must not extend the retention.
    return min(datetime.fromisoformat(record.deleted_at), now) + TOMBSTONE_CONTENT_RETENTION
