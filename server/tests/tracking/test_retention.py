from datetime import timedelta

import pytest

from pollpost.tracking.tasks import delete_expired_locations
from tests.sos.support import build_point, start_alarm
from tests.tracking.support import (
    answer_request,
    list_stored_points,
    post_tracking_points,
    request_location,
    switch_tracking,
)


@pytest.fixture
def list_reasons_after(client, resources, observer, observer_headers, security_headers, clock):
    """Stores a point of each reason, and lists the reasons that remain after `elapsed_time`."""

    async def list_reasons_after(elapsed_time):
        await switch_tracking(client, security_headers, enabled=True)
        await post_tracking_points(client, observer_headers, build_point())
        request_id = await request_location(client, security_headers, observer)
        await answer_request(client, observer_headers, request_id, point=build_point())
        await start_alarm(client, observer_headers, point=build_point())
        clock.shift(elapsed_time)
        await delete_expired_locations(resources)
        points = await list_stored_points(client, security_headers, observer)
        return {point["reason"] for point in points}

    return list_reasons_after


async def test_all_points_are_kept_for_30_days(list_reasons_after):
    assert await list_reasons_after(timedelta(days=30)) == {"sos", "tracking", "on_request"}


async def test_only_alarm_points_are_kept_after_30_days(list_reasons_after):
    assert await list_reasons_after(timedelta(days=30, seconds=1)) == {"sos"}


@pytest.mark.parametrize("settings_overrides", [{"location_retention_days": 2}])
async def test_retention_period_is_a_setting(list_reasons_after):
    assert await list_reasons_after(timedelta(days=3)) == {"sos"}
