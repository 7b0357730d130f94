import os
import re
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx2
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from app.main import create_production_app
from app.settings import SERVER_DIRECTORY, Settings, SettingsError
from tests.support.device import Device
from tests.support.factories import build_reading
from tests.support.mailpit import run_mailpit
from tests.support.requests import EMAIL, get_error, request_code, send_id_token, verify_code
from tests.support.services import (
    HOST,
    STARTUP_TIMEOUT_SECONDS,
    find_free_port,
    wait_until_listening,
)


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


def test_missing_media_directory_prevents_startup(media_directory):
    media_directory.rmdir()

    with pytest.raises(SettingsError, match="MEDIA_DIRECTORY"):
        create_production_app()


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


def test_provider_without_client_id_is_rejected():
    with TestClient(create_production_app()) as client:
        response = send_id_token(client, "google", f"test:{EMAIL}")

    assert get_error(response) == (400, "provider_not_configured")


@contextmanager
def run_production_entry(log_path: Path, settings: dict) -> Iterator[httpx2.Client]:
    port = find_free_port()
    environment = os.environ | {name.upper(): str(value) for name, value in settings.items()}
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", "app"],
            cwd=SERVER_DIRECTORY,
            env=environment | {"PORT": str(port)},
            stdout=log_file,
            stderr=log_file,
        ) as process,
        httpx2.Client(base_url=f"http://{HOST}:{port}", trust_env=False) as client,
    ):
        try:
            wait_until_listening(port)
            yield client
        finally:
            process.terminate()


@pytest.mark.usefixtures("client")
def test_output_of_sign_in_and_sync_contains_no_input_value(tmp_path):
    log_path = tmp_path / "server.log"
    with (
        run_mailpit(tmp_path, "starttls") as mailpit,
        run_production_entry(log_path, mailpit.get_smtp_settings()) as client,
    ):
        request_code(client)
        [code] = re.findall(r"\d{6}", mailpit.fetch_latest_message()["Text"])
        device = Device(client, verify_code(client, code).json())
        device.push_records(build_reading(notes="confidential"), build_reading(type="confidential"))
        device.send_pull(since="confidential")
        client.get("/confidential")

    output = log_path.read_text()
    assert "POST /sync/push 200" in output
    for value in (EMAIL, code, device.access_token, device.refresh_token, "confidential"):
        assert value not in output
