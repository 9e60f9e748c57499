from datetime import datetime, timedelta

import pytest

from pollpost.clock import get_current_time
from pollpost.tracking import staff_service
from tests.devices.support import update_device
from tests.factories import create_observer
from tests.sos.support import build_point, format_time, start_alarm
from tests.tracking.support import (
    get_tracking_state,
    list_stored_points,
    post_tracking_points,
    switch_tracking,
)


async def test_tracking_is_off_at_first(client, observer_headers):
    assert await get_tracking_state(client, observer_headers) == {
        "enabled": False,
        "intervalSec": 300,
        "endsAt": None,
        "changedAt": None,
        "locationRequests": [],
    }


async def test_tracking_defaults_to_every_300_seconds_for_24_hours(
    client, observer_headers, security_headers, clock
):
    await switch_tracking(client, security_headers, enabled=True)

    state = await get_tracking_state(client, observer_headers)

    assert (state["enabled"], state["intervalSec"]) == (True, 300)
    assert datetime.fromisoformat(state["endsAt"]) == get_current_time() + timedelta(hours=24)


async def test_tracking_ends_by_itself(client, observer_headers, security_headers, clock):
    await switch_tracking(client, security_headers, enabled=True, endsAt=format_time(hours=2))

    clock.shift(timedelta(hours=2))

    assert not (await get_tracking_state(client, observer_headers))["enabled"]


async def test_switching_on_again_replaces_the_interval(client, observer_headers, security_headers):
    await switch_tracking(client, security_headers, enabled=True)

    await switch_tracking(client, security_headers, enabled=True, intervalSec=60)

    assert (await get_tracking_state(client, observer_headers))["intervalSec"] == 60


@pytest.mark.parametrize("enabled", [True, False])
async def test_switch_leaves_observers_outside_the_audience_unchanged(
    client, resources, observer_headers, security_headers, enabled
):
    audience = {"observerCodes": [(await create_observer(resources)).observer_code]}
    await switch_tracking(client, security_headers, enabled=not enabled)

    await switch_tracking(client, security_headers, enabled=enabled, audience=audience)

    assert (await get_tracking_state(client, observer_headers))["enabled"] is not enabled


@pytest.mark.parametrize("offset_days", [-1, 8])
async def test_refused_end_time_leaves_tracking_on(
    client, observer_headers, security_headers, offset_days
):
    await switch_tracking(client, security_headers, enabled=True)

    response = await switch_tracking(
        client, security_headers, enabled=True, endsAt=format_time(days=offset_days)
    )

    assert response.status_code == 422
    assert (await get_tracking_state(client, observer_headers))["enabled"]


async def test_s7_upload_after_the_switch_off_reveals_it_and_stores_nothing(
    client, observer, observer_headers, security_headers
):
    await switch_tracking(client, security_headers, enabled=True)
    await switch_tracking(client, security_headers, enabled=False)

    response = await post_tracking_points(client, observer_headers, build_point())

    assert not response.json()["tracking"]["enabled"]
    assert await list_stored_points(client, security_headers, observer) == []


async def test_late_batch_keeps_only_the_points_captured_while_tracking_was_on(
    client, observer, observer_headers, security_headers, clock
):
    points = [build_point(capturedAt=format_time(minutes=-1))]
    for enabled in (True, False, True, False):
        await switch_tracking(client, security_headers, enabled=enabled)
        points.append(build_point(capturedAt=format_time(minutes=1)))
        clock.shift(timedelta(minutes=10))

    await post_tracking_points(client, observer_headers, *points)

    stored_points = await list_stored_points(client, security_headers, observer)
    assert [point["id"] for point in stored_points] == [points[1]["id"], points[3]["id"]]


async def test_upload_carries_the_state_of_the_latest_alarm(client, observer_headers):
    await start_alarm(client, observer_headers)
    alarm_id = await start_alarm(client, observer_headers)

    response = await post_tracking_points(client, observer_headers, build_point())

    assert response.json()["alarm"]["id"] == alarm_id


async def test_team_sees_each_tracked_observer_with_last_point_and_mode(
    client, resources, observer, observer_headers, security_headers
):
    await switch_tracking(client, security_headers, enabled=True)
    await create_observer(resources)
    await update_device(client, observer_headers, trackingMode="degraded")
    points = [build_point(), build_point(capturedAt=format_time(minutes=5))]
    await post_tracking_points(client, observer_headers, *points)

    response = await client.get("/staff/tracking?municipality=Northfield", headers=security_headers)

    [item] = response.json()["items"]
    assert item["observer"]["observerCode"] == observer.observer_code
    assert (item["lastPoint"]["id"], item["trackingMode"]) == (points[1]["id"], "degraded")


async def test_tracked_observers_are_paged_by_code(
    client, resources, security_headers, monkeypatch
):
    monkeypatch.setattr(staff_service, "TRACKED_OBSERVER_PAGE_SIZE", 1)
    for code in ("CCCC", "AAAA", "BBBB"):
        await create_observer(resources, observer_code=code)
    await switch_tracking(client, security_headers, enabled=True)

    response = await client.get(
        "/staff/tracking?everyone=true&afterCode=AAAA", headers=security_headers
    )

    assert [item["observer"]["observerCode"] for item in response.json()["items"]] == ["BBBB"]
