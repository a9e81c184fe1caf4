"""Pages through the reads of a set of markets, newest first."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, true, tuple_, union_all
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from app.core.errors import NotFoundError
from app.core.pagination import PAGE_SIZE, Cursor, split_page
from app.domain.accounts.plans import Plan
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import NEWEST_FIRST, WITH_HEADLINE
from app.domain.reads.schemas import AnyRead
from app.domain.reads.snapshot import load_snapshots
from app.domain.reads.visibility import get_visibility_cutoff, present_read
from app.domain.record.models import Grade
from app.domain.record.rules import GradeResult
from app.features.timeline.schemas import TimelineKind, TimelinePage
from app.markets.models import Market

# One more than a page, which tells whether another page follows.
FETCH_LIMIT = PAGE_SIZE + 1


def load_timeline_page(
    session: Session,
    market_ids: Collection[str],
    *,
    kind: TimelineKind | None,
    cursor: Cursor | None,
    plan: Plan,
    now: datetime,
) -> TimelinePage:
    ranges = [
        _select_market_range(condition, cursor)
        for condition in _list_kind_conditions(kind, get_visibility_cutoff(plan, now))
    ]
    rows = _load_newest_reads(session, market_ids, ranges)
    page, next_cursor = split_page(rows, PAGE_SIZE, lambda row: Cursor(row[0].posted_at, row[0].id))
    reads = [read for read, _ in page]
    snapshots = load_snapshots(session, {read.market_id for read in reads}, now)
    return TimelinePage(
        items=[present_read(read, snapshots[read.market_id], plan) for read in reads],
        results={read.id: result for read, result in page if result},
        next_cursor=next_cursor,
    )


def load_read(session: Session, read_id: UUID, plan: Plan, now: datetime) -> AnyRead:
    read = session.get(Read, read_id)
    if read is None:
        raise NotFoundError("read_not_found", "No read has this read_id.")
    return present_read(read, load_snapshots(session, [read.market_id], now)[read.market_id], plan)


def _list_kind_conditions(
    kind: TimelineKind | None, visibility_cutoff: datetime
) -> list[ColumnElement[bool]]:
    """Return one condition for each range of a market's index that `kind` covers."""
    is_strong = col(Read.kind) == ReadKind.STRONG
    is_story = col(Read.kind) == ReadKind.STORY
    match kind:
        case None:
            return [is_strong, is_story]
        case TimelineKind.STRONG:
            return [is_strong]
        case TimelineKind.STORY:
            return [is_story]
        case TimelineKind.SUPERSEDED:
            # The same rule as `is_visibly_superseded`: a locked successor does not count yet.
            return [
                is_strong & (col(Read.superseded_at) <= visibility_cutoff),
                is_story & col(Read.superseded_at).is_not(None),
            ]


def _select_market_range(
    condition: ColumnElement[bool], cursor: Cursor | None
) -> Select[datetime, UUID]:
    """Select the keys of a page of the enclosing query's market."""
    sort_key = (col(Read.posted_at), col(Read.id))
    query = select(*sort_key).where(col(Read.market_id) == Market.id, condition)
    if cursor:
        query = query.where(tuple_(*sort_key) < tuple(cursor))
    return query.order_by(*NEWEST_FIRST).limit(FETCH_LIMIT).correlate(Market)


def _load_newest_reads(
    session: Session, market_ids: Collection[str], ranges: list[Select[datetime, UUID]]
) -> Sequence[tuple[Read, GradeResult | None]]:
    """Merge the markets' ranges. Each is bounded, so a deep page costs as much as the first."""
    candidates = union_all(*ranges).subquery().lateral()
    page_ids = (
        select(candidates.c.id)
        .select_from(Market)
        .join(candidates, true())
        .where(col(Market.id).in_(market_ids))
        .order_by(candidates.c.posted_at.desc(), candidates.c.id.desc())
        .limit(FETCH_LIMIT)
    )
    return session.exec(
        select(Read, col(Grade.result))
        .options(WITH_HEADLINE)
        .outerjoin(Grade)
        .where(col(Read.id).in_(page_ids))
        .order_by(*NEWEST_FIRST)
    ).all()
