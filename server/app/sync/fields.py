"""Field types shared by the record schemas."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, WithJsonSchema, with_config
from typing_extensions import TypedDict

from app.schemas import ApiModel

NORMALIZED_TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z")


class RecordModel(ApiModel):
    # Ignoring a field from a newer app would erase it there when the stored record returns.
    model_config = ConfigDict(extra="forbid")


# Dictionaries validate and serialize faster than models, and the server rarely reads content.
@with_config(RecordModel.model_config)
class RecordContent(TypedDict):
    pass


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's toISOString, so that the app receives the string that it sent."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _normalize_timestamp(value: str) -> str:
    timestamp = datetime.fromisoformat(value)
    # The app sends this form, and formatting it again would take a quarter of the validation time.
    if NORMALIZED_TIMESTAMP_PATTERN.fullmatch(value):
        return value
    if timestamp.tzinfo is None:
        raise ValueError("the timestamp has no UTC offset")
    try:
        return format_timestamp(timestamp)
    except OverflowError as error:
        raise ValueError("the timestamp's year in UTC is outside 1 to 9999") from error


def _normalize_date(value: str) -> str:
    return date.fromisoformat(value).isoformat()


CalendarDate = Annotated[
    str, AfterValidator(_normalize_date), WithJsonSchema({"type": "string", "format": "date"})
]
# Always in UTC and of fixed width, so string order is chronological order.
Timestamp = Annotated[
    str,
    AfterValidator(_normalize_timestamp),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
