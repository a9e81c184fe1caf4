"""Server settings, read from environment variables or a `.env` file."""

import re
from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.auth.settings import AppleClientSettings, OAuthClientSettings
from app.bot.settings import TelegramBotSettings
from app.mail.settings import SmtpSettings

MIN_SESSION_SECRET_LENGTH = 32
MIN_SESSION_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings that commands need when they only touch the database."""

    model_config = SettingsConfigDict(
        env_file=".env", env_nested_delimiter="__", extra="ignore", hide_input_in_errors=True
    )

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
    # The TOML source list; see docs/sources.md. Without it, nothing is fetched.
    sources_file: Path | None = None
    log_level: str = "INFO"
    # The API's address from outside. Without it, sign-in uses the address of each request.
    public_url: HttpUrl | None = None
    apple_sign_in: AppleClientSettings | None = None
    google_sign_in: OAuthClientSettings | None = None
    telegram_sign_in: OAuthClientSettings | None = None
    # Where the sign-in relay may send a code: these URIs, and full matches of the pattern.
    sign_in_return_uris: list[str] = Field(default_factory=lambda: ["heft://auth"])
    sign_in_return_uri_pattern: re.Pattern[str] | None = None
    # Per client address, which thousands of a mobile carrier's users can share.
    sign_in_rate_limit: str = "600/minute"
    public_rate_limit: str = "6000/minute"
    # Per user.
    write_rate_limit: str = "600/minute"
    upload_rate_limit: str = "120/minute"
    # Per Telegram chat.
    bot_rate_limit: str = "60/minute"
    smtp: SmtpSettings | None = None
    telegram_bot: TelegramBotSettings | None = None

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
