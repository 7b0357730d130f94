from typing import TypedDict
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import ClientError

from app.media.paths import MARKER_DIRECTORY, get_marker_path, get_photo_path, parse_file_id
from app.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    # One connection for each thread of AnyIO's default pool.
    max_pool_connections=40,
    # By default, an upload over HTTPS is aws-chunked, which some S3-compatible stores reject.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class StoredObject(TypedDict):
    Key: str
    Size: int


class S3Storage:
    """MediaStorage in an S3-compatible bucket, which any number of machines can share."""

    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def write_file(self, user_id: UUID, key: UUID, content: bytes) -> None:
        self._client.put_object(
            Bucket=self._bucket,
            Key=get_photo_path(user_id, key),
            Body=content,
            ContentType="image/jpeg",
        )

    def read_file(self, user_id: UUID, key: UUID) -> bytes | None:
        object_key = get_photo_path(user_id, key)
        try:
            response = self._client.get_object(Bucket=self._bucket, Key=object_key)
        except self._client.exceptions.NoSuchKey:
            return None
        content: bytes = response["Body"].read()
        return content

    def list_file_sizes(self, user_id: UUID) -> dict[UUID, int]:
        photos = self._list_objects(f"{user_id}/")
        return {key: photo["Size"] for photo in photos if (key := _parse_object_id(photo))}

    def delete_file(self, user_id: UUID, key: UUID) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=get_photo_path(user_id, key))

    def delete_user_files(self, user_id: UUID) -> None:
        errors = []
        # delete_objects would report a failed key in a 200 response instead of raising.
        for stored_object in self._list_objects(f"{user_id}/"):
            try:
                self._client.delete_object(Bucket=self._bucket, Key=stored_object["Key"])
            except ClientError as error:
                errors.append(error)
        if errors:
            raise errors[0]

    def write_deletion_marker(self, user_id: UUID) -> None:
        self._client.put_object(Bucket=self._bucket, Key=get_marker_path(user_id), Body=b"")

    def has_deletion_marker(self, user_id: UUID) -> bool:
        # head_object would not distinguish a missing key from a missing bucket.
        return bool(self._list_objects(get_marker_path(user_id)))

    def list_deletion_markers(self) -> list[UUID]:
        markers = self._list_objects(f"{MARKER_DIRECTORY}/")
        return [user_id for marker in markers if (user_id := _parse_object_id(marker))]

    def _list_objects(self, prefix: str) -> list[StoredObject]:
        paginator = self._client.get_paginator("list_objects_v2")
        pages = paginator.paginate(Bucket=self._bucket, Prefix=prefix)
        return [stored_object for page in pages for stored_object in page.get("Contents", [])]


def _parse_object_id(stored_object: StoredObject) -> UUID | None:
    return parse_file_id(stored_object["Key"].rpartition("/")[2])
