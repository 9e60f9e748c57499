from fastapi import APIRouter, WebSocket

from pollpost.auth.sessions import authenticate_observer
from pollpost.dependencies import AppResources
from pollpost.events.hub import EventHub
from pollpost.events.schemas import ObserverEvent
from pollpost.events.sockets import serve_socket

router = APIRouter(tags=["events"])

# OpenAPI cannot describe a WebSocket. These declarations put the frame schemas into the document.
webhooks = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    hub: EventHub = websocket.app.state.event_hub

    async def send_frames(token: str) -> None:
        with hub.subscribe(await authenticate_observer(resources, token)) as subscription:
            while True:
                await websocket.send_text(await subscription.get_frame())

    await serve_socket(websocket, send_frames)


@webhooks.post("observer-event")
async def receive_observer_event(event: ObserverEvent) -> None:
    """A frame of the WebSocket `/events`.

    Authenticate with the Authorization header, or with `{"token": "..."}` as the first frame.
    Close code 4401 means that the token was refused; the close reason is the error code.
    """
