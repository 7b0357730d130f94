import json
from datetime import timedelta

import pytest
from click.testing import CliRunner

from app.cli import cli
from app.purge import PurgeCounts
from tests.support.factories import (
    CREATION_TIME,
    EARLIER_TIME,
    build_photo,
    build_reading,
    delete_record,
    edit_record,
    encode_image,
)

PHOTO = build_photo()
KEY = PHOTO["id"]
READING = build_reading(photos=[PHOTO])
TOMBSTONE = delete_record(READING)
RETENTION = timedelta(days=30)
SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def store_reading(device):
    device.push_records(READING)
    device.upload_photo(KEY, encode_image())


def test_live_record_and_its_file_are_kept(device, run_purge):
    run_purge(after=timedelta(days=300))

    assert device.pull_records() == [READING]
    assert device.download_photo(KEY).status_code == 200


def test_deleted_content_and_file_are_kept_for_30_days(device, run_purge):
    device.push_records(TOMBSTONE)

    run_purge(after=RETENTION - SECOND)

    assert device.pull_records()[0]["content"] == READING["content"]
    assert device.download_photo(KEY).status_code == 200


def test_tombstone_loses_only_its_content_after_30_days(device, run_purge):
    device.push_records(TOMBSTONE)

    run_purge(after=RETENTION)

    assert device.pull_records() == [TOMBSTONE | {"content": None, "ancestorMutationIds": []}]


def test_future_deletion_time_does_not_extend_retention(device, run_purge):
    device.push_records(delete_record(READING, "2099-01-01T00:00:00.000Z"))

    assert run_purge(after=RETENTION).tombstone_count == 1


def test_purge_continues_past_one_batch(device, run_purge):
    for _ in range(3):
        device.push_records(*(delete_record(build_reading()) for _ in range(400)))

    assert run_purge(after=RETENTION).tombstone_count == 1200


def test_replay_after_purge_does_not_restore_record(device, run_purge):
    device.push_records(TOMBSTONE)
    run_purge(after=RETENTION)

    device.push_records(READING)

    assert device.pull_live_notes() == set()


def test_offline_edit_after_purge_is_stored_and_its_file_reported_missing(device, run_purge):
    device.push_records(TOMBSTONE)
    run_purge(after=timedelta(days=45))

    device.push_records(edit_record(READING, CREATION_TIME, notes="offline"))

    assert device.pull_live_notes() == {"offline"}
    assert device.pull_page()["missingMediaKeys"] == [KEY]


def test_unreferenced_file_is_deleted_after_30_days(device, run_purge):
    device.push_records(edit_record(READING, photos=[]))

    run_purge(after=RETENTION)

    assert device.download_photo(KEY).status_code == 404


def test_file_retention_starts_when_last_reference_is_removed(sign_in, clock, run_purge):
    clock.advance_time(timedelta(days=100))
    sign_in().push_records(edit_record(READING, photos=[]))

    assert run_purge(after=RETENTION - SECOND).file_count == 0


def test_file_shared_with_conflict_copy_is_kept(device, run_purge):
    device.push_records(TOMBSTONE, edit_record(READING, EARLIER_TIME, notes="copy"))

    run_purge(after=timedelta(days=31))

    assert device.download_photo(KEY).status_code == 200


def test_restored_record_keeps_content_and_file(device, run_purge):
    device.push_records(TOMBSTONE)
    device.push_records(edit_record(TOMBSTONE) | {"deletedAt": None})

    run_purge(after=RETENTION)

    assert device.pull_live_notes() == {"original"}
    assert device.download_photo(KEY).status_code == 200


def test_only_the_marker_remains_of_a_deleted_account(device, run_purge, media_directory):
    device.delete_account()

    run_purge(after=SECOND)

    assert [path.name for path in media_directory.rglob("*")] == [
        "deleted-accounts",
        device.user_id,
    ]


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 0), (24, 1)])
def test_code_is_deleted_once_no_rate_limit_counts_it(run_purge, age_hours, expected_count):
    assert run_purge(after=timedelta(hours=age_hours)).code_count == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 0), (365, 1)])
def test_refresh_token_is_deleted_once_expired(run_purge, age_days, expected_count):
    assert run_purge(after=timedelta(days=age_days)).refresh_token_count == expected_count


def test_second_purge_deletes_nothing(device, other_user_device, run_purge):
    device.push_records(TOMBSTONE)
    other_user_device.delete_account()

    assert run_purge(after=timedelta(days=365)) == PurgeCounts(
        tombstone_count=1, code_count=2, refresh_token_count=1, account_count=1, file_count=1
    )
    assert run_purge(after=timedelta(days=365)) == PurgeCounts()


@pytest.fixture
def interrupt_purge(device, run_purge, media_storage, monkeypatch):
    """Run a purge that fails between deleting the file and committing."""
    delete_file = media_storage.delete_file

    def delete_file_and_fail(user_id, key):
        delete_file(user_id, key)
        raise TimeoutError

    device.push_records(TOMBSTONE)
    monkeypatch.setattr(media_storage, "delete_file", delete_file_and_fail)
    assert run_purge(after=RETENTION).failure_count == 1
    monkeypatch.undo()


@pytest.mark.usefixtures("interrupt_purge")
def test_next_purge_completes_interrupted_one(run_purge):
    assert run_purge(after=RETENTION).file_count == 1


@pytest.mark.usefixtures("interrupt_purge")
def test_file_deleted_by_interrupted_purge_is_reported_missing(device):
    device.push_records(build_reading(photos=[PHOTO]))

    assert device.pull_page()["missingMediaKeys"] == [KEY]


def test_purge_command_prints_counts(device, media_directory):
    device.delete_account()

    result = CliRunner().invoke(cli, ["purge"], env={"MEDIA_DIRECTORY": str(media_directory)})

    assert json.loads(result.output)["account_count"] == 1
