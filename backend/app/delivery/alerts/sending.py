"""Sends one alert to a batch of users by push, socket and bot. The caller commits."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import structlog
from sqlmodel import Session

from app.delivery.alerts.content import AlertContent
from app.delivery.alerts.devices import load_devices
from app.delivery.alerts.models import Alert
from app.delivery.alerts.recipients import Recipient, add_receipts, store_last_direction
from app.delivery.alerts.rules import Variant, choose_variant, get_standing_duration
from app.delivery.alerts.wording import AlertText, build_alert_text
from app.delivery.bot.outbox import add_alert_messages, list_chat_user_ids
from app.delivery.realtime.schemas import AlertEvent
from app.domain.accounts.changes import get_user_topic
from app.domain.accounts.plans import Plan
from app.domain.outbox.service import add_messages
from app.domain.reads.rules import READ_LIFETIME
from app.scoring.types import Direction
from app.services.publisher import Message
from app.services.push import Device, PushPayload, PushService

logger = structlog.get_logger()

# An older alert states when it was raised.
MAX_LIVE_AGE = timedelta(minutes=5)


def _try_push(push: PushService, user_id: UUID, payload: PushPayload) -> bool:
    try:
        push.send(user_id, payload)
    except Exception:
        # An adapter raises its vendor's own types. The earlier sends must still be committed.
        logger.exception("push_failed", alert_id=str(payload.alert_id))
        return False
    return True


class AlertSender:
    def __init__(
        self, session: Session, alert: Alert, contents: dict[Plan, AlertContent], now: datetime
    ) -> None:
        self._session = session
        self._alert = alert
        self._contents = contents
        self._now = now
        self._get_event = cache(self._build_event)

    def send_batch(self, push: PushService, recipients: Sequence[Recipient]) -> bool:
        """Handle `recipients` in order, and return False if the vendor failed before the last."""
        variants = {
            recipient.user_id: choose_variant(self._contents[recipient.plan], recipient)
            for recipient in recipients
            if recipient.plan in self._contents
        }
        chosen_ids = [user_id for user_id, variant in variants.items() if variant]
        devices = load_devices(self._session, chosen_ids, self._now)
        handled: dict[UUID, Variant | None] = {}
        for user_id, variant in variants.items():
            payload = variant and self._build_payload(user_id, variant, devices[user_id])
            if payload and not _try_push(push, user_id, payload):
                break
            handled[user_id] = variant
        flags = {user_id: variant is not None for user_id, variant in handled.items()}
        add_receipts(self._session, self._alert.id, flags)
        sent = {user_id: variant for user_id, variant in handled.items() if variant}
        self._store_directions(sent)
        self._add_socket_messages(sent)
        self._add_bot_messages(sent)
        return len(handled) == len(variants)

    def _build_text(self, variant: Variant, *, is_late: bool) -> AlertText:
        raised_at = self._alert.raised_at if is_late else None
        return build_alert_text(self._contents[variant.plan], variant, raised_at)

    def _build_event(self, variant: Variant) -> AlertEvent:
        text = self._build_text(variant, is_late=self._now - self._alert.raised_at > MAX_LIVE_AGE)
        reads = self._contents[variant.plan].reads
        return AlertEvent(
            alert_id=self._alert.id,
            read_id=reads[variant.read_symbols[0]].id if variant.read_symbols else None,
            symbol=variant.symbols[0],
            symbols=list(variant.symbols),
            title=text.title,
            body=text.body,
            is_silent=variant.is_silent,
        )

    def _build_payload(self, user_id: UUID, variant: Variant, devices: list[Device]) -> PushPayload:
        alert, event = self._alert, self._get_event(variant)
        return PushPayload(
            idempotency_key=f"{alert.id.hex}{user_id.hex}",
            alert_id=alert.id,
            collapse_key=(variant.retracted_id or alert.collapse_id).hex,
            read_id=event.read_id,
            symbol=event.symbol,
            symbols=variant.symbols,
            title=event.title,
            body=event.body,
            is_silent=variant.is_silent,
            devices=tuple(devices),
        )

    def _store_directions(self, sent: dict[UUID, Variant]) -> None:
        user_ids: dict[tuple[str, Direction], list[UUID]] = defaultdict(list)
        for user_id, variant in sent.items():
            reads = self._contents[variant.plan].reads
            for symbol in variant.read_symbols:
                direction = Direction.NEUTRAL if variant.retracted_id else reads[symbol].direction
                user_ids[symbol, direction].append(user_id)
        expires_at = self._alert.raised_at + get_standing_duration(self._contents[Plan.PRO])
        for (market_id, direction), market_user_ids in user_ids.items():
            store_last_direction(
                self._session, self._alert, market_user_ids, market_id, direction, expires_at
            )

    def _add_socket_messages(self, sent: dict[UUID, Variant]) -> None:
        payloads = {
            variant: self._get_event(variant).model_dump_json() for variant in set(sent.values())
        }
        add_messages(
            self._session,
            [
                Message(get_user_topic(user_id), payloads[variant])
                for user_id, variant in sent.items()
            ],
        )

    def _add_bot_messages(self, sent: dict[UUID, Variant]) -> None:
        chat_user_ids: dict[Variant, list[UUID]] = defaultdict(list)
        for user_id in list_chat_user_ids(self._session, list(sent)):
            chat_user_ids[sent[user_id]].append(user_id)
        expires_at = self._alert.raised_at + READ_LIFETIME
        for variant, user_ids in chat_user_ids.items():
            # A bot message may wait long for its turn, so it always states its time.
            text = self._build_text(variant, is_late=True)
            add_alert_messages(
                self._session, user_ids, text.title, text.body, expires_at, variant.is_silent
            )
