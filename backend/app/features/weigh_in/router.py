from fastapi import APIRouter

from app.domain.accounts.dependencies import ViewerDep
from app.features.board.service import require_weigh_in_access
from app.features.weigh_in.scale import build_scale
from app.features.weigh_in.schemas import Scale
from app.markets.dependencies import MarketDep
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["weigh-in"])


@router.get("/markets/{symbol}/weigh-in")
def get_scale(viewer: ViewerDep, market: MarketDep, session: SessionDep, now: NowDep) -> Scale:
    """Answers 403 `weigh_in_not_selected` for a market outside the user's Weigh-In markets."""
    require_weigh_in_access(session, viewer, market.symbol)
    return build_scale(session, market, now)
