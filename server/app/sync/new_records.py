"""Stores a push of only new records, the commonest kind, in one round trip instead of five."""

from uuid import UUID

from sqlalchemy import ARRAY, Integer, Text, Uuid, bindparam, func, insert, or_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine

from app.account.models import User
from app.sync.epoch import CURRENT_EPOCH
from app.sync.models import StoredRecord
from app.sync.push_response import PushOutcome
from app.sync.records import SyncRecord, list_media_keys
from app.sync.schemas import CursorRange

CLIENT_EPOCH = bindparam("client_epoch", type_=Text)
RECORD_COUNT = bindparam("record_count", type_=Integer)

# Takes the same row lock as lock_user, so revisions still commit in ascending order.
RESERVED_REVISIONS = (
    update(User)
    .where(User.id == bindparam("owner_id"))
    .where(or_(CLIENT_EPOCH.is_(None), CLIENT_EPOCH == CURRENT_EPOCH))
    .values(latest_revision=User.latest_revision + RECORD_COUNT)
    .returning(User.id, (User.latest_revision - RECORD_COUNT).label("previous_revision"))
    .cte()
)
RECORD_ROWS = select(
    RESERVED_REVISIONS.c.id,
    func.unnest(bindparam("ids", type_=ARRAY(Uuid))),
    RESERVED_REVISIONS.c.previous_revision
    + func.unnest(bindparam("offsets", type_=ARRAY(Integer))),
    func.unnest(bindparam("documents", type_=ARRAY(Text))),
)
INSERT_NEW_RECORDS = select(CURRENT_EPOCH, RESERVED_REVISIONS.c.previous_revision).add_cte(
    insert(StoredRecord).from_select(["user_id", "id", "revision", "document"], RECORD_ROWS).cte()
)


async def insert_new_records(
    engine: AsyncEngine, user_id: UUID, client_epoch: str | None, records: list[SyncRecord]
) -> PushOutcome | None:
    """Store all of `records`, or store nothing and return None.

    None means that a record needs a merge, `client_epoch` is outdated, or the user is deleted.
    """
    if not records or any(_needs_merge(record) for record in records):
        return None
    ids = [record.id for record in records]
    documents = [record.model_dump_json() for record in records]
    parameters = {
        "owner_id": user_id,
        "client_epoch": client_epoch,
        "record_count": len(records),
        "ids": ids,
        "offsets": list(range(1, len(records) + 1)),
        "documents": documents,
    }
    async with engine.connect() as connection:
        # A single statement is atomic without BEGIN and COMMIT.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        try:
            row = (await connection.execute(INSERT_NEW_RECORDS, parameters)).first()
        except IntegrityError:  # An id is already stored, or occurs twice in `records`.
            return None
    if row is None:
        return None
    cursor_range = CursorRange(start=row.previous_revision, end=row.previous_revision + len(ids))
    return PushOutcome(row.epoch, dict(zip(ids, documents, strict=True)), cursor_range)


def _needs_merge(record: SyncRecord) -> bool:
    """Only a merge logs ancestors, sets a tombstone's expiry and counts references to files."""
    return bool(record.ancestor_mutation_ids or record.deleted_at or list_media_keys(record))
