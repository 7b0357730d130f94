from typing import Annotated, Generic, Literal, Self, TypeVar, assert_never
from uuid import UUID

from pydantic import Field, TypeAdapter, model_validator
from typing_extensions import TypeAliasType

from app.sync.content import (
    DeckCardContent,
    DeckContent,
    ProfileContent,
    ReadingContent,
    SpreadContent,
)
from app.sync.fields import RecordModel, Timestamp
from app.sync.limits import MAX_ANCESTOR_COUNT
from app.sync.schema_versions import SinceVersion2

ContentT = TypeVar("ContentT")


class BaseRecord(RecordModel, Generic[ContentT]):
    id: UUID
    mutation_id: UUID
    ancestor_mutation_ids: list[UUID] = Field(
        max_length=MAX_ANCESTOR_COUNT,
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


class MinorChangeTimes(RecordModel):
    """When each content field of the same name last changed. The later change wins a merge."""

    follow_up_date: Timestamp | None = None
    is_favorite: Timestamp | None = None


class ReadingRecord(BaseRecord[ReadingContent]):
    record_type: Literal["reading"]
    minor_change_times: Annotated[MinorChangeTimes | None, SinceVersion2] = None


class DeckRecord(BaseRecord[DeckContent]):
    record_type: Literal["deck"]


class ProfileRecord(BaseRecord[ProfileContent]):
    record_type: Literal["profile"]


class DeckCardRecord(BaseRecord[DeckCardContent]):
    record_type: Annotated[Literal["deckCard"], SinceVersion2]


class SpreadRecord(BaseRecord[SpreadContent]):
    record_type: Annotated[Literal["spread"], SinceVersion2]


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        ReadingRecord | DeckRecord | ProfileRecord | DeckCardRecord | SpreadRecord,
        Field(discriminator="record_type"),
    ],
)
record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


def list_photo_ids(record: SyncRecord) -> list[UUID]:
    content = record.content
    match content:
        case ReadingContent() | DeckContent():
            return [photo.id for photo in content.photos]
        case DeckCardContent():
            return [content.photo.id] if content.photo else []
        case ProfileContent() | SpreadContent() | None:
            return []
        case _:
            assert_never(content)
