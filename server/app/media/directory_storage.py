import os
import shutil
from pathlib import Path
from uuid import UUID, uuid4

from app.media.paths import MARKER_DIRECTORY, get_marker_path, get_photo_path, parse_file_id


class DirectoryStorage:
    """MediaStorage in a local directory, for a server on a single machine."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_file(self, user_id: UUID, key: UUID, content: bytes) -> None:
        _write_durably(self._resolve_path(get_photo_path(user_id, key)), content)

    def read_file(self, user_id: UUID, key: UUID) -> bytes | None:
        try:
            return self._resolve_path(get_photo_path(user_id, key)).read_bytes()
        except FileNotFoundError:
            return None

    def list_file_sizes(self, user_id: UUID) -> dict[UUID, int]:
        paths = self._list_directory(str(user_id))
        return {key: path.stat().st_size for path in paths if (key := parse_file_id(path.name))}

    def delete_file(self, user_id: UUID, key: UUID) -> None:
        self._resolve_path(get_photo_path(user_id, key)).unlink(missing_ok=True)

    def delete_user_files(self, user_id: UUID) -> None:
        directory = self._resolve_path(str(user_id))
        shutil.rmtree(directory, ignore_errors=True)
        if directory.exists():
            # Raises the error of the first file that remains.
            shutil.rmtree(directory)

    def write_deletion_marker(self, user_id: UUID) -> None:
        _write_durably(self._resolve_path(get_marker_path(user_id)), b"")

    def has_deletion_marker(self, user_id: UUID) -> bool:
        return self._resolve_path(get_marker_path(user_id)).exists()

    def list_deletion_markers(self) -> list[UUID]:
        paths = self._list_directory(MARKER_DIRECTORY)
        return [user_id for path in paths if (user_id := parse_file_id(path.name))]

    def _list_directory(self, relative_path: str) -> list[Path]:
        try:
            return list(self._resolve_path(relative_path).iterdir())
        except FileNotFoundError:
            return []

    def _resolve_path(self, relative_path: str) -> Path:
        # Callers treat FileNotFoundError as an absent file, but an unmounted volume is a failure.
        if not self._root_directory.is_dir():
            raise NotADirectoryError("MEDIA_DIRECTORY does not exist")
        return self._root_directory / relative_path


def _write_durably(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _fsync_directory(path.parent)
    _fsync_directory(path.parent.parent)


def _fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
