"""The logging configuration. No log line may contain a value from a request."""

import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

from botocore.exceptions import ClientError

from app.errors import ApiError

# Other libraries put values in their messages, such as the repr of an exception or of an input.
UNREDACTED_LOGGER_NAMES = {"app", "uvicorn"}
ERROR_CODE_ATTRIBUTES = ("errno", "smtp_code", "sqlstate")

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


class RedactingFormatter(logging.Formatter):
    """Starts each line with the request id, and omits every text that can quote an input."""

    def format(self, record: logging.LogRecord) -> str:
        if record.name.partition(".")[0] in UNREDACTED_LOGGER_NAMES:
            lines = record.getMessage().splitlines()
        else:
            lines = [f"redacted message from {record.pathname}:{record.lineno}"]
        if record.exc_info and record.exc_info[1] is not None:
            lines += _format_exception_chain(record.exc_info[1])
        timestamp = datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds")
        prefix = f"{timestamp} {record.levelname} {current_request_id.get()} {record.name}:"
        return "\n".join(f"{prefix} {line}" for line in lines)


def configure_logging(log_level: str) -> None:
    """Log to standard error. `log_level` applies to the app; libraries log from WARNING."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.captureWarnings(True)
    for logger_name in UNREDACTED_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(log_level)


def describe_exception(error: BaseException) -> str:
    """Return the type and error codes of `error`. Only an ApiError's message is safe to log."""
    parts = [f"{type(error).__module__}.{type(error).__qualname__}"]
    for attribute in ERROR_CODE_ATTRIBUTES:
        if code := getattr(error, attribute, None):
            parts.append(f"{attribute}={code}")
    if isinstance(error, ClientError):
        parts.append(f"code={error.response.get('Error', {}).get('Code')}")
    if isinstance(error, ApiError):
        parts.append(f"{error.error_code}: {error}")
    return " ".join(parts)


def _format_exception_chain(error: BaseException) -> list[str]:
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    lines = []
    for exception in reversed(chain):
        lines += "".join(traceback.format_tb(exception.__traceback__)).splitlines()
        lines.append(describe_exception(exception))
    return lines
