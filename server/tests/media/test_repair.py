"""A file that the storage lost or truncated is listed as missing, and an upload replaces it."""

from datetime import timedelta

import pytest

from tests.support.factories import build_photo, build_reading, encode_image

PHOTO = build_photo()
KEY = PHOTO["id"]
JPEG = encode_image()


@pytest.fixture(autouse=True, params=["deleted", "truncated"])
def damaged_path(request, device, media_directory):
    device.push_records(build_reading(photos=[PHOTO]))
    device.upload_photo(KEY, JPEG)
    path = media_directory / device.user_id / f"{KEY}.jpg"
    if request.param == "deleted":
        path.unlink()
    else:
        path.write_bytes(JPEG[:100])
    return path


def test_second_upload_repairs_the_file(device, settings):
    settings.media_quota_bytes = len(JPEG)

    device.upload_photo(KEY, JPEG)

    assert device.download_photo(KEY).content == JPEG


def test_download_lists_the_file_as_missing(device):
    assert device.download_photo(KEY).status_code == 404
    assert device.pull_page()["missingMediaKeys"] == [KEY]


def test_every_purge_lists_the_file_as_missing(device, run_purge):
    for expected_count in (1, 0):
        assert run_purge(after=timedelta()).lost_file_count == expected_count
        assert device.pull_page()["missingMediaKeys"] == [KEY]


def test_purge_finds_a_file_that_the_operator_restored(device, run_purge, damaged_path):
    device.download_photo(KEY)
    damaged_path.write_bytes(JPEG)

    run_purge(after=timedelta())

    assert device.pull_page()["missingMediaKeys"] == []
