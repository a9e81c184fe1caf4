from uuid import UUID

from fastapi import APIRouter

from app.core.pagination import CursorDep
from app.domain.accounts.dependencies import ViewerDep
from app.domain.reads.schemas import LockedRead
from app.features.board.service import list_active_symbols
from app.features.timeline.schemas import ReadDetail, TimelineKind, TimelinePage
from app.features.timeline.service import load_read, load_timeline_page
from app.markets.dependencies import require_market
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["timeline"])


@router.get("/timeline")
def get_timeline(
    viewer: ViewerDep,
    cursor: CursorDep,
    session: SessionDep,
    now: NowDep,
    kind: TimelineKind | None = None,
    symbol: str | None = None,
) -> TimelinePage:
    """The reads and events of `symbol`, or of the user's active board markets, newest first."""
    market_ids = [require_market(symbol).symbol] if symbol else list_active_symbols(session, viewer)
    return load_timeline_page(
        session, market_ids, kind=kind, cursor=cursor, plan=viewer.plan, now=now
    )


@router.get("/reads/{read_id}")
def get_read(
    viewer: ViewerDep, read_id: UUID, session: SessionDep, now: NowDep
) -> LockedRead | ReadDetail:
    return load_read(session, read_id, viewer.plan, now)
