from unittest.mock import Mock

import pytest
from sqlalchemy import text

from app.account.service import find_or_create_user
from app.database import create_session
from tests.support.factories import build_photo, build_reading, create_id, edit_record, encode_image
from tests.support.requests import EMAIL, get_error, log_out, refresh_tokens, send_id_token

ROUTE_PARAMETERS = ("method", "path", "body")
DATA_ROUTES = [
    pytest.param("POST", "/sync/push", {"json": {"records": [build_reading()]}}, id="push"),
    pytest.param("GET", "/sync/pull", {}, id="pull"),
    pytest.param("PUT", f"/media/{create_id()}", {"content": encode_image()}, id="upload"),
    pytest.param("GET", f"/media/{create_id()}", {}, id="download"),
]
DELETION_ROUTE = pytest.param("DELETE", "/account", {}, id="delete account")


@pytest.mark.parametrize(ROUTE_PARAMETERS, [*DATA_ROUTES, DELETION_ROUTE])
def test_route_requires_access_token(client, method, path, body):
    assert get_error(client.request(method, path, **body)) == (401, "unauthorized")


@pytest.mark.parametrize(ROUTE_PARAMETERS, DATA_ROUTES)
def test_deletion_revokes_access_token(client, device, method, path, body):
    device.delete_account()

    response = client.request(method, path, headers=device.headers, **body)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(ROUTE_PARAMETERS, [*DATA_ROUTES, DELETION_ROUTE])
def test_logout_revokes_only_its_own_access_token(client, sign_in, method, path, body):
    phone, tablet = sign_in(), sign_in()
    log_out(client, phone.refresh_token)

    response = client.request(method, path, headers=phone.headers, **body)

    assert get_error(response) == (401, "unauthorized")
    assert tablet.send_pull().status_code == 200


def test_repeated_deletion_succeeds_and_keeps_new_account(device, sign_in):
    device.delete_account()
    new_device = sign_in()

    assert device.delete_account().status_code == 204
    assert new_device.send_pull().status_code == 200


def test_repeated_deletion_writes_the_marker_that_failed(device, media_storage, monkeypatch):
    monkeypatch.setattr(media_storage, "write_deletion_marker", Mock(side_effect=TimeoutError))
    assert get_error(device.delete_account()) == (503, "storage_unavailable")
    monkeypatch.undo()

    assert device.delete_account().status_code == 204
    assert media_storage.has_deletion_marker(device.user_id)


def test_deletion_revokes_other_devices_refresh_token(client, sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.delete_account()

    assert get_error(refresh_tokens(client, tablet.refresh_token)) == (401, "unauthorized")


def test_sign_in_after_deletion_finds_new_empty_account(device, sign_in):
    device.push_records(build_reading())
    device.delete_account()

    new_device = sign_in()

    assert new_device.user_id != device.user_id
    assert new_device.pull_records() == []


@pytest.mark.parametrize(
    "table",
    ["users", "oauth_identities", "refresh_tokens", "records", "mutation_log", "media_files"],
)
def test_deletion_removes_rows_immediately(client, device, execute_sql, table):
    send_id_token(client, "apple", f"test:{EMAIL}").raise_for_status()
    device.push_records(edit_record(build_reading(photos=[build_photo()])))

    device.delete_account()

    assert execute_sql(f"SELECT count(*) FROM {table}").scalar_one() == 0


def test_sign_in_does_not_wait_for_key_share_lock_of_upload(client, device, clock):
    engine = client.app.state.context.engine

    async def find_locked_user():
        async with engine.begin() as upload_connection, create_session(engine) as session:
            await upload_connection.execute(text("SELECT 1 FROM users FOR KEY SHARE"))
            await session.execute(text("SET LOCAL lock_timeout = '1s'"))
            return await find_or_create_user(session, EMAIL, clock())

    assert str(client.portal.call(find_locked_user)) == device.user_id


def test_status_reports_existing_account(client, device):
    response = client.get("/account/status", params={"userId": device.user_id})

    assert response.json() == {"exists": True, "isDeleted": False}


def test_status_reports_deleted_account(client, device):
    device.delete_account()

    response = client.get("/account/status", params={"userId": device.user_id})

    assert response.json() == {"exists": False, "isDeleted": True}
