"""The API with the /dev routes and the stand-in servers added."""

from fastapi import APIRouter, FastAPI

from app.main import create_app
from app.services import Services
from dev.oidc.routes import router as oidc_router
from dev.routes import router as scenario_router
from dev.store_routes import router as store_router

DEV_ROUTERS: list[APIRouter] = [
    oidc_router,
    scenario_router,
    store_router,
]


def create_dev_app(services: Services) -> FastAPI:
    app = create_app(services)
    for router in DEV_ROUTERS:
        app.include_router(router)
    return app
