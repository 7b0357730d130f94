from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from app.settings import LogLevel, Settings

DEV_DIRECTORY = Path(__file__).parent


class DevSettings(Settings):
    """Defaults that need no setup. `.env` is ignored, because it may describe production."""

    model_config = SettingsConfigDict(env_file=None)

    log_level: LogLevel = "WARNING"
    secret_key: SecretStr = SecretStr("a-public-secret-key-for-development-only")
    media_directory: Path = DEV_DIRECTORY / "media"
    operator_name: str = "Example Operator"
    operator_email: str = "privacy@example.com"
    outbox_directory: Path = DEV_DIRECTORY / "outbox"
