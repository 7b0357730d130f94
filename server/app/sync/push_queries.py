"""The SQL of a push: one statement per function, whatever the number of records."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    DateTime,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.models import User
from app.errors import AccountDeletedError
from app.sync.epoch import CURRENT_EPOCH
from app.sync.merge import Mutation
from app.sync.models import LoggedMutation, StoredRecord
from app.sync.records import SyncRecord, record_adapter

TOMBSTONE_CONTENT_RETENTION = timedelta(days=30)

# The statements that every push runs are built once, at import.
LOCK_USER = (
    select(CURRENT_EPOCH, User.latest_revision)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
)
SELECT_DOCUMENTS = select(StoredRecord.document).where(
    StoredRecord.user_id == bindparam("user_id"),
    StoredRecord.id == any_(bindparam("record_ids", type_=ARRAY(Uuid))),
)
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
    return {record.id: record for record in map(record_adapter.validate_json, documents)}


async def find_logged_mutations(
    connection: AsyncConnection, user_id: UUID, mutations: Collection[Mutation]
) -> set[Mutation]:
    if not mutations:
        return set()
    columns = (LoggedMutation.record_id, LoggedMutation.mutation_id)
    rows = await connection.execute(
        select(*columns).where(LoggedMutation.user_id == user_id, tuple_(*columns).in_(mutations))
    )
    return {Mutation(*row) for row in rows}


async def log_mutations(
    connection: AsyncConnection, user_id: UUID, mutations: Collection[Mutation]
) -> None:
    if not mutations:
        return
    rows = [{"user_id": user_id, **mutation._asdict()} for mutation in mutations]
    await connection.execute(insert(LoggedMutation).on_conflict_do_nothing(), rows)


async def save_records(
    connection: AsyncConnection,
    user_id: UUID,
    records: Collection[SyncRecord],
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
        "documents": [record.model_dump_json() for record in records],
        "content_expiries": [_get_content_expiry(record, now) for record in records],
        "new_latest_revision": revisions[-1],
    }
    await connection.execute(SAVE_RECORDS, parameters)


def _get_content_expiry(record: SyncRecord, now: datetime) -> datetime | None:
    if record.deleted_at is None or record.content is None:
        return None
    # A device clock in the future must not extend the retention.
    return min(datetime.fromisoformat(record.deleted_at), now) + TOMBSTONE_CONTENT_RETENTION
