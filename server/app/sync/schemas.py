from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, ValidationError

from app.schemas import ApiModel
from app.sync.records import SyncRecord, record_adapter

MAX_PUSH_BYTES = 8 * 1024**2
MAX_PUSH_RECORD_COUNT = 500
LIMIT_ERROR_TYPES = {"string_too_long", "too_long"}


class AcceptedResult(ApiModel):
    id: UUID
    status: Literal["accepted"]
    record: SyncRecord = Field(description="The stored version, which may not be the pushed one.")


class RejectedResult(ApiModel):
    id: str = Field(description="As pushed. Empty if the record had no string id.")
    status: Literal["rejected"]
    error_code: Literal["invalid_record", "limit_exceeded"]


def _validate_record(value: object) -> SyncRecord | RejectedResult:
    """Convert an invalid record to its result, so that it does not fail the whole request."""
    try:
        return record_adapter.validate_python(value)
    except ValidationError as error:
        record_id = value.get("id") if isinstance(value, dict) else None
        exceeds_limit = error.errors()[0]["type"] in LIMIT_ERROR_TYPES
        return RejectedResult(
            id=record_id if isinstance(record_id, str) else "",
            status="rejected",
            error_code="limit_exceeded" if exceeds_limit else "invalid_record",
        )


PushItem = Annotated[
    SyncRecord | RejectedResult, PlainValidator(_validate_record, json_schema_input_type=SyncRecord)
]
PushResult = Annotated[AcceptedResult | RejectedResult, Field(discriminator="status")]


class PushRequest(ApiModel):
    epoch: str | None = Field(default=None, description="Null until a response supplies one.")
    records: list[PushItem] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class CursorRange(ApiModel):
    start: int
    end: int


class PushResponse(ApiModel):
    epoch: str
    results: list[PushResult] = Field(description="One for each pushed record, in the same order.")
    cursor_range: CursorRange | None = Field(
        description=(
            "`results` has every change between these cursors, so a device whose cursor is `start` "
            "can advance it to `end` without a pull. Null if the push also changed a conflict copy."
        )
    )


class PullResponse(ApiModel):
    epoch: str
    records: list[SyncRecord]
    cursor: int = Field(description="The `since` of the next pull.")
    has_more: bool
    missing_media_keys: list[UUID] = Field(description="Referenced files that await an upload.")
