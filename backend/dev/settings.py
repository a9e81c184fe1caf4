import re
from pathlib import Path
from typing import Self

from pydantic import Field, SecretStr, model_validator

from app.core.bot_settings import TelegramBotSettings
from app.core.settings import Settings

# The app in Expo Go, and the web app on a loopback or private address.
DEV_RETURN_URI_PATTERN = re.compile(
    r"exp://[\w.-]+(:\d+)?/--/auth"
    r"|http://(localhost|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})"
    r"(:\d+)?/auth"
)
# Above what end-to-end tests and benchmarks send from one address.
DEV_RATE_LIMIT = "1000000/minute"
DEV_BOT_TOKEN = "1000001:development-only"
DEV_BOT_USERNAME = "heft_dev_bot"
DEV_WEBHOOK_SECRET = "development-only-webhook-secret-0123"


class DevSettings(Settings):
    """Defaults that work on a developer's machine. Environment variables override them."""

    database_url: str = "postgresql://localhost/heft_dev"
    redis_url: str = "redis://localhost:6379"
    redis_namespace: str = "heft-dev"
    session_secret: SecretStr = SecretStr("development-only-secret-0123456789abcdef")
    web_origins: list[str] = Field(default_factory=lambda: ["*"])
    sign_in_return_uri_pattern: re.Pattern[str] | None = DEV_RETURN_URI_PATTERN
    sign_in_rate_limit: str = DEV_RATE_LIMIT
    public_rate_limit: str = DEV_RATE_LIMIT
    export_rate_limit: str = DEV_RATE_LIMIT
    write_rate_limit: str = DEV_RATE_LIMIT
    # Holds what the stand-ins share between processes, such as the fixed time.
    state_directory: Path = Path("var/dev")
    port: int = 8000
    # Read the example source list instead of the sample sources.
    use_live_sources: bool = False
    # The database holds recorded news; set by `dev replay`.
    is_replay: bool = False

    @model_validator(mode="after")
    def use_stand_in_telegram(self) -> Self:
        url = f"{self.local_url}/dev/telegram"
        self.telegram_bot = self.telegram_bot or TelegramBotSettings(
            token=SecretStr(DEV_BOT_TOKEN),
            username=DEV_BOT_USERNAME,
            webhook_secret=SecretStr(DEV_WEBHOOK_SECRET),
            api_url=url,
            link_url=url,
        )
        return self

    @model_validator(mode="after")
    def separate_real_data(self) -> Self:
        """Keep real news out of the sample database and queues, unless the caller names them."""
        if not self.is_sample_data:
            if "database_url" not in self.model_fields_set:
                self.database_url += "_live"
            if "redis_namespace" not in self.model_fields_set:
                self.redis_namespace += "-live"
        return self

    @property
    def is_sample_data(self) -> bool:
        return not (self.use_live_sources or self.sources_file or self.is_replay)

    @property
    def local_url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


class IsolatedSettings(DevSettings):
    """Defaults to a smaller pool, since several isolated servers share one PostgreSQL."""

    database_pool_size: int = Field(default=5, ge=1, le=32)


def build_isolated_settings(database_url: str, directory: Path, port: int = 0) -> DevSettings:
    """Return settings that share no Redis key or file with another server on this machine."""
    return IsolatedSettings(
        database_url=database_url,
        redis_namespace=f"heft-test-{database_url.rsplit('_', 1)[-1][:32]}",
        state_directory=directory,
        upload_directory=directory / "uploads",
        port=port,
        log_level="WARNING",
    )
