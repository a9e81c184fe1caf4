"""Server settings, read from environment variables or a `.env` file."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SESSION_SECRET_LENGTH = 32
MIN_SESSION_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings that commands need when they only touch the database."""

    model_config = SettingsConfigDict(env_file=".env", env_nested_delimiter="__", extra="ignore")

    database_url: str
    database_pool_size: int = Field(default=10, ge=1, le=32)


class Settings(DatabaseSettings):
    redis_url: str
    # Prefix of every Redis key and channel, so that deployments can share one Redis.
    redis_namespace: str = "heft"
    session_secret: SecretStr
    # Origins of the web app, which browsers need for cross-origin requests.
    web_origins: list[str] = Field(default_factory=list)
    upload_directory: Path = Path("var/uploads")
    log_level: str = "INFO"

    @field_validator("session_secret")
    @classmethod
    def validate_session_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SESSION_SECRET_LENGTH
            or len(set(value)) < MIN_SESSION_SECRET_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SESSION_SECRET must be at least {MIN_SESSION_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret
