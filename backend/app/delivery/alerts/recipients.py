"""Pages through the users who have a read's market on their board."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select
from sqlmodel import Session, col

from app.delivery.alerts.models import AlertReceipt
from app.domain.accounts.models import User
from app.domain.accounts.plans import PLAN_LIMITS, Plan, get_current_plan
from app.domain.reads.models import Read
from app.features.board.models import BoardEntry


class Candidate(NamedTuple):
    user_id: UUID
    plan: Plan
    # The entry is active, has alerts on, and was pinned by the time the plan could see the read.
    is_subscribed: bool


def load_candidates(
    session: Session, read: Read, last_user_id: UUID | None, limit: int, now: datetime
) -> list[Candidate]:
    """Return the next `limit` users without a receipt, in id order."""
    statement = (
        select(
            col(User.id),
            col(User.plan),
            col(User.plan_expires_at),
            col(BoardEntry.position),
            col(BoardEntry.alerts_on),
            col(BoardEntry.added_at),
        )
        .join_from(BoardEntry, User)
        .where(
            col(BoardEntry.market_id) == read.market_id,
            ~exists().where(
                col(AlertReceipt.read_id) == read.id, col(AlertReceipt.user_id) == User.id
            ),
        )
        .order_by(col(BoardEntry.user_id))
        .limit(limit)
        # An account deleted before this batch commits would fail its receipt's foreign key.
        .with_for_update(read=True, key_share=True, of=User)
    )
    if last_user_id:
        # Stated for both tables, so that a merge join starts each index scan at the cursor.
        statement = statement.where(
            col(BoardEntry.user_id) > last_user_id, col(User.id) > last_user_id
        )
    candidates = []
    for row in session.connection().execute(statement):
        plan = get_current_plan(row.plan, row.plan_expires_at, now)
        limits = PLAN_LIMITS[plan]
        is_subscribed = (
            row.alerts_on
            and row.position < limits.board_limit
            and row.added_at <= read.posted_at + limits.strong_read_delay
        )
        candidates.append(Candidate(row.id, plan, is_subscribed))
    return candidates
