from http import HTTPStatus

from anyio import to_thread
from fastapi import APIRouter, Depends, UploadFile

from app.domain.accounts.dependencies import ViewerDep
from app.domain.accounts.service import load_user
from app.domain.outbox.service import commit_and_publish
from app.features.board.service import pin_markets
from app.features.watchlists.schemas import (
    WatchlistPinRequest,
    WatchlistPinResponse,
    WatchlistResponse,
)
from app.features.watchlists.service import build_watchlist
from app.features.watchlists.storage import delete_upload, load_upload, save_upload
from app.markets.dependencies import require_market
from app.services.dependencies import NowDep, ServicesDep, SessionDep
from app.services.rate_limit import RateLimitScope

router = APIRouter(prefix="/watchlist", tags=["watchlist"])


def limit_uploads(viewer: ViewerDep, services: ServicesDep) -> None:
    services.rate_limiter.count_request(RateLimitScope.UPLOAD, str(viewer.user_id))


@router.post("", dependencies=[Depends(limit_uploads)])
async def upload_watchlist(
    file: UploadFile, viewer: ViewerDep, services: ServicesDep, session: SessionDep, now: NowDep
) -> WatchlistResponse:
    """Replace the last upload with `file` (256 KB at most). Pins nothing."""
    content = await file.read()
    # Resolving thousands of symbols would block the event loop.
    watchlist = await to_thread.run_sync(build_watchlist, file.filename or "", content, now)
    # The lock lasts until the request ends, so that a concurrent deletion leaves no file behind.
    await to_thread.run_sync(lambda: load_user(session, viewer.user_id, for_update=True))
    await save_upload(services.settings, viewer.user_id, watchlist)
    return WatchlistResponse(watchlist=watchlist)


@router.get("")
async def get_watchlist(viewer: ViewerDep, services: ServicesDep) -> WatchlistResponse:
    """The last upload, or null."""
    return WatchlistResponse(watchlist=await load_upload(services.settings, viewer.user_id))


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_watchlist(viewer: ViewerDep, services: ServicesDep) -> None:
    """Idempotent. Leaves the board as it is."""
    delete_upload(services.settings, viewer.user_id)


@router.post("/pins")
def pin_watchlist_markets(
    request: WatchlistPinRequest, viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> WatchlistPinResponse:
    """Pin `symbols` in order, in one transaction, until the board is full."""
    symbols = [require_market(symbol).symbol for symbol in request.symbols]
    unpinned_symbols = pin_markets(session, viewer, symbols, services.clock.now())
    commit_and_publish(services, session)
    return WatchlistPinResponse(unpinned_symbols=unpinned_symbols)
