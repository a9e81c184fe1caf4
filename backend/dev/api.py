"""The API with the /dev routes and the stand-in servers added."""

from fastapi import APIRouter, FastAPI

from app.main import create_app
from app.services import Services
from dev.routes import router as scenario_router

DEV_ROUTERS: list[APIRouter] = [
    scenario_router,
]


def create_dev_app(services: Services) -> FastAPI:
    app = create_app(services)
    for router in DEV_ROUTERS:
        app.include_router(router)
    return app
