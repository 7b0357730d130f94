from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from app.clock import get_system_time
from app.main import create_app
from app.media.directory_storage import DirectoryStorage
from app.request_log import REQUEST_ID_HEADER
from dev.fake_id_token_verifier import FakeIdTokenVerifier
from dev.outbox_mailer import OutboxMailer
from dev.settings import DevSettings


def create_dev_app() -> ASGIApp:
    settings = DevSettings()
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    app = create_app(
        settings,
        OutboxMailer(settings.outbox_directory),
        DirectoryStorage(settings.media_directory),
        FakeIdTokenVerifier(),
        get_system_time,
    )
    # The browser preview is served from another origin.
    return CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", REQUEST_ID_HEADER],
    )
