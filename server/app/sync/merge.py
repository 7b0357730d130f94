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
from app.sync.versions import RecordVersion, copy_version, create_version, parse_version

MINOR_FIELDS = frozenset(MinorChangeTimes.model_fields)


class Mutation(NamedTuple):
    record_id: UUID
    mutation_id: UUID


@dataclass
class MergeState:
    records: dict[UUID, RecordVersion]
    mutation_log: set[Mutation]
    changed_records: dict[UUID, RecordVersion] = field(default_factory=dict)

    def is_replay(self, record: RecordVersion) -> bool:
        stored = self.records.get(record.id)
        return stored is not None and (
            record.mutation_id == stored.mutation_id
            or Mutation(record.id, record.mutation_id) in self.mutation_log
        )

    def log_mutation(self, record: RecordVersion) -> None:
        self.mutation_log.add(Mutation(record.id, record.mutation_id))

    def store_record(self, record: RecordVersion) -> None:
        if replaced := self.records.get(record.id):
            self.log_mutation(replaced)
        self.records[record.id] = self.changed_records[record.id] = record


def get_conflict_copy_id(record_id: UUID, mutation_id: UUID) -> UUID:
    return uuid5(record_id, str(mutation_id))


def merge_records(
    initial_state: MergeState, incoming_records: Iterable[RecordVersion], now: datetime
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


def _merge_version(
    state: MergeState, stored: RecordVersion | None, incoming: RecordVersion
) -> None:
    if stored is None or stored.mutation_id in incoming.ancestor_mutation_ids:
        state.store_record(incoming)
    elif incoming.updated_at > stored.updated_at:
        state.store_record(incoming)
        _store_conflict_copy(state, loser=stored, winner=incoming)
    else:
        state.log_mutation(incoming)
        _store_conflict_copy(state, loser=incoming, winner=stored)


def _merge_minor_fields(state: MergeState, source: RecordVersion) -> None:
    """Apply the later minor changes of `source` to the current record, which keeps its version."""
    current = state.records[source.id]
    times = current.minor_change_times or MinorChangeTimes()
    later_times = {
        name: time
        for name, time in source.minor_change_times or ()
        if time and time > (getattr(times, name) or "")
    }
    if not later_times:
        return
    record, source_content = parse_version(current), parse_version(source).content
    if record.record_type == "reading" and record.content and source_content:
        values = {name: getattr(source_content, name) for name in later_times}
        record.content = record.content.model_copy(update=values)
        record.minor_change_times = times.model_copy(update=later_times)
        state.records[record.id] = state.changed_records[record.id] = create_version(record)


def _store_conflict_copy(state: MergeState, loser: RecordVersion, winner: RecordVersion) -> None:
    copy_id = get_conflict_copy_id(loser.id, loser.mutation_id)
    if copy_id not in state.records and _needs_copy(parse_version(loser), parse_version(winner)):
        state.store_record(copy_version(loser, id=copy_id, conflict_source_id=loser.id))


def _needs_copy(loser: SyncRecord, winner: SyncRecord) -> bool:
    if loser.deleted_at or loser.record_type == "profile":
        return False
    return any(
        name not in MINOR_FIELDS and value != getattr(winner.content, name, None)
        for name, value in loser.content or ()
    )


def _supersede_ancestors(state: MergeState, incoming: RecordVersion, now: datetime) -> None:
    """Log the versions that the author of `incoming` replaced, and delete their unedited copies."""
    for ancestor_id in incoming.ancestor_mutation_ids:
        state.mutation_log.add(Mutation(incoming.id, ancestor_id))
        copy = state.records.get(get_conflict_copy_id(incoming.id, ancestor_id))
        if copy is not None and copy.mutation_id == ancestor_id:
            deleted_at = format_timestamp(now)
            tombstone = copy_version(
                copy,
                mutation_id=uuid5(copy.id, "tombstone"),
                updated_at=max(deleted_at, copy.updated_at),
                deleted_at=deleted_at,
            )
            state.store_record(tombstone)
