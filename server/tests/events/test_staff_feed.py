import pytest

from pollpost.auth.models import StaffRole
from pollpost.auth.staff_keys import revoke_staff_key
from tests.events.support import connect_staff, open_socket, receive_frame, wait_for_close
from tests.factories import build_bearer_headers, create_staff_token
from tests.processes import find_free_port, wait_until
from tests.reports.factories import build_report, publish_form
from tests.sos.support import build_point, post_alarm_points, resolve_alarm, start_alarm, stop_alarm

UNUSED_REDIS_URL = f"redis://127.0.0.1:{find_free_port()}"


@pytest.fixture
def file_report(client, resources, observer, observer_headers):
    """Returns the report's id."""

    async def file_report(form_key, *, is_repeatable):
        form = await publish_form(resources, formKey=form_key, isRepeatable=is_repeatable)
        report = build_report(form, observer)
        await client.post("/reports", json=report, headers=observer_headers)
        return report["id"]

    return file_report


async def receive_snapshot(server_url, headers):
    async with open_socket(server_url, "/staff/events", headers) as socket:
        return await receive_frame(socket, "snapshot")


async def test_new_alarm_arrives_live(server_url, client, observer_headers, security_headers):
    async with connect_staff(server_url, security_headers) as socket:
        alarm_id = await start_alarm(client, observer_headers)

        assert (await receive_frame(socket, "alarm-changed"))["alarm"]["id"] == alarm_id


async def test_new_point_arrives_live(server_url, client, observer_headers, security_headers):
    async with connect_staff(server_url, security_headers) as socket:
        alarm_id = await start_alarm(client, observer_headers)
        await receive_frame(socket, "alarm-changed")

        await post_alarm_points(client, observer_headers, alarm_id, build_point(lat=50.06))

        assert (await receive_frame(socket, "alarm-changed"))["alarm"]["lastPoint"]["lat"] == 50.06


async def test_resolution_arrives_live(server_url, client, observer_headers, security_headers):
    async with connect_staff(server_url, security_headers) as socket:
        alarm_id = await start_alarm(client, observer_headers)
        await receive_frame(socket, "alarm-changed")

        await resolve_alarm(client, security_headers, alarm_id)

        assert (await receive_frame(socket, "alarm-changed"))["alarm"]["closedAt"] is not None


async def test_alarm_raised_and_stopped_earlier_is_in_the_snapshot(
    server_url, client, observer_headers, security_headers
):
    alarm_id = await start_alarm(client, observer_headers)
    await stop_alarm(client, observer_headers, alarm_id)

    snapshot = await receive_snapshot(server_url, security_headers)

    assert [alarm["id"] for alarm in snapshot["alarms"]] == [alarm_id]


@pytest.mark.parametrize("settings_overrides", [{"redis_url": UNUSED_REDIS_URL}])
async def test_new_alarm_arrives_in_a_snapshot_while_redis_is_down(
    server_url, client, observer_headers, security_headers
):
    async with connect_staff(server_url, security_headers) as socket:
        alarm_id = await start_alarm(client, observer_headers)

        async def receive_alarms():
            return (await receive_frame(socket, "snapshot"))["alarms"]

        assert [alarm["id"] for alarm in await wait_until(receive_alarms)] == [alarm_id]


async def test_coordinator_snapshot_has_no_alarms(
    server_url, client, observer_headers, coordinator_headers
):
    await start_alarm(client, observer_headers)

    assert (await receive_snapshot(server_url, coordinator_headers))["alarms"] is None


async def test_coordinator_receives_incidents_but_no_alarms(
    server_url, client, observer_headers, coordinator_headers, file_report
):
    async with connect_staff(server_url, coordinator_headers) as socket:
        await start_alarm(client, observer_headers)
        report_id = await file_report("incident", is_repeatable=True)

        frame = await receive_frame(socket, "alarm-changed", "incident-reported")

    assert frame["incident"]["id"] == report_id


async def test_snapshot_lists_incident_reports_only(server_url, security_headers, file_report):
    await file_report("turnout", is_repeatable=False)
    await file_report("incident", is_repeatable=True)

    snapshot = await receive_snapshot(server_url, security_headers)

    assert [incident["formKey"] for incident in snapshot["incidents"]] == ["incident"]


async def test_feed_logs_each_alarm_once(server_url, client, observer_headers, security_headers):
    async with connect_staff(server_url, security_headers) as socket:
        alarm_id = await start_alarm(client, observer_headers)
        await receive_frame(socket, "alarm-changed")

        await stop_alarm(client, observer_headers, alarm_id)
        await receive_frame(socket, "alarm-changed")

    [entry] = (await client.get("/staff/access-log", headers=security_headers)).json()["items"]
    assert entry["action"] == "watch_alarms"
    assert alarm_id in entry["subject"]


async def test_revoked_key_closes_the_socket(server_url, resources, session):
    key = await create_staff_token(resources, StaffRole.SECURITY, "Marta")
    async with connect_staff(server_url, build_bearer_headers(key)) as socket:
        await revoke_staff_key(session, "Marta")

        assert await wait_for_close(socket) == (4401, "unauthorized")


async def test_observer_token_is_refused(server_url, observer_headers):
    async with open_socket(server_url, "/staff/events", observer_headers) as socket:
        assert await wait_for_close(socket) == (4401, "unauthorized")
