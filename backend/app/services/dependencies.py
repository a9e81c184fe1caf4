"""FastAPI dependencies shared by all routers.

They are coroutines so that FastAPI runs them without a trip to its thread pool.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from anyio import to_thread
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from app.services.container import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_current_time(services: ServicesDep) -> datetime:
    return services.clock.now()


async def open_request_session(
    connection: HTTPConnection, services: ServicesDep
) -> AsyncIterator[Session]:
    # A request keeps its connection across several thread pool calls. Without the semaphore,
    # requests waiting for a connection could occupy every thread that the holders need.
    async with connection.app.state.session_semaphore:
        session = services.open_session()
        try:
            yield session
        finally:
            await to_thread.run_sync(session.close)


NowDep = Annotated[datetime, Depends(get_current_time)]
SessionDep = Annotated[Session, Depends(open_request_session, scope="function")]
