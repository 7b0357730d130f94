from dataclasses import dataclass
from uuid import UUID

from app.sync.records import MinorChangeTimes, SyncRecord, list_photo_ids, record_adapter


@dataclass(slots=True)
class RecordVersion:
    """A validated record as JSON text, with the fields that a push reads from every record.

    A model is dozens of objects, so a push parses one again only to compare or change it.
    """

    id: UUID
    mutation_id: UUID
    ancestor_mutation_ids: tuple[UUID, ...]
    updated_at: str
    deleted_at: str | None
    minor_change_times: MinorChangeTimes | None
    has_content: bool
    photo_ids: tuple[UUID, ...]
    # As it is stored and returned: its `ancestorMutationIds` is empty.
    document: str


def create_version(record: SyncRecord) -> RecordVersion:
    ancestor_ids = tuple(record.ancestor_mutation_ids)
    if ancestor_ids:
        record = record.model_copy(update={"ancestor_mutation_ids": []})
    return RecordVersion(
        id=record.id,
        mutation_id=record.mutation_id,
        ancestor_mutation_ids=ancestor_ids,
        updated_at=record.updated_at,
        deleted_at=record.deleted_at,
        minor_change_times=record.minor_change_times if record.record_type == "reading" else None,
        has_content=record.content is not None,
        photo_ids=tuple(list_photo_ids(record)),
        # Only the fields that were pushed, so that an older app receives no newer field.
        document=record.model_dump_json(exclude_unset=True),
    )


def parse_version(version: RecordVersion) -> SyncRecord:
    return record_adapter.validate_json(version.document)


def copy_version(version: RecordVersion, **changed_fields: object) -> RecordVersion:
    return create_version(parse_version(version).model_copy(update=changed_fields))


def list_media_keys(version: RecordVersion) -> tuple[UUID, ...]:
    """Return the keys of the files that `version` references. A tombstone references none."""
    return () if version.deleted_at else version.photo_ids
