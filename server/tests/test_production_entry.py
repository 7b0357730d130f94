import logging
import os
import re
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from app.main import create_production_app
from app.settings import SERVER_DIRECTORY, Settings, SettingsError
from tests.support.device import Device
from tests.support.factories import build_reading
from tests.support.mailpit import run_mailpit
from tests.support.requests import EMAIL, get_error, request_code, send_id_token, verify_code
from tests.support.services import HOST, STARTUP_TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, media_directory):
    monkeypatch.setenv("SECRET_KEY", "a-production-secret-key-of-40-characters")
    monkeypatch.setenv("SMTP_HOST", HOST)
    monkeypatch.setenv("MAIL_SENDER", "sign-in@example.com")
    monkeypatch.setenv("MEDIA_DIRECTORY", str(media_directory))


@pytest.mark.parametrize("name", ["SECRET_KEY", "SMTP_HOST", "MAIL_SENDER", "MEDIA_DIRECTORY"])
def test_missing_setting_prevents_startup(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SettingsError, match=name):
        create_production_app()


@pytest.mark.parametrize("name", ["SECRET_KEY", "MAIL_SENDER", "DATABASE_URL", "SMTP_TLS_MODE"])
def test_invalid_setting_prevents_startup(monkeypatch, name):
    monkeypatch.setenv(name, "invalid")

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


def test_entry_exits_instead_of_restarting_misconfigured_workers():
    result = subprocess.run(
        [sys.executable, "-m", "app"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"SECRET_KEY": "too-short", "WEB_CONCURRENCY": "2"},
        capture_output=True,
        text=True,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert "secret_key" in result.stderr


def test_two_media_storages_prevent_startup(monkeypatch):
    monkeypatch.setenv("S3_BUCKET", "photos")

    with pytest.raises(SettingsError, match="Exactly one"):
        create_production_app()


def test_example_env_file_lists_every_setting():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    names = re.findall(r"^(\w+)=", example, re.MULTILINE)

    assert [name.lower() for name in names] == list(Settings.model_fields)


def test_production_entry_does_not_import_dev_package():
    script = "import sys, app.main, app.cli; print('dev' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert output == b"False\n"


def test_provider_without_client_id_is_refused():
    with TestClient(create_production_app()) as client:
        response = send_id_token(client, "google", f"test:{EMAIL}")

    assert get_error(response) == (400, "provider_not_configured")


@pytest.mark.usefixtures("client")
def test_sign_in_by_smtp_and_push_log_no_secret(tmp_path, monkeypatch, caplog):
    caplog.set_level(logging.DEBUG)
    with run_mailpit(tmp_path, "starttls") as mailpit:
        for name, value in mailpit.get_smtp_settings().items():
            monkeypatch.setenv(name.upper(), str(value))
        with TestClient(create_production_app()) as client:
            request_code(client)
            [code] = re.findall(r"\d{6}", mailpit.fetch_latest_message()["Text"])
            tokens = verify_code(client, code).json()
            Device(client, tokens).push_records(build_reading(notes="confidential"))

    for secret in (code, tokens["accessToken"], tokens["refreshToken"], "confidential"):
        assert secret not in caplog.text
