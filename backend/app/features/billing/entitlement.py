"""Derives a user's plan from subscriptions and grants."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select, update

from app.domain.accounts.changes import add_account_event, add_plan_upgrade
from app.domain.accounts.models import User
from app.domain.accounts.plans import Plan, get_current_plan
from app.domain.accounts.service import load_user
from app.domain.outbox.service import commit_and_publish
from app.features.billing.models import ProGrant, Subscription
from app.features.billing.rules import is_subscription_active
from app.features.billing.schemas import ActiveSubscription, Entitlement
from app.services.container import Services
from app.services.task_queue import ALERT_DELIVERY_TASK, DELIVERY_QUEUE


def find_active_subscription(session: Session, user_id: UUID, now: datetime) -> Subscription | None:
    """Return the user's active subscription that ends last."""
    subscriptions = session.exec(
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(col(Subscription.expires_at).desc())
    )
    return next((row for row in subscriptions if is_subscription_active(row, now)), None)


def update_plan(session: Session, user: User, now: datetime) -> None:
    """Recompute the plan of `user`, whose lock the caller holds."""
    previous_plan = get_current_plan(user.plan, user.plan_expires_at, now)
    grant = session.get(ProGrant, user.id)
    subscription = find_active_subscription(session, user.id, now)
    end_times = [source.expires_at for source in (grant, subscription) if source]
    user.plan = Plan.PRO if end_times else Plan.FREE
    user.plan_expires_at = None if None in end_times else max(filter(None, end_times), default=None)
    add_account_event(session, user.id)
    if (previous_plan, user.plan) == (Plan.FREE, Plan.PRO):
        add_plan_upgrade(session, user.id)


def commit_plan_change(services: Services, session: Session) -> None:
    """End the transaction of a route, task or command that may have changed a plan."""
    commit_and_publish(services, session)
    # An upgrade releases the alerts that were withheld.
    services.task_queue.enqueue(ALERT_DELIVERY_TASK, queue=DELIVERY_QUEUE)


def grant_pro(
    session: Session, user_id: UUID, now: datetime, *, expires_at: datetime | None
) -> None:
    """Replace the user's grant. With `expires_at` None it has no end."""
    user = load_user(session, user_id, for_update=True)
    session.merge(ProGrant(user_id=user_id, expires_at=expires_at))
    update_plan(session, user, now)


def revoke_pro(session: Session, user_id: UUID, now: datetime) -> None:
    """End the user's grant and the current period of each subscription."""
    user = load_user(session, user_id, for_update=True)
    session.exec(delete(ProGrant).where(col(ProGrant.user_id) == user_id))
    session.exec(
        update(Subscription)
        .where(col(Subscription.user_id) == user_id)
        .values(revoked_until=Subscription.expires_at)
    )
    update_plan(session, user, now)


def present_entitlement(services: Services, session: Session, user_id: UUID) -> Entitlement:
    now = services.clock.now()
    user = load_user(session, user_id)
    plan = get_current_plan(user.plan, user.plan_expires_at, now)
    subscription = find_active_subscription(session, user_id, now)
    return Entitlement(
        plan=plan,
        expires_at=user.plan_expires_at if plan == Plan.PRO else None,
        subscription=(
            ActiveSubscription.model_validate(subscription, from_attributes=True)
            if subscription
            else None
        ),
        is_trial_available=user.trial_ends_at is None,
        is_purchase_available=services.purchase_verifier.is_available,
    )
