from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.core.errors import ForbiddenError
from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import (
    SessionViewer,
    authenticate_token,
    build_unauthorized_error,
    renew_session,
)
from app.services.dependencies import ServicesDep, SessionDep
from app.services.rate_limit import RateLimitScope

CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(
    request: Request,
    credentials: CredentialsDep,
    services: ServicesDep,
    session: SessionDep,
) -> SessionViewer:
    if credentials is None:
        raise build_unauthorized_error("The Authorization header must carry a bearer token.")
    now = services.clock.now()
    viewer = authenticate_token(session, services.settings, credentials.credentials, now)
    if viewer.is_renewal_due:
        # Its own transaction, since a GET route commits none.
        renew_session(session, viewer.session_id, now)
        session.commit()
    if request.method != "GET":
        services.rate_limiter.count_request(RateLimitScope.WRITE, str(viewer.user_id))
    return viewer


ViewerDep = Annotated[SessionViewer, Depends(authenticate_request)]


def authenticate_detached_request(
    request: Request, credentials: CredentialsDep, services: ServicesDep
) -> SessionViewer:
    with services.open_session() as session:
        return authenticate_request(request, credentials, services, session)


# For a route that waits on another service before its `SessionDep`: this holds no connection.
DetachedViewerDep = Annotated[SessionViewer, Depends(authenticate_detached_request)]


async def require_pro(viewer: ViewerDep) -> SessionViewer:
    if viewer.plan != Plan.PRO:
        raise ForbiddenError("pro_required", "This route requires the pro plan.")
    return viewer


ProViewerDep = Annotated[SessionViewer, Depends(require_pro)]
