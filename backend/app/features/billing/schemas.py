from datetime import datetime

from pydantic import Field

from app.core.schemas import ApiModel, StorableText
from app.domain.accounts.plans import Plan

MAX_RECEIPT_LENGTH = 200_000


class PurchaseRequest(ApiModel):
    receipt: StorableText = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class ActiveSubscription(ApiModel):
    expires_at: datetime
    is_trial: bool
    will_renew: bool


class Entitlement(ApiModel):
    plan: Plan
    # None on the free plan, and for a grant without an end.
    expires_at: datetime | None
    # None on the free plan, and when Pro comes from a grant alone.
    subscription: ActiveSubscription | None
    is_trial_available: bool
    is_purchase_available: bool
