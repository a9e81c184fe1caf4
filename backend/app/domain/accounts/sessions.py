"""Issues and verifies bearer sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlmodel import Session, col

from app.core.errors import UnauthorizedError
from app.core.settings import Settings
from app.domain.accounts.models import User, UserSession
from app.domain.accounts.plans import PLAN_LIMITS, Plan, PlanLimits, get_current_plan

SESSION_LIFETIME = timedelta(days=90)
# Using a session with less than this left renews it, so only an idle session expires.
SESSION_RENEWAL_THRESHOLD = timedelta(days=60)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Viewer:
    """The user that a request, socket or bot message acts for, with the plan in force."""

    user_id: UUID
    plan: Plan

    @property
    def limits(self) -> PlanLimits:
        return PLAN_LIMITS[self.plan]


@dataclass(frozen=True)
class SessionViewer(Viewer):
    session_id: UUID
    # When the session or the plan next expires; a socket must authenticate again by then.
    valid_until: datetime
    is_renewal_due: bool


_SESSION_QUERY = (
    select(col(User.id), col(User.plan), col(User.plan_expires_at), col(UserSession.expires_at))
    .join_from(UserSession, User)
    .where(col(UserSession.id) == bindparam("session_id"))
)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


def build_unauthorized_error(message: str, code: str = "unauthorized") -> UnauthorizedError:
    return UnauthorizedError(code, message, {"WWW-Authenticate": "Bearer"})


def build_deleted_account_error() -> UnauthorizedError:
    """The code tells a device that missed the response to `DELETE /me` that it succeeded."""
    return build_unauthorized_error("The account was deleted.", "account_deleted")


def issue_session_token(session: Session, settings: Settings, user_id: UUID, now: datetime) -> str:
    """Add a session for `user_id` and return its token. The caller commits."""
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    # The expiry is in the row and not in an `exp` claim, which PyJWT checks against real time.
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, _load_signing_key(settings), TOKEN_ALGORITHM)


def renew_session(session: Session, session_id: UUID, now: datetime) -> None:
    """The caller commits."""
    session.exec(
        update(UserSession)
        .where(col(UserSession.id) == session_id)
        .values(expires_at=now + SESSION_LIFETIME)
    )


def revoke_session(session: Session, session_id: UUID) -> None:
    """The caller commits."""
    session.exec(delete(UserSession).where(col(UserSession.id) == session_id))


def authenticate_token(
    session: Session, settings: Settings, token: str, now: datetime
) -> SessionViewer:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings),
            [TOKEN_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error("The bearer token is invalid.") from error
    session_id = UUID(claims["sid"])
    row = session.connection().execute(_SESSION_QUERY, {"session_id": session_id}).first()
    if row is None and session.get(User, UUID(claims["sub"])) is None:
        raise build_deleted_account_error()
    if row is None or row.expires_at <= now:
        raise build_unauthorized_error("The session has expired or was revoked.")
    expiry_times = [time for time in (row.expires_at, row.plan_expires_at) if time and time > now]
    return SessionViewer(
        user_id=row.id,
        plan=get_current_plan(row.plan, row.plan_expires_at, now),
        session_id=session_id,
        valid_until=min(expiry_times),
        is_renewal_due=row.expires_at - now < SESSION_RENEWAL_THRESHOLD,
    )
