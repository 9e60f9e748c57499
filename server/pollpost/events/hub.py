"""The observer WebSockets of one API process."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import NoReturn
from uuid import UUID

from pollpost.auth.sessions import AuthenticatedObserver, list_invalid_session_ids
from pollpost.errors import UnauthorizedError
from pollpost.events.channels import Channel
from pollpost.events.publishing import ObserverDelivery, get_sync_within_sec
from pollpost.events.schemas import ContentChangedEvent, HeartbeatEvent
from pollpost.resources import Resources
from pollpost.sos.service import list_observer_ids_with_active_alarm

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SEC = 5.0
REFRESH_INTERVAL_SEC = 5.0
MAX_QUEUED_FRAME_COUNT = 100


class Subscription:
    """The frames waiting for one socket, so that a slow phone delays no other."""

    def __init__(self, observer: AuthenticatedObserver) -> None:
        self.observer = observer
        self._frames: asyncio.Queue[str | None] = asyncio.Queue()

    def add_frame(self, frame: str) -> None:
        # Dropping is safe: each waiting event already makes the phone sync.
        if self._frames.qsize() < MAX_QUEUED_FRAME_COUNT:
            self._frames.put_nowait(frame)

    def revoke(self) -> None:
        self._frames.put_nowait(None)

    async def get_frame(self) -> str:
        frame = await self._frames.get()
        if frame is None:
            raise UnauthorizedError("The session has ended")
        return frame


class EventHub:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._subscriptions_by_session_id: dict[str, list[Subscription]] = {}
        self._alarm_observer_ids: set[UUID] = set()

    @contextmanager
    def subscribe(self, observer: AuthenticatedObserver) -> Iterator[Subscription]:
        subscription = Subscription(observer)
        subscription.add_frame(HeartbeatEvent().model_dump_json())
        session_id = str(observer.session_id)
        subscriptions = self._subscriptions_by_session_id.setdefault(session_id, [])
        subscriptions.append(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_session_id[session_id]

    async def forward_events(self) -> NoReturn:
        await self._resources.channels.listen(
            Channel.OBSERVERS, on_message=self._deliver_event, on_subscribe=self._request_sync
        )

    async def send_heartbeats(self) -> NoReturn:
        """A locked Android phone runs no timers, so each frame serves as its clock tick."""
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SEC)
            for subscription in self._get_subscriptions(self._subscriptions_by_session_id):
                if subscription.observer.id in self._alarm_observer_ids:
                    subscription.add_frame(HeartbeatEvent().model_dump_json())

    async def poll_database(self) -> NoReturn:
        """Polls, so that heartbeats start and revoked sockets close without Redis."""
        while True:
            await asyncio.sleep(REFRESH_INTERVAL_SEC)
            try:
                await self._refresh_subscriptions()
            except Exception:
                logger.exception("Cannot check the sessions of the open WebSockets; retrying")

    async def _refresh_subscriptions(self) -> None:
        session_ids = set(self._subscriptions_by_session_id)
        if not session_ids:
            return
        async with self._resources.create_session() as session:
            self._alarm_observer_ids = await list_observer_ids_with_active_alarm(session)
            invalid_session_ids = await list_invalid_session_ids(session, session_ids)
        for subscription in self._get_subscriptions(invalid_session_ids):
            subscription.revoke()

    def _deliver_event(self, message: bytes) -> None:
        delivery = ObserverDelivery.model_validate_json(message)
        for subscription in self._get_subscriptions(delivery.session_ids):
            subscription.add_frame(delivery.frame)

    def _request_sync(self) -> None:
        """Make every phone fetch what it missed while Redis was unreachable."""
        session_ids = self._subscriptions_by_session_id.keys()
        event = ContentChangedEvent(sync_within_sec=get_sync_within_sec(len(session_ids)))
        frame = event.model_dump_json()
        for subscription in self._get_subscriptions(session_ids):
            subscription.add_frame(frame)

    def _get_subscriptions(self, session_ids: Iterable[str]) -> Iterator[Subscription]:
        for session_id in session_ids:
            yield from self._subscriptions_by_session_id.get(session_id, [])
