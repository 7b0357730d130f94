"""The content of each record type. Lengths are in Unicode code points."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt

from app.sync.fields import CalendarDate, RecordModel, Sanitized, Timestamp
from app.sync.interpretation import Interpretation

MAX_SAFE_INTEGER = 2**53 - 1

Name = Annotated[str, Field(min_length=1, max_length=80), Sanitized]
DeckName = Annotated[str, Field(max_length=80), Sanitized]
Label = Annotated[str, Field(max_length=60), Sanitized]
Notes = Annotated[str, Field(max_length=5000), Sanitized]
Theme = Annotated[str, Field(min_length=1, max_length=24), Sanitized]
SortOrder = Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)]
PixelCount = Annotated[StrictInt, Field(ge=1, le=MAX_SAFE_INTEGER)]


class Photo(RecordModel):
    id: UUID = Field(description="Also the key of the file under /media.")
    order: SortOrder
    width: PixelCount
    height: PixelCount


class DrawnCard(RecordModel):
    id: UUID
    order: SortOrder
    name: Name
    position: Label | None
    reversed: StrictBool
    card_key: Annotated[str, Field(max_length=80), Sanitized] | None
    deck_id: UUID | None
    deck_name_text: DeckName | None = None


def _check_unique_ids(items: list[Photo | DrawnCard]) -> list[Photo | DrawnCard]:
    # A device keys these rows by id, so a duplicate would fail every pull of the record.
    if len({item.id for item in items}) < len(items):
        raise ValueError("each id must be unique within the list")
    return items


UniqueIds = AfterValidator(_check_unique_ids)


class ReadingContent(RecordModel):
    occurred_at: Timestamp
    utc_offset_minutes: Annotated[StrictInt, Field(ge=-14 * 60, le=14 * 60)]
    question: Annotated[str, Field(max_length=500), Sanitized] | None
    type: Literal["single", "three", "celtic_cross", "yes_no", "custom"]
    custom_type_label: Label | None
    deck_id: UUID | None
    deck_name_text: DeckName | None
    interpretation: Interpretation
    notes: Notes | None
    follow_up_date: CalendarDate | None
    outcome: Notes | None
    cards: Annotated[list[DrawnCard], Field(max_length=100), UniqueIds]
    photos: Annotated[list[Photo], Field(max_length=6), UniqueIds]


class DeckContent(RecordModel):
    name: Name
    kind: Literal["oracle", "tarot"]
    status: Literal["owned", "wished"]
    card_system: Literal["rider_waite", "thoth", "marseille", "lenormand", "custom"]
    card_count: Annotated[StrictInt, Field(ge=1, le=999)] | None
    themes: Annotated[list[Theme], Field(max_length=10)]
    notes: Notes | None
    photos: Annotated[list[Photo], Field(max_length=4), UniqueIds]


class ProfileContent(RecordModel):
    id: UUID = Field(description="Seeds the daily message. The record's own id is the user id.")
    pen_name: Annotated[str, Field(min_length=1, max_length=30), Sanitized]
    archetype: Literal[
        "seer", "healer", "wanderer", "sage", "creator", "guardian", "mystic", "rebel"
    ]
    pace: Literal["daily", "several_weekly", "weekly"]
    reminder_time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    locale: Annotated[str, Field(max_length=35), Sanitized]
