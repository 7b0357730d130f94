import os
import shutil
from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from app.database import create_session
from app.main import create_app
from app.media.directory_storage import DirectoryStorage
from app.purge import purge_expired_data
from app.settings import Settings
from dev.database import drop_database, prepare_database
from dev.fake_id_token_verifier import FakeIdTokenVerifier
from dev.settings import DevSettings
from tests.support.device import Device
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.requests import EMAIL, OTHER_EMAIL, request_code, verify_code
from tests.support.seaweedfs import run_seaweedfs


@pytest.fixture(scope="session", autouse=True)
def isolate_environment():
    """Hide the developer's settings, and point DATABASE_URL at a new database on its server."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    database_url = server_url.set(database=f"duskleaf_test_{uuid4().hex}")
    # Commits need not wait for the disk.
    database_url = database_url.update_query_dict({"synchronous_commit": "off"})
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(Settings.model_config, "env_file", None)
        for field_name in DevSettings.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
        monkeypatch.setenv("DATABASE_URL", database_url.render_as_string(hide_password=False))
        prepare_database(Settings())
        yield
        drop_database(Settings())


@pytest.fixture(scope="session")
def s3_endpoint_url(tmp_path_factory):
    with run_seaweedfs(tmp_path_factory.mktemp("seaweedfs")) as endpoint_url:
        yield endpoint_url


@pytest.fixture(scope="session", autouse=True)
def start_seaweedfs_early(request):
    """SeaweedFS delays writes for 15 seconds after startup. The other tests run meanwhile."""
    if shutil.which("weed") and any("s3_settings" in item.name for item in request.session.items):
        request.getfixturevalue("s3_endpoint_url")


@pytest.fixture
def settings():
    return DevSettings()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def media_directory(tmp_path):
    directory = tmp_path / "media"
    directory.mkdir()
    return directory


@pytest.fixture
def media_storage(media_directory):
    return DirectoryStorage(media_directory)


@pytest.fixture
def id_token_verifier():
    return FakeIdTokenVerifier()


@pytest.fixture
def create_client(settings, mailer, media_storage, id_token_verifier, clock):
    """Each client has its own app, like another worker on the same database."""

    def create_test_client(**client_options):
        app = create_app(settings, mailer, media_storage, id_token_verifier, clock)
        return TestClient(app, **client_options)

    return create_test_client


@pytest.fixture(scope="session")
def shared_client(tmp_path_factory):
    """Build the routes and the connection pool once, which costs more than a typical test."""
    media_storage = DirectoryStorage(tmp_path_factory.mktemp("media"))
    app = create_app(DevSettings(), FakeMailer(), media_storage, FakeIdTokenVerifier(), FakeClock())
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(shared_client, settings, mailer, media_storage, id_token_verifier, clock):
    """Give the shared app this test's dependencies, and empty the database afterwards."""
    shared_client.app.state.context = replace(
        shared_client.app.state.context,
        settings=settings,
        mailer=mailer,
        media_storage=media_storage,
        id_token_verifier=id_token_verifier,
        clock=clock,
    )
    yield shared_client
    for table in ("users", "sign_in_codes", "deleted_accounts"):
        shared_client.portal.call(_execute_sql, shared_client, f"DELETE FROM {table}")


@pytest.fixture
def execute_sql(client):
    return lambda statement: client.portal.call(_execute_sql, client, statement)


@pytest.fixture
def run_purge(client, media_storage, clock):
    async def purge_at(now):
        async with create_session(client.app.state.context.engine) as session:
            return await purge_expired_data(session, media_storage, now)

    # The clock itself stays unchanged, so that the access tokens stay valid.
    return lambda after: client.portal.call(purge_at, clock() + after)


@pytest.fixture
def sign_in(client, mailer):
    def sign_in_device(email=EMAIL, client=client):
        request_code(client, email).raise_for_status()
        response = verify_code(client, mailer.get_code(email), email)
        return Device(client, response.raise_for_status().json())

    return sign_in_device


@pytest.fixture
def device(sign_in):
    return sign_in(EMAIL)


@pytest.fixture
def other_user_device(sign_in):
    return sign_in(OTHER_EMAIL)


async def _execute_sql(client, statement):
    async with client.app.state.context.engine.begin() as connection:
        return await connection.execute(text(statement))
