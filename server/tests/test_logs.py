import logging
import re
import smtplib

import pytest
from click.testing import CliRunner

from app.cli import cli
from app.errors import ApiError, ErrorCode
from app.logs import RedactingFormatter
from tests.support.factories import build_reading, create_id, delete_record
from tests.support.requests import EMAIL, request_code

JOURNAL_TEXT = "confidential"
READING = build_reading(notes=JOURNAL_TEXT)


@pytest.fixture(autouse=True)
def use_server_log_format(request, caplog, monkeypatch):
    # Creating an app sets the log level, so the client comes first.
    request.getfixturevalue("client")
    caplog.set_level(logging.INFO, "app")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


def test_each_response_has_its_own_request_id(client):
    responses = [
        client.get(path, headers={"X-Request-ID": "1"}) for path in ("/health", "/unknown")
    ]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


def test_access_log_has_request_id_route_and_status(device, caplog):
    request_id = device.download_photo(create_id()).headers["X-Request-ID"]

    pattern = rf"\S+ INFO {request_id} app.request_log: GET /media/{{key}} 404 \d+ ms\n"
    assert re.fullmatch(pattern, caplog.text)


def test_every_line_of_a_traceback_has_the_request_id(client, monkeypatch, caplog):
    monkeypatch.setattr("app.auth.router.send_code", None)

    request_id = request_code(client).headers["X-Request-ID"]

    assert "in request_code" in caplog.text
    assert {line.split()[2] for line in caplog.text.splitlines()} == {request_id}


def test_validation_error_is_logged_without_input(device, execute_sql, caplog):
    device.push_records(READING)
    # pydantic quotes an unknown discriminator even with hide_input_in_errors.
    execute_sql(f"""UPDATE records SET document = '{{"recordType": "{JOURNAL_TEXT}"}}'""")

    device.send_push({"records": [READING]})

    assert "ValidationError" in caplog.text
    assert JOURNAL_TEXT not in caplog.text


def test_database_error_is_logged_without_input(device, execute_sql, caplog):
    # PostgreSQL quotes the value of a failed cast in its message.
    condition = "CAST(CAST(document AS json) #>> '{content,notes}' AS integer) > 0"
    execute_sql(f"ALTER TABLE records ADD CONSTRAINT failing_check CHECK ({condition})")
    try:
        device.send_push({"records": [READING]})
    finally:
        execute_sql("ALTER TABLE records DROP CONSTRAINT failing_check")

    assert "sqlstate=22P02" in caplog.text
    assert JOURNAL_TEXT not in caplog.text


def test_failed_command_is_logged_without_input(device, execute_sql, media_directory, caplog):
    device.push_records(delete_record(READING))
    execute_sql(f"UPDATE records SET document = '{JOURNAL_TEXT}'")

    environment = {"MEDIA_DIRECTORY": str(media_directory)}
    result = CliRunner().invoke(cli, ["purge"], env=environment, catch_exceptions=False)

    assert result.exit_code == 1
    assert "sqlstate=22P02" in caplog.text
    assert JOURNAL_TEXT not in caplog.text + result.output


def test_smtp_error_is_logged_without_address(client, mailer, monkeypatch, caplog):
    async def reject_mail(mail):
        cause = smtplib.SMTPDataError(550, f"unknown user {mail.recipient}")
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from cause

    monkeypatch.setattr(mailer, "send_mail", reject_mail)

    request_code(client)

    assert "mail_unavailable: smtplib.SMTPDataError smtp_code=550" in caplog.text
    assert EMAIL not in caplog.text


@pytest.mark.parametrize("logger_name", ["asyncio", "py.warnings", "sqlalchemy.pool"])
def test_library_message_is_replaced_by_its_source_location(caplog, logger_name):
    logging.getLogger(logger_name).error("unexpected value %r", JOURNAL_TEXT)

    assert f"{logger_name}: redacted message from {__file__}:" in caplog.text
    assert JOURNAL_TEXT not in caplog.text
