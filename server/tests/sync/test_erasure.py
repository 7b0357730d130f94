from datetime import timedelta

import pytest

from app.media.directory_storage import DirectoryStorage
from tests.support.factories import build_photo, build_reading, delete_record, encode_image

PHOTO = build_photo()
KEY = PHOTO["id"]
READING = build_reading(photos=[PHOTO])
TOMBSTONE = delete_record(READING)
ERASED_TOMBSTONE = delete_record(TOMBSTONE) | {"content": None}


@pytest.fixture(autouse=True)
def store_reading(device):
    device.push_records(READING)
    device.upload_photo(KEY, encode_image())


@pytest.mark.parametrize("earlier_records", [[], [TOMBSTONE]])
def test_tombstone_without_content_erases_text_and_photo(device, earlier_records):
    device.push_records(*earlier_records)

    device.push_records(ERASED_TOMBSTONE)

    assert device.pull_records()[0]["content"] is None
    assert device.download_photo(KEY).status_code == 404


@pytest.mark.parametrize("is_deleted", [False, True])
def test_photo_of_another_record_is_kept(device, is_deleted):
    other = build_reading(photos=[PHOTO])
    device.push_records(delete_record(other) if is_deleted else other)

    device.push_records(ERASED_TOMBSTONE)

    assert device.download_photo(KEY).status_code == 200


def test_next_purge_deletes_photo_after_storage_failure(device, run_purge, monkeypatch):
    def fail_deletion(*_):
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(DirectoryStorage, "delete_file", fail_deletion)
        device.push_records(ERASED_TOMBSTONE)

    assert run_purge(after=timedelta(0)).file_count == 1
