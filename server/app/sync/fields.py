"""Field types shared by the record schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, ConfigDict, WithJsonSchema

from app.schemas import ApiModel


class RecordModel(ApiModel):
    # An ignored field would be missing from the response, which overwrites the device's row.
    model_config = ConfigDict(extra="forbid")


def _remove_unstorable_characters(value: object) -> object:
    """Remove NUL, which PostgreSQL rejects, and unpaired surrogates, which UTF-8 cannot encode."""
    if not isinstance(value, str):
        return value
    return value.replace("\0", "").encode(errors="ignore").decode()


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's toISOString, so that the app receives the string that it sent."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _normalize_timestamp(value: str) -> str:
    timestamp = datetime.fromisoformat(value)
    if timestamp.tzinfo is None:
        raise ValueError("timestamp has no UTC offset")
    try:
        return format_timestamp(timestamp)
    except OverflowError as error:
        raise ValueError("timestamp year in UTC is outside 1 to 9999") from error


def _normalize_date(value: str) -> str:
    return date.fromisoformat(value).isoformat()


# Every free-text field needs this, after its length constraints.
Sanitized = BeforeValidator(_remove_unstorable_characters)
CalendarDate = Annotated[
    str, AfterValidator(_normalize_date), WithJsonSchema({"type": "string", "format": "date"})
]
# Always in UTC and of fixed width, so string order is chronological order.
Timestamp = Annotated[
    str,
    AfterValidator(_normalize_timestamp),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
