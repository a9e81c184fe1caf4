"""Advances delivery by one batch of users. The caller commits each batch."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlmodel import Session, select

from app.delivery.alerts.content import load_contents
from app.delivery.alerts.models import Alert
from app.delivery.alerts.queue import (
    has_due_work,
    is_awaiting_other_desks,
    join_alerts,
    list_due_alerts,
    list_waiting_alerts,
    try_lock_delivery,
)
from app.delivery.alerts.recipients import list_next_user_ids, load_recipients
from app.delivery.alerts.sending import AlertSender
from app.domain.accounts.models import PlanUpgrade
from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.reads.rules import READ_LIFETIME
from app.services.push import PushService

logger = structlog.get_logger()

BATCH_SIZE = 1000


def deliver_batch(session: Session, push: PushService, now: datetime) -> bool:
    """Return whether to commit and call again at once. A crash leaves the cursor unmoved."""
    # The lock's holder checks for work after each commit, so a worker that loses the lock can stop.
    if not (has_due_work(session, now) and try_lock_delivery(session)):
        return False
    # Waiting alerts are older than due ones, so an upgraded user gets them first.
    if upgrades := session.exec(select(PlanUpgrade).limit(BATCH_SIZE)).all():
        is_released = _release_alerts(session, push, [upgrade.user_id for upgrade in upgrades], now)
        for upgrade in upgrades if is_released else ():
            session.delete(upgrade)
        return is_released
    if not (alerts := list_due_alerts(session, now)):
        return True
    alert = alerts[0]
    if is_awaiting_other_desks(session, alert, now):
        return False
    join_alerts(session, alert, alerts[1:])
    if now > alert.raised_at + READ_LIFETIME:
        logger.info("alert_expired", alert_id=str(alert.id))
        alert.due_at = None
        return True
    return _advance_pass(session, push, alert, now)


def _advance_pass(session: Session, push: PushService, alert: Alert, now: datetime) -> bool:
    """Return False if the vendor failed."""
    contents = load_contents(session, alert, now)
    content = contents[Plan.PRO]
    if not alert.is_unlock_pass:
        # After an outage, free users must first get the older alerts whose unlock pass is due.
        contents = {Plan.PRO: content}
    user_ids = list_next_user_ids(session, content.cause_market_ids, alert.last_user_id, BATCH_SIZE)
    if user_ids:
        recipients = load_recipients(session, alert, content.market_ids, user_ids, now)
        if not AlertSender(session, alert, contents, now).send_batch(push, recipients):
            # Marks the pass as started. The retry skips handled users by their receipts.
            alert.last_user_id = alert.last_user_id or UUID(int=0)
            return False
    if len(user_ids) == BATCH_SIZE:
        alert.last_user_id = user_ids[-1]
    else:
        unlocks_at = alert.raised_at + PLAN_LIMITS[Plan.FREE].strong_read_delay
        alert.due_at = None if alert.is_unlock_pass else unlocks_at
        alert.is_unlock_pass = True
        alert.last_user_id = None
    return True


def _release_alerts(
    session: Session, push: PushService, user_ids: list[UUID], now: datetime
) -> bool:
    """Send upgraded users what was waiting for its unlock. Return False if the vendor failed."""
    for alert in list_waiting_alerts(session):
        contents = load_contents(session, alert, now)
        market_ids = contents[Plan.PRO].market_ids
        recipients = load_recipients(session, alert, market_ids, user_ids, now, has_upgraded=True)
        if not AlertSender(session, alert, contents, now).send_batch(push, recipients):
            return False
    return True
