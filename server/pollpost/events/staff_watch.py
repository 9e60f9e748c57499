"""Follows the staff feed through database outages, for a client that cannot reconnect itself."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Literal, NoReturn

import asyncpg
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

from pollpost.events.staff_feed import StaffFeed
from pollpost.events.staff_schemas import FeedEvent
from pollpost.schemas import ApiModel

RECONNECT_DELAY_SEC = 2


class StaleEvent(ApiModel):
    """The database cannot be read, so earlier events are out of date until the next snapshot."""

    type: Literal["stale"] = "stale"
    reason: str


WatchEvent = FeedEvent | StaleEvent


async def watch_feed(
    feed: StaffFeed, send_event: Callable[[WatchEvent], Awaitable[None]]
) -> NoReturn:
    """Sends a `StaleEvent` for each failed attempt."""
    while True:
        try:
            await feed.run(send_event)
        except (OSError, SQLAlchemyError, asyncpg.PostgresError) as error:
            await send_event(StaleEvent(reason=_describe_error(error)))
            await asyncio.sleep(RECONNECT_DELAY_SEC)


def _describe_error(error: Exception) -> str:
    if isinstance(error, TimeoutError):
        return "The database does not respond"
    cause = error.orig if isinstance(error, DBAPIError) else error
    return "Database error: " + " ".join(str(cause).split())
