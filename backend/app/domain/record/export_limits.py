"""Bounds the share of an API process that CSV exports take."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import Depends, FastAPI, Request
from fastapi.responses import StreamingResponse
from starlette.types import Receive, Scope, Send

from app.core.errors import RateLimitedError

MAX_CONCURRENT_EXPORT_COUNT = 4
RETRY_AFTER_SECONDS = 5
# Without it, clients that stop reading would keep every permit.
EXPORT_TIMEOUT_SECONDS = 120


class CsvResponse(StreamingResponse):
    """Ends without its last chunk at the timeout, so the client sees a failed download."""

    media_type = "text/csv"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with anyio.move_on_after(EXPORT_TIMEOUT_SECONDS):
            await super().__call__(scope, receive, send)


@asynccontextmanager
async def create_export_limits(app: FastAPI) -> AsyncIterator[None]:
    app.state.export_semaphore = asyncio.Semaphore(MAX_CONCURRENT_EXPORT_COUNT)
    app.state.export_batch_lock = asyncio.Lock()
    yield


async def hold_export_permit(request: Request) -> AsyncIterator[asyncio.Lock]:
    """Hold a permit until the response has been sent, or refuse at once.

    Yields the lock under which exports load their batches, so that together they use one core.
    """
    state = request.app.state
    if state.export_semaphore.locked():
        raise RateLimitedError(
            "export_busy",
            f"{MAX_CONCURRENT_EXPORT_COUNT} exports are already running.",
            {"Retry-After": str(RETRY_AFTER_SECONDS)},
        )
    async with state.export_semaphore:
        yield state.export_batch_lock


ExportPermitDep = Annotated[asyncio.Lock, Depends(hold_export_permit)]
