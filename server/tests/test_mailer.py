import asyncio

import pytest

from app.errors import ApiError
from app.mailer import Mail, SmtpConnectionError, SmtpMailer
from app.settings import Settings
from tests.support.mailpit import run_mailpit
from tests.support.services import HOST, find_free_port

MAIL = Mail("reader@example.com", "Dein Code für Duskleaf", "C’est à toi: 123456")


def send_mail(smtp_settings, mail=MAIL):
    asyncio.run(SmtpMailer(Settings(**smtp_settings)).send_mail(mail))


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
def test_mail_is_delivered_over_tls(tmp_path, tls_mode):
    with run_mailpit(tmp_path, tls_mode) as mailpit:
        send_mail(mailpit.get_smtp_settings() | {"smtp_tls_mode": tls_mode})
        message = mailpit.fetch_latest_message()

    assert message["From"] == {"Name": "Duskleaf", "Address": "sign-in@example.com"}
    assert message["To"] == [{"Name": "", "Address": "reader@example.com"}]
    assert (message["Subject"], message["Text"].strip()) == (MAIL.subject, MAIL.body)


@pytest.mark.parametrize(
    ("tls_mode", "overrides", "expected_cause"),
    [
        (None, {"smtp_username": ""}, "SMTPNotSupportedError"),
        ("starttls", {"smtp_ca_file": None}, "SSLCertVerificationError"),
        ("starttls", {"smtp_password": "wrong"}, "SMTPAuthenticationError"),
    ],
    ids=["no TLS", "untrusted certificate", "wrong password"],
)
def test_insecure_or_rejected_connection_fails(tmp_path, tls_mode, overrides, expected_cause):
    with run_mailpit(tmp_path, tls_mode) as mailpit, pytest.raises(SmtpConnectionError) as raised:
        send_mail(mailpit.get_smtp_settings() | overrides)

    assert type(raised.value.__cause__).__name__ == expected_cause


def test_unreachable_mail_server_raises_mail_unavailable():
    with pytest.raises(SmtpConnectionError) as raised:
        send_mail(
            {"smtp_host": HOST, "smtp_port": find_free_port(), "mail_sender": "a@example.com"}
        )

    assert raised.value.error_code == "mail_unavailable"


def test_rejected_recipient_is_not_a_connection_error(tmp_path):
    with run_mailpit(tmp_path, "starttls") as mailpit, pytest.raises(ApiError, match="delivery"):
        send_mail(mailpit.get_smtp_settings(), Mail("reader@example.org", "Subject", "Body"))
