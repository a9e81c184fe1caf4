import asyncio

from hypothesis import given
from hypothesis import strategies as st

from app.delivery.realtime.flushing import FlushScheduler


@given(st.lists(st.lists(st.booleans(), max_size=5), max_size=4))
def test_every_flush_starts_in_order_however_many_block(batches):
    started_indexes = []
    flush_count = sum(map(len, batches))

    def create_flush(index, is_blocking):
        async def flush():
            started_indexes.append(index)
            if is_blocking:
                await asyncio.Event().wait()

        return flush

    async def schedule_batches():
        scheduler, indexes = FlushScheduler(), iter(range(flush_count))
        for batch in batches:
            for is_blocking in batch:
                scheduler.schedule_flush(create_flush(next(indexes), is_blocking))
            await asyncio.sleep(0)
        # Each blocked flush takes one iteration of the event loop to pass on the rest.
        for _ in range(flush_count):
            await asyncio.sleep(0)

    asyncio.run(schedule_batches())

    assert started_indexes == list(range(flush_count))
