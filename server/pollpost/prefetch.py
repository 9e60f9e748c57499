import asyncio
from collections.abc import AsyncIterator
from typing import TypeVar

Batch = TypeVar("Batch")


async def prefetch_batches(batches: AsyncIterator[Batch]) -> AsyncIterator[Batch]:
    """Reads one batch ahead, so that PostgreSQL works while the caller formats the current one."""
    next_batch = asyncio.ensure_future(anext(batches, None))
    try:
        while (batch := await next_batch) is not None:
            next_batch = asyncio.ensure_future(anext(batches, None))
            # Lets the task send its query before the caller occupies the event loop.
            await asyncio.sleep(0)
            yield batch
    finally:
        next_batch.cancel()
