"""The conflict rules of a push, as a pure function.

Saved text is lost only when a descendant version replaces or deletes it. `updated_at` decides which
of two concurrent versions keeps the record's id; the other one becomes a conflict copy.
MINOR_FIELDS hold no text and are not part of a version: each takes its latest change.
"""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid5

from app.sync.fields import format_timestamp
from app.sync.records import MinorChangeTimes, SyncRecord

MINOR_FIELDS = frozenset(MinorChangeTimes.model_fields)


class Mutation(NamedTuple):
    record_id: UUID
    mutation_id: UUID


@dataclass
class MergeState:
    records: dict[UUID, SyncRecord]
    mutation_log: set[Mutation]
    changed_records: dict[UUID, SyncRecord] = field(default_factory=dict)

    def is_replay(self, record: SyncRecord) -> bool:
        stored = self.records.get(record.id)
        return stored is not None and (
            record.mutation_id == stored.mutation_id
            or Mutation(record.id, record.mutation_id) in self.mutation_log
        )

    def log_mutation(self, record: SyncRecord) -> None:
        self.mutation_log.add(Mutation(record.id, record.mutation_id))

    def store_record(self, record: SyncRecord) -> None:
        if replaced := self.records.get(record.id):
            self.log_mutation(replaced)
        if record.ancestor_mutation_ids:
            record = record.model_copy(update={"ancestor_mutation_ids": []})
        self.records[record.id] = self.changed_records[record.id] = record


def get_conflict_copy_id(record_id: UUID, mutation_id: UUID) -> UUID:
    return uuid5(record_id, str(mutation_id))


def merge_records(
    initial_state: MergeState, incoming_records: Iterable[SyncRecord], now: datetime
) -> MergeState:
    """Return the state after applying `incoming_records` in order. No argument is modified."""
    state = MergeState(dict(initial_state.records), set(initial_state.mutation_log))
    for incoming in incoming_records:
        stored = state.records.get(incoming.id)
        if not state.is_replay(incoming):
            _merge_version(state, stored, incoming)
            _supersede_ancestors(state, incoming, now)
        if stored is not None:
            _merge_minor_fields(state, stored)
            _merge_minor_fields(state, incoming)
    return state


def _merge_version(state: MergeState, stored: SyncRecord | None, incoming: SyncRecord) -> None:
    if stored is None or stored.mutation_id in incoming.ancestor_mutation_ids:
        state.store_record(incoming)
    elif incoming.updated_at > stored.updated_at:
        state.store_record(incoming)
        _store_conflict_copy(state, loser=stored, winner=incoming)
    else:
        state.log_mutation(incoming)
        _store_conflict_copy(state, loser=incoming, winner=stored)


def _merge_minor_fields(state: MergeState, source: SyncRecord) -> None:
    """Apply the later minor changes of `source` to the current record, which keeps its version."""
    if source.record_type != "reading" or not source.minor_change_times or not source.content:
        return
    current = state.records[source.id]
    if current.record_type != "reading" or not current.content:
        return
    times = current.minor_change_times or MinorChangeTimes()
    later_times = {
        name: time
        for name, time in source.minor_change_times
        if time and time > (getattr(times, name) or "")
    }
    if later_times:
        values = {name: getattr(source.content, name) for name in later_times}
        update = {
            "content": current.content.model_copy(update=values),
            "minor_change_times": times.model_copy(update=later_times),
        }
        merged = current.model_copy(update=update)
        state.records[merged.id] = state.changed_records[merged.id] = merged


def _store_conflict_copy(state: MergeState, loser: SyncRecord, winner: SyncRecord) -> None:
    if loser.deleted_at or loser.record_type == "profile" or not _has_own_content(loser, winner):
        return
    copy_id = get_conflict_copy_id(loser.id, loser.mutation_id)
    if copy_id not in state.records:
        state.store_record(loser.model_copy(update={"id": copy_id, "conflict_source_id": loser.id}))


def _has_own_content(loser: SyncRecord, winner: SyncRecord) -> bool:
    return any(
        name not in MINOR_FIELDS and value != getattr(winner.content, name, None)
        for name, value in loser.content or ()
    )


def _supersede_ancestors(state: MergeState, incoming: SyncRecord, now: datetime) -> None:
    """Log the versions that the author of `incoming` replaced, and delete their unedited copies."""
    for ancestor_id in incoming.ancestor_mutation_ids:
        state.mutation_log.add(Mutation(incoming.id, ancestor_id))
        copy = state.records.get(get_conflict_copy_id(incoming.id, ancestor_id))
        if copy is not None and copy.mutation_id == ancestor_id:
            deleted_at = format_timestamp(now)
            tombstone_fields = {
                "mutation_id": uuid5(copy.id, "tombstone"),
                "updated_at": max(deleted_at, copy.updated_at),
                "deleted_at": deleted_at,
            }
            state.store_record(copy.model_copy(update=tombstone_fields))
