"""The API with the /dev routes and the stand-in servers added."""

from fastapi import APIRouter, FastAPI

from app.main import create_app
from app.services.container import Services
from dev.oidc.routes import router as oidc_router
from dev.push_routes import router as push_router
from dev.routes import router as scenario_router
from dev.samples.routes import router as samples_router
from dev.store_routes import router as store_router
from dev.telegram.api import router as telegram_api_router
from dev.telegram.chat import router as telegram_chat_router

DEV_ROUTERS: list[APIRouter] = [
    oidc_router,
    push_router,
    samples_router,
    scenario_router,
    store_router,
    telegram_api_router,
    telegram_chat_router,
]


def create_dev_app(services: Services) -> FastAPI:
    app = create_app(services)
    for router in DEV_ROUTERS:
        app.include_router(router)
    return app
