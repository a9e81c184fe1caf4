"""Runs a request's blocking call to another service."""

from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_thread

Result = TypeVar("Result")

# Apart from the threads that run routes, so that a slow service delays only its own callers.
_limiter = CapacityLimiter(40)


async def run_external_call(call: Callable[[], Result]) -> Result:
    return await to_thread.run_sync(call, limiter=_limiter)
