from collections import Counter
from datetime import timedelta

import pytest

from tests.support.requests import OTHER_EMAIL, get_error, request_code, run_in_parallel


def request_codes(client, request_count):
    for _ in range(request_count):
        request_code(client).raise_for_status()


def test_sixth_code_in_an_hour_is_rejected(client):
    request_codes(client, 5)

    assert get_error(request_code(client)) == (429, "rate_limited")


def test_retry_after_has_seconds_until_next_code(client, clock):
    request_codes(client, 1)
    clock.advance_time(timedelta(minutes=50))
    request_codes(client, 4)

    assert request_code(client).headers["Retry-After"] == "600"


def test_sixteenth_code_in_a_day_is_rejected(client, clock):
    for _ in range(3):
        request_codes(client, 5)
        clock.advance_time(timedelta(hours=1))

    assert get_error(request_code(client)) == (429, "rate_limited")


def test_email_limit_does_not_affect_other_email(client):
    request_codes(client, 5)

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

    assert Counter(status_codes) == {204: 5, 429: 15}


def test_failed_sends_count_against_no_limit(client, mailer):
    mailer.is_failing = True
    for _ in range(5):
        request_code(client)
    mailer.is_failing = False

    assert request_code(client).status_code == 204
