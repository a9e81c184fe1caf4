from fastapi import APIRouter

from app.domain.accounts.dependencies import ViewerDep
from app.features.board import service
from app.features.board.schemas import Board, BoardEntryUpdate, WeighInSelection
from app.features.board.view import build_board
from app.markets.dependencies import MarketDep
from app.services.dependencies import ServicesDep, SessionDep

router = APIRouter(tags=["board"])


@router.get("/board")
def get_board(viewer: ViewerDep, services: ServicesDep, session: SessionDep) -> Board:
    return build_board(session, viewer, services.clock.now())


@router.put("/board/{symbol}")
def pin_market(
    viewer: ViewerDep, market: MarketDep, services: ServicesDep, session: SessionDep
) -> Board:
    """Idempotent. Answers 403 `board_limit_reached` when the board is full."""
    service.pin_market(services, session, viewer, market.symbol)
    return build_board(session, viewer, services.clock.now())


@router.delete("/board/{symbol}")
def unpin_market(
    viewer: ViewerDep, market: MarketDep, services: ServicesDep, session: SessionDep
) -> Board:
    """Idempotent."""
    service.unpin_market(services, session, viewer, market.symbol)
    return build_board(session, viewer, services.clock.now())


@router.patch("/board/{symbol}")
def update_board_entry(
    update: BoardEntryUpdate,
    viewer: ViewerDep,
    market: MarketDep,
    services: ServicesDep,
    session: SessionDep,
) -> Board:
    service.set_alerts(services, session, viewer, market.symbol, alerts_on=update.alerts_on)
    return build_board(session, viewer, services.clock.now())


@router.put("/weigh-in/markets")
def select_weigh_in_markets(
    selection: WeighInSelection, viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> Board:
    """Replace the Weigh-In markets. Answers 403 `weigh_in_limit_reached` past the plan's limit."""
    service.select_weigh_in_markets(services, session, viewer, selection.symbols)
    return build_board(session, viewer, services.clock.now())
