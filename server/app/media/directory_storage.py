import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4


class DirectoryStorage:
    """MediaStorage in a local directory, for a server on a single machine."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_file(self, user_id: UUID, key: UUID, content: bytes) -> None:
        path = self._get_path(user_id, key)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        # A device never uploads the file again, so the directory entries must be durable too.
        _fsync_directory(path.parent)
        _fsync_directory(self._root_directory)

    def read_file(self, user_id: UUID, key: UUID) -> bytes | None:
        try:
            return self._get_path(user_id, key).read_bytes()
        except FileNotFoundError:
            return None

    def delete_file(self, user_id: UUID, key: UUID) -> None:
        self._get_path(user_id, key).unlink(missing_ok=True)

    def delete_user_files(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / str(user_id))

    def _get_path(self, user_id: UUID, key: UUID) -> Path:
        return self._root_directory / str(user_id) / f"{key}.jpg"


def _fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
