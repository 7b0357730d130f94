"""Field types shared by the record schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BeforeValidator, ConfigDict, Field, PlainSerializer

from app.schemas import ApiModel

# One day inside datetime's range, so that conversion to UTC cannot overflow.
MIN_TIMESTAMP = datetime(1, 1, 2, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 12, 31, tzinfo=UTC)


class RecordModel(ApiModel):
    # Ignoring a field from a newer app would erase it there when the stored record returns.
    model_config = ConfigDict(extra="forbid")


def remove_invalid_characters(text: str) -> str:
    """Remove NUL and unpaired surrogates, which PostgreSQL and UTF-8 cannot represent."""
    return text.encode(errors="ignore").decode().replace("\0", "")


def _sanitize_text(value: object) -> object:
    return remove_invalid_characters(value) if isinstance(value, str) else value


def _parse_timestamp(value: object) -> object:
    return datetime.fromisoformat(value) if isinstance(value, str) else value


def _parse_date(value: object) -> object:
    return date.fromisoformat(value) if isinstance(value, str) else value


def _format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's toISOString, so that the app receives the string that it sent."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Sanitized = BeforeValidator(_sanitize_text)

# Pydantic's own parser would read a number, or a string such as "2024", as Unix time.
CalendarDate = Annotated[date, Field(strict=True), BeforeValidator(_parse_date)]
Timestamp = Annotated[
    AwareDatetime,
    Field(strict=True, ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP),
    BeforeValidator(_parse_timestamp),
    PlainSerializer(_format_timestamp),
]
