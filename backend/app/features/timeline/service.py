"""Pages through the reads and major events of a set of markets, newest first."""

from collections.abc import Collection
from datetime import UTC, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Uuid, any_, bindparam, true, tuple_, union_all
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from app.core.errors import NotFoundError
from app.core.pagination import PAGE_SIZE, Cursor, split_page
from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import NEWEST_FIRST, WITH_HEADLINE
from app.domain.reads.schemas import LockedRead, VisibleRead
from app.domain.reads.snapshot import load_read_contexts
from app.domain.reads.visibility import get_visibility_cutoff, present_read
from app.domain.record.models import Grade
from app.domain.record.rules import GradeResult
from app.features.timeline.events import list_major_event_keys, load_timeline_events
from app.features.timeline.schemas import ReadDetail, TimelineKind, TimelinePage
from app.markets.models import Market

# One more than a page, which tells whether another page follows.
FETCH_LIMIT = PAGE_SIZE + 1
FIRST_PAGE_CURSOR = Cursor(datetime.max.replace(tzinfo=UTC), UUID(int=0))


def load_timeline_page(
    session: Session,
    market_ids: Collection[str],
    *,
    kind: TimelineKind | None,
    cursor: Cursor | None,
    plan: Plan,
    now: datetime,
) -> TimelinePage:
    parameters = {
        "market_ids": list(market_ids),
        "visibility_cutoff": get_visibility_cutoff(plan, now),
        **(cursor or FIRST_PAGE_CURSOR)._asdict(),
    }
    rows = session.exec(_build_reads_query(kind), params=parameters).all()
    read_keys = [Cursor(read.posted_at, read.id) for read, _ in rows]
    # Past the last loaded read, no event can be on this page.
    oldest_key = read_keys[-1] if len(rows) == FETCH_LIMIT else None
    event_keys = [] if kind else list_major_event_keys(session, market_ids, cursor, oldest_key)
    keys = sorted(read_keys + event_keys, reverse=True)
    page_keys, next_cursor = split_page(keys, PAGE_SIZE, lambda key: key)
    page_ids = {key.id for key in page_keys}

    reads = [read for read, _ in rows if read.id in page_ids]
    contexts = load_read_contexts(session, {read.market_id for read in reads}, now)
    items = [present_read(read, contexts[read.market_id], plan) for read in reads]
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
    context = load_read_contexts(session, [read.market_id], now)[read.market_id]
    presented_read = present_read(read, context, plan)
    if isinstance(presented_read, LockedRead):
        return presented_read
    result = session.exec(select(Grade.result).where(Grade.read_id == read_id)).first()
    return ReadDetail(**dict(presented_read), result=result)


def _list_kind_conditions(kind: TimelineKind | None) -> list[ColumnElement[bool]]:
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
                is_strong & (col(Read.superseded_at) <= bindparam("visibility_cutoff")),
                is_story & col(Read.superseded_at).is_not(None),
            ]


def _select_market_range(condition: ColumnElement[bool]) -> Select[datetime, UUID]:
    """Select the keys of a page of the enclosing query's market."""
    time, read_id = col(Read.posted_at), col(Read.id)
    cursor = tuple_(bindparam("time", type_=DateTime(timezone=True)), bindparam("id", type_=Uuid))
    return (
        select(time, read_id)
        .where(col(Read.market_id) == Market.id, condition, tuple_(time, read_id) < cursor)
        .order_by(*NEWEST_FIRST)
        .limit(FETCH_LIMIT)
        .correlate(Market)
    )


@cache
def _build_reads_query(kind: TimelineKind | None) -> Select[Read, GradeResult]:
    """Merge the markets' ranges. Each is bounded, so a deep page costs as much as the first."""
    ranges = map(_select_market_range, _list_kind_conditions(kind))
    candidates = union_all(*ranges).subquery().lateral()
    page_ids = (
        select(candidates.c.id)
        .select_from(Market)
        .join(candidates, true())
        .where(col(Market.id) == any_(bindparam("market_ids")))
        .order_by(candidates.c.posted_at.desc(), candidates.c.id.desc())
        .limit(FETCH_LIMIT)
    )
    return (
        select(Read, col(Grade.result))
        .outerjoin(Grade)
        .where(col(Read.id).in_(page_ids))
        .order_by(*NEWEST_FIRST)
        .options(WITH_HEADLINE)
    )
