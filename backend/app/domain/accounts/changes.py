"""Tells sockets and alert delivery that the account or the board changed."""

from typing import Literal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.core.schemas import ApiModel
from app.domain.accounts.models import PlanUpgrade
from app.domain.outbox.service import add_messages
from app.services.publisher import build_message

ACCOUNT_TOPIC_PREFIX = "account:"


class BoardEvent(ApiModel):
    """The user's board changed, on any device or in the bot."""

    type: Literal["board"] = "board"


class AccountEvent(ApiModel):
    """The user's plan, settings or linked accounts changed."""

    type: Literal["account"] = "account"


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_account_topic(user_id: UUID) -> str:
    """A socket verifies its session again on each message of this topic."""
    return f"{ACCOUNT_TOPIC_PREFIX}{user_id}"


def add_board_event(session: Session, user_id: UUID) -> None:
    add_messages(session, [build_message(get_user_topic(user_id), BoardEvent())])


def add_account_event(session: Session, user_id: UUID) -> None:
    """Make the user's sockets check their session and plan again: call it when either changes."""
    add_messages(session, [build_message(get_account_topic(user_id), AccountEvent())])


def add_plan_upgrade(session: Session, user_id: UUID) -> None:
    """Make the next `ALERT_DELIVERY_TASK` send the user the alerts that wait for their unlock."""
    session.exec(insert(PlanUpgrade).values(user_id=user_id).on_conflict_do_nothing())
