from http import HTTPStatus

from fastapi import APIRouter, Depends

from app.domain.accounts.changes import add_account_event
from app.domain.accounts.dependencies import ViewerDep, authenticate_request
from app.domain.accounts.plans import Plan
from app.domain.accounts.schemas import Me, MeUpdate, Plans
from app.domain.accounts.service import load_user, present_plan, present_user
from app.domain.accounts.sessions import revoke_session
from app.domain.outbox.service import commit_and_publish
from app.services.dependencies import NowDep, ServicesDep, SessionDep

router = APIRouter(tags=["account"])


@router.get("/plans", dependencies=[Depends(authenticate_request)])
async def get_plans() -> Plans:
    """The limits that the server enforces, for the paywall and upgrade prompts."""
    return Plans(free=present_plan(Plan.FREE), pro=present_plan(Plan.PRO))


@router.get("/me")
def get_me(viewer: ViewerDep, session: SessionDep, now: NowDep) -> Me:
    return present_user(load_user(session, viewer.user_id), now)


@router.patch("/me")
def update_me(
    update: MeUpdate, viewer: ViewerDep, services: ServicesDep, session: SessionDep, now: NowDep
) -> Me:
    user = load_user(session, viewer.user_id, for_update=True)
    user.sqlmodel_update(update.model_dump(exclude_none=True, by_alias=False))
    add_account_event(session, user.id)
    commit_and_publish(services, session)
    return present_user(user, now)


@router.delete("/me/session", status_code=HTTPStatus.NO_CONTENT)
def sign_out(viewer: ViewerDep, services: ServicesDep, session: SessionDep) -> None:
    """Revokes the calling session with its device token and sockets."""
    revoke_session(session, viewer.session_id)
    add_account_event(session, viewer.user_id)
    commit_and_publish(services, session)
