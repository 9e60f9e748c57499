from datetime import timedelta

import pytest

from pollpost.roster.models import ObserverStatus
from tests.factories import create_observer
from tests.sos.support import build_point
from tests.tracking.support import (
    answer_request,
    get_request,
    get_tracking_state,
    list_stored_points,
    request_location,
)


@pytest.fixture
async def request_id(client, security_headers, observer, clock):
    return await request_location(client, security_headers, observer)


async def list_pending_ids(client, headers):
    state = await get_tracking_state(client, headers)
    return [request["id"] for request in state["locationRequests"]]


async def test_request_is_pending_while_tracking_is_off(client, observer_headers, request_id):
    assert await list_pending_ids(client, observer_headers) == [request_id]


async def test_team_reads_the_answered_point(
    client, observer_headers, security_headers, request_id
):
    await answer_request(client, observer_headers, request_id, point=build_point(lat=50.06))

    request = await get_request(client, security_headers, request_id)

    assert (request["status"], request["point"]["lat"]) == ("answered", 50.06)


async def test_team_reads_the_reason_that_there_is_no_point(
    client, observer_headers, security_headers, request_id
):
    await answer_request(client, observer_headers, request_id, reason="permission_denied")

    request = await get_request(client, security_headers, request_id)

    assert (request["reason"], request["point"]) == ("permission_denied", None)


async def test_answered_request_is_no_longer_pending(client, observer_headers, request_id):
    await answer_request(client, observer_headers, request_id, reason="no_fix")

    assert await list_pending_ids(client, observer_headers) == []


async def test_second_answer_stores_no_point(
    client, observer, observer_headers, security_headers, request_id
):
    first_point = build_point()
    await answer_request(client, observer_headers, request_id, point=first_point)

    await answer_request(client, observer_headers, request_id, point=build_point())

    points = await list_stored_points(client, security_headers, observer)
    assert [point["id"] for point in points] == [first_point["id"]]


async def test_second_answer_is_acknowledged(client, observer_headers, request_id):
    await answer_request(client, observer_headers, request_id, point=build_point())

    response = await answer_request(client, observer_headers, request_id, point=build_point())

    assert response.json() == {"id": request_id, "status": "answered"}


async def test_request_expires_after_30_minutes(
    client, observer_headers, security_headers, request_id, clock
):
    clock.shift(timedelta(minutes=30))

    assert await list_pending_ids(client, observer_headers) == []
    assert (await get_request(client, security_headers, request_id))["status"] == "expired"


async def test_point_captured_in_time_may_arrive_late(client, observer_headers, request_id, clock):
    point = build_point()
    clock.shift(timedelta(hours=2))

    response = await answer_request(client, observer_headers, request_id, point=point)

    assert response.json()["status"] == "answered"


async def test_point_captured_after_the_expiry_is_discarded(
    client, observer, observer_headers, security_headers, request_id, clock
):
    clock.shift(timedelta(minutes=30))

    response = await answer_request(client, observer_headers, request_id, point=build_point())

    assert response.json()["status"] == "expired"
    assert await list_stored_points(client, security_headers, observer) == []


async def test_answer_without_point_or_reason_is_refused(client, observer_headers, request_id):
    response = await answer_request(client, observer_headers, request_id)

    assert response.status_code == 422


async def test_request_to_a_disabled_observer_is_refused(client, resources, security_headers):
    observer = await create_observer(resources, status=ObserverStatus.DISABLED)
    body = {"observerCode": observer.observer_code}

    response = await client.post("/staff/location-requests", json=body, headers=security_headers)

    assert response.status_code == 409
