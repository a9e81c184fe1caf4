"""Delivers an alert one batch of users at a time, each batch in one transaction."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ARRAY, Uuid, func, insert, literal
from sqlmodel import Session, select

from app.delivery.alerts.models import Alert, AlertReceipt
from app.delivery.alerts.recipients import Candidate, load_candidates
from app.delivery.alerts.wording import AlertText, build_alert_text
from app.delivery.bot.outbox import add_alert_messages
from app.delivery.realtime.schemas import AlertEvent
from app.domain.accounts.changes import get_user_topic
from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.reads.models import Read
from app.domain.reads.rules import READ_LIFETIME
from app.domain.reads.schemas import VisibleRead
from app.domain.reads.snapshot import load_snapshots
from app.domain.reads.visibility import present_read
from app.services.container import Services
from app.services.publisher import Message
from app.services.push import PushPayload

logger = structlog.get_logger()

BATCH_SIZE = 1000
# An older alert states when its read posted.
MAX_LIVE_AGE = timedelta(minutes=5)


def deliver_batch(services: Services, session: Session, read_id: UUID) -> bool:
    """Deliver the alert's next batch and commit. Return whether another batch may be due."""
    now = services.clock.now()
    # A concurrent task skips the locked row, and a crash releases it with the cursor unmoved.
    alert = session.exec(
        select(Alert)
        .where(Alert.read_id == read_id, Alert.due_at <= now)
        .with_for_update(skip_locked=True)
    ).first()
    if alert is None:
        return False
    read = session.get_one(Read, read_id)
    expires_at = read.posted_at + READ_LIFETIME
    if now > expires_at:
        logger.info("alert_expired", read_id=str(read_id))
        session.delete(alert)
        session.commit()
        return False

    candidates = load_candidates(session, read, alert.last_user_id, BATCH_SIZE, now)
    visible_reads = _present_per_plan(session, read, now) if candidates else {}
    is_late = now - read.posted_at > MAX_LIVE_AGE
    texts = {plan: build_alert_text(each, is_late=is_late) for plan, each in visible_reads.items()}
    handled_count = _push_alerts(services, read, candidates, texts)
    handled = [each for each in candidates[:handled_count] if each.plan in texts]
    recipient_ids = {
        plan: [each.user_id for each in handled if each.plan == plan and each.is_subscribed]
        for plan in texts
    }
    for plan, visible_read in visible_reads.items():
        # A bot message may wait long for its turn, so it always states when the read posted.
        text = build_alert_text(visible_read, is_late=True)
        add_alert_messages(session, recipient_ids[plan], text.title, text.body, expires_at)
    if not alert.is_unlock_pass:
        _add_receipts(session, read_id, [each.user_id for each in handled])

    has_failed = handled_count < len(candidates)
    if not has_failed and len(candidates) < BATCH_SIZE:
        _finish_pass(session, alert, read)
    elif handled_count:
        alert.last_user_id = candidates[handled_count - 1].user_id
    session.commit()
    for plan, text in texts.items():
        services.events.publish(_build_socket_messages(read, text, recipient_ids[plan]))
    return not has_failed


def _present_per_plan(session: Session, read: Read, now: datetime) -> dict[Plan, VisibleRead]:
    """Return `read` as each plan sees it, leaving out the plans for which it is locked."""
    snapshot = load_snapshots(session, [read.market_id], now)[read.market_id]
    return {
        plan: presented
        for plan in Plan
        if isinstance(presented := present_read(read, snapshot, plan), VisibleRead)
    }


def _push_alerts(
    services: Services, read: Read, candidates: Sequence[Candidate], texts: dict[Plan, AlertText]
) -> int:
    """Push to `candidates` in order, and return how many were handled before any failure."""
    for index, candidate in enumerate(candidates):
        text = texts.get(candidate.plan)
        if text is None or not candidate.is_subscribed:
            continue
        payload = PushPayload(
            idempotency_key=f"{read.id.hex}{candidate.user_id.hex}",
            read_id=read.id,
            symbol=read.market_id,
            title=text.title,
            body=text.body,
        )
        try:
            services.push.send(candidate.user_id, payload)
        except Exception:
            # An adapter raises its vendor's own types. The earlier sends must still be committed.
            logger.exception("push_failed", read_id=str(read.id))
            return index
    return len(candidates)


def _add_receipts(session: Session, read_id: UUID, user_ids: list[UUID]) -> None:
    if user_ids:
        rows = select(literal(read_id), func.unnest(literal(user_ids, ARRAY(Uuid))))
        session.exec(insert(AlertReceipt).from_select(["read_id", "user_id"], rows))


def _finish_pass(session: Session, alert: Alert, read: Read) -> None:
    if alert.is_unlock_pass:
        session.delete(alert)
        return
    alert.is_unlock_pass = True
    alert.due_at = read.posted_at + PLAN_LIMITS[Plan.FREE].strong_read_delay
    alert.last_user_id = None


def _build_socket_messages(read: Read, text: AlertText, user_ids: list[UUID]) -> list[Message]:
    event = AlertEvent(read_id=read.id, symbol=read.market_id, title=text.title, body=text.body)
    payload = event.model_dump_json()
    return [Message(get_user_topic(user_id), payload) for user_id in user_ids]
