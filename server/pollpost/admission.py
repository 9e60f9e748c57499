"""Bounds how many requests of each class run at once, so that an alarm never waits behind them.

Alarm, location, staff and health requests belong to no class and run at once.
"""

import asyncio
import re
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pollpost.error_handlers import create_http_error_response

# The first matching pattern applies. The sum is below the default database pool size.
CONCURRENCY_LIMITS = {
    r"/auth/(login|reset-password)$": 2,
    r"/reports/.+/photos$": 1,
    r"/sos/.+/clips$": 2,
    r"/(?!sos|tracking/points|location-requests|staff|health)": 8,
}
MAX_WAIT_SEC = 25


class OverloadError(HTTPException):
    """An HTTPException, because FastAPI turns any other error from `receive` into a 400."""

    def __init__(self) -> None:
        detail = f"The request waited {MAX_WAIT_SEC} s for a slot; retry later"
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, detail)


class Slot:
    """One request's share of a semaphore, which it gives up whenever it waits for the client."""

    def __init__(self, semaphore: asyncio.Semaphore) -> None:
        self._semaphore = semaphore
        self._is_held = False

    async def acquire(self) -> None:
        try:
            async with asyncio.timeout(MAX_WAIT_SEC):
                self._is_held = await self._semaphore.acquire()
        except TimeoutError:
            raise OverloadError from None

    def release(self) -> None:
        if self._is_held:
            self._is_held = False
            self._semaphore.release()


class AdmissionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._semaphores = {
            re.compile(pattern): asyncio.Semaphore(limit)
            for pattern, limit in CONCURRENCY_LIMITS.items()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        semaphore = self._find_semaphore(scope)
        if semaphore is None:
            await self.app(scope, receive, send)
            return
        slot = Slot(semaphore)
        is_responding = False

        async def receive_and_acquire() -> Message:
            slot.release()
            message = await receive()
            if not is_responding:
                await slot.acquire()
            return message

        async def release_and_send(message: Message) -> None:
            nonlocal is_responding
            is_responding = True
            slot.release()
            await send(message)

        try:
            # A request with a body takes its slot when the first part of the body has arrived.
            if scope["method"] == "GET":
                await slot.acquire()
            await self.app(scope, receive_and_acquire, release_and_send)
        except OverloadError as error:
            response = create_http_error_response(error)
            await response(scope, receive, send)
        finally:
            slot.release()

    def _find_semaphore(self, scope: Scope) -> asyncio.Semaphore | None:
        if scope["type"] == "http":
            path = scope["path"].removeprefix(scope.get("root_path", ""))
            for pattern, semaphore in self._semaphores.items():
                if pattern.match(path):
                    return semaphore
        return None
