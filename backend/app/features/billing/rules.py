"""When a subscription counts, and when to ask the store about it again."""

from datetime import datetime, timedelta

from app.features.billing.models import Subscription
from app.services.purchase_verifier import VerifiedPurchase

MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(days=1)
# How long a store keeps retrying a failed renewal payment.
PAYMENT_RETRY_PERIOD = timedelta(days=60)
TRIAL_REMINDER_LEAD = timedelta(days=2)


def is_subscription_active(subscription: Subscription, now: datetime) -> bool:
    return subscription.expires_at > max(now, subscription.revoked_until or now)


def calculate_next_check(purchase: VerifiedPurchase, now: datetime) -> datetime | None:
    """Check daily for refunds, and more often near the expiry, so that a renewal leaves no gap."""
    retry_period = PAYMENT_RETRY_PERIOD if purchase.will_renew else timedelta(0)
    if now >= purchase.expires_at + retry_period:
        return None
    interval = abs(purchase.expires_at - now) / 2
    return now + min(max(interval, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
