"""Every router of the API."""

from fastapi import APIRouter

from app.accounts.router import router as accounts_router
from app.alerts.router import router as alerts_router
from app.analysis.router import router as analysis_router
from app.auth.router import router as auth_router
from app.billing.router import router as billing_router
from app.board.router import router as board_router
from app.bot.router import router as bot_router
from app.deletion.router import router as deletion_router
from app.health.router import router as health_router
from app.markets.router import router as markets_router
from app.realtime.router import router as realtime_router
from app.record.router import router as record_router
from app.timeline.router import router as timeline_router
from app.watchlists.router import router as watchlists_router
from app.weigh_in.router import router as weigh_in_router

ROUTERS: list[APIRouter] = [
    accounts_router,
    alerts_router,
    analysis_router,
    auth_router,
    billing_router,
    board_router,
    bot_router,
    deletion_router,
    health_router,
    markets_router,
    realtime_router,
    record_router,
    timeline_router,
    watchlists_router,
    weigh_in_router,
]
