from http import HTTPStatus

from fastapi import APIRouter

from app.core.enums import Provider
from app.domain.accounts.dependencies import ViewerDep
from app.domain.outbox.service import commit_and_publish
from app.features.auth.identities import present_identities
from app.features.auth.schemas import LinkedIdentities
from app.services.dependencies import NowDep, ServicesDep, SessionDep
from app.workflows.deletion.service import delete_account, delete_identity

router = APIRouter(tags=["account"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(viewer: ViewerDep, services: ServicesDep, session: SessionDep) -> None:
    """Deletes the account with its sessions, rows and upload. Store billing is not affected."""
    delete_account(services, session, viewer.user_id)
    commit_and_publish(services, session)


@router.delete("/me/identities/{provider}")
def unlink_identity(
    provider: Provider, viewer: ViewerDep, services: ServicesDep, session: SessionDep, now: NowDep
) -> LinkedIdentities:
    """Unlinking Telegram also disconnects the bot. Returns 409 `last_identity` for the last one."""
    delete_identity(session, viewer.user_id, provider, now)
    commit_and_publish(services, session)
    return present_identities(session, viewer.user_id)
