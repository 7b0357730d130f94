from uuid import UUID

import boto3
from botocore.config import Config

from app.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    # One connection for each thread of AnyIO's default pool.
    max_pool_connections=40,
)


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
            Key=_get_object_key(user_id, key),
            Body=content,
            ContentType="image/jpeg",
        )

    def read_file(self, user_id: UUID, key: UUID) -> bytes | None:
        object_key = _get_object_key(user_id, key)
        try:
            response = self._client.get_object(Bucket=self._bucket, Key=object_key)
        except self._client.exceptions.NoSuchKey:
            return None
        content: bytes = response["Body"].read()
        return content

    def delete_file(self, user_id: UUID, key: UUID) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=_get_object_key(user_id, key))

    def delete_user_files(self, user_id: UUID) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=f"{user_id}/"):
            # delete_objects would report a failed key in a 200 response instead of raising.
            for stored_object in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=stored_object["Key"])


def _get_object_key(user_id: UUID, key: UUID) -> str:
    return f"{user_id}/{key}.jpg"
