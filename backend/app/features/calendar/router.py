from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends
from sqlmodel import Session

from app.core.schemas import ApiModel
from app.domain.accounts.dependencies import ViewerDep
from app.domain.calendar.models import Impact
from app.domain.calendar.queries import has_calendar_entries, list_calendar_items, list_key_releases
from app.domain.calendar.schemas import CalendarItem
from app.features.board.service import list_active_symbols
from app.markets.dependencies import require_market
from app.services.container import Services
from app.services.dependencies import NowDep, ServicesDep, SessionDep

# Long enough to reach Friday from Monday.
PAST_DURATION = timedelta(days=4)
FUTURE_DURATION = timedelta(days=14)
UP_NEXT_DURATION = timedelta(days=7)
UP_NEXT_COUNT = 3

router = APIRouter(tags=["calendar"])


class Calendar(ApiModel):
    # False when the server has no calendar, whose parts the app then leaves out.
    has_source: bool
    items: list[CalendarItem]


def list_requested_markets(
    viewer: ViewerDep, session: SessionDep, symbol: str | None = None
) -> list[str]:
    return [require_market(symbol).symbol] if symbol else list_active_symbols(session, viewer)


MarketIdsDep = Annotated[list[str], Depends(list_requested_markets)]


@router.get("/calendar")
def get_calendar(
    market_ids: MarketIdsDep,
    services: ServicesDep,
    session: SessionDep,
    now: NowDep,
    impact: Impact = Impact.LOW,
) -> Calendar:
    """Entries of at least `impact` for `symbol` or the board: the last 4 days and the next 14."""
    period = (now - PAST_DURATION, now + FUTURE_DURATION)
    items = list_calendar_items(session, market_ids, period, now, impact)
    return _build_calendar(services, session, items)


@router.get("/calendar/next")
def get_next_releases(
    market_ids: MarketIdsDep, services: ServicesDep, session: SessionDep, now: NowDep
) -> Calendar:
    """The next three high-impact releases within a week, for `symbol` or the board."""
    items = list_key_releases(session, market_ids, (now, now + UP_NEXT_DURATION), now)
    return _build_calendar(services, session, items[:UP_NEXT_COUNT])


def _build_calendar(services: Services, session: Session, items: list[CalendarItem]) -> Calendar:
    has_source = bool(items or services.get_sources().calendars) or has_calendar_entries(session)
    return Calendar(has_source=has_source, items=items)
