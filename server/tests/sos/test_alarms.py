import asyncio
from contextlib import ExitStack
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from tests.sos.support import (
    build_alarm,
    build_point,
    format_time,
    get_evidence,
    list_open_alarms,
    post_alarm_points,
    resolve_alarm,
    start_alarm,
    stop_alarm,
    upload_clip,
)
from tests.tracking.support import request_location, switch_tracking


async def test_alarm_without_a_point_is_active(client, observer_headers):
    alarm = build_alarm()

    response = await client.post("/sos", json=alarm, headers=observer_headers)

    assert response.json() == {
        "id": alarm["id"],
        "state": "active",
        "endedAt": None,
        "resolvedBy": None,
    }


async def test_s3_overlapping_retries_store_one_alarm_and_one_point(
    client, observer_headers, security_headers
):
    alarm = build_alarm(point=build_point())

    responses = await asyncio.gather(
        *(client.post("/sos", json=alarm, headers=observer_headers) for _ in range(20))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(await list_open_alarms(client, security_headers)) == 1
    assert len((await get_evidence(client, security_headers, alarm["id"]))["points"]) == 1


async def test_s3_overlapping_batches_store_each_point_once(
    client, observer_headers, security_headers, alarm_id
):
    points = [build_point(capturedAt=format_time(seconds=15 * index)) for index in range(3)]

    await post_alarm_points(client, observer_headers, alarm_id, *points[:2])
    await post_alarm_points(client, observer_headers, alarm_id, *points[1:])

    stored_points = (await get_evidence(client, security_headers, alarm_id))["points"]
    assert [point["id"] for point in stored_points] == [point["id"] for point in points]


async def test_s6_point_upload_reveals_that_the_team_resolved_the_alarm(
    client, observer_headers, security_headers, alarm_id
):
    await resolve_alarm(client, security_headers, alarm_id)

    response = await post_alarm_points(client, observer_headers, alarm_id, build_point())

    status = response.json()["alarm"]
    assert (status["id"], status["state"], status["resolvedBy"]) == (alarm_id, "resolved", "team")


async def test_s8_an_old_fix_keeps_its_capture_time(client, observer_headers, security_headers):
    await start_alarm(client, observer_headers, point=build_point(capturedAt="2026-05-01T10:20Z"))

    [alarm] = await list_open_alarms(client, security_headers)

    assert alarm["lastPoint"]["capturedAt"] == "2026-05-01T10:20:00Z"


async def test_s11_an_alarm_raised_and_stopped_offline_reaches_the_team_with_its_evidence(
    client, observer_headers, security_headers
):
    alarm_id = await start_alarm(client, observer_headers, startedAt=format_time(hours=-3))
    await stop_alarm(client, observer_headers, alarm_id, endedAt=format_time(hours=-2))
    await post_alarm_points(client, observer_headers, alarm_id, build_point())
    await upload_clip(client, observer_headers, alarm_id)

    [alarm] = await list_open_alarms(client, security_headers)

    assert (alarm["resolvedBy"], alarm["clipCount"]) == ("observer", 1)
    assert alarm["lastPoint"] is not None


async def test_point_upload_carries_tracking_and_pending_location_requests(
    client, observer, observer_headers, security_headers, alarm_id
):
    await switch_tracking(client, security_headers, enabled=True)
    request_id = await request_location(client, security_headers, observer)

    response = await post_alarm_points(client, observer_headers, alarm_id, build_point())

    tracking = response.json()["tracking"]
    assert tracking["enabled"]
    assert [request["id"] for request in tracking["locationRequests"]] == [request_id]


async def test_an_ended_alarm_does_not_become_active_again(client, observer_headers, alarm_id):
    await stop_alarm(client, observer_headers, alarm_id)

    response = await client.post("/sos", json=build_alarm(id=alarm_id), headers=observer_headers)

    assert response.json()["state"] == "resolved"


async def test_repeated_stop_keeps_the_first_end_time(client, observer_headers, alarm_id):
    await stop_alarm(client, observer_headers, alarm_id, endedAt="2026-05-01T10:00:00Z")

    await stop_alarm(client, observer_headers, alarm_id, endedAt="2026-05-01T11:00:00Z")

    status = (await client.get(f"/sos/{alarm_id}", headers=observer_headers)).json()
    assert status["endedAt"] == "2026-05-01T10:00:00Z"


async def test_stop_after_the_team_resolved_keeps_the_team_as_resolver(
    client, observer_headers, security_headers, alarm_id
):
    await resolve_alarm(client, security_headers, alarm_id)

    response = await stop_alarm(client, observer_headers, alarm_id)

    assert response.json()["resolvedBy"] == "team"


async def test_points_for_an_unknown_alarm_are_refused(client, observer_headers):
    response = await post_alarm_points(client, observer_headers, uuid4(), build_point())

    assert response.status_code == 404


async def test_accuracy_and_battery_level_may_be_unknown(client, observer_headers, alarm_id):
    point = build_point(accuracyM=None, batteryPct=None)

    response = await post_alarm_points(client, observer_headers, alarm_id, point)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 90.1), ("lng", -181), ("batteryPct", 101), ("capturedAt", "2026-05-01T10:00:00")],
)
async def test_invalid_point_is_refused_by_property_name(
    client, observer_headers, alarm_id, name, value
):
    point = build_point(**{name: value})

    response = await post_alarm_points(client, observer_headers, alarm_id, point)

    assert response.status_code == 422
    assert name in response.json()["detail"]


async def test_batch_of_more_than_500_points_is_refused(client, observer_headers, alarm_id):
    response = await post_alarm_points(client, observer_headers, alarm_id, *[build_point()] * 501)

    assert response.status_code == 422


async def test_s9_points_are_stored_while_clip_uploads_stall(
    server_url, client, settings, observer_headers, alarm_id
):
    request_start = (
        f"POST /sos/{alarm_id}/clips HTTP/1.1\r\nHost: test\r\n"
        f"Authorization: {observer_headers['Authorization']}\r\n"
        "Content-Type: multipart/form-data; boundary=x\r\nContent-Length: 500000\r\n\r\n--x\r\n"
    )
    with ExitStack() as stack:
        for _ in range(4 * settings.database_pool_size):
            _, writer = await asyncio.open_connection("127.0.0.1", urlsplit(server_url).port)
            stack.callback(writer.close)
            writer.write(request_start.encode())

        response = await post_alarm_points(client, observer_headers, alarm_id, build_point())

    assert response.status_code == 200
