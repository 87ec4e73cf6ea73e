import re
from pathlib import Path
from typing import Literal

from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.accounts.settings import AccountSettings
from app.notifications.settings import NotificationSettings

DATABASE_URL_PATTERN = re.compile(r"mysql\+pymysql://.+@(\[.+\]|[^:/]*)(:[0-9]+)?/[^?].*")
DATABASE_URL_FORMAT = "mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE"
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def reject_malformed_url(cls, url: SecretStr) -> SecretStr:
        if not DATABASE_URL_PATTERN.fullmatch(url.get_secret_value()):
            raise ValueError(f"must have the form {DATABASE_URL_FORMAT}")
        return url


class Settings(DatabaseSettings, AccountSettings, NotificationSettings):
    token_secret: SecretStr
    request_limit_per_minute: PositiveInt = 3000
    photo_directory: Path = Path("var/photos")
    run_jobs: bool = True
    listen_host: str = "127.0.0.1"
    listen_port: int = Field(default=8000, ge=1, le=65535)
    worker_count: PositiveInt = 2
    trusted_proxy_addresses: str = "127.0.0.1"
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("token_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must have at least {MIN_SECRET_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret
