"""The order of delivery. One batch runs at a time, so each user's alerts arrive in order."""

from datetime import datetime, timedelta
from itertools import takewhile

from sqlalchemy import bindparam, exists, func, or_
from sqlmodel import Session, col, select

from app.delivery.alerts.models import Alert
from app.domain.accounts.models import PlanUpgrade
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.window import WINDOW_DURATION
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause

# How long an alert waits for the other desks' reads of its event, so that they share one push.
JOIN_TIMEOUT = timedelta(seconds=2)
MAX_JOINED_COUNT = 10
DELIVERY_LOCK_NAME = "alert_delivery"

_IS_DUE = col(Alert.due_at) <= bindparam("now")
_RAISE_ORDER = (col(Alert.raised_at), col(Alert.id))
_HAS_WORK_QUERY = select(or_(exists().where(_IS_DUE), exists(select(PlanUpgrade.user_id))))
_HAS_UNSTARTED_WORK_QUERY = select(func.every(col(Alert.last_user_id).is_(None))).where(_IS_DUE)


def has_due_work(session: Session, now: datetime) -> bool:
    return bool(session.connection().scalar(_HAS_WORK_QUERY, {"now": now}))


def has_unstarted_work(session: Session, now: datetime) -> bool:
    """Whether alerts are due, and no worker is in the middle of a pass and so will reach them."""
    return bool(session.connection().scalar(_HAS_UNSTARTED_WORK_QUERY, {"now": now}))


def try_lock_delivery(session: Session) -> bool:
    """Take the delivery lock until the transaction ends, unless another worker holds it."""
    lock = func.pg_try_advisory_xact_lock(func.hashtext(DELIVERY_LOCK_NAME))
    return bool(session.exec(select(lock)).one())


def list_due_alerts(session: Session, now: datetime) -> list[Alert]:
    """Return the next few. Live passes come first; a plan uses only one kind of pass."""
    query = select(Alert).where(_IS_DUE).order_by(col(Alert.is_unlock_pass), *_RAISE_ORDER)
    return list(session.exec(query.limit(MAX_JOINED_COUNT), params={"now": now}))


def list_waiting_alerts(session: Session) -> list[Alert]:
    """Return the alerts that may have skipped a free user, oldest first."""
    query = select(Alert).where(col(Alert.due_at).is_not(None)).order_by(*_RAISE_ORDER)
    return [alert for alert in session.exec(query) if alert.has_started]


def is_awaiting_other_desks(session: Session, alert: Alert, now: datetime) -> bool:
    if alert.event_id is None or alert.has_started or now >= alert.raised_at + JOIN_TIMEOUT:
        return False
    unevaluated_market_ids = session.exec(
        select(HeadlineScore.market_id)
        .join(Headline)
        .where(
            Headline.event_id == alert.event_id,
            ~col(HeadlineScore.is_evaluated),
            col(HeadlineScore.corrected_at).is_(None),
            HeadlineScore.published_at > now - WINDOW_DURATION,
        )
    )
    desks = {get_catalog()[market_id].desk for market_id in unevaluated_market_ids}
    return any(find_pause(desk, now) is None for desk in desks)


def join_alerts(session: Session, alert: Alert, later_alerts: list[Alert]) -> None:
    """Merge into `alert` the alerts of its event that directly follow it, before any is sent."""
    if alert.event_id is None or alert.has_started:
        return
    deadline = alert.raised_at + JOIN_TIMEOUT
    for other in takewhile(
        lambda other: (
            other.event_id == alert.event_id
            and not other.has_started
            and other.raised_at <= deadline
        ),
        later_alerts,
    ):
        alert.major_market_ids = sorted({*alert.major_market_ids, *other.major_market_ids})
        alert.read_ids = [*alert.read_ids, *other.read_ids]
        alert.important_read_ids = [*alert.important_read_ids, *other.important_read_ids]
        # The unlock pass must not come before the latest read unlocks.
        alert.raised_at = other.raised_at
        session.delete(other)
