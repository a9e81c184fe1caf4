"""The ranges of quotes that are still to be fetched from a source's history."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.domain.prices.models import PriceGap
from app.domain.prices.moves import LOOKBACK_DAY_COUNT
from app.domain.prices.quotes import Quote
from app.domain.prices.splits import find_opening_split_ratio
from app.domain.prices.staleness import calculate_max_age

INITIAL_HISTORY = timedelta(days=LOOKBACK_DAY_COUNT + 2)
# How long history gets to report a split: after a jump by a usual ratio at the open, or any other.
LIKELY_SPLIT_CHECK_DURATION = timedelta(hours=1)
SPLIT_CHECK_DURATION = timedelta(minutes=2)


def find_gap_start(previous: Quote | None, first_new: Quote) -> datetime | None:
    """Return the time from which quotes are missing before `first_new`, if any are."""
    if previous is None:
        return first_new.quoted_at - INITIAL_HISTORY
    has_gap = first_new.quoted_at - previous.quoted_at > calculate_max_age(first_new)
    return previous.quoted_at if has_gap else None


def build_split_check(earlier: Quote, later: Quote, now: datetime) -> PriceGap:
    is_likely = find_opening_split_ratio(earlier, later) is not None
    duration = LIKELY_SPLIT_CHECK_DURATION if is_likely else SPLIT_CHECK_DURATION
    return PriceGap(
        market_id=later.market_id,
        starts_at=earlier.quoted_at,
        retry_at=now,
        split_check_until=later.quoted_at + duration,
    )


def record_gaps(session: Session, gaps: Sequence[PriceGap]) -> None:
    """Insert `gaps`. A market has one gap, because a backfill runs up to the present."""
    if not gaps:
        return
    statement = insert(PriceGap)
    new = statement.excluded
    merged_values = {
        "starts_at": func.least(PriceGap.starts_at, new.starts_at),
        "split_check_until": func.greatest(PriceGap.split_check_until, new.split_check_until),
    }
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=["market_id"], set_=merged_values),
        [gap.model_dump() for gap in gaps],
    )


def list_due_gaps(
    session: Session, market_ids: Collection[str], now: datetime
) -> Sequence[PriceGap]:
    return session.exec(
        select(PriceGap)
        .where(col(PriceGap.market_id).in_(market_ids), PriceGap.retry_at <= now)
        .order_by(col(PriceGap.retry_at), col(PriceGap.market_id))
    ).all()


def postpone_gap(session: Session, market_id: str, retry_at: datetime) -> None:
    is_gap = col(PriceGap.market_id) == market_id
    session.exec(update(PriceGap).where(is_gap).values(retry_at=retry_at))


def load_split_check_starts(session: Session, market_ids: Collection[str]) -> dict[str, datetime]:
    """Return, by market id, the time after which an unreported split may have changed prices."""
    query = select(PriceGap.market_id, PriceGap.starts_at).where(
        col(PriceGap.market_id).in_(market_ids), col(PriceGap.split_check_until).is_not(None)
    )
    return dict(session.exec(query).all())
