"""What the observer and staff WebSockets share: authentication, disconnection and close codes."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError

from pollpost.errors import DomainError, UnauthorizedError
from pollpost.events.schemas import SocketCredentials

AUTHENTICATION_TIMEOUT_SEC = 10.0
# A refusal closes the socket with this plus the HTTP status, such as 4401.
CLOSE_CODE_OFFSET = 4000

FrameSender = Callable[[str], Awaitable[None]]
"""Receives the client's token, and sends frames until it is cancelled or raises."""


async def serve_socket(websocket: WebSocket, send_frames: FrameSender) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _run_until_disconnect(websocket, send_frames(await _receive_token(websocket)))
        except DomainError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)


async def _receive_token(websocket: WebSocket) -> str:
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    if scheme.lower() == "bearer":
        return token
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SEC)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketCredentials.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError('The first frame must be {"token": "..."}') from error


async def _run_until_disconnect(websocket: WebSocket, sending: Awaitable[None]) -> None:
    tasks = [asyncio.ensure_future(sending), asyncio.create_task(_wait_for_disconnect(websocket))]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finished_tasks.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
