from typing import Annotated, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter, model_validator
from typing_extensions import TypeAliasType

from app.sync.content import DeckContent, ProfileContent, ReadingContent
from app.sync.fields import RecordModel, Timestamp

ContentT = TypeVar("ContentT")


class BaseRecord(RecordModel, Generic[ContentT]):
    id: UUID
    mutation_id: UUID
    ancestor_mutation_ids: list[UUID] = Field(
        max_length=10_000,
        description="The versions that the author replaced. Empty in a response.",
    )
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None
    conflict_source_id: UUID | None
    content: ContentT | None = Field(description="Null only in a purged tombstone.")

    @model_validator(mode="after")
    def require_live_content(self) -> Self:
        if self.content is None and self.deleted_at is None:
            raise ValueError("content is required when deletedAt is null")
        return self


class ReadingRecord(BaseRecord[ReadingContent]):
    record_type: Literal["reading"]


class DeckRecord(BaseRecord[DeckContent]):
    record_type: Literal["deck"]


class ProfileRecord(BaseRecord[ProfileContent]):
    record_type: Literal["profile"]


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[ReadingRecord | DeckRecord | ProfileRecord, Field(discriminator="record_type")],
)
record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


def list_media_keys(record: SyncRecord) -> list[UUID]:
    """Return the keys of the files that `record` references. A tombstone references none."""
    if record.record_type == "profile" or record.deleted_at or record.content is None:
        return []
    return [photo.id for photo in record.content.photos]
