from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.media.references import update_reference_counts
from app.sync import push_queries
from app.sync.epoch import check_epoch
from app.sync.merge import MergeState, Mutation, get_conflict_copy_id, merge_records
from app.sync.mutation_log import find_logged_mutations, log_mutations
from app.sync.new_records import insert_new_records
from app.sync.push_response import PushOutcome, serialize_push_response
from app.sync.records import ProfileRecord, SyncRecord, list_media_keys
from app.sync.schemas import CursorRange, PushItem, PushRequest, RejectedResult


async def apply_push(
    engine: AsyncEngine, user_id: UUID, request: PushRequest, now: datetime
) -> str:
    """Store the valid records of `request` atomically, and return a serialized PushResponse."""
    items = [_reject_foreign_profile(item, user_id) for item in request.records]
    records = [item for item in items if not isinstance(item, RejectedResult)]
    outcome = await insert_new_records(engine, user_id, request.epoch, records)
    if outcome is None:
        async with engine.begin() as connection:
            outcome = await _merge_and_save(connection, user_id, request.epoch, records, now)
    return serialize_push_response(items, outcome)


def _get_cursor_range(
    incoming: list[SyncRecord], merged: MergeState, previous_revision: int
) -> CursorRange | None:
    if merged.changed_records.keys() - {record.id for record in incoming}:
        return None
    return CursorRange(start=previous_revision, end=previous_revision + len(merged.changed_records))


def _reject_foreign_profile(item: PushItem, user_id: UUID) -> PushItem:
    if isinstance(item, ProfileRecord) and item.id != user_id:
        return RejectedResult(id=str(item.id), status="rejected", error_code="invalid_record")
    return item


async def _merge_and_save(
    connection: AsyncConnection,
    user_id: UUID,
    client_epoch: str | None,
    incoming: list[SyncRecord],
    now: datetime,
) -> PushOutcome:
    epoch, latest_revision = await push_queries.lock_user(connection, user_id)
    check_epoch(client_epoch, epoch)

    record_ids = _list_affected_ids(incoming)
    stored = await push_queries.load_records(connection, user_id, record_ids)
    possible_replays = [
        Mutation(record.id, record.mutation_id) for record in incoming if record.id in stored
    ]
    mutation_log = await find_logged_mutations(connection, user_id, possible_replays)

    merged = merge_records(stored, mutation_log, incoming, now)
    # Only a merge reveals the ids of its conflict copies, and an existing copy must be kept.
    if copy_ids := merged.changed_records.keys() - record_ids:
        stored |= await push_queries.load_records(connection, user_id, copy_ids)
        merged = merge_records(stored, mutation_log, incoming, now)

    changed = list(merged.changed_records.values())
    documents = {record.id: record.model_dump_json() for record in merged.records.values()}
    await push_queries.save_records(connection, user_id, changed, documents, latest_revision, now)
    await log_mutations(connection, user_id, merged.mutation_log - mutation_log)
    await update_reference_counts(connection, user_id, _diff_references(stored, changed), now)
    return PushOutcome(epoch, documents, _get_cursor_range(incoming, merged, latest_revision))


def _list_affected_ids(incoming: list[SyncRecord]) -> set[UUID]:
    ancestor_copy_ids = {
        get_conflict_copy_id(record.id, ancestor_id)
        for record in incoming
        for ancestor_id in record.ancestor_mutation_ids
    }
    return {record.id for record in incoming} | ancestor_copy_ids


def _diff_references(stored: dict[UUID, SyncRecord], changed: list[SyncRecord]) -> Counter[UUID]:
    replaced = [stored[record.id] for record in changed if record.id in stored]
    deltas_by_key = Counter(key for record in changed for key in list_media_keys(record))
    deltas_by_key.subtract(key for record in replaced for key in list_media_keys(record))
    return deltas_by_key
