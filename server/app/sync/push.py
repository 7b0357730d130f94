from collections import Counter
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account, load_account
from app.auth.access_tokens import AccessClaims
from app.context import AppContext
from app.media.references import update_reference_counts
from app.sync.epoch import check_epoch_and_cursor
from app.sync.erasure import erase_photos, list_erased_keys
from app.sync.limits import MAX_ANCESTOR_COUNT, MAX_RESPONSE_LENGTH, check_push_limit
from app.sync.merge import MergeState, Mutation, get_conflict_copy_id, merge_records
from app.sync.mutation_log import find_logged_mutations, log_mutations
from app.sync.push_queries import load_records, save_records
from app.sync.quota import count_stored_bytes, count_written_bytes, is_within_quota
from app.sync.schema_versions import check_schema_versions
from app.sync.schemas import AcceptedResult, CursorRange, PushRequest, PushResponse, RejectedResult
from app.sync.validation import validate_record
from app.sync.versions import RecordVersion, list_media_keys

PushItem = RecordVersion | RejectedResult


async def apply_push(
    session: AsyncSession, context: AppContext, claims: AccessClaims, request: PushRequest
) -> PushResponse:
    """Merge the valid records of `request` in one transaction."""
    # The lock makes revisions commit in ascending order, so that no cursor skips one.
    account = await load_account(session, context, claims, "no_key_update")
    check_schema_versions(
        request_version=request.schema_version,
        account_version=account.schema_version,
        server_version=context.schema_version,
    )
    await check_epoch_and_cursor(session, account, request.epoch, request.cursor or 0)
    account = replace(account, schema_version=request.schema_version)

    items = [
        validate_record(value, account.user_id, request.schema_version) for value in request.records
    ]
    incoming = _list_valid_records(items)
    stored = await _load_merge_state(session, account.user_id, incoming)
    quota_bytes = context.settings.record_quota_bytes
    if account.record_byte_count >= quota_bytes:
        used_bytes = await count_stored_bytes(session, account.user_id)
        account = replace(account, record_byte_count=used_bytes)
        items = [_apply_quota(item, stored, used_bytes, quota_bytes) for item in items]
        incoming = _list_valid_records(items)

    merged = await _merge_and_save_records(session, account, stored, incoming, context.clock())
    response_length = sum(len(merged.records[record.id].document) for record in incoming)
    check_push_limit(response_length, MAX_RESPONSE_LENGTH, "characters in its response")
    await session.commit()
    if erased_keys := list_erased_keys(stored.records, incoming):
        await erase_photos(session, context, account.user_id, erased_keys)

    results = [
        item
        if isinstance(item, RejectedResult)
        else AcceptedResult(id=item.id, status="accepted", record=merged.records[item.id].document)
        for item in items
    ]
    cursor_range = _get_cursor_range(incoming, set(merged.changed_records), account.latest_revision)
    return PushResponse(epoch=account.epoch, results=results, cursor_range=cursor_range)


def _list_valid_records(items: list[PushItem]) -> list[RecordVersion]:
    return [item for item in items if not isinstance(item, RejectedResult)]


def _apply_quota(item: PushItem, stored: MergeState, used_bytes: int, quota_bytes: int) -> PushItem:
    if (
        isinstance(item, RejectedResult)
        or stored.is_replay(item)
        or is_within_quota(item, used_bytes, quota_bytes)
    ):
        return item
    return RejectedResult(id=str(item.id), status="rejected", error_code="record_quota_exceeded")


async def _load_merge_state(
    session: AsyncSession, user_id: UUID, incoming: list[RecordVersion]
) -> MergeState:
    ancestor_count = sum(len(record.ancestor_mutation_ids) for record in incoming)
    check_push_limit(ancestor_count, MAX_ANCESTOR_COUNT, "ancestorMutationIds")
    ancestor_copy_ids = [
        get_conflict_copy_id(record.id, ancestor_id)
        for record in incoming
        for ancestor_id in record.ancestor_mutation_ids
    ]
    records = await load_records(
        session, user_id, [record.id for record in incoming] + ancestor_copy_ids
    )
    possible_replays = [
        Mutation(record.id, record.mutation_id) for record in incoming if record.id in records
    ]
    return MergeState(records, await find_logged_mutations(session, user_id, possible_replays))


async def _merge_and_save_records(
    session: AsyncSession,
    account: Account,
    stored: MergeState,
    incoming: list[RecordVersion],
    now: datetime,
) -> MergeState:
    merged = merge_records(stored, incoming, now)
    # Conflict copy ids are known only after a merge, and a stored copy must not be overwritten.
    if copy_ids := merged.changed_records.keys() - {record.id for record in incoming}:
        stored.records |= await load_records(session, account.user_id, copy_ids)
        merged = merge_records(stored, incoming, now)

    changed = list(merged.changed_records.values())
    mutations = merged.mutation_log - stored.mutation_log
    used_bytes = account.record_byte_count + count_written_bytes(changed, len(mutations))
    await save_records(session, replace(account, record_byte_count=used_bytes), changed, now)
    await log_mutations(session, account.user_id, mutations)
    await update_reference_counts(
        session, account.user_id, _diff_references(stored.records, changed), now
    )
    return merged


def _get_cursor_range(
    incoming: list[RecordVersion], changed_ids: set[UUID], previous_revision: int
) -> CursorRange | None:
    if changed_ids - {record.id for record in incoming}:
        return None
    return CursorRange(start=previous_revision, end=previous_revision + len(changed_ids))


def _diff_references(
    stored: dict[UUID, RecordVersion], changed: list[RecordVersion]
) -> Counter[UUID]:
    replaced = [stored[record.id] for record in changed if record.id in stored]
    deltas_by_key = Counter(key for record in changed for key in list_media_keys(record))
    deltas_by_key.subtract(key for record in replaced for key in list_media_keys(record))
    return deltas_by_key
