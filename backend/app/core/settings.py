"""Server settings, read from environment variables or a `.env` file."""

import re
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, TypeVar

import limits
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError
from redis import ConnectionPool
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from app.core.bot_settings import TelegramBotSettings
from app.core.mail_settings import SmtpSettings
from app.core.sign_in_settings import AppleClientSettings, OAuthClientSettings

MIN_SESSION_SECRET_LENGTH = 32
MIN_SESSION_SECRET_DISTINCT_CHARACTERS = 10
PRIVATE_NETWORKS = [
    "127.0.0.0/8",
    "10.0.0.0/8",
    "172.16.0.0/12",
    "192.168.0.0/16",
    "::1",
    "fc00::/7",
]


def validate_database_url(url: str) -> str:
    try:
        is_valid = make_url(url).get_backend_name() in ("postgres", "postgresql")
    except (ArgumentError, ValueError):
        is_valid = False
    if not is_valid:
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")
    return url


def validate_redis_url(url: str) -> str:
    try:
        ConnectionPool.from_url(url)
    except ValueError:
        # The original message can quote part of the password.
        raise ValueError("expected redis://:PASSWORD@HOST:PORT or rediss://...") from None
    return url


def validate_rate_limit(limit: str) -> str:
    try:
        limits.parse(limit)
    except ValueError:
        raise ValueError("expected a count and a period, such as 600/minute") from None
    return limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
LogLevel = Annotated[Literal["DEBUG", "INFO", "WARNING", "ERROR"], BeforeValidator(str.upper)]


class DatabaseSettings(BaseSettings):
    """The settings that commands need when they only touch the database."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_nested_delimiter="__",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: Annotated[str, AfterValidator(validate_database_url)]
    database_pool_size: int = Field(default=10, ge=1, le=32)


class Settings(DatabaseSettings):
    redis_url: Annotated[str, AfterValidator(validate_redis_url)]
    # Prefix of every Redis key and channel, so that deployments can share one Redis.
    redis_namespace: str = "heft"
    session_secret: SecretStr
    # Origins of the web app, which browsers need for cross-origin requests.
    web_origins: list[str] = Field(default_factory=list)
    upload_directory: Path = Path("var/uploads")
    # The TOML source list; see docs/sources.md. Without it, nothing is fetched.
    sources_file: Path | None = None
    log_level: LogLevel = "INFO"
    # The API's address from outside. Without it, sign-in uses the address of each request.
    public_url: HttpUrl | None = None
    # The peers whose X-Forwarded-For and X-Forwarded-Proto headers the API trusts.
    trusted_proxies: list[IPvAnyNetwork] = Field(
        default_factory=lambda: [ip_network(network) for network in PRIVATE_NETWORKS]
    )
    apple_sign_in: AppleClientSettings | None = None
    google_sign_in: OAuthClientSettings | None = None
    telegram_sign_in: OAuthClientSettings | None = None
    # Where the sign-in relay may send a code: these URIs, and full matches of the pattern.
    sign_in_return_uris: list[str] = Field(default_factory=lambda: ["heft://auth"])
    sign_in_return_uri_pattern: re.Pattern[str] | None = None
    # Per client address, which thousands of a mobile carrier's users can share.
    sign_in_rate_limit: RateLimit = "600/minute"
    public_rate_limit: RateLimit = "6000/minute"
    export_rate_limit: RateLimit = "20/minute"
    # Per user.
    write_rate_limit: RateLimit = "600/minute"
    upload_rate_limit: RateLimit = "120/minute"
    # Per Telegram chat.
    bot_rate_limit: RateLimit = "60/minute"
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
                f"expected at least {MIN_SESSION_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the settings, or exit with one line per invalid variable that quotes no value."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [
            f"{'__'.join(map(str, detail['loc'])).upper()}: "
            + detail["msg"].removeprefix("Value error, ").replace("Field required", "not set")
            for detail in error.errors()
        ]
    except SettingsError as error:
        # The message has the form: error parsing value for field "NAME" from source "SOURCE".
        name = str(error).split('"')[1].upper()
        problems = [f'{name}: expected JSON, such as ["first", "second"]']
    raise SystemExit("\n".join(["Invalid settings; see docs/deployment.md.", *problems]))
