"""The content of each record type. Lengths are in Unicode code points.

A field that was added after version 1 has a default. Defaults apply when contents are compared, but
are never stored or returned. A default other than None is a factory, which keeps the field optional
in the generated TypeScript type.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictFloat, StrictInt

from app.sync.fields import CalendarDate, RecordModel, Sanitized, Timestamp
from app.sync.interpretation import Interpretation
from app.sync.schema_versions import SinceVersion2

MAX_SAFE_INTEGER = 2**53 - 1

Name = Annotated[str, Field(min_length=1, max_length=80), Sanitized]
DeckName = Annotated[str, Field(max_length=80), Sanitized]
Label = Annotated[str, Field(max_length=60), Sanitized]
Notes = Annotated[str, Field(max_length=5000), Sanitized]
Theme = Annotated[str, Field(min_length=1, max_length=24), Sanitized]
CardKey = Annotated[str, Field(max_length=80), Sanitized]
CardNote = Annotated[str, Field(max_length=1000), Sanitized]
Tag = Annotated[str, Field(min_length=1, max_length=40), Sanitized]
Author = Annotated[str, Field(max_length=80), Sanitized]
HttpUrl = Annotated[str, Field(max_length=2000, pattern="^[Hh][Tt][Tt][Pp][Ss]?://"), Sanitized]
PriceText = Annotated[str, Field(max_length=24), Sanitized]
SuitName = Annotated[str, Field(min_length=1, max_length=24), Sanitized]
FormerNames = Annotated[list[Name], Field(max_length=20)]
CardSystem = Literal["rider_waite", "thoth", "marseille", "lenormand", "custom"]
Coordinate = Annotated[StrictFloat, Field(ge=-100, le=100, allow_inf_nan=False)]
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
    card_key: CardKey | None
    deck_id: UUID | None
    deck_name_text: DeckName | None = None
    card_system: Annotated[CardSystem | None, SinceVersion2] = None
    is_free_text: Annotated[StrictBool, SinceVersion2] = Field(default_factory=bool)
    note: Annotated[CardNote | None, SinceVersion2] = None


class LayoutPosition(RecordModel):
    """`x` and `y` are the card's centre, in card widths."""

    label: Label | None
    x: Coordinate
    y: Coordinate
    scale: Annotated[StrictFloat, Field(ge=0.5, le=3, allow_inf_nan=False)]
    is_sideways: StrictBool


Layout = Annotated[list[LayoutPosition], Field(min_length=1, max_length=100)]


class SuitNames(RecordModel):
    wands: SuitName | None
    cups: SuitName | None
    swords: SuitName | None
    pentacles: SuitName | None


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
    card_system: Annotated[CardSystem | None, SinceVersion2] = None
    layout: Annotated[Layout | None, SinceVersion2] = None
    tags: Annotated[list[Tag], Field(max_length=20), SinceVersion2] = Field(default_factory=list)
    querent: Annotated[Label | None, SinceVersion2] = None
    is_favorite: Annotated[StrictBool, SinceVersion2] = Field(default_factory=bool)
    answer: Annotated[Literal["yes", "no", "unclear"] | None, SinceVersion2] = None


class DeckContent(RecordModel):
    name: Name
    kind: Literal["oracle", "tarot"]
    status: Literal["owned", "wished"]
    card_system: CardSystem
    card_count: Annotated[StrictInt, Field(ge=1, le=999)] | None
    themes: Annotated[list[Theme], Field(max_length=10)]
    notes: Notes | None
    photos: Annotated[list[Photo], Field(max_length=4), UniqueIds]
    author: Annotated[Author | None, SinceVersion2] = None
    url: Annotated[HttpUrl | None, SinceVersion2] = None
    price_text: Annotated[PriceText | None, SinceVersion2] = None
    suit_names: Annotated[SuitNames | None, SinceVersion2] = None
    former_names: Annotated[FormerNames, SinceVersion2] = Field(default_factory=list)


class DeckCardContent(RecordModel):
    name: Name
    card_key: CardKey | None
    is_free_text: StrictBool = Field(default_factory=bool)
    deck_id: UUID | None
    deck_name_text: DeckName | None = None
    former_names: FormerNames = Field(default_factory=list)
    meaning: Notes | None = None
    photo: Photo | None = None


class SpreadContent(RecordModel):
    name: Annotated[str, Field(min_length=1, max_length=60), Sanitized]
    layout: Layout
    notes: Notes | None = None


class ProfileContent(RecordModel):
    id: UUID = Field(description="Seeds the daily message. The record's own id is the user id.")
    pen_name: Annotated[str, Field(min_length=1, max_length=30), Sanitized]
    archetype: Literal[
        "seer", "healer", "wanderer", "sage", "creator", "guardian", "mystic", "rebel"
    ]
    pace: Literal["daily", "several_weekly", "weekly"]
    reminder_time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    locale: Annotated[str, Field(max_length=35), Sanitized]
