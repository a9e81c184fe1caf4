"""Pages through the reads and major events of a set of markets, newest first."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, true, tuple_, union_all
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from app.core.errors import NotFoundError
from app.core.pagination import PAGE_SIZE, Cursor, split_page
from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import NEWEST_FIRST, WITH_HEADLINE
from app.domain.reads.schemas import LockedRead, VisibleRead
from app.domain.reads.snapshot import load_snapshots
from app.domain.reads.visibility import get_visibility_cutoff, present_read
from app.domain.record.models import Grade
from app.domain.record.rules import GradeResult
from app.features.timeline.events import list_major_event_keys, load_timeline_events
from app.features.timeline.schemas import ReadDetail, TimelineKind, TimelinePage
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
    read_keys = [Cursor(read.posted_at, read.id) for read, _ in rows]
    # Past the last loaded read, no event can be on this page.
    oldest_key = read_keys[-1] if len(rows) == FETCH_LIMIT else None
    event_keys = [] if kind else list_major_event_keys(session, market_ids, cursor, oldest_key)
    keys = sorted(read_keys + event_keys, reverse=True)
    page_keys, next_cursor = split_page(keys, PAGE_SIZE, lambda key: key)
    page_ids = {key.id for key in page_keys}

    reads = [read for read, _ in rows if read.id in page_ids]
    snapshots = load_snapshots(session, {read.market_id for read in reads}, now)
    items = [present_read(read, snapshots[read.market_id], plan) for read in reads]
    event_ids = {key.id for key in event_keys if key.id in page_ids}
    event_ids.update(item.event_id for item in items if isinstance(item, VisibleRead))
    return TimelinePage(
        symbols=list(market_ids),
        items=items,
        results={read.id: result for read, result in rows if result and read.id in page_ids},
        events=load_timeline_events(session, event_ids, market_ids, now),
        strong_read_delay_seconds=int(PLAN_LIMITS[plan].strong_read_delay.total_seconds()),
        next_cursor=next_cursor,
    )


def load_read(
    session: Session, read_id: UUID, plan: Plan, now: datetime
) -> LockedRead | ReadDetail:
    read = session.get(Read, read_id)
    if read is None:
        raise NotFoundError("read_not_found", "No read has this read_id.")
    snapshot = load_snapshots(session, [read.market_id], now)[read.market_id]
    presented_read = present_read(read, snapshot, plan)
    if isinstance(presented_read, LockedRead):
        return presented_read
    result = session.exec(select(Grade.result).where(Grade.read_id == read_id)).first()
    return ReadDetail(**dict(presented_read), result=result)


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
