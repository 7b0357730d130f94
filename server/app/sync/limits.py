"""The limits that bound the memory and time of one push.

The app bisects a push that gets a 413, and one valid record is within every limit, so a device
always makes progress.
"""

from app.errors import ApiError, ErrorCode

MAX_PUSH_BYTES = 8 * 1024**2
MAX_PUSH_RECORD_COUNT = 500
# A parsed value takes up to 100 times the memory of its JSON text.
MAX_PUSH_VALUE_COUNT = 500_000
# Applies to one record and to a whole push. Each ancestor adds a row to the mutation log.
MAX_ANCESTOR_COUNT = 10_000
MAX_LOADED_BYTES = MAX_PUSH_BYTES
MAX_RESPONSE_LENGTH = 2 * MAX_PUSH_BYTES
# A worker handles one larger push at a time. The app's pushes are about 256 KB.
MAX_CONCURRENT_PUSH_BYTES = 1024**2
MAX_CONCURRENT_PUSH_VALUE_COUNT = 50_000


def check_push_limit(count: int, max_count: int, unit: str) -> None:
    if count > max_count:
        message = f"push exceeds {max_count} {unit}; send fewer records"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)


def estimate_value_count(json_text: bytes) -> int:
    """Return an upper bound without parsing: each nested value follows one of these delimiters."""
    return sum(json_text.count(delimiter) for delimiter in b"[{,")
