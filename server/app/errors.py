from enum import StrEnum, auto


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_EXPIRED = auto()
    CODE_INVALID = auto()
    CODE_USED = auto()
    DATABASE_UNAVAILABLE = auto()
    EPOCH_MISMATCH = auto()
    ID_TOKEN_INVALID = auto()
    INTERNAL_ERROR = auto()
    INVALID_REQUEST = auto()
    MAIL_UNAVAILABLE = auto()
    MEDIA_INVALID = auto()
    MEDIA_QUOTA_EXCEEDED = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    PROVIDER_NOT_CONFIGURED = auto()
    PROVIDER_UNAVAILABLE = auto()
    RATE_LIMITED = auto()
    SERVER_OUTDATED = auto()
    STORAGE_UNAVAILABLE = auto()
    UNAUTHORIZED = auto()
    UPDATE_REQUIRED = auto()


STATUS_CODES = {
    ErrorCode.CODE_ATTEMPTS_EXCEEDED: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.CODE_INVALID: 400,
    ErrorCode.CODE_USED: 400,
    ErrorCode.PROVIDER_NOT_CONFIGURED: 400,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.ID_TOKEN_INVALID: 401,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.MEDIA_QUOTA_EXCEEDED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EPOCH_MISMATCH: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.MEDIA_INVALID: 422,
    ErrorCode.UPDATE_REQUIRED: 426,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.PROVIDER_UNAVAILABLE: 503,
    ErrorCode.SERVER_OUTDATED: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """An error response. `message` may be logged, so it must not contain a request's values."""

    def __init__(
        self, error_code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.headers = headers
