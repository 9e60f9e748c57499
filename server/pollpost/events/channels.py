"""Redis publish/subscribe between server processes. Delivery is at most once."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from enum import StrEnum
from typing import NoReturn

from redis.asyncio import Redis
from redis.exceptions import RedisError

from pollpost.events.background import run_in_background

logger = logging.getLogger(__name__)

MAX_QUEUED_MESSAGE_COUNT = 1000
FLUSH_TIMEOUT_SEC = 2
PING_INTERVAL_SEC = 15
RESUBSCRIBE_DELAY_SEC = 1


class Channel(StrEnum):
    OBSERVERS = "observer-events"
    STAFF = "staff-events"


class Channels:
    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._namespace = namespace
        self._queue: asyncio.Queue[tuple[Channel, str]] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)

    def publish(self, channel: Channel, message: str) -> None:
        """Queue `message`. Neither blocks nor fails if Redis is down."""
        try:
            self._queue.put_nowait((channel, message))
        except asyncio.QueueFull:
            logger.warning("The publish queue is full; dropped a message for %s", channel)

    async def listen(
        self,
        channel: Channel,
        on_message: Callable[[bytes], None],
        on_subscribe: Callable[[], None],
    ) -> NoReturn:
        """Run until cancelled. Messages sent before each `on_subscribe` call may be lost."""
        while True:
            try:
                await self._receive_messages(channel, on_message, on_subscribe)
            except RedisError as error:
                logger.warning("The subscription to %s failed; retrying: %s", channel, error)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)

    async def send_queued_messages(self) -> NoReturn:
        while True:
            channel, message = await self._queue.get()
            try:
                await self._redis.publish(f"{self._namespace}:{channel}", message)
            except RedisError as error:
                logger.warning("Redis is unavailable; dropped a message for %s: %s", channel, error)
            finally:
                self._queue.task_done()

    async def flush(self) -> None:
        try:
            await asyncio.wait_for(self._queue.join(), FLUSH_TIMEOUT_SEC)
        except TimeoutError:
            logger.warning("Redis is unavailable; dropped the queued messages")

    async def _receive_messages(
        self,
        channel: Channel,
        on_message: Callable[[bytes], None],
        on_subscribe: Callable[[], None],
    ) -> NoReturn:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(f"{self._namespace}:{channel}")
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SEC)
                if message is None:
                    # Only a write reveals that an idle connection is gone.
                    await subscription.ping()
                elif message["type"] == "subscribe":
                    on_subscribe()
                elif message["type"] == "message":
                    on_message(message["data"])


@asynccontextmanager
async def open_channels(redis: Redis, namespace: str) -> AsyncIterator[Channels]:
    channels = Channels(redis, namespace)
    async with run_in_background(channels.send_queued_messages()):
        try:
            yield channels
        finally:
            await channels.flush()
