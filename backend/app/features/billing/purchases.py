"""Stores the verifier's result for a receipt. No other input from the app is trusted."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.core.errors import ConflictError
from app.domain.accounts.models import User
from app.domain.accounts.service import load_user
from app.features.billing.entitlement import update_plan
from app.features.billing.models import Subscription
from app.features.billing.rules import TRIAL_REMINDER_LEAD, calculate_next_check
from app.features.mail.models import MailKind
from app.features.mail.outbox import queue_mail
from app.markets.pause import NEW_YORK
from app.services.container import Services
from app.services.purchase_verifier import VerifiedPurchase


def format_trial_end(time: datetime) -> str:
    local_time = time.astimezone(NEW_YORK)
    return f"{local_time.day} {local_time:%B %Y at %H:%M} ET"


def apply_purchase(
    services: Services, session: Session, user_id: UUID, purchase: VerifiedPurchase
) -> None:
    """Tie the subscription to the user, and update the plan. Idempotent."""
    now = services.clock.now()
    user = load_user(session, user_id, for_update=True)
    is_new = _claim_subscription(session, user_id, purchase)
    subscription = session.get_one(Subscription, purchase.subscription_id)
    if subscription.user_id != user_id:
        raise ConflictError("receipt_in_use", "The subscription belongs to another user.")
    if is_new and purchase.is_trial and purchase.expires_at > now:
        _start_trial(services, session, user, subscription)
    subscription.receipt = purchase.receipt
    subscription.expires_at = purchase.expires_at
    subscription.is_trial = purchase.is_trial
    subscription.will_renew = purchase.will_renew
    subscription.next_check_at = calculate_next_check(purchase, now)
    update_plan(session, user, now)


def _claim_subscription(session: Session, user_id: UUID, purchase: VerifiedPurchase) -> bool:
    """Insert the subscription unless any user has it, and return whether it is new."""
    statement = insert(Subscription).values(
        id=purchase.subscription_id,
        user_id=user_id,
        receipt=purchase.receipt,
        expires_at=purchase.expires_at,
        is_trial=purchase.is_trial,
        will_renew=purchase.will_renew,
    )
    result = session.exec(statement.on_conflict_do_nothing().returning(Subscription))
    return result.first() is not None


def _start_trial(
    services: Services, session: Session, user: User, subscription: Subscription
) -> None:
    if user.trial_ends_at is not None:
        raise ConflictError("trial_already_used", "The user has already had a trial.")
    user.trial_ends_at = subscription.expires_at
    subscription.reminder_due_at = subscription.expires_at - TRIAL_REMINDER_LEAD
    trial_end = format_trial_end(subscription.expires_at)
    queue_mail(services, session, user.id, MailKind.TRIAL_STARTED, trial_end=trial_end)
