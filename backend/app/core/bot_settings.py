import re

from pydantic import BaseModel, Field, SecretStr, field_validator

WEBHOOK_SECRET_PATTERN = re.compile(r"[A-Za-z0-9_-]{32,256}")


class TelegramBotSettings(BaseModel):
    """Set with TELEGRAM_BOT__TOKEN, TELEGRAM_BOT__USERNAME and TELEGRAM_BOT__WEBHOOK_SECRET."""

    token: SecretStr
    username: str = Field(pattern=r"^\w+$")
    webhook_secret: SecretStr
    api_url: str = "https://api.telegram.org"
    # A chat with the bot opens at `<link_url>/<username>`.
    link_url: str = "https://t.me"

    @field_validator("webhook_secret")
    @classmethod
    def validate_webhook_secret(cls, secret: SecretStr) -> SecretStr:
        if not WEBHOOK_SECRET_PATTERN.fullmatch(secret.get_secret_value()):
            raise ValueError(
                f"webhook_secret must match {WEBHOOK_SECRET_PATTERN.pattern}; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret

    @property
    def chat_url(self) -> str:
        return f"{self.link_url}/{self.username}"
