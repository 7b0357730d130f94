from collections import Counter
from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.support.requests import (
    EMAIL,
    OTHER_EMAIL,
    get_error,
    request_code,
    run_in_parallel,
    verify_code,
)


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.get_code(EMAIL)


@pytest.fixture
def wrong_code(code):
    return "000001" if code == "000000" else "000000"


def test_verify_code_returns_tokens(client, code):
    assert verify_code(client, code).json().keys() == {"accessToken", "refreshToken", "userId"}


def test_same_email_signs_in_to_same_account(sign_in):
    assert sign_in(EMAIL).user_id == sign_in(EMAIL).user_id


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("  Reader@Example.COM\n", "reader@example.com"),
        ("reader+tarot@example.com", "reader+tarot@example.com"),
        ("reader@bücher.example.com", "reader@xn--bcher-kva.example.com"),
    ],
)
def test_email_is_normalized(client, mailer, email, expected_recipient):
    request_code(client, email)

    assert verify_code(client, mailer.get_code(expected_recipient), email).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "reader",
        "reader@example.com\r\nBcc: other@example.com",
        "Reader <reader@example.com>",
        "reader@example.com,other@example.com",
        "=?utf-8?q?other?=@example.com",
        "rea\0der@example.com",
        "léa@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_request_code_rejects_invalid_email(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (None, "Your Duskleaf sign-in code"),
        ("de", "Dein Anmeldecode für Duskleaf"),
        ("es", "Tu código de acceso a Duskleaf"),
        ("fr", "Ton code de connexion à Duskleaf"),
    ],
)
def test_mail_uses_requested_language(client, mailer, language, expected_subject):
    request_code(client, language=language)

    assert mailer.latest_mails[EMAIL].subject == expected_subject
    assert verify_code(client, mailer.get_code(EMAIL)).status_code == 200


def test_verify_code_rejects_wrong_code(client, wrong_code):
    assert get_error(verify_code(client, wrong_code)) == (400, "code_invalid")


def test_verify_code_rejects_code_of_other_email(client, code):
    assert get_error(verify_code(client, code, OTHER_EMAIL)) == (400, "code_invalid")


def test_code_is_valid_just_before_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=9, seconds=59))

    assert verify_code(client, code).status_code == 200


def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_is_single_use_under_parallel_requests(client, code):
    status_codes = run_in_parallel(lambda: verify_code(client, code).status_code, thread_count=8)

    assert Counter(status_codes) == {200: 1, 400: 7}


def test_repeated_code_is_reported_as_used(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_used")


def test_wrong_attempt_does_not_reactivate_used_code(client, code, wrong_code):
    verify_code(client, code)

    assert get_error(verify_code(client, wrong_code)) == (400, "code_invalid")
    assert get_error(verify_code(client, code)) == (400, "code_used")


def test_new_code_invalidates_previous_code(client, code):
    request_code(client)

    assert get_error(verify_code(client, code)) == (400, "code_invalid")


def test_using_new_code_does_not_reactivate_previous_code(client, sign_in, code):
    sign_in(EMAIL)

    assert get_error(verify_code(client, code)) == (400, "code_invalid")


def test_fifth_attempt_succeeds(client, code, wrong_code):
    for _ in range(4):
        verify_code(client, wrong_code)

    assert verify_code(client, code).status_code == 200


def test_sixth_attempt_fails_with_correct_code(client, code, wrong_code):
    for _ in range(5):
        verify_code(client, wrong_code)

    assert get_error(verify_code(client, code)) == (400, "code_attempts_exceeded")


def test_parallel_requests_share_the_attempt_limit(client, wrong_code):
    responses = run_in_parallel(lambda: verify_code(client, wrong_code), thread_count=20)

    error_codes = Counter(response.json()["errorCode"] for response in responses)
    assert error_codes == {"code_invalid": 5, "code_attempts_exceeded": 15}


def test_database_stores_neither_code_nor_email(execute_sql, code):
    stored_values = execute_sql("SELECT * FROM sign_in_codes").one()

    assert {code, EMAIL}.isdisjoint(stored_values)


def test_stored_hashes_depend_on_secret_key(client, settings, code):
    settings.secret_key = SecretStr("another-secret-key-of-at-least-32-characters")

    assert get_error(verify_code(client, code)) == (400, "code_invalid")


def test_failed_send_returns_503(client, mailer):
    mailer.is_failing = True

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_failed_send_keeps_previous_code_valid(client, mailer, code):
    mailer.is_failing = True
    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_unsent_code_is_invalid(client, mailer):
    mailer.is_failing = True
    request_code(client)

    assert get_error(verify_code(client, mailer.get_code(EMAIL))) == (400, "code_invalid")
