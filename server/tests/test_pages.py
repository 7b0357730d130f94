from datetime import timedelta

import pytest

from app.translations import TRANSLATIONS
from tests.support.requests import (
    EMAIL,
    get_error,
    refresh_tokens,
    request_code,
    send_id_token,
    verify_code,
)


def submit_form(client, step="send", email=EMAIL, code="", headers=None):
    form = {"step": step, "email": email, "code": code}
    return client.post("/delete-account", data=form, headers=headers)


def remove_texts(value):
    if isinstance(value, dict):
        return {key: remove_texts(item) for key, item in value.items()}
    return [remove_texts(item) for item in value] if isinstance(value, list) else None


@pytest.fixture
def code(client, mailer):
    submit_form(client)
    return mailer.get_code(EMAIL)


def test_code_deletes_only_its_account(client, device, other_user_device, code):
    submit_form(client, "confirm", code=f" {code[:3]} {code[3:]}")

    response = refresh_tokens(client, device.refresh_token, accessToken=device.access_token)
    assert get_error(response) == (401, "account_deleted")
    assert other_user_device.send_pull().status_code == 200


def test_repeated_confirmation_succeeds_and_keeps_a_new_account(client, sign_in, code):
    submit_form(client, "confirm", code=code)
    new_user_id = send_id_token(client, "apple", f"test:{EMAIL}").json()["userId"]

    assert "All done" in submit_form(client, "confirm", code=code).text
    assert sign_in().user_id == new_user_id


@pytest.mark.usefixtures("device")
def test_pages_are_identical_without_an_account_and_create_none(client, mailer, execute_sql):
    def collect_pages():
        responses = [submit_form(client), submit_form(client, "confirm", code="wrong")]
        responses.append(submit_form(client, "confirm", code=mailer.get_code(EMAIL)))
        return [(response.status_code, response.text) for response in responses]

    pages_with_account = collect_pages()

    assert collect_pages() == pages_with_account
    assert execute_sql("SELECT count(*) FROM users").scalar_one() == 0


def test_sign_in_code_deletes_nothing(client, device, mailer):
    request_code(client)

    assert (
        "That code isn’t right" in submit_form(client, "confirm", code=mailer.get_code(EMAIL)).text
    )
    assert device.send_pull().status_code == 200


def test_deletion_code_does_not_sign_in(client, code):
    assert get_error(verify_code(client, code)) == (400, "code_invalid")


def test_expired_code_shows_an_error(client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    assert "That code has expired" in submit_form(client, "confirm", code=code).text


def test_form_shares_the_sign_in_rate_limit(client):
    for _ in range(4):
        request_code(client)

    assert "Too many codes" in submit_form(client).text


def test_database_outage_shows_an_error(create_client, settings):
    settings.database_url += "&default_transaction_read_only=on"

    with create_client() as client:
        assert "We couldn’t finish that" in submit_form(client).text


def test_invalid_email_is_kept_as_text(client):
    response = submit_form(client, email='"><b>')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_form_from_another_site_sends_no_mail(client, mailer):
    submit_form(client, headers={"Sec-Fetch-Site": "cross-site"})

    assert mailer.latest_mails == {}


def test_mail_names_the_deletion_in_the_browsers_language(client, mailer):
    submit_form(client, headers={"Accept-Language": "it-IT,de-CH;q=0.9,en;q=0.8"})

    assert mailer.latest_mails[EMAIL].subject == "Dein Code zum Löschen deines Duskleaf-Kontos"


def test_privacy_policy_names_the_operator(client, settings):
    settings.operator_name = "Moon & Co"

    assert 'Moon &amp; Co<br><a href="mailto:privacy@example.com">' in client.get("/privacy").text


def test_privacy_policy_is_unpublished_without_an_operator(client, settings):
    settings.operator_name = ""

    response = client.get("/privacy")

    assert response.status_code == 503
    assert "haven’t published" in response.text


def test_stylesheet_is_served(client):
    assert client.get("/static/pages.css").status_code == 200


@pytest.mark.parametrize("language", ["de", "es", "fr"])
def test_translation_has_every_text(language):
    assert remove_texts(TRANSLATIONS[language]) == remove_texts(TRANSLATIONS["en"])
