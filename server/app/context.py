import asyncio
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncEngine

from app.auth.id_tokens import IdTokenVerifier
from app.clock import Clock
from app.mailer import Mailer
from app.media.storage import MediaStorage
from app.media.upload_limiter import UploadLimiter
from app.settings import Settings
from app.sync.schema_versions import SERVER_SCHEMA_VERSION


@dataclass(frozen=True)
class AppContext:
    """The dependencies that all requests of a worker share."""

    settings: Settings
    engine: AsyncEngine
    mailer: Mailer
    media_storage: MediaStorage
    id_token_verifier: IdTokenVerifier
    clock: Clock
    upload_limiter: UploadLimiter
    large_push_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    schema_version: int = SERVER_SCHEMA_VERSION
