from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.api import create_api
from app.auth.id_tokens import IdTokenVerifier
from app.auth.jwks_verifier import JwksIdTokenVerifier
from app.clock import Clock, get_system_time
from app.context import AppContext
from app.database import create_database_engine
from app.logs import configure_logging
from app.mailer import Mailer, SmtpMailer
from app.media.storage import MediaStorage, create_media_storage
from app.media.upload_limiter import UploadLimiter
from app.settings import Settings


def create_app(
    settings: Settings,
    mailer: Mailer,
    media_storage: MediaStorage,
    id_token_verifier: IdTokenVerifier,
    clock: Clock,
) -> FastAPI:
    configure_logging(settings.log_level)
    engine = create_database_engine(settings)
    upload_limiter = UploadLimiter(settings.database_pool_size)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api(lifespan=manage_lifespan)
    app.state.context = AppContext(
        settings, engine, mailer, media_storage, id_token_verifier, clock, upload_limiter
    )
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    settings.require_fields("secret_key", "smtp_host", "mail_sender")
    return create_app(
        settings,
        SmtpMailer(settings),
        create_media_storage(settings),
        JwksIdTokenVerifier(settings),
        get_system_time,
    )
