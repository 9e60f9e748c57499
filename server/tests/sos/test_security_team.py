from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from pollpost.auth.models import StaffRole
from pollpost.clock import get_current_time
from tests.factories import build_bearer_headers, create_staff_token
from tests.sos.support import (
    build_point,
    format_time,
    get_evidence,
    list_open_alarms,
    post_alarm_points,
    resolve_alarm,
    stop_alarm,
)


async def test_open_alarm_has_the_observers_contact_details(client, security_headers, alarm_id):
    [alarm] = await list_open_alarms(client, security_headers)

    assert alarm["id"] == alarm_id
    assert alarm["observer"]["fullName"] == "Ana Novak"
    assert alarm["observer"]["phone"] == "+12025550143"
    assert alarm["station"]["addressText"] == "12 Mill Street"


async def test_last_point_is_the_latest_captured_not_the_latest_received(
    client, observer_headers, security_headers, alarm_id
):
    latest_point = build_point()
    await post_alarm_points(client, observer_headers, alarm_id, latest_point)
    delayed_point = build_point(capturedAt=format_time(minutes=-5))
    await post_alarm_points(client, observer_headers, alarm_id, delayed_point)

    [alarm] = await list_open_alarms(client, security_headers)

    assert alarm["lastPoint"]["id"] == latest_point["id"]


async def test_point_from_a_fast_clock_does_not_hide_later_points(
    client, observer_headers, security_headers, alarm_id
):
    future_point = build_point(capturedAt=format_time(hours=3))
    await post_alarm_points(client, observer_headers, alarm_id, future_point)
    latest_point = build_point()
    await post_alarm_points(client, observer_headers, alarm_id, latest_point)

    [alarm] = await list_open_alarms(client, security_headers)

    assert alarm["lastPoint"]["id"] == latest_point["id"]


async def test_time_since_contact_counts_from_the_last_upload(
    client, observer_headers, security_headers, alarm_id
):
    with time_machine.travel(get_current_time() + timedelta(minutes=10), tick=False) as clock:
        await post_alarm_points(client, observer_headers, alarm_id, build_point())
        clock.shift(90)

        [alarm] = await list_open_alarms(client, security_headers)

    assert alarm["timeSinceContactSec"] == 90


async def test_alarm_that_the_observer_stopped_stays_open(
    client, observer_headers, security_headers, alarm_id
):
    await stop_alarm(client, observer_headers, alarm_id)

    [alarm] = await list_open_alarms(client, security_headers)

    assert (alarm["state"], alarm["closedAt"]) == ("resolved", None)


async def test_resolved_alarm_leaves_the_open_list(client, security_headers, alarm_id):
    await resolve_alarm(client, security_headers, alarm_id)

    assert await list_open_alarms(client, security_headers) == []


async def test_closed_alarms_are_listed_on_request(client, security_headers, alarm_id):
    await resolve_alarm(client, security_headers, alarm_id)

    response = await client.get("/staff/alarms?includeClosed=true", headers=security_headers)

    assert [alarm["id"] for alarm in response.json()["items"]] == [alarm_id]


async def test_first_resolution_is_kept(client, resources, security_headers, alarm_id):
    key = await create_staff_token(resources, StaffRole.SECURITY, "Marta")
    await resolve_alarm(client, build_bearer_headers(key), alarm_id, note="Safe at the station")

    await resolve_alarm(client, security_headers, alarm_id, note="Duplicate")

    alarm = (await get_evidence(client, security_headers, alarm_id))["alarm"]
    assert (alarm["closedBy"], alarm["closingNote"]) == ("Marta", "Safe at the station")


@pytest.mark.parametrize(("note", "expected_status"), [("Safe", 200), ("Injured", 409)])
async def test_repeated_resolution_is_refused_only_if_its_note_would_be_lost(
    client, security_headers, alarm_id, note, expected_status
):
    await resolve_alarm(client, security_headers, alarm_id, note="Safe")

    response = await resolve_alarm(client, security_headers, alarm_id, note=note)

    assert response.status_code == expected_status


async def test_resolving_a_stopped_alarm_keeps_the_observer_as_resolver(
    client, observer_headers, security_headers, alarm_id
):
    await stop_alarm(client, observer_headers, alarm_id)

    response = await resolve_alarm(client, security_headers, alarm_id)

    assert response.json()["resolvedBy"] == "observer"


async def test_resolving_an_unknown_alarm_is_refused(client, security_headers):
    response = await resolve_alarm(client, security_headers, uuid4())

    assert response.status_code == 404
