from datetime import datetime, timedelta

import structlog
from sqlmodel import Session, col, select, update

from app.core.errors import AppError
from app.features.billing.entitlement import commit_plan_change
from app.features.billing.models import Subscription
from app.features.billing.purchases import apply_purchase, format_trial_end
from app.features.billing.rules import MAX_CHECK_INTERVAL, is_subscription_active
from app.features.mail.models import MailKind
from app.features.mail.outbox import queue_mail
from app.services.container import Services
from app.services.purchase_verifier import StoreUnavailableError
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule

logger = structlog.get_logger()

BATCH_SIZE = 500


def verify_due_subscriptions(services: Services) -> None:
    """Apply renewals, cancellations and refunds. While the store is down, nothing is extended."""
    now = services.clock.now()
    statement = (
        select(Subscription)
        .where(col(Subscription.next_check_at) <= now)
        .order_by(col(Subscription.next_check_at))
        .limit(BATCH_SIZE)
    )
    with services.open_transaction() as session:
        due_subscriptions = session.exec(statement).all()
    for subscription in due_subscriptions:
        with services.open_session() as session:
            try:
                purchase = services.purchase_verifier.verify_receipt(subscription.receipt)
                apply_purchase(services, session, subscription.user_id, purchase)
            except StoreUnavailableError:
                logger.warning("store_unavailable", due_count=len(due_subscriptions))
                return
            except AppError as error:
                logger.warning("verification_failed", id=subscription.id, code=error.code)
                session.rollback()
                _postpone_check(session, subscription.id, now + MAX_CHECK_INTERVAL)
            commit_plan_change(services, session)


def queue_trial_reminders(services: Services) -> None:
    now = services.clock.now()
    statement = (
        select(Subscription)
        .where(col(Subscription.reminder_due_at) <= now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with services.open_session() as session:
        for subscription in session.exec(statement).all():
            subscription.reminder_due_at = None
            if subscription.is_trial and is_subscription_active(subscription, now):
                queue_mail(
                    services,
                    session,
                    subscription.user_id,
                    MailKind.TRIAL_ENDING,
                    trial_end=format_trial_end(subscription.expires_at),
                    will_renew=subscription.will_renew,
                )
        session.commit()


def _postpone_check(session: Session, subscription_id: str, next_check_at: datetime) -> None:
    session.exec(
        update(Subscription)
        .where(col(Subscription.id) == subscription_id)
        .values(next_check_at=next_check_at)
    )


SCHEDULES = [
    Schedule(verify_due_subscriptions, timedelta(minutes=1), MAINTENANCE_QUEUE),
    Schedule(queue_trial_reminders, timedelta(minutes=5), MAINTENANCE_QUEUE),
]
