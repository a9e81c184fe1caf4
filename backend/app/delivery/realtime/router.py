import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from app.delivery.realtime.authentication import SocketAuthenticator
from app.delivery.realtime.connection import SocketConnection
from app.delivery.realtime.hub import SocketHub
from app.delivery.realtime.limits import SocketLimits
from app.delivery.realtime.subscription import EventSubscription
from app.services.dependencies import ServicesDep

EXPIRY_CHECK_INTERVAL_SECONDS = 1.0


async def check_expiries_forever(hub: SocketHub) -> None:
    while True:
        await asyncio.sleep(EXPIRY_CHECK_INTERVAL_SECONDS)
        hub.check_expiries()


@asynccontextmanager
async def run_socket_hub(app: FastAPI) -> AsyncIterator[None]:
    """Keep the hub fed for the application's lifespan. Startup does not require Redis."""
    services = app.state.services
    hub = SocketHub(services.clock, SocketLimits())
    app.state.socket_hub = hub
    app.state.socket_authenticator = SocketAuthenticator(services, app.state.session_semaphore)
    subscription = EventSubscription(services.settings, hub)
    tasks = [
        asyncio.create_task(subscription.run_forever()),
        asyncio.create_task(check_expiries_forever(hub)),
    ]
    try:
        await subscription.first_attempt.wait()
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


router = APIRouter(lifespan=run_socket_hub)


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, services: ServicesDep) -> None:
    state = websocket.app.state
    await SocketConnection(
        websocket, state.socket_hub, state.socket_authenticator, services.clock
    ).serve_client()
