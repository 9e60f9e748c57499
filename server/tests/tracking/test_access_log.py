import pytest

from pollpost.auth.models import StaffRole
from tests.factories import build_bearer_headers, create_staff_token
from tests.sos.support import build_point, start_alarm, upload_clip
from tests.tracking.support import answer_request, list_stored_points, request_location


@pytest.fixture
async def ids(client, observer, observer_headers, security_headers):
    alarm_id = await start_alarm(client, observer_headers, point=build_point())
    clip_id = (await upload_clip(client, observer_headers, alarm_id)).json()["id"]
    request_id = await request_location(client, security_headers, observer)
    await answer_request(client, observer_headers, request_id, point=build_point())
    code = observer.observer_code
    return {"alarm": alarm_id, "clip": clip_id, "request": request_id, "code": code}


async def list_entries(client, security_headers, **parameters):
    response = await client.get("/staff/access-log", params=parameters, headers=security_headers)
    return response.json()["items"]


@pytest.mark.parametrize(
    ("path", "action", "subject"),
    [
        ("/alarms", "list_alarms", "{code} {alarm}"),
        ("/alarms/{alarm}", "read_alarm", "{code} {alarm}"),
        ("/alarms/{alarm}/clips/{clip}", "download_clip", "{alarm}/{clip}"),
        ("/tracking?observerCodes={code}", "list_locations", '{{"observerCodes":["{code}"]}}'),
        ("/observers/{code}/points", "read_location_history", "{code}"),
        ("/location-requests/{request}", "read_location_request", "{code}"),
    ],
)
async def test_read_is_logged_under_the_name_of_the_key(
    client, resources, security_headers, ids, path, action, subject
):
    key = await create_staff_token(resources, StaffRole.SECURITY, "Marta")

    await client.get("/staff" + path.format(**ids), headers=build_bearer_headers(key))

    [entry] = await list_entries(client, security_headers)
    assert (entry["staffName"], entry["action"]) == ("Marta", action)
    assert entry["subject"] == subject.format(**ids)


async def test_before_id_returns_the_older_entries(client, observer, security_headers):
    for _ in range(3):
        await list_stored_points(client, security_headers, observer)
    newest_entry, *older_entries = await list_entries(client, security_headers)

    entries = await list_entries(client, security_headers, beforeId=newest_entry["id"])

    assert entries == older_entries
