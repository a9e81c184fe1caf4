"""Calls the Telegram Bot API."""

from collections.abc import Mapping
from http import HTTPStatus

import httpx
from pydantic import BaseModel, ValidationError

from app.core.bot_settings import TelegramBotSettings


class ResponseParameters(BaseModel):
    retry_after: int | None = None


class TelegramResponse(BaseModel):
    ok: bool
    error_code: int | None = None
    description: str = ""
    parameters: ResponseParameters = ResponseParameters()


def call_telegram(
    http_client: httpx.Client,
    settings: TelegramBotSettings,
    method: str,
    parameters: Mapping[str, object],
) -> TelegramResponse:
    """A network failure or an unreadable body is returned as error 502."""
    url = f"{settings.api_url}/bot{settings.token.get_secret_value()}/{method}"
    try:
        return TelegramResponse.model_validate_json(http_client.post(url, json=parameters).content)
    except (httpx.HTTPError, ValidationError) as error:
        # Only the type: an exception's text may quote the URL, which holds the token.
        return TelegramResponse(
            ok=False, error_code=HTTPStatus.BAD_GATEWAY, description=type(error).__name__
        )
