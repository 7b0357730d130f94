from collections import Counter
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account, load_account
from app.context import AppContext
from app.media.references import update_reference_counts
from app.sync.epoch import check_epoch_and_cursor
from app.sync.merge import Mutation, get_conflict_copy_id, merge_records
from app.sync.mutation_log import find_logged_mutations, log_mutations
from app.sync.push_queries import load_records, save_records, update_account
from app.sync.records import SyncRecord, list_media_keys, record_adapter, serialize_record
from app.sync.schema_versions import check_schema_versions
from app.sync.schemas import AcceptedResult, CursorRange, PushRequest, PushResponse, RejectedResult

LIMIT_ERROR_TYPES = {"string_too_long", "too_long"}


async def apply_push(
    session: AsyncSession, context: AppContext, user_id: UUID, request: PushRequest
) -> PushResponse:
    """Merge the valid records of `request` in one transaction."""
    # The lock makes revisions commit in ascending order, so that no cursor skips one.
    account = await load_account(session, context, user_id, "no_key_update")
    check_schema_versions(
        request_version=request.schema_version,
        account_version=account.schema_version,
        server_version=context.schema_version,
    )
    await check_epoch_and_cursor(session, account, request.epoch, request.cursor or 0)

    items = [_validate_record(value, user_id, request.schema_version) for value in request.records]
    incoming = [item for item in items if not isinstance(item, RejectedResult)]
    documents, changed_ids = await _merge_and_save_records(
        session, account, incoming, context.clock()
    )
    latest_revision = account.latest_revision + len(changed_ids)
    await update_account(
        session, user_id, latest_revision=latest_revision, schema_version=request.schema_version
    )
    await session.commit()

    results = [
        item
        if isinstance(item, RejectedResult)
        else AcceptedResult(id=item.id, status="accepted", record=documents[item.id])
        for item in items
    ]
    cursor_range = _get_cursor_range(incoming, changed_ids, latest_revision)
    return PushResponse(epoch=account.epoch, results=results, cursor_range=cursor_range)


def _validate_record(
    value: object, user_id: UUID, schema_version: int
) -> SyncRecord | RejectedResult:
    try:
        record = record_adapter.validate_python(value, context={"schema_version": schema_version})
    except ValidationError as error:
        record_id = value.get("id") if isinstance(value, dict) else None
        exceeds_limit = error.errors()[0]["type"] in LIMIT_ERROR_TYPES
        return RejectedResult(
            id=record_id if isinstance(record_id, str) else "",
            status="rejected",
            error_code="limit_exceeded" if exceeds_limit else "invalid_record",
        )
    if record.record_type == "profile" and record.id != user_id:
        return RejectedResult(id=str(record.id), status="rejected", error_code="invalid_record")
    return record


async def _merge_and_save_records(
    session: AsyncSession, account: Account, incoming: list[SyncRecord], now: datetime
) -> tuple[dict[UUID, str], set[UUID]]:
    """Return the current JSON of each affected record by id, and the ids that changed."""
    record_ids = _list_affected_ids(incoming)
    stored = await load_records(session, account.user_id, record_ids)
    possible_replays = [
        Mutation(record.id, record.mutation_id) for record in incoming if record.id in stored
    ]
    mutation_log = await find_logged_mutations(session, account.user_id, possible_replays)

    merged = merge_records(stored, mutation_log, incoming, now)
    # Conflict copy ids are known only after a merge, and a stored copy must not be overwritten.
    if copy_ids := merged.changed_records.keys() - record_ids:
        stored |= await load_records(session, account.user_id, copy_ids)
        merged = merge_records(stored, mutation_log, incoming, now)

    changed = list(merged.changed_records.values())
    documents = {record.id: serialize_record(record) for record in merged.records.values()}
    await save_records(session, account, changed, documents, now)
    await log_mutations(session, account.user_id, merged.mutation_log - mutation_log)
    await update_reference_counts(session, account.user_id, _diff_references(stored, changed), now)
    return documents, set(merged.changed_records)


def _get_cursor_range(
    incoming: list[SyncRecord], changed_ids: set[UUID], latest_revision: int
) -> CursorRange | None:
    if changed_ids - {record.id for record in incoming}:
        return None
    return CursorRange(start=latest_revision - len(changed_ids), end=latest_revision)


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
