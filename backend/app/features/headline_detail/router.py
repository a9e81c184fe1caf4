from uuid import UUID

from fastapi import APIRouter

from app.domain.accounts.dependencies import ViewerDep
from app.features.headline_detail.schemas import HeadlineDetail
from app.features.headline_detail.service import build_headline_detail
from app.services.dependencies import NowDep, SessionDep

router = APIRouter(tags=["headline"])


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
