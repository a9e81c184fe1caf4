"""Tells a user's open sockets that the account or the board changed."""

from typing import Literal
from uuid import UUID

from app.core.schemas import ApiModel
from app.services.publisher import EventPublisher, build_message


class BoardEvent(ApiModel):
    """The user's board changed, on any device or in the bot."""

    type: Literal["board"] = "board"


class AccountEvent(ApiModel):
    """The user's plan, settings or linked accounts changed."""

    type: Literal["account"] = "account"


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_board_change(events: EventPublisher, user_id: UUID) -> None:
    events.publish([build_message(get_user_topic(user_id), BoardEvent())])


def publish_account_change(events: EventPublisher, user_id: UUID) -> None:
    """Make the user's sockets check their session and plan again: call it after either changes."""
    events.publish([build_message(get_user_topic(user_id), AccountEvent())])
