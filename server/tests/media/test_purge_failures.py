import os
from datetime import timedelta

import pytest
from click.testing import CliRunner

from app.cli import cli
from app.errors import ApiError
from tests.support.factories import create_id, encode_image

UNDELETABLE_KEY = create_id()
AFTER_RETENTION = timedelta(days=31)


def list_stored_keys(media_directory):
    return [path.stem for path in media_directory.rglob("*.jpg")]


@pytest.fixture(autouse=True)
def upload_unreferenced_photos(device, other_user_device):
    device.upload_photo(UNDELETABLE_KEY, encode_image())
    for uploader in (device, other_user_device):
        uploader.upload_photo(create_id(), encode_image())


@pytest.fixture
def protect_one_file(monkeypatch):
    unlink = os.unlink

    def unlink_unless_protected(path, **options):
        if UNDELETABLE_KEY in str(path):
            raise PermissionError
        unlink(path, **options)

    monkeypatch.setattr(os, "unlink", unlink_unless_protected)


@pytest.fixture
def delete_accounts(device, other_user_device):
    device.delete_account()
    other_user_device.delete_account()


@pytest.mark.usefixtures("protect_one_file")
def test_undeletable_file_blocks_no_other_file(run_purge, media_directory):
    run_purge(after=AFTER_RETENTION)

    assert list_stored_keys(media_directory) == [UNDELETABLE_KEY]


@pytest.mark.usefixtures("protect_one_file", "delete_accounts")
def test_command_deletes_all_other_files_and_then_fails(media_directory):
    result = CliRunner().invoke(cli, ["purge"], env={"MEDIA_DIRECTORY": str(media_directory)})

    assert result.exit_code == 1
    assert list_stored_keys(media_directory) == [UNDELETABLE_KEY]


@pytest.mark.usefixtures("delete_accounts")
def test_purge_without_media_directory_is_repeated(run_purge, media_directory, tmp_path):
    unmounted_directory = media_directory.rename(tmp_path / "unmounted")
    with pytest.raises(ApiError):
        run_purge(after=AFTER_RETENTION)
    unmounted_directory.rename(media_directory)

    assert run_purge(after=AFTER_RETENTION).account_count == 2


@pytest.mark.usefixtures("delete_accounts")
def test_restored_files_of_purged_account_are_deleted(
    device, run_purge, media_storage, media_directory
):
    run_purge(after=timedelta())
    media_storage.write_file(device.user_id, create_id(), encode_image())

    run_purge(after=timedelta())

    assert list_stored_keys(media_directory) == []


def test_file_without_a_row_is_deleted_after_30_days(execute_sql, run_purge, media_directory):
    execute_sql("DELETE FROM media_files")

    run_purge(after=timedelta())
    run_purge(after=AFTER_RETENTION)

    assert list_stored_keys(media_directory) == []
