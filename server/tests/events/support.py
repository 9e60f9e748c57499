import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from pollpost.events.audience import Audience
from pollpost.events.publishing import commit_and_publish

FRAME_TIMEOUT_SEC = 10


def open_socket(server_url, path, headers=None):
    url = server_url.replace("http", "ws", 1) + path
    return connect(url, additional_headers=headers, proxy=None)


@asynccontextmanager
async def connect_phone(server_url, headers):
    async with open_socket(server_url, "/events", headers) as socket:
        await receive_frame(socket, "heartbeat")
        yield socket


@asynccontextmanager
async def connect_staff(server_url, headers):
    async with open_socket(server_url, "/staff/events", headers) as socket:
        await receive_frame(socket, "snapshot")
        yield socket


async def receive_frame(socket, *types):
    """Return the next frame that has one of `types`."""
    async with asyncio.timeout(FRAME_TIMEOUT_SEC):
        while True:
            frame = json.loads(await socket.recv())
            if frame["type"] in types:
                return frame


async def wait_for_close(socket):
    """Return the close code and reason."""
    await asyncio.wait_for(socket.wait_closed(), FRAME_TIMEOUT_SEC)
    return socket.close_code, socket.close_reason


async def publish_event(resources, event, **audience):
    """`audience` defaults to everyone."""
    async with resources.create_session() as session:
        await commit_and_publish(
            resources, session, event, Audience(**audience or {"everyone": True})
        )
