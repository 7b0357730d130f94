from uuid import UUID

from pydantic import ValidationError

from app.sync.records import record_adapter
from app.sync.schemas import RejectedResult
from app.sync.versions import RecordVersion, create_version

LIMIT_ERROR_TYPES = {"string_too_long", "too_long"}
# Listing the errors takes about 1 KB for each, and every unknown field is one.
MAX_LISTED_ERROR_COUNT = 1000


def validate_record(
    value: object, user_id: UUID, schema_version: int
) -> RecordVersion | RejectedResult:
    try:
        record = record_adapter.validate_python(value, context={"schema_version": schema_version})
    except ValidationError as error:
        record_id = value.get("id") if isinstance(value, dict) else None
        return RejectedResult(
            id=record_id if isinstance(record_id, str) else "",
            status="rejected",
            error_code="limit_exceeded" if _is_limit_error(error) else "invalid_record",
        )
    if record.record_type == "profile" and record.id != user_id:
        return RejectedResult(id=str(record.id), status="rejected", error_code="invalid_record")
    return create_version(record)


def _is_limit_error(error: ValidationError) -> bool:
    return (
        error.error_count() <= MAX_LISTED_ERROR_COUNT
        and error.errors()[0]["type"] in LIMIT_ERROR_TYPES
    )
