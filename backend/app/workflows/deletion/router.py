from http import HTTPStatus

from fastapi import APIRouter

from app.domain.accounts.dependencies import ViewerDep
from app.services.dependencies import ServicesDep, SessionDep
from app.workflows.deletion.service import delete_account

router = APIRouter(tags=["account"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(viewer: ViewerDep, services: ServicesDep, session: SessionDep) -> None:
    """Deletes the account with its sessions, rows and upload. Store billing is not affected."""
    delete_account(services, session, viewer.user_id)
