from collections import Counter
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.errors import ApiError, ErrorCode
from tests.support.requests import (
    EMAIL,
    OTHER_EMAIL,
    get_error,
    request_code,
    run_in_parallel,
    verify_code,
)


@pytest.fixture
def other_network_client(create_client):
    with create_client(client=("192.0.2.1", 1)) as client:
        yield client


def count_available_codes(client):
    """Request codes until a limit is reached."""
    return next(count for count in range(100) if request_code(client).status_code == 429)


def test_one_network_gets_four_of_five_hourly_codes(client, other_network_client):
    assert count_available_codes(client) == 4
    assert count_available_codes(other_network_client) == 1


def test_one_network_gets_twelve_of_fifteen_daily_codes(client, other_network_client, clock):
    for expected_count in (4, 4, 4, 0):
        assert count_available_codes(client) == expected_count
        clock.advance_time(timedelta(hours=1))

    assert count_available_codes(other_network_client) == 3


def test_other_network_cannot_replace_a_code(client, other_network_client, mailer):
    request_code(client)
    code = mailer.get_code(EMAIL)

    request_code(other_network_client)

    assert verify_code(client, code).status_code == 200


def test_other_network_cannot_use_all_attempts(client, other_network_client, mailer):
    request_code(client)
    code = mailer.get_code(EMAIL)

    for _ in range(5):
        verify_code(other_network_client, "000001" if code == "000000" else "000000")

    assert verify_code(client, code).status_code == 200


def test_latest_code_is_valid_on_every_network(client, other_network_client, mailer):
    request_code(client)
    request_code(other_network_client)

    assert verify_code(client, mailer.get_code(EMAIL)).status_code == 200


def test_retry_after_has_seconds_until_next_code(client, clock):
    request_code(client)
    clock.advance_time(timedelta(minutes=50))
    count_available_codes(client)

    assert request_code(client).headers["Retry-After"] == "600"


def test_email_limit_does_not_affect_other_email(client):
    count_available_codes(client)

    assert request_code(client, OTHER_EMAIL).status_code == 204


def test_sixty_first_code_from_one_ip_address_is_rejected(client):
    for index in range(60):
        request_code(client, f"reader{index}@example.com").raise_for_status()

    assert get_error(request_code(client)) == (429, "rate_limited")


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_workers_share_one_limit_per_network(
    create_client, settings, first_host, second_host, expected_status
):
    settings.hourly_codes_per_ip = 1
    with create_client(client=(first_host, 1)) as first_client:
        request_code(first_client)

    with create_client(client=(second_host, 1)) as second_client:
        assert request_code(second_client).status_code == expected_status


def test_parallel_requests_share_the_limit(client):
    status_codes = run_in_parallel(lambda: request_code(client).status_code, thread_count=20)

    assert Counter(status_codes) == {204: 4, 429: 16}


def test_failed_smtp_connections_count_against_no_limit(client, mailer):
    mailer.is_failing = True
    for _ in range(5):
        request_code(client)
    mailer.is_failing = False

    assert request_code(client).status_code == 204


def test_rejected_mail_counts_against_the_limit(client, mailer, monkeypatch):
    error = ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed")
    monkeypatch.setattr(mailer, "send_mail", AsyncMock(side_effect=error))

    assert count_available_codes(client) == 4
