from typing import Annotated

from fastapi import APIRouter, Depends

from app.core.external_calls import run_external_call
from app.domain.accounts.dependencies import DetachedViewerDep, ViewerDep
from app.features.billing.entitlement import commit_plan_change, present_entitlement
from app.features.billing.purchases import apply_purchase
from app.features.billing.schemas import Entitlement, PurchaseRequest
from app.services.dependencies import ServicesDep, SessionDep
from app.services.purchase_verifier import VerifiedPurchase

router = APIRouter(prefix="/billing", tags=["billing"])


async def verify_purchase(request: PurchaseRequest, services: ServicesDep) -> VerifiedPurchase:
    return await run_external_call(
        lambda: services.purchase_verifier.verify_receipt(request.receipt)
    )


@router.get("/entitlement")
def get_entitlement(viewer: ViewerDep, services: ServicesDep, session: SessionDep) -> Entitlement:
    return present_entitlement(services, session, viewer.user_id)


@router.post("/purchases")
def submit_purchase(
    viewer: DetachedViewerDep,
    purchase: Annotated[VerifiedPurchase, Depends(verify_purchase)],
    services: ServicesDep,
    session: SessionDep,
) -> Entitlement:
    """Verifies a new or restored receipt with the store. Idempotent.

    Returns 422 `invalid_receipt`, 409 `receipt_in_use`, 409 `trial_already_used` or
    503 `billing_unavailable`, none of which changes the plan.
    """
    apply_purchase(services, session, viewer.user_id, purchase)
    commit_plan_change(services, session)
    return present_entitlement(services, session, viewer.user_id)
