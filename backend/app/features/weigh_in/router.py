from uuid import UUID

from fastapi import APIRouter

from app.domain.accounts.dependencies import ViewerDep
from app.features.board.service import require_weigh_in_access
from app.features.weigh_in.headline_detail import build_headline_detail
from app.features.weigh_in.scale import build_scale
from app.features.weigh_in.schemas import HeadlineDetail, Scale
from app.markets.dependencies import MarketDep
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["weigh-in"])


@router.get("/markets/{symbol}/weigh-in")
def get_scale(viewer: ViewerDep, market: MarketDep, session: SessionDep, now: NowDep) -> Scale:
    """Answers 403 `weigh_in_not_selected` for a market outside the user's Weigh-In markets."""
    require_weigh_in_access(session, viewer, market.symbol)
    return build_scale(session, market, now)


@router.get("/headlines/{headline_id}")
def get_headline(
    _viewer: ViewerDep,
    headline_id: UUID,
    session: SessionDep,
    now: NowDep,
    symbol: str | None = None,
) -> HeadlineDetail:
    """`symbol` names the market to list first."""
    return build_headline_detail(session, headline_id, symbol, now)
