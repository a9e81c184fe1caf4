from uuid import UUID

from fastapi import APIRouter

from app.core.pagination import CursorDep
from app.domain.accounts.dependencies import ProViewerDep, ViewerDep
from app.features.analysis.briefs import reading
from app.features.analysis.briefs.schemas import BriefDetail, BriefPage
from app.features.analysis.detail.schemas import FrameName, MarketDetail
from app.features.analysis.detail.service import build_market_detail
from app.features.analysis.focus.schemas import Focus
from app.features.analysis.focus.service import build_focus
from app.markets.dependencies import MarketDep
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["analysis"])


@router.get("/markets/{symbol}")
def get_market_detail(
    viewer: ViewerDep,
    market: MarketDep,
    session: SessionDep,
    now: NowDep,
    frame: FrameName = FrameName.ONE_DAY,
) -> MarketDetail:
    """Any covered market, pinned or not. `frame` chooses the free plan's one frame."""
    return build_market_detail(session, market, viewer.plan, frame, now)


@router.get("/focus")
def get_focus(viewer: ViewerDep, session: SessionDep, now: NowDep) -> Focus:
    """The board's active markets whose net moved 15 points or more in 4 hours."""
    return build_focus(session, viewer, now)


@router.get("/briefs")
def list_briefs(
    viewer: ProViewerDep, session: SessionDep, cursor: CursorDep, now: NowDep
) -> BriefPage:
    """Returns 403 `pro_required` on the free plan."""
    return reading.list_briefs(session, viewer, cursor, now)


@router.get("/briefs/{brief_id}")
def get_brief(
    viewer: ProViewerDep, brief_id: UUID, session: SessionDep, now: NowDep
) -> BriefDetail:
    """Returns 403 `pro_required` on the free plan, and 404 `brief_not_found`."""
    return reading.build_brief_detail(session, viewer, brief_id, now)
