from unittest.mock import AsyncMock

import asyncpg
import pytest

from app.settings import SettingsError
from tests.support.requests import get_error, request_code
from tests.support.services import HOST, find_free_port


def test_unreachable_database_returns_503(create_client, settings):
    settings.database_url = f"postgresql://{HOST}:{find_free_port()}/duskleaf"

    with create_client() as client:
        assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_closed_connection_fails_no_request(create_client, settings, execute_sql):
    settings.database_url += "&application_name=disconnected_worker"
    with create_client() as client:
        client.get("/health")
        execute_sql(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'disconnected_worker'"
        )

        assert client.get("/health").status_code == 200


def test_unresponsive_idle_connection_is_replaced(create_client, monkeypatch):
    monkeypatch.setattr("app.database.MAX_UNCHECKED_IDLE_SECONDS", 0)

    async def get_backend_id():
        async with client.app.state.context.engine.connect() as connection:
            return (await connection.exec_driver_sql("SELECT pg_backend_pid()")).scalar_one()

    with create_client() as client:
        backend_id = client.portal.call(get_backend_id)
        monkeypatch.setattr(asyncpg.Connection, "fetchval", AsyncMock(side_effect=TimeoutError))

        assert client.portal.call(get_backend_id) != backend_id


def test_read_only_database_returns_503(create_client, settings):
    settings.database_url += "&default_transaction_read_only=on"

    with create_client() as client:
        assert get_error(request_code(client)) == (503, "database_unavailable")


@pytest.mark.parametrize(
    "option",
    [
        "connect_timeout=3",
        "connect_timeout=0",
        "keepalives=1&keepalives_idle=30",
        "gssencmode=disable",
    ],
)
def test_database_url_accepts_libpq_option(create_client, settings, option):
    settings.database_url += f"&{option}"

    with create_client() as client:
        assert client.get("/health").status_code == 200


@pytest.mark.parametrize("option", ["channel_binding=require", "connect_timeout=soon"])
def test_unsupported_url_option_prevents_startup(create_client, settings, option):
    settings.database_url += f"&{option}"

    with pytest.raises(SettingsError, match=option.partition("=")[0]):
        create_client()
