"""One user can neither read nor change another's data, even with the same ids."""

from datetime import timedelta

import pytest

from tests.support.factories import (
    build_photo,
    build_reading,
    delete_record,
    edit_record,
    encode_image,
)

PHOTO = build_photo()
KEY = PHOTO["id"]
READING = build_reading(notes="private", photos=[PHOTO])
JPEG = encode_image()


@pytest.fixture(autouse=True)
def store_private_data(device):
    device.push_records(READING)
    device.upload_photo(KEY, JPEG)


def test_pull_omits_other_users_records(other_user_device):
    other_user_device.push_records(build_reading(notes="own"))

    assert other_user_device.pull_live_notes() == {"own"}


def test_push_with_same_ids_does_not_return_other_users_record(other_user_device):
    own_reading = READING | {"content": build_reading(notes="own")["content"]}

    [result] = other_user_device.push_records(own_reading)

    assert result["record"] == own_reading


def test_push_with_same_id_does_not_change_other_users_record(device, other_user_device):
    other_user_device.push_records(delete_record(READING))

    assert device.pull_records() == [READING]


def test_mutation_log_is_per_user(device, other_user_device):
    edited = edit_record(READING, notes="edited")
    other_user_device.push_records(edit_record(edited))

    device.push_records(edited)

    assert device.pull_live_notes() == {"edited"}


def test_referencing_other_users_key_grants_no_access(other_user_device):
    other_user_device.push_records(build_reading(photos=[PHOTO]))

    assert other_user_device.download_photo(KEY).status_code == 404


def test_missing_media_keys_are_per_user(device, other_user_device):
    other_user_device.push_records(build_reading(photos=[PHOTO]))

    assert other_user_device.pull_page()["missingMediaKeys"] == [KEY]
    assert device.pull_page()["missingMediaKeys"] == []


def test_upload_with_same_key_creates_separate_file(device, other_user_device):
    other_user_device.upload_photo(KEY, encode_image("gold"))

    assert device.download_photo(KEY).content == JPEG
    assert other_user_device.download_photo(KEY).content == encode_image("gold")


def test_media_quota_is_per_user(other_user_device, settings):
    settings.media_quota_bytes = len(JPEG)

    assert other_user_device.upload_photo(KEY, JPEG).status_code == 204


def test_account_deletion_keeps_other_users_data(device, other_user_device, run_purge):
    other_user_device.push_records(READING)
    other_user_device.upload_photo(KEY, JPEG)

    other_user_device.delete_account()
    run_purge(after=timedelta(days=31))

    assert device.pull_records() == [READING]
    assert device.download_photo(KEY).content == JPEG
