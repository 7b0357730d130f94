"""The layout that both storages share, so that a directory can be copied to a bucket."""

from uuid import UUID

MARKER_DIRECTORY = "deleted-accounts"


def get_photo_path(user_id: UUID, key: UUID) -> str:
    return f"{user_id}/{key}.jpg"


def get_marker_path(user_id: UUID) -> str:
    return f"{MARKER_DIRECTORY}/{user_id}"


def parse_file_id(file_name: str) -> UUID | None:
    """Return the id in the name of a photo or a marker, or None for any other file."""
    try:
        return UUID(file_name.removesuffix(".jpg"))
    except ValueError:
        return None
