"""An app erases the fields that it does not know on its next edit, so it must not receive any."""

from pydantic import AfterValidator, ValidationInfo

from app.errors import ApiError, ErrorCode

FIRST_SCHEMA_VERSION = 1
# Increment this in a release that adds a field, an enum value or a record type.
SERVER_SCHEMA_VERSION = 2


def check_schema_versions(
    *, request_version: int, account_version: int, server_version: int
) -> None:
    if server_version < max(request_version, account_version):
        raise ApiError(
            ErrorCode.SERVER_OUTDATED,
            f"server schema version {server_version} is below that of the request or the account",
        )
    if request_version < account_version:
        raise ApiError(
            ErrorCode.UPDATE_REQUIRED,
            f"schemaVersion is below the account's schema version {account_version}",
        )


def require_schema_version(min_version: int) -> AfterValidator:
    """Reject a field that a request below `min_version` sends, even with its default value.

    The request's version is `schema_version` in the validation context. A stored record has none.
    """

    def check_request_version(value: object, info: ValidationInfo) -> object:
        if info.context is not None and info.context["schema_version"] < min_version:
            raise ValueError(f"field requires schemaVersion {min_version}")
        return value

    return AfterValidator(check_request_version)


SinceVersion2 = require_schema_version(2)
