from fastapi import APIRouter, WebSocket

from pollpost.auth.models import StaffRole
from pollpost.auth.staff_keys import authenticate_staff
from pollpost.dependencies import AppResources
from pollpost.events.router import webhooks
from pollpost.events.sockets import serve_socket
from pollpost.events.staff_feed import StaffFeed
from pollpost.events.staff_schemas import FeedEvent, StaffEvent

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_staff_events(websocket: WebSocket, resources: AppResources) -> None:
    async def send_frames(key: str) -> None:
        staff = await authenticate_staff(resources, key, list(StaffRole))

        async def send_event(event: FeedEvent) -> None:
            # Checked for every frame, so that a revoked key reads nothing more.
            await authenticate_staff(resources, key, list(StaffRole))
            await websocket.send_text(event.model_dump_json())

        includes_alarms = staff.role is StaffRole.SECURITY
        await StaffFeed(resources, staff.name, includes_alarms=includes_alarms).run(send_event)

    await serve_socket(websocket, send_frames)


@webhooks.post("staff-event")
async def receive_staff_event(event: StaffEvent) -> None:
    """A frame of the WebSocket `/staff/events`, which takes a staff key as `/events` takes a token.

    A coordinator's key receives incident reports only.
    """
