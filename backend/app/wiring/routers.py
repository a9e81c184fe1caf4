"""Every router of the API."""

from fastapi import APIRouter

from app.delivery.alerts.router import router as alerts_router
from app.delivery.bot.router import router as bot_router
from app.delivery.realtime.router import router as realtime_router
from app.domain.accounts.router import router as accounts_router
from app.domain.record.router import router as record_router
from app.features.analysis.router import router as analysis_router
from app.features.auth.router import router as auth_router
from app.features.billing.router import router as billing_router
from app.features.board.router import router as board_router
from app.features.calendar.router import router as calendar_router
from app.features.catalog.router import router as markets_router
from app.features.chart.router import router as chart_router
from app.features.headline_detail.router import router as headline_router
from app.features.timeline.router import router as timeline_router
from app.features.watchlists.router import router as watchlists_router
from app.features.weigh_in.router import router as weigh_in_router
from app.workflows.deletion.router import router as deletion_router
from app.workflows.health.router import router as health_router

ROUTERS: list[APIRouter] = [
    accounts_router,
    alerts_router,
    analysis_router,
    auth_router,
    billing_router,
    board_router,
    bot_router,
    calendar_router,
    chart_router,
    deletion_router,
    headline_router,
    health_router,
    markets_router,
    realtime_router,
    record_router,
    timeline_router,
    watchlists_router,
    weigh_in_router,
]
