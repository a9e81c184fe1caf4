"""The stand-in store's routes, which the app's fake billing service calls."""

from typing import Annotated

from fastapi import APIRouter, Depends
from sqlmodel import col, update

from app.core.schemas import ApiModel
from app.features.billing.models import Subscription
from app.features.billing.tasks import verify_due_subscriptions
from app.services.dependencies import NowDep, ServicesDep
from dev.services import DevSettingsDep
from dev.store import DevStore

router = APIRouter(prefix="/dev/store", tags=["dev"])


class StorePurchaseRequest(ApiModel):
    has_trial: bool
    # False has the store refund the purchase unless the finish route is called in three days.
    is_finished: bool = True


class StoreEndRequest(ApiModel):
    # True expires the subscription now; false lets the current period run out.
    is_immediate: bool


class StoreReceipt(ApiModel):
    receipt: str
    is_active: bool


async def get_store(services: ServicesDep, settings: DevSettingsDep) -> DevStore:
    return DevStore(settings, services.clock)


StoreDep = Annotated[DevStore, Depends(get_store)]


@router.post("/subscriptions")
def create_store_subscription(request: StorePurchaseRequest, store: StoreDep) -> StoreReceipt:
    receipt = store.create_subscription(
        has_trial=request.has_trial, is_finished=request.is_finished
    )
    return StoreReceipt(receipt=receipt, is_active=True)


@router.get("/subscriptions/{receipt}")
def get_store_subscription(receipt: str, store: StoreDep, now: NowDep) -> StoreReceipt:
    return StoreReceipt(receipt=receipt, is_active=store.verify_receipt(receipt).expires_at > now)


@router.post("/subscriptions/{receipt}/finish")
def finish_store_purchase(receipt: str, store: StoreDep) -> None:
    store.finish_purchase(receipt)


@router.post("/subscriptions/{receipt}/end")
def end_store_subscription(
    receipt: str, request: StoreEndRequest, store: StoreDep, services: ServicesDep, now: NowDep
) -> None:
    """Cancel or expire the subscription, and make the server verify it without the usual wait."""
    store.end_subscription(receipt, is_immediate=request.is_immediate)
    with services.open_session() as session:
        session.exec(
            update(Subscription)
            .where(col(Subscription.receipt) == receipt)
            .values(next_check_at=now)
        )
        session.commit()
    verify_due_subscriptions(services)
