from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from app.domain.accounts.models import Identity, User
from app.domain.accounts.plans import PLAN_LIMITS, Plan, get_current_plan
from app.domain.accounts.schemas import Me, PlanTerms
from app.domain.accounts.sessions import build_deleted_account_error


def load_user(session: Session, user_id: UUID, *, for_update: bool = False) -> User:
    """`for_update` locks the account until commit, which serialises changes to what it owns."""
    user = session.get(User, user_id, with_for_update={"key_share": True} if for_update else None)
    if user is None:
        raise build_deleted_account_error()
    return user


def list_identities(session: Session, user_id: UUID) -> list[Identity]:
    """Return the user's identities, oldest first."""
    statement = (
        select(Identity)
        .where(Identity.user_id == user_id)
        .order_by(col(Identity.created_at), col(Identity.provider))
    )
    return list(session.exec(statement))


def present_user(user: User, now: datetime) -> Me:
    return Me(
        id=user.id,
        plan=get_current_plan(user.plan, user.plan_expires_at, now),
        plan_expires_at=user.plan_expires_at,
        trial_ends_at=user.trial_ends_at,
        time_zone=user.time_zone,
        tour_seen=user.tour_seen,
        created_at=user.created_at,
    )


def present_plan(plan: Plan) -> PlanTerms:
    limits = PLAN_LIMITS[plan]
    return PlanTerms(
        board_limit=limits.board_limit,
        weigh_in_limit=limits.weigh_in_limit,
        strong_read_delay_minutes=limits.strong_read_delay // timedelta(minutes=1),
    )
