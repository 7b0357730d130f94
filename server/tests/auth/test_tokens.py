from datetime import timedelta

import jwt
import pytest

from tests.support.device import Device
from tests.support.requests import get_error, log_out, refresh_tokens, run_in_parallel


def rotate_token(client, refresh_token):
    return refresh_tokens(client, refresh_token).raise_for_status().json()["refreshToken"]


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(minutes=14, seconds=59), 200), (timedelta(minutes=15), 401)],
)
def test_access_token_expires_after_fifteen_minutes(device, clock, age, expected_status):
    clock.advance_time(age)

    assert device.send_pull().status_code == expected_status


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_access_token_requires_valid_signature(device, clock, key, algorithm):
    claims = {"sub": device.user_id, "exp": clock() + timedelta(minutes=5)}
    device.headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(device):
    device.headers = {"Authorization": f"Bearer {device.refresh_token}"}

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_refresh_replaces_expired_access_token(client, device, clock):
    clock.advance_time(timedelta(days=364))

    tokens = refresh_tokens(client, device.refresh_token).json()

    assert tokens["userId"] == device.user_id
    assert Device(client, tokens).send_pull().status_code == 200


def test_refresh_token_expires_after_a_year(client, device, clock):
    clock.advance_time(timedelta(days=365))

    assert get_error(refresh_tokens(client, device.refresh_token)) == (401, "unauthorized")


def test_refresh_rejects_unknown_token(client):
    assert get_error(refresh_tokens(client, "unknown")) == (401, "unauthorized")


def test_refresh_reports_deleted_account_for_expired_access_token(client, device, clock):
    device.delete_account()
    clock.advance_time(timedelta(days=40))

    response = refresh_tokens(client, device.refresh_token, accessToken=device.access_token)

    assert get_error(response) == (401, "account_deleted")


def test_refresh_does_not_report_revoked_session_as_deleted_account(client, device):
    log_out(client, device.refresh_token)

    response = refresh_tokens(client, device.refresh_token, accessToken=device.access_token)

    assert get_error(response) == (401, "unauthorized")


def test_refresh_reports_no_deletion_for_invalid_access_token(client, device):
    device.delete_account()

    response = refresh_tokens(client, device.refresh_token, accessToken="invalid")

    assert get_error(response) == (401, "unauthorized")


def test_refresh_token_stays_valid_after_lost_response(client, device):
    rotate_token(client, device.refresh_token)

    assert refresh_tokens(client, device.refresh_token).status_code == 200


def test_successor_stays_valid_after_late_duplicate_request(client, device):
    successor = rotate_token(client, device.refresh_token)
    rotate_token(client, device.refresh_token)

    assert refresh_tokens(client, successor).status_code == 200


def test_using_successor_revokes_previous_token(client, device):
    rotate_token(client, rotate_token(client, device.refresh_token))

    assert get_error(refresh_tokens(client, device.refresh_token)) == (401, "unauthorized")


def test_using_successor_revokes_other_successors(client, device):
    lost_successor = rotate_token(client, device.refresh_token)
    rotate_token(client, rotate_token(client, device.refresh_token))

    assert get_error(refresh_tokens(client, lost_successor)) == (401, "unauthorized")


@pytest.mark.parametrize("rotation_count", [2, 5])
def test_reuse_of_replaced_token_ends_the_session(client, device, rotation_count):
    copy = device
    for _ in range(rotation_count):
        copy = Device(client, refresh_tokens(client, copy.refresh_token).json())

    refresh_tokens(client, device.refresh_token)

    assert copy.send_pull().status_code == 401
    assert refresh_tokens(client, copy.refresh_token).status_code == 401


def test_logout_with_replaced_token_ends_the_session(client, device):
    copied_token = rotate_token(client, rotate_token(client, device.refresh_token))

    log_out(client, device.refresh_token)

    assert refresh_tokens(client, copied_token).status_code == 401


def test_many_lost_responses_keep_the_session_and_few_rows(client, device, execute_sql):
    successors = [rotate_token(client, device.refresh_token) for _ in range(25)]

    assert execute_sql("SELECT count(*) FROM refresh_tokens").scalar_one() == 21
    assert refresh_tokens(client, successors[-1]).status_code == 200


def test_parallel_refreshes_all_succeed(client, device):
    status_codes = run_in_parallel(
        lambda: refresh_tokens(client, device.refresh_token).status_code, thread_count=6
    )

    assert status_codes == [200] * 6


def test_refresh_token_is_stored_hashed(device, execute_sql):
    assert device.refresh_token not in execute_sql("SELECT * FROM refresh_tokens").one()


def test_logout_revokes_token_and_its_successor(client, device):
    successor = rotate_token(client, device.refresh_token)

    log_out(client, device.refresh_token)

    assert refresh_tokens(client, device.refresh_token).status_code == 401
    assert refresh_tokens(client, successor).status_code == 401


def test_refresh_and_logout_do_not_affect_other_device(client, sign_in):
    phone, tablet = sign_in(), sign_in()

    log_out(client, rotate_token(client, phone.refresh_token))

    assert refresh_tokens(client, tablet.refresh_token).status_code == 200


def test_logout_accepts_unknown_token(client):
    assert log_out(client, "unknown").status_code == 204
