from typing import Annotated

from fastapi import APIRouter, Query

from app.domain.accounts.dependencies import ViewerDep
from app.features.chart.schemas import ChartRange, MarketChart
from app.features.chart.service import build_market_chart
from app.markets.dependencies import MarketDep
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["chart"])


@router.get("/markets/{symbol}/chart")
def get_market_chart(
    _viewer: ViewerDep,
    market: MarketDep,
    session: SessionDep,
    now: NowDep,
    chart_range: Annotated[ChartRange, Query(alias="range")] = ChartRange.DAY,
) -> MarketChart:
    """Any covered market, on every plan. At most 400 points and 36 events."""
    return build_market_chart(session, market, chart_range, now)
