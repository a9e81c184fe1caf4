"""The server's side of a store. A deployment passes its own verifier in through `Services`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.core.errors import InvalidInputError, UnavailableError


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """A Heft Pro subscription's current period, as the store reports it."""

    # The same across renewals and unique across stores, such as "apple:<original transaction id>".
    subscription_id: str
    # What the server stores and passes to `verify_receipt` at the next check.
    receipt: str
    # For a refunded purchase, the time of the refund.
    expires_at: datetime
    is_trial: bool
    will_renew: bool


class InvalidReceiptError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_receipt", "The store does not know this receipt.")


class StoreUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("billing_unavailable", "The server cannot verify purchases.")


class PurchaseVerifier(Protocol):
    is_available: bool

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Ask the store. Raise `InvalidReceiptError` or `StoreUnavailableError`."""


class UnavailablePurchaseVerifier:
    """The default, which verifies nothing and so grants nothing."""

    is_available = False

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise StoreUnavailableError
