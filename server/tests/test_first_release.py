"""Every version must serve the first release's database, photos and tokens as that release did."""

import json
import shutil
from datetime import timedelta
from pathlib import Path
from unittest.mock import ANY

import pytest

from app.purge import PurgeCounts
from dev.database import prepare_database
from tests.support.database import run_postgres_tool, use_separate_database
from tests.support.device import Device
from tests.support.factories import build_reading, edit_record
from tests.support.requests import get_error, log_out, refresh_tokens, send_id_token

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "first_release"
ACCOUNTS = json.loads((FIXTURE_DIRECTORY / "responses.json").read_bytes())
EMAIL_ACCOUNT, APPLE_ACCOUNT = ACCOUNTS["email"], ACCOUNTS["apple"]


@pytest.fixture(scope="module")
def database_settings():
    with use_separate_database() as settings:
        yield settings


@pytest.fixture
def settings(database_settings):
    script = b"DROP SCHEMA public CASCADE; CREATE SCHEMA public;"
    script += (FIXTURE_DIRECTORY / "database.sql").read_bytes()
    psql_options = ("--set=ON_ERROR_STOP=1", "--single-transaction", "--file=-")
    run_postgres_tool(database_settings, "psql", *psql_options, stdin=script)
    prepare_database(database_settings)
    return database_settings.model_copy()


@pytest.fixture
def client(create_client, media_directory):
    shutil.copytree(FIXTURE_DIRECTORY / "media", media_directory, dirs_exist_ok=True)
    with create_client() as client:
        yield client


@pytest.fixture
def device(client):
    return Device(client, APPLE_ACCOUNT["sessions"][0])


@pytest.mark.parametrize("account", [EMAIL_ACCOUNT, APPLE_ACCOUNT])
def test_every_token_pulls_the_same_page(client, account):
    for tokens in account["sessions"]:
        refreshed_tokens = refresh_tokens(client, tokens["refreshToken"]).json()
        for device in (Device(client, tokens), Device(client, refreshed_tokens)):
            assert device.pull_page() == account["page"] | {"epoch": ANY}


@pytest.mark.parametrize(("account", "expected_count"), [(EMAIL_ACCOUNT, 2), (APPLE_ACCOUNT, 1)])
def test_photos_download_unchanged(client, account, expected_count):
    device = Device(client, account["sessions"][0])
    paths = (FIXTURE_DIRECTORY / "media" / device.user_id).iterdir()

    matches = [device.download_photo(path.stem).content == path.read_bytes() for path in paths]

    assert matches == [True] * expected_count


def test_journal_that_is_resent_after_the_epoch_change_adds_nothing(client):
    device, page = Device(client, EMAIL_ACCOUNT["sessions"][0]), EMAIL_ACCOUNT["page"]
    assert get_error(device.send_pull(epoch=page["epoch"])) == (409, "epoch_mismatch")

    device.push_records(*page["records"])

    assert device.pull_page()["cursor"] == page["cursor"]


def test_edit_replaces_stored_record(device):
    device.push_records(edit_record(APPLE_ACCOUNT["page"]["records"][-1], notes="edited"))

    assert [record["content"].get("notes") for record in device.pull_records()] == [None, "edited"]


def test_sign_in_finds_the_same_accounts(client, device, sign_in):
    assert sign_in().user_id == EMAIL_ACCOUNT["sessions"][0]["userId"]
    assert send_id_token(client, "apple", "test:apple-subject").json()["userId"] == device.user_id


def test_logout_revokes_the_access_token(client, device):
    log_out(client, device.refresh_token)

    assert device.send_pull().status_code == 401


def test_deletion_that_awaited_the_purge_is_reported(client):
    response = client.post("/auth/refresh", json=ACCOUNTS["deleted"]["sessions"][0])

    assert get_error(response) == (401, "account_deleted")


def test_existing_records_count_against_the_quota(device, settings):
    settings.record_quota_bytes = 1000

    assert device.push_records(build_reading())[0]["errorCode"] == "record_quota_exceeded"


def test_purge_removes_only_the_deleted_account(run_purge):
    assert run_purge(after=timedelta()) == PurgeCounts(account_count=1)
