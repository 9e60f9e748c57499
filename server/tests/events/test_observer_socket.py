import json
from uuid import uuid4

import pytest
from sqlalchemy import update

from pollpost.auth.sessions import revoke_sessions
from pollpost.events import sockets
from pollpost.events.schemas import LocationRequestEvent, MessageEvent
from pollpost.roster.models import Observer, ObserverStatus
from tests.events.support import (
    connect_phone,
    open_socket,
    publish_event,
    receive_frame,
    wait_for_close,
)
from tests.factories import create_observer, create_observer_headers, create_observer_token
from tests.sos.support import resolve_alarm, start_alarm
from tests.tracking.support import request_location, switch_tracking


@pytest.fixture
async def socket(server_url, observer_headers):
    async with connect_phone(server_url, observer_headers) as socket:
        yield socket


async def test_token_may_be_the_first_frame(server_url, resources, observer):
    token = await create_observer_token(resources, observer)

    async with open_socket(server_url, "/events") as socket:
        await socket.send(json.dumps({"token": token}))

        assert json.loads(await socket.recv())["type"] == "heartbeat"


@pytest.mark.parametrize("frame", ['{"token": "wrong"}', '{"token": 1}', "not json", b"\xff"])
async def test_invalid_first_frame_closes_the_socket(server_url, frame):
    async with open_socket(server_url, "/events") as socket:
        await socket.send(frame)

        assert await wait_for_close(socket) == (4401, "unauthorized")


async def test_socket_without_a_token_times_out(server_url, monkeypatch):
    monkeypatch.setattr(sockets, "AUTHENTICATION_TIMEOUT_SEC", 0.05)

    async with open_socket(server_url, "/events") as socket:
        assert await wait_for_close(socket) == (4401, "unauthorized")


async def test_staff_key_is_not_an_observer_token(server_url, security_headers):
    async with open_socket(server_url, "/events", security_headers) as socket:
        assert await wait_for_close(socket) == (4401, "unauthorized")


async def test_revoking_the_session_closes_its_socket(socket, session, observer):
    await revoke_sessions(session, observer.id)
    await session.commit()

    assert await wait_for_close(socket) == (4401, "unauthorized")


async def test_disabling_the_account_closes_its_socket(socket, session):
    await session.execute(update(Observer).values(status=ObserverStatus.DISABLED))
    await session.commit()

    assert await wait_for_close(socket) == (4401, "unauthorized")


async def test_message_event_carries_an_excerpt(socket, resources):
    event = MessageEvent(message_id=uuid4(), title="Count", body="a" * 1000)

    await publish_event(resources, event)

    assert await receive_frame(socket, "message") == {
        "id": str(event.id),
        "type": "message",
        "syncWithinSec": 0,
        "messageId": str(event.message_id),
        "title": "Count",
        "body": "a" * 139 + "…",
    }


async def test_event_reaches_only_its_audience(socket, resources):
    other_code = (await create_observer(resources)).observer_code
    event_for_everyone = LocationRequestEvent()

    await publish_event(resources, LocationRequestEvent(), observer_codes=[other_code])
    await publish_event(resources, event_for_everyone)

    assert (await receive_frame(socket, "location-request"))["id"] == str(event_for_everyone.id)


async def test_tracking_switch_is_announced(socket, client, security_headers):
    await switch_tracking(client, security_headers, enabled=False)

    assert (await receive_frame(socket, "tracking-changed"))["enabled"] is False


async def test_location_request_is_announced(socket, client, security_headers, observer):
    await request_location(client, security_headers, observer)

    assert await receive_frame(socket, "location-request")


async def test_resolution_is_announced(socket, client, observer_headers, security_headers):
    alarm_id = await start_alarm(client, observer_headers)

    await resolve_alarm(client, security_headers, alarm_id)

    assert (await receive_frame(socket, "sos-resolved"))["alarmId"] == alarm_id


async def test_s2_heartbeats_reach_only_the_phone_with_an_active_alarm(
    socket, server_url, client, resources
):
    alarm_headers = await create_observer_headers(resources, await create_observer(resources))
    async with connect_phone(server_url, alarm_headers) as alarm_socket:
        await start_alarm(client, alarm_headers)
        for _ in range(3):
            await receive_frame(alarm_socket, "heartbeat")

    await publish_event(resources, LocationRequestEvent())

    first_frame = await receive_frame(socket, "heartbeat", "location-request")
    assert first_frame["type"] == "location-request"
