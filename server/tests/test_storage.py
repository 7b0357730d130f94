"""One contract for both implementations of MediaStorage."""

import asyncio
import os
from uuid import uuid4

import boto3
import pytest

from app.errors import ApiError
from app.media.storage import call_storage, create_media_storage
from app.settings import Settings
from tests.support.seaweedfs import ACCESS_KEY_ID, SECRET_ACCESS_KEY
from tests.support.services import HOST, find_free_port

USER_ID, OTHER_USER_ID, KEY = uuid4(), uuid4(), uuid4()
LISTING_PAGE_SIZE = 2


def build_s3_settings(endpoint_url):
    return Settings(
        s3_bucket="photos",
        s3_endpoint_url=endpoint_url,
        s3_access_key_id=ACCESS_KEY_ID,
        s3_secret_access_key=SECRET_ACCESS_KEY,
    )


@pytest.fixture
def directory_settings(media_directory):
    return Settings(media_directory=media_directory)


@pytest.fixture(scope="module")
def s3_settings(s3_endpoint_url):
    session = boto3.Session(ACCESS_KEY_ID, SECRET_ACCESS_KEY, region_name="us-east-1")
    session.client("s3", endpoint_url=s3_endpoint_url).create_bucket(Bucket="photos")
    return build_s3_settings(s3_endpoint_url)


@pytest.fixture(scope="module", autouse=True)
def limit_listing_page_size():
    session = boto3.Session()
    session.events.register(
        "provide-client-params.s3.ListObjectsV2",
        lambda params, **_kwargs: params.update(MaxKeys=LISTING_PAGE_SIZE),
    )
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(boto3, "DEFAULT_SESSION", session)
        yield


@pytest.fixture(params=["directory_settings", "s3_settings"])
def storage(request):
    storage = create_media_storage(request.getfixturevalue(request.param))
    yield storage
    for user_id in (USER_ID, OTHER_USER_ID):
        storage.delete_user_files(user_id)


def test_read_file_returns_written_content(storage):
    content = os.urandom(5 * 1024**2)

    storage.write_file(USER_ID, KEY, content)

    assert storage.read_file(USER_ID, KEY) == content


def test_files_are_namespaced_by_user(storage):
    storage.write_file(USER_ID, KEY, b"photo")

    assert storage.read_file(OTHER_USER_ID, KEY) is None


def test_list_file_sizes_returns_only_the_users_files(storage):
    storage.write_file(USER_ID, KEY, b"photo")
    storage.write_file(OTHER_USER_ID, uuid4(), b"other photo")

    assert storage.list_file_sizes(USER_ID) == {KEY: 5}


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
    keys = sorted(uuid4() for _ in range(LISTING_PAGE_SIZE + 1))
    for key in keys:
        storage.write_file(USER_ID, key, b"photo")

    storage.delete_user_files(USER_ID)

    assert storage.read_file(USER_ID, keys[0]) is None
    assert storage.read_file(USER_ID, keys[-1]) is None


def test_deletion_marker_outlives_the_users_files(storage):
    storage.write_deletion_marker(USER_ID)

    storage.delete_user_files(USER_ID)

    assert storage.list_deletion_markers() == [USER_ID]
    assert storage.has_deletion_marker(USER_ID)
    assert not storage.has_deletion_marker(OTHER_USER_ID)


def test_wrong_credentials_are_not_reported_as_missing_file(s3_settings):
    storage = create_media_storage(s3_settings.model_copy(update={"s3_access_key_id": "wrong"}))

    with pytest.raises(ApiError, match="storage operation failed"):
        asyncio.run(call_storage(storage.read_file, USER_ID, KEY))


def test_https_upload_has_a_plain_body(monkeypatch):
    requests = []

    def intercept_request(request, **_kwargs):
        requests.append(request)
        raise InterruptedError

    monkeypatch.setattr(boto3, "DEFAULT_SESSION", boto3.Session())
    boto3.DEFAULT_SESSION.events.register("before-send.s3", intercept_request)
    storage = create_media_storage(build_s3_settings(f"https://{HOST}:{find_free_port()}"))

    with pytest.raises(InterruptedError):
        storage.write_file(USER_ID, KEY, b"photo")

    assert requests[0].body.read() == b"photo"
