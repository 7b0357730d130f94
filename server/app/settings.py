from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, NameEmail, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parent.parent

LogLevel = Literal["INFO", "WARNING", "ERROR"]


class SettingsError(Exception):
    """A required setting is missing, or two settings conflict."""


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, or from `.env`."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        hide_input_in_errors=True,
        validate_default=False,
    )

    host: str = "127.0.0.1"
    port: PositiveInt = 8000
    web_concurrency: PositiveInt = 1
    forwarded_allow_ips: str = "127.0.0.1"
    log_level: LogLevel = "INFO"

    database_url: str = Field(default="postgresql:///duskleaf", pattern=r"^postgres(ql)?://")
    database_pool_size: PositiveInt = 10
    secret_key: SecretStr = Field(default=SecretStr(""), min_length=32)

    smtp_host: str = ""
    smtp_port: PositiveInt = 587
    smtp_tls_mode: Literal["starttls", "implicit"] = "starttls"
    smtp_ca_file: Path | None = None
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: NameEmail | None = None

    media_directory: Path | None = None
    s3_bucket: str = ""
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")
    media_quota_bytes: PositiveInt = 20 * 1024**3
    record_quota_bytes: PositiveInt = 512 * 1024**2

    apple_client_id: str = ""
    google_client_id: str = ""
    oauth_app_url: str = "duskleaf://oauth"
    android_package: str = "app.duskleaf.journal"

    operator_name: str = ""
    operator_email: EmailStr | None = None

    hourly_codes_per_email: PositiveInt = 5
    daily_codes_per_email: PositiveInt = 15
    hourly_codes_per_ip: PositiveInt = 60

    @property
    def has_operator(self) -> bool:
        return bool(self.operator_name and self.operator_email)

    def require_fields(self, *field_names: str) -> None:
        missing_names = [name.upper() for name in field_names if not getattr(self, name)]
        if missing_names:
            raise SettingsError(f"Required settings are missing: {', '.join(missing_names)}")
