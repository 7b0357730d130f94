"""An app erases the fields that it does not know on its next edit, so it must not receive any."""

from app.errors import ApiError, ErrorCode

FIRST_SCHEMA_VERSION = 1
# Increment this in a release that adds a field, an enum value or a record type.
SERVER_SCHEMA_VERSION = 1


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
