from fastapi import APIRouter

from app.accounts.dependencies import ViewerDep
from app.billing.entitlement import present_entitlement
from app.billing.purchases import apply_receipt
from app.billing.schemas import Entitlement, PurchaseRequest
from app.core.dependencies import ServicesDep, SessionDep

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/entitlement")
def get_entitlement(viewer: ViewerDep, services: ServicesDep, session: SessionDep) -> Entitlement:
    return present_entitlement(services, session, viewer.user_id)


@router.post("/purchases")
def submit_purchase(
    request: PurchaseRequest, viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> Entitlement:
    """Verifies a new or restored receipt with the store. Idempotent.

    Answers 422 `invalid_receipt`, 409 `receipt_in_use`, 409 `trial_already_used` or
    503 `billing_unavailable`, none of which changes the plan.
    """
    apply_receipt(services, session, viewer.user_id, request.receipt)
    return present_entitlement(services, session, viewer.user_id)
