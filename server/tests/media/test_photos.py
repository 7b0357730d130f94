import pytest

from tests.support.factories import (
    build_deck,
    build_photo,
    build_reading,
    create_id,
    delete_record,
    edit_record,
    encode_image,
)
from tests.support.requests import get_error, run_in_parallel

PHOTO = build_photo()
KEY = PHOTO["id"]
JPEG = encode_image()


def test_second_device_downloads_uploaded_photo(device, sign_in):
    device.upload_photo(KEY, JPEG)

    response = sign_in().download_photo(KEY)

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG)


def test_second_upload_succeeds_and_keeps_first_file(device):
    device.upload_photo(KEY, JPEG)

    assert device.upload_photo(KEY, encode_image("gold")).status_code == 204
    assert device.download_photo(KEY).content == JPEG


def test_parallel_uploads_of_one_key_all_succeed(device):
    responses = run_in_parallel(lambda: device.upload_photo(KEY, JPEG), thread_count=6)

    assert [response.status_code for response in responses] == [204] * 6


def test_download_of_unknown_key_returns_404(device):
    assert get_error(device.download_photo(KEY)) == (404, "not_found")


@pytest.mark.parametrize("key", ["photo.jpg", "%2E%2E", "%00"])
def test_key_must_be_a_uuid(device, key):
    assert get_error(device.upload_photo(key, JPEG)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(encode_image(image_format="PNG"), id="PNG"),
        pytest.param(b"\xff\xd8\xff<html>", id="signature only"),
        pytest.param(encode_image(size=(1600, 1200))[:5000], id="truncated"),
        pytest.param(encode_image(size=(4097, 1)), id="too wide"),
    ],
)
def test_invalid_image_is_not_stored(device, content):
    assert get_error(device.upload_photo(KEY, content)) == (422, "media_invalid")
    assert device.download_photo(KEY).status_code == 404


def test_upload_above_quota_is_not_stored(device, settings):
    settings.media_quota_bytes = len(JPEG)
    device.upload_photo(create_id(), JPEG).raise_for_status()

    assert get_error(device.upload_photo(KEY, JPEG)) == (403, "media_quota_exceeded")
    assert device.download_photo(KEY).status_code == 404


def test_repeated_upload_succeeds_at_full_quota(device, settings):
    settings.media_quota_bytes = len(JPEG)
    device.upload_photo(KEY, JPEG)

    assert device.upload_photo(KEY, JPEG).status_code == 204


def test_missing_media_directory_returns_503_and_key_stays_missing(device, media_directory):
    device.push_records(build_reading(photos=[PHOTO]))
    media_directory.rmdir()

    assert get_error(device.upload_photo(KEY, JPEG)) == (503, "storage_unavailable")
    assert device.pull_page()["missingMediaKeys"] == [KEY]


@pytest.mark.parametrize("build_record", [build_reading, build_deck])
def test_empty_pull_lists_referenced_key_without_file(device, build_record):
    device.push_records(build_record(photos=[PHOTO]))

    assert device.pull_page(since=1)["missingMediaKeys"] == [KEY]


def test_key_is_not_missing_after_upload(device):
    device.push_records(build_reading(photos=[PHOTO]))
    device.upload_photo(KEY, JPEG)

    assert device.pull_page()["missingMediaKeys"] == []


def test_key_is_not_missing_when_upload_precedes_push(device):
    device.upload_photo(KEY, JPEG)
    device.push_records(build_reading(photos=[PHOTO]))

    assert device.pull_page()["missingMediaKeys"] == []


@pytest.mark.parametrize(
    "remove_reference",
    [delete_record, lambda record: edit_record(record, photos=[])],
    ids=["record deleted", "photo removed"],
)
def test_unreferenced_key_is_not_missing(device, remove_reference):
    reading = build_reading(photos=[PHOTO])
    device.push_records(reading)

    device.push_records(remove_reference(reading))

    assert device.pull_page()["missingMediaKeys"] == []
