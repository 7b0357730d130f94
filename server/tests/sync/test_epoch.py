import pytest
from click.testing import CliRunner

from app.cli import cli
from tests.support.factories import build_reading
from tests.support.requests import get_error, run_in_parallel


@pytest.fixture
def old_epoch(device, media_directory):
    epoch = device.pull_page()["epoch"]
    environment = {"MEDIA_DIRECTORY": str(media_directory)}
    CliRunner().invoke(cli, ["change-epoch"], env=environment, catch_exceptions=False)
    return epoch


def test_pull_accepts_epoch_from_push(device):
    epoch = device.send_push({"epoch": None, "records": []}).json()["epoch"]

    assert device.send_pull(epoch=epoch).status_code == 200


def test_pull_rejects_old_epoch(device, old_epoch):
    assert get_error(device.send_pull(epoch=old_epoch)) == (409, "epoch_mismatch")


def test_push_with_old_epoch_stores_nothing(device, old_epoch):
    response = device.send_push({"epoch": old_epoch, "records": [build_reading()]})

    assert get_error(response) == (409, "epoch_mismatch")
    assert device.pull_records() == []


@pytest.mark.parametrize(
    "statement",
    ["TRUNCATE database_fingerprint", "UPDATE database_fingerprint SET value = value"],
    ids=["WAL recovery empties the table", "a data-only restore rewrites the row"],
)
def test_parallel_requests_after_restore_get_one_new_epoch(device, execute_sql, statement):
    old_epoch = device.pull_page()["epoch"]
    execute_sql(statement)

    [new_epoch] = set(run_in_parallel(lambda: device.pull_page()["epoch"], thread_count=6))

    assert new_epoch != old_epoch


@pytest.mark.parametrize(("cursor", "expected_status"), [(1, 200), (2, 409)])
def test_pull_rejects_cursor_above_latest_revision(device, cursor, expected_status):
    device.push_records(build_reading())

    assert device.send_pull(since=cursor).status_code == expected_status


def test_push_with_cursor_above_latest_revision_stores_nothing(device):
    response = device.send_push({"cursor": 1, "records": [build_reading()]})

    assert get_error(response) == (409, "epoch_mismatch")
    assert device.pull_records() == []


def test_cursor_above_latest_revision_changes_only_its_accounts_epoch(device, other_user_device):
    epoch = device.pull_page()["epoch"]

    device.send_pull(since=1, epoch=epoch)

    assert device.send_pull(epoch=epoch).status_code == 409
    assert other_user_device.send_pull(epoch=epoch).status_code == 200
