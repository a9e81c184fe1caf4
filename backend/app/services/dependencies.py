"""FastAPI dependencies shared by all routers.

They are coroutines so that FastAPI runs them without a trip to its thread pool.
"""

import asyncio
from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from anyio import to_thread
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from app.core.errors import UnavailableError
from app.services.container import Services

SESSION_WAIT_TIMEOUT_SECONDS = 10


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
    semaphore = connection.app.state.session_semaphore
    await _acquire_session_permit(semaphore)
    session = services.open_session()
    is_successful_get = False
    try:
        yield session
        is_successful_get = connection.scope.get("method") == "GET"
    finally:
        try:
            await to_thread.run_sync(_close_session, session, is_successful_get)
        finally:
            semaphore.release()


def _close_session(session: Session, should_commit: bool) -> None:
    with session:
        if should_commit:
            # A GET writes nothing, but on a rollback psycopg drops every prepared statement.
            session.commit()


async def _acquire_session_permit(semaphore: asyncio.Semaphore) -> None:
    try:
        async with asyncio.timeout(SESSION_WAIT_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        message = f"No database connection was free within {SESSION_WAIT_TIMEOUT_SECONDS} s."
        raise UnavailableError("service_unavailable", message) from None


NowDep = Annotated[datetime, Depends(get_current_time)]
SessionDep = Annotated[Session, Depends(open_request_session, scope="function")]
