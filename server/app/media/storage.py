from collections.abc import Callable
from typing import Protocol, TypeVar, TypeVarTuple
from uuid import UUID

from anyio import to_thread
from botocore.exceptions import BotoCoreError, ClientError

from app.errors import ApiError, ErrorCode
from app.media.directory_storage import DirectoryStorage
from app.media.s3_storage import S3Storage
from app.settings import Settings, SettingsError

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


class MediaStorage(Protocol):
    """Each user's photos, and the deletion markers. Every method blocks: use `call_storage`."""

    def write_file(self, user_id: UUID, key: UUID, content: bytes) -> None:
        """Store `content` atomically: a reader never sees part of a file."""

    def read_file(self, user_id: UUID, key: UUID) -> bytes | None:
        """Return the file's content, or None if it does not exist."""

    def list_file_sizes(self, user_id: UUID) -> dict[UUID, int]:
        """Return the byte count of each file of `user_id`, by key."""

    def delete_file(self, user_id: UUID, key: UUID) -> None:
        """Delete the file if it exists."""

    def delete_user_files(self, user_id: UUID) -> None:
        """Delete all files of `user_id`, and then raise if any deletion failed."""

    def write_deletion_marker(self, user_id: UUID) -> None:
        """Store an empty file named `user_id`, which is never deleted."""

    def has_deletion_marker(self, user_id: UUID) -> bool: ...

    def list_deletion_markers(self) -> list[UUID]:
        """Return the ids of all deleted users."""


def create_media_storage(settings: Settings) -> MediaStorage:
    if bool(settings.media_directory) == bool(settings.s3_bucket):
        raise SettingsError("Exactly one of MEDIA_DIRECTORY and S3_BUCKET must be set.")
    if settings.media_directory:
        if not settings.media_directory.is_dir():
            raise SettingsError(f"MEDIA_DIRECTORY is not a directory: {settings.media_directory}")
        return DirectoryStorage(settings.media_directory)
    settings.require_fields("s3_access_key_id", "s3_secret_access_key")
    return S3Storage(settings)


async def call_storage(method: Callable[[*ArgumentsT], ResultT], *args: *ArgumentsT) -> ResultT:
    """Run a MediaStorage method in a thread, and report its failure as STORAGE_UNAVAILABLE."""
    try:
        # AnyIO's thread pool is separate from asyncio's, which a stalled mail server can fill.
        return await to_thread.run_sync(method, *args)
    except (OSError, BotoCoreError, ClientError) as error:
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, "media storage operation failed") from error
