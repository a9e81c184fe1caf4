import asyncio
from collections import deque
from collections.abc import Awaitable, Callable

Flush = Callable[[], Awaitable[None]]


class FlushScheduler:
    """Runs many sockets' flushes in one task, and passes on the rest when one of them blocks.

    A send suspends only when its client's buffer is full. Waking one task per socket would
    therefore double the cost of an event, and a single loop would let a slow client stall all.
    """

    def __init__(self) -> None:
        # While this is not empty, a task exists that has yet to start.
        self._pending_flushes: deque[Flush] = deque()
        # The event loop holds only weak references to tasks.
        self._tasks: set[asyncio.Task[None]] = set()

    def schedule_flush(self, flush: Flush) -> None:
        if not self._pending_flushes:
            self._start_task()
        self._pending_flushes.append(flush)

    def _start_task(self) -> None:
        task = asyncio.create_task(self._run_flushes())
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _run_flushes(self) -> None:
        if len(self._pending_flushes) > 1:
            # This successor runs once the loop below suspends or ends.
            self._start_task()
        while self._pending_flushes:
            await self._pending_flushes.popleft()()
