from http import HTTPStatus
from secrets import compare_digest
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.security import APIKeyHeader
from sqlmodel import Session

from app.core.bot_settings import TelegramBotSettings
from app.core.errors import NotFoundError, UnauthorizedError
from app.delivery.bot import links
from app.delivery.bot.models import TelegramChat
from app.delivery.bot.schemas import BotUpdate, TelegramInvitation, TelegramLink, TelegramLinkStatus
from app.delivery.bot.tasks import enqueue_bot_messages
from app.delivery.bot.updates import handle_update
from app.domain.accounts.changes import add_account_event
from app.domain.accounts.dependencies import ViewerDep
from app.domain.outbox.service import commit_and_publish
from app.services.dependencies import NowDep, ServicesDep, SessionDep

WEBHOOK_PATH = "/bot/webhook"
SECRET_HEADER = "X-Telegram-Bot-Api-Secret-Token"

router = APIRouter(tags=["telegram"])
secret_scheme = APIKeyHeader(name=SECRET_HEADER, scheme_name="WebhookSecret", auto_error=False)


async def verify_webhook_secret(
    secret: Annotated[str | None, Depends(secret_scheme)], services: ServicesDep
) -> None:
    settings = services.settings.telegram_bot
    if not (
        settings
        and secret
        and compare_digest(secret.encode(), settings.webhook_secret.get_secret_value().encode())
    ):
        raise UnauthorizedError("unauthorized", f"{SECRET_HEADER} is missing or wrong.")


@router.post(
    WEBHOOK_PATH, status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(verify_webhook_secret)]
)
def receive_bot_update(update: BotUpdate, services: ServicesDep, session: SessionDep) -> None:
    """Telegram's webhook."""
    is_applied = handle_update(services, session, update)
    commit_and_publish(services, session)
    if is_applied:
        enqueue_bot_messages(services)


@router.get("/me/telegram")
def get_telegram_link(
    viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> TelegramLink:
    return _present_link(session, services.settings.telegram_bot, viewer.user_id)


@router.post("/me/telegram/invitation")
def create_telegram_invitation(
    viewer: ViewerDep, services: ServicesDep, session: SessionDep, now: NowDep
) -> TelegramInvitation:
    """Issue a one-time link code. Returns 404 `bot_unavailable` when the server has no bot."""
    settings = services.settings.telegram_bot
    if settings is None:
        raise NotFoundError("bot_unavailable", "The server has no TELEGRAM_BOT settings.")
    expires_at = now + links.LINK_CODE_LIFETIME
    code = links.issue_link_code(session, viewer.user_id, expires_at)
    session.commit()
    return TelegramInvitation(
        code=code, url=f"{settings.chat_url}?start={code}", expires_at=expires_at
    )


@router.delete("/me/telegram")
def delete_telegram_link(
    viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> TelegramLink:
    """Idempotent. Telegram sign-in, if the account has it, is not affected."""
    links.disconnect_bot(session, viewer.user_id)
    add_account_event(session, viewer.user_id)
    commit_and_publish(services, session)
    return _present_link(session, services.settings.telegram_bot, viewer.user_id)


def _present_link(
    session: Session, settings: TelegramBotSettings | None, user_id: UUID
) -> TelegramLink:
    if settings is None:
        return TelegramLink(status=TelegramLinkStatus.UNAVAILABLE, bot_username=None, chat_url=None)
    chat = session.get(TelegramChat, user_id)
    if chat is None:
        status = TelegramLinkStatus.UNLINKED
    else:
        status = TelegramLinkStatus.LINKED if chat.alerts_on else TelegramLinkStatus.STOPPED
    return TelegramLink(status=status, bot_username=settings.username, chat_url=settings.chat_url)
