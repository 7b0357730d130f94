"""One contract for both implementations of MediaStorage."""

import asyncio
import os
from uuid import uuid4

import boto3
import pytest

from app.errors import ApiError
from app.media.storage import call_storage, create_media_storage
from app.settings import Settings
from tests.support.seaweedfs import ACCESS_KEY_ID, SECRET_ACCESS_KEY, run_seaweedfs

USER_ID, OTHER_USER_ID, KEY = uuid4(), uuid4(), uuid4()


@pytest.fixture
def directory_settings(media_directory):
    return Settings(media_directory=media_directory)


@pytest.fixture(scope="module")
def s3_endpoint_url(tmp_path_factory):
    with run_seaweedfs(tmp_path_factory.mktemp("seaweedfs")) as endpoint_url:
        yield endpoint_url


@pytest.fixture
def s3_settings(s3_endpoint_url):
    settings = Settings(
        s3_bucket=f"duskleaf-test-{uuid4()}",
        s3_endpoint_url=s3_endpoint_url,
        s3_access_key_id=ACCESS_KEY_ID,
        s3_secret_access_key=SECRET_ACCESS_KEY,
    )
    s3 = boto3.resource(
        "s3",
        endpoint_url=settings.s3_endpoint_url,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
    )
    bucket = s3.create_bucket(Bucket=settings.s3_bucket)
    yield settings
    bucket.objects.delete()
    bucket.delete()


@pytest.fixture(params=["directory_settings", "s3_settings"])
def storage(request):
    return create_media_storage(request.getfixturevalue(request.param))


def test_read_file_returns_written_content(storage):
    content = os.urandom(5 * 1024**2)

    storage.write_file(USER_ID, KEY, content)

    assert storage.read_file(USER_ID, KEY) == content


def test_files_are_namespaced_by_user(storage):
    storage.write_file(USER_ID, KEY, b"photo")

    assert storage.read_file(OTHER_USER_ID, KEY) is None


def test_delete_file_is_idempotent(storage):
    storage.write_file(USER_ID, KEY, b"photo")

    storage.delete_file(USER_ID, KEY)
    storage.delete_file(USER_ID, KEY)

    assert storage.read_file(USER_ID, KEY) is None


def test_delete_user_files_keeps_other_users_files(storage):
    storage.write_file(OTHER_USER_ID, KEY, b"photo")

    storage.delete_user_files(USER_ID)

    assert storage.read_file(OTHER_USER_ID, KEY) == b"photo"


def test_delete_user_files_continues_past_one_listing_page(storage):
    keys = sorted(uuid4() for _ in range(1001))
    for key in keys:
        storage.write_file(USER_ID, key, b"photo")

    storage.delete_user_files(USER_ID)

    assert storage.read_file(USER_ID, keys[0]) is None
    assert storage.read_file(USER_ID, keys[-1]) is None


def test_wrong_credentials_are_not_reported_as_missing_file(s3_settings):
    storage = create_media_storage(s3_settings.model_copy(update={"s3_access_key_id": "wrong"}))

    with pytest.raises(ApiError, match="storage operation failed"):
        asyncio.run(call_storage(storage.read_file, USER_ID, KEY))
