"""Handles one update from Telegram."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.core.errors import RateLimitedError
from app.delivery.bot import links, replies
from app.delivery.bot.board_commands import BOARD_COMMANDS, CommandContext, run_board_command
from app.delivery.bot.models import TelegramUpdate
from app.delivery.bot.outbox import add_reply
from app.delivery.bot.schemas import BotUpdate
from app.domain.accounts.changes import add_account_event
from app.domain.accounts.plans import get_current_plan
from app.domain.accounts.service import load_user
from app.domain.accounts.sessions import Viewer
from app.services.container import Services
from app.services.rate_limit import RateLimitScope

PRIVATE_CHAT_TYPE = "private"
BLOCKED_STATUS = "kicked"


class Command(NamedTuple):
    # Empty when the text is not a command.
    name: str
    argument: str


class Outcome(NamedTuple):
    reply: str | None = None
    # The accounts whose link changed.
    changed_user_ids: Collection[UUID] = ()


def parse_command(text: str) -> Command:
    """Split "/add@heft_bot  gold" into "add" and "gold", dropping unprintable characters."""
    printable_text = "".join(char if char.isprintable() else " " for char in text)
    first_word, _, argument = " ".join(printable_text.split()).partition(" ")
    if not first_word.startswith("/"):
        return Command("", "")
    return Command(first_word[1:].partition("@")[0].lower(), argument)


def handle_update(services: Services, session: Session, update: BotUpdate) -> bool:
    """Apply `update` at most once and store the reply. Return False for an ignored update."""
    event = update.message or update.my_chat_member
    if event is None or event.chat.type != PRIVATE_CHAT_TYPE:
        return False
    chat_id, now = event.chat.id, services.clock.now()
    try:
        services.rate_limiter.count_request(RateLimitScope.BOT, str(chat_id))
    except RateLimitedError:
        # Not reported: an error status would make Telegram deliver the update again.
        return False
    # Serialises one chat's updates, so that two of them cannot both link it.
    session.exec(select(func.pg_advisory_xact_lock(chat_id)))
    if not _record_update(session, update.update_id, now):
        return False

    outcome = Outcome()
    if update.message:
        outcome = _run_command(session, chat_id, parse_command(update.message.text), now)
    elif update.my_chat_member and update.my_chat_member.new_chat_member.status == BLOCKED_STATUS:
        user_id = links.stop_alerts(session, chat_id)
        outcome = Outcome(changed_user_ids=[user_id] if user_id else [])
    if outcome.reply:
        chat = links.find_chat(session, chat_id)
        add_reply(session, chat_id, chat.user_id if chat else None, outcome.reply, now)
    for user_id in outcome.changed_user_ids:
        add_account_event(session, user_id)
    return True


def _record_update(session: Session, update_id: int, now: datetime) -> bool:
    """Return False for a redelivery. The row commits together with the update's effect."""
    statement = (
        insert(TelegramUpdate)
        .values(update_id=update_id, received_at=now)
        .on_conflict_do_nothing()
        .returning(col(TelegramUpdate.update_id))
    )
    return session.scalar(statement) is not None


def _run_command(session: Session, chat_id: int, command: Command, now: datetime) -> Outcome:
    if command.name == "start":
        return _start_chat(session, chat_id, command.argument, now)
    chat = links.find_chat(session, chat_id)
    if chat is None:
        return Outcome(replies.NOT_LINKED)
    if command.name == "stop":
        links.stop_alerts(session, chat_id)
        return Outcome(replies.STOPPED, [chat.user_id])
    if command.name not in BOARD_COMMANDS:
        return Outcome(replies.UNKNOWN_COMMAND)
    user = load_user(session, chat.user_id)
    viewer = Viewer(user.id, get_current_plan(user.plan, user.plan_expires_at, now))
    context = CommandContext(session, viewer, now)
    return Outcome(run_board_command(context, command.name, command.argument))


def _start_chat(session: Session, chat_id: int, code: str, now: datetime) -> Outcome:
    if code:
        user_id = links.redeem_link_code(session, code, now)
    elif user_id := links.set_alerts(session, chat_id, alerts_on=True):
        return Outcome(replies.LINKED, [user_id])
    else:
        user_id = links.find_signed_in_user_id(session, chat_id)
    if user_id is None:
        return Outcome(replies.INVALID_CODE if code else replies.NOT_LINKED)
    return Outcome(replies.LINKED, links.link_chat(session, user_id, chat_id))
