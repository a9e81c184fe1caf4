"""Addresses events to sockets. Market topics are per plan, so free sockets get no Pro payload."""

from uuid import UUID

from app.accounts.plans import Plan
from app.core.events import EventPublisher, Message
from app.realtime.schemas import AccountEvent, BoardEvent, ServerEvent

BROADCAST_TOPIC = "all"


def get_market_topic(market_id: str, plan: Plan) -> str:
    return f"market:{market_id}:{plan}"


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_message(topic: str, event: ServerEvent) -> Message:
    return Message(topic, event.model_dump_json())


def publish_board_change(events: EventPublisher, user_id: UUID) -> None:
    events.publish([build_message(get_user_topic(user_id), BoardEvent())])


def publish_account_change(events: EventPublisher, user_id: UUID) -> None:
    """Make the user's sockets check their session and plan again: call it after either changes."""
    events.publish([build_message(get_user_topic(user_id), AccountEvent())])
