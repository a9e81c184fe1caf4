"""A stand-in app store, which is also its own purchase verifier."""

import secrets
import shutil
from datetime import datetime, timedelta
from hashlib import sha256
from pathlib import Path

from pydantic import BaseModel

from app.core.clock import Clock
from app.services.purchase_verifier import InvalidReceiptError, VerifiedPurchase
from dev.settings import DevSettings

TRIAL_LENGTH = timedelta(days=7)
PERIOD_LENGTH = timedelta(days=30)
# Stores charge for the next period shortly before the current one ends.
RENEWAL_LEAD = timedelta(hours=1)
# Google Play refunds a purchase that the app has not acknowledged within this time.
FINISH_DEADLINE = timedelta(days=3)


class StoreSubscription(BaseModel):
    first_period_end: datetime
    has_trial: bool
    # Set by a cancellation or an expiry.
    final_period_end: datetime | None = None
    # Cleared when the app finishes the transaction.
    refund_at: datetime | None = None

    def calculate_expiry(self, now: datetime) -> datetime:
        if self.refund_at and self.refund_at <= now:
            return self.refund_at
        renewal_count = max((now + RENEWAL_LEAD - self.first_period_end) // PERIOD_LENGTH + 1, 0)
        return self.final_period_end or self.first_period_end + renewal_count * PERIOD_LENGTH


class DevStore:
    """Keeps one file for each subscription, so that the API and the worker share them."""

    is_available = True

    def __init__(self, settings: DevSettings, clock: Clock) -> None:
        self._directory = settings.state_directory / "store"
        self._clock = clock

    def create_subscription(self, *, has_trial: bool, is_finished: bool) -> str:
        """Return the new subscription's receipt."""
        receipt = secrets.token_urlsafe()
        now = self._clock.now()
        subscription = StoreSubscription(
            first_period_end=now + (TRIAL_LENGTH if has_trial else PERIOD_LENGTH),
            has_trial=has_trial,
            refund_at=None if is_finished else now + FINISH_DEADLINE,
        )
        self._save_subscription(receipt, subscription)
        return receipt

    def finish_purchase(self, receipt: str) -> None:
        """Prevent the refund, unless it has already happened."""
        subscription = self._load_subscription(receipt)
        if subscription.refund_at and subscription.refund_at > self._clock.now():
            subscription.refund_at = None
            self._save_subscription(receipt, subscription)

    def end_subscription(self, receipt: str, *, is_immediate: bool) -> None:
        now = self._clock.now()
        subscription = self._load_subscription(receipt)
        subscription.final_period_end = now if is_immediate else subscription.calculate_expiry(now)
        self._save_subscription(receipt, subscription)

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        subscription = self._load_subscription(receipt)
        expires_at = subscription.calculate_expiry(self._clock.now())
        return VerifiedPurchase(
            subscription_id=f"dev:{self._build_path(receipt).stem}",
            receipt=receipt,
            expires_at=expires_at,
            is_trial=subscription.has_trial and expires_at <= subscription.first_period_end,
            will_renew=subscription.final_period_end is None
            and expires_at != subscription.refund_at,
        )

    def clear(self) -> None:
        shutil.rmtree(self._directory, ignore_errors=True)

    def _build_path(self, receipt: str) -> Path:
        return self._directory / f"{sha256(receipt.encode()).hexdigest()}.json"

    def _load_subscription(self, receipt: str) -> StoreSubscription:
        try:
            return StoreSubscription.model_validate_json(self._build_path(receipt).read_bytes())
        except FileNotFoundError as error:
            raise InvalidReceiptError from error

    def _save_subscription(self, receipt: str, subscription: StoreSubscription) -> None:
        self._directory.mkdir(exist_ok=True)
        self._build_path(receipt).write_text(subscription.model_dump_json())
