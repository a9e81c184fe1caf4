"""The Bot API methods that Heft calls, with Telegram's documented checks and errors."""

from http import HTTPStatus
from typing import Literal
from xml.etree import ElementTree

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from app.delivery.bot.outbox import MAX_MESSAGE_LENGTH, count_utf16_units
from dev.services import DevSettingsDep
from dev.settings import DEV_BOT_TOKEN
from dev.telegram.state import ChatMessage, TelegramState

SUPPORTED_TAGS = {"b", "i", "u", "s", "code", "pre"}

router = APIRouter(prefix=f"/dev/telegram/bot{DEV_BOT_TOKEN}", tags=["dev"])


class SendMessageRequest(BaseModel):
    chat_id: int
    text: str
    parse_mode: Literal["HTML"]


class SetWebhookRequest(BaseModel):
    url: str
    secret_token: str


def build_success() -> JSONResponse:
    return JSONResponse({"ok": True, "result": True})


def build_failure(status: int, reason: str, retry_after: int | None = None) -> JSONResponse:
    description = f"{HTTPStatus(status).phrase}: {reason}"
    body: dict[str, object] = {"ok": False, "error_code": status, "description": description}
    if retry_after:
        body["parameters"] = {"retry_after": retry_after}
    return JSONResponse(body, status)


def parse_html(html: str) -> str | None:
    """Return the text of `html`, or None for an unescaped character or an unsupported tag."""
    try:
        root = ElementTree.fromstring(f"<pre>{html}</pre>")
    except ElementTree.ParseError:
        return None
    is_supported = all(node.tag in SUPPORTED_TAGS and not node.attrib for node in root.iter())
    return "".join(root.itertext()) if is_supported else None


@router.post("/sendMessage")
def accept_bot_message(request: SendMessageRequest, settings: DevSettingsDep) -> JSONResponse:
    state = TelegramState(settings)
    fault = state.get_fault(request.chat_id)
    if fault.error_code:
        return build_failure(fault.error_code, "set for this chat", fault.retry_after)
    text = parse_html(request.text)
    if text is None:
        return build_failure(HTTPStatus.BAD_REQUEST, "can't parse entities")
    if not 1 <= count_utf16_units(text) <= MAX_MESSAGE_LENGTH:
        return build_failure(HTTPStatus.BAD_REQUEST, "message is empty or too long")
    state.messages.append(
        ChatMessage(chat_id=request.chat_id, is_from_bot=True, html=request.text, text=text)
    )
    return build_success()


@router.post("/setWebhook")
def accept_webhook(request: SetWebhookRequest) -> JSONResponse:
    if not request.url.startswith("https://"):
        return build_failure(HTTPStatus.BAD_REQUEST, "an HTTPS URL must be provided for webhook")
    return build_success()


@router.post("/setMyCommands")
def accept_command_menu() -> JSONResponse:
    return build_success()
