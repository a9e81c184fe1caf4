from typing import Annotated

from fastapi import APIRouter, Query

from app.domain.accounts.dependencies import ViewerDep
from app.features.board.service import require_weigh_in_access
from app.features.weigh_in.blocks import CURSOR_PATTERN, load_block_page
from app.features.weigh_in.scale import build_scale
from app.features.weigh_in.schemas import BlockPage, Scale
from app.markets.dependencies import MarketDep
from app.scoring.types import Direction
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["weigh-in"])


@router.get("/markets/{symbol}/weigh-in")
def get_scale(viewer: ViewerDep, market: MarketDep, session: SessionDep, now: NowDep) -> Scale:
    """Responds with 403 `weigh_in_not_selected` unless the market is in the user's Weigh-In."""
    require_weigh_in_access(session, viewer, market.symbol)
    return build_scale(session, market, now)


@router.get("/markets/{symbol}/weigh-in/blocks")
def list_blocks(
    viewer: ViewerDep,
    market: MarketDep,
    session: SessionDep,
    now: NowDep,
    direction: Direction | None = None,
    driver_labels: Annotated[list[str] | None, Query(alias="driverLabel", max_length=200)] = None,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> BlockPage:
    """Every block, 100 a page. `driverLabel` may repeat. Refuses as the scale does."""
    require_weigh_in_access(session, viewer, market.symbol)
    return load_block_page(
        session, market, now, direction=direction, driver_labels=driver_labels or [], cursor=cursor
    )
