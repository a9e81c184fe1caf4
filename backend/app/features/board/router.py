from fastapi import APIRouter

from app.domain.accounts.dependencies import ViewerDep
from app.domain.outbox.service import commit_and_publish
from app.features.board import service
from app.features.board.schemas import Board, BoardEntryUpdate, WeighInSelection
from app.features.board.view import build_board
from app.markets.dependencies import MarketDep
from app.services.dependencies import NowDep, ServicesDep, SessionDep

router = APIRouter(tags=["board"])


@router.get("/board")
def get_board(viewer: ViewerDep, session: SessionDep, now: NowDep) -> Board:
    return build_board(session, viewer, now)


@router.put("/board/{symbol}")
def pin_market(
    viewer: ViewerDep, market: MarketDep, services: ServicesDep, session: SessionDep
) -> Board:
    """Idempotent. Responds with 403 `board_limit_reached` when the board is full."""
    service.pin_market(session, viewer, market.symbol, services.clock.now())
    commit_and_publish(services, session)
    return build_board(session, viewer, services.clock.now())


@router.delete("/board/{symbol}")
def unpin_market(
    viewer: ViewerDep, market: MarketDep, services: ServicesDep, session: SessionDep
) -> Board:
    """Idempotent."""
    service.unpin_market(session, viewer, market.symbol)
    commit_and_publish(services, session)
    return build_board(session, viewer, services.clock.now())


@router.patch("/board/{symbol}")
def update_board_entry(
    update: BoardEntryUpdate,
    viewer: ViewerDep,
    market: MarketDep,
    services: ServicesDep,
    session: SessionDep,
) -> Board:
    service.set_alerts(session, viewer, market.symbol, alerts_on=update.alerts_on)
    commit_and_publish(services, session)
    return build_board(session, viewer, services.clock.now())


@router.put("/weigh-in/markets")
def select_weigh_in_markets(
    selection: WeighInSelection, viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> Board:
    """Replace the Weigh-In markets. Responds with 403 `weigh_in_limit_reached` past the limit."""
    service.select_weigh_in_markets(session, viewer, selection.symbols)
    commit_and_publish(services, session)
    return build_board(session, viewer, services.clock.now())
