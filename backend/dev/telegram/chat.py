"""The user's side of the dev Telegram: a JSON route for tests and a page for people."""

import secrets
from html import escape
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.templating import Jinja2Templates

from app.core.schemas import ApiModel
from app.delivery.bot.router import SECRET_HEADER, WEBHOOK_PATH
from app.services.container import Services
from app.services.dependencies import ServicesDep
from dev.services import DevSettingsDep
from dev.settings import DEV_BOT_USERNAME, DEV_WEBHOOK_SECRET, DevSettings
from dev.telegram.state import ChatMessage, TelegramState

# The Telegram user id of the "Pro trader" test account.
DEFAULT_CHAT_ID = 1001

router = APIRouter(prefix="/dev/telegram", tags=["dev"])
templates = Jinja2Templates(Path(__file__).parent / "templates")

ChatIdQuery = Annotated[int, Query(alias="chatId")]


class UserMessage(ApiModel):
    text: str


def deliver_to_webhook(services: Services, settings: DevSettings, chat_id: int, text: str) -> None:
    TelegramState(settings).messages.append(
        ChatMessage(chat_id=chat_id, is_from_bot=False, html=escape(text), text=text)
    )
    update = {
        "update_id": secrets.randbits(48),
        "message": {"chat": {"id": chat_id, "type": "private"}, "text": text},
    }
    services.http_client.post(
        settings.local_url + WEBHOOK_PATH, json=update, headers={SECRET_HEADER: DEV_WEBHOOK_SECRET}
    ).raise_for_status()


@router.post("/chats/{chat_id}/messages")
def send_user_message(
    chat_id: int, message: UserMessage, services: ServicesDep, settings: DevSettingsDep
) -> None:
    deliver_to_webhook(services, settings, chat_id, message.text)


@router.get("/chats/{chat_id}/messages")
def list_chat_messages(chat_id: int, settings: DevSettingsDep) -> list[ChatMessage]:
    return TelegramState(settings).list_messages(chat_id)


@router.get(f"/{DEV_BOT_USERNAME}", include_in_schema=False)
def show_chat_page(
    request: Request, chat_id: ChatIdQuery = DEFAULT_CHAT_ID, start: str | None = None
) -> Response:
    """Stands in for the bot's t.me link."""
    context = {"chat_id": chat_id, "start": start, "username": DEV_BOT_USERNAME}
    return templates.TemplateResponse(request, "chat.html", context)
