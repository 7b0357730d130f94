from typing import Annotated, Literal
from uuid import UUID

import orjson
from pydantic import BeforeValidator, Field, PlainValidator, StrictInt

from app.schemas import ApiModel
from app.sync.fields import Sanitized
from app.sync.limits import MAX_PUSH_RECORD_COUNT
from app.sync.records import SyncRecord
from app.sync.schema_versions import FIRST_SCHEMA_VERSION

# apply_push validates each record, so that an invalid one does not fail the whole request.
UnvalidatedRecord = Annotated[
    object, PlainValidator(lambda value: value, json_schema_input_type=SyncRecord)
]
# The JSON text of a stored SyncRecord, which orjson embeds in a response without parsing it.
RecordDocument = Annotated[
    object, BeforeValidator(orjson.Fragment, json_schema_input_type=SyncRecord)
]


class AcceptedResult(ApiModel):
    id: UUID
    status: Literal["accepted"]
    record: RecordDocument = Field(
        description="The stored version, which may not be the pushed one."
    )


class RejectedResult(ApiModel):
    id: Annotated[str, Sanitized] = Field(
        description="The pushed id, or empty if it was not a string."
    )
    status: Literal["rejected"]
    error_code: Literal["invalid_record", "limit_exceeded", "record_quota_exceeded"]


PushResult = Annotated[AcceptedResult | RejectedResult, Field(discriminator="status")]


class PushRequest(ApiModel):
    # With a literal default in OpenAPI, the generated TypeScript type would require the field.
    schema_version: StrictInt = Field(
        default_factory=lambda: FIRST_SCHEMA_VERSION,
        ge=FIRST_SCHEMA_VERSION,
        description="The app's schema version. Default: 1.",
    )
    epoch: str | None = Field(default=None, description="Null until a response supplies one.")
    cursor: Annotated[StrictInt, Field(ge=0)] | None = Field(
        default=None, description="The device's cursor. A 409 if the account has no such revision."
    )
    records: list[UnvalidatedRecord] = Field(max_length=MAX_PUSH_RECORD_COUNT)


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
    records: list[RecordDocument]
    cursor: int = Field(description="The `since` of the next pull.")
    has_more: bool
    missing_media_keys: list[UUID] = Field(description="Referenced files that await an upload.")
