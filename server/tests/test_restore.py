"""The server detects a restored database without a command, even while its workers run."""

import pytest

from tests.support.database import run_postgres_tool, use_separate_database
from tests.support.factories import build_reading, create_id, encode_image
from tests.support.requests import EMAIL, OTHER_EMAIL, get_error, refresh_tokens, send_id_token

KEY = create_id()


@pytest.fixture(scope="module")
def settings():
    with use_separate_database() as settings:
        yield settings


@pytest.fixture
def client(create_client, settings):
    with create_client() as client:
        yield client
    run_postgres_tool(settings, "psql", "--command=DELETE FROM users; DELETE FROM sign_in_codes")


@pytest.fixture
def restore_dump(settings, device):
    """Dump an account with one reading and one photo."""
    device.push_records(build_reading(notes="before the dump"))
    device.upload_photo(KEY, encode_image())
    dump = run_postgres_tool(settings, "pg_dump", "--format=custom")
    return lambda: run_postgres_tool(
        settings, "pg_restore", "--clean", "--single-transaction", stdin=dump
    )


def test_each_restore_changes_the_epoch(device, restore_dump):
    for _ in range(2):
        epoch = device.pull_page()["epoch"]

        restore_dump()

        assert get_error(device.send_pull(epoch=epoch)) == (409, "epoch_mismatch")


def test_restored_account_syncs_with_the_new_epoch(device, restore_dump):
    restore_dump()

    device.push_records(build_reading(notes="resent"), epoch=device.pull_page()["epoch"])

    assert device.pull_live_notes() == {"before the dump", "resent"}


def test_account_created_after_dump_is_not_reported_as_deleted(client, sign_in, restore_dump):
    device = sign_in(OTHER_EMAIL)

    restore_dump()

    response = refresh_tokens(client, device.refresh_token, accessToken=device.access_token)
    assert get_error(response) == (401, "unauthorized")
    assert get_error(device.delete_account()) == (401, "unauthorized")


class TestAccountDeletedAfterDump:
    @pytest.fixture(autouse=True)
    def delete_account_and_restore(self, device, restore_dump):
        device.delete_account()
        restore_dump()

    def test_pull_is_rejected(self, device):
        assert get_error(device.send_pull()) == (401, "unauthorized")

    def test_refresh_reports_the_deletion(self, client, device):
        response = refresh_tokens(client, device.refresh_token, accessToken=device.access_token)

        assert get_error(response) == (401, "account_deleted")

    def test_code_signs_in_to_an_empty_account(self, sign_in):
        assert sign_in().pull_records() == []

    def test_id_token_signs_in_to_a_new_account(self, client, device):
        assert send_id_token(client, "apple", f"test:{EMAIL}").json()["userId"] != device.user_id

    def test_status_reports_the_deletion(self, client, device):
        response = client.get("/account/status", params={"userId": device.user_id})

        assert response.json() == {"exists": False, "isDeleted": True}
