"""No observer operation reads or changes another observer's data."""

from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import select

from pollpost.metadata import metadata
from tests.access.policy import list_operations
from tests.devices.support import update_device
from tests.factories import create_observer, create_observer_headers
from tests.reports.factories import build_photo_request, build_report, publish_form
from tests.sos.support import (
    build_alarm,
    build_point,
    format_time,
    post_alarm_points,
    start_alarm,
    stop_alarm,
    upload_clip,
)
from tests.tracking.support import (
    answer_request,
    post_tracking_points,
    request_location,
    switch_tracking,
)
from tests.training.support import (
    build_attempt,
    build_lesson,
    get_lessons,
    post_attempt,
    publish_course,
    put_progress,
)

# Requests that name one of the owner's resources.
FOREIGN_REQUESTS = {
    "POST /reports": lambda client, headers, owner: client.post(
        "/reports", json=owner.report, headers=headers
    ),
    "POST /reports/{id}/photos": lambda client, headers, owner: client.post(
        **build_photo_request(owner.report["id"], owner.photo_id), headers=headers
    ),
    "POST /sos": lambda client, headers, owner: client.post(
        "/sos", json=build_alarm(id=owner.alarm_id, point=build_point()), headers=headers
    ),
    "GET /sos/{id}": lambda client, headers, owner: client.get(
        f"/sos/{owner.alarm_id}", headers=headers
    ),
    "POST /sos/{id}/points": lambda client, headers, owner: post_alarm_points(
        client, headers, owner.alarm_id, build_point()
    ),
    "POST /sos/{id}/clips": lambda client, headers, owner: upload_clip(
        client, headers, owner.alarm_id
    ),
    "POST /sos/{id}/stop": lambda client, headers, owner: stop_alarm(
        client, headers, owner.alarm_id
    ),
    "POST /location-requests/{id}/answer": lambda client, headers, owner: answer_request(
        client, headers, owner.request_id, point=build_point()
    ),
    "POST /quiz-attempts": lambda client, headers, owner: post_attempt(
        client, headers, owner.attempt
    ),
    "POST /messages/{id}/read": lambda client, headers, owner: client.post(
        f"/messages/{owner.message_id}/read", headers=headers
    ),
}
# Operations whose only subject is the caller.
OWN_READS = ["GET /me", "GET /forms", "GET /lessons", "GET /messages", "GET /tracking"]
OWN_WRITES = {
    "PUT /device": lambda client, headers, owner: update_device(client, headers),
    "PUT /progress": lambda client, headers, owner: put_progress(client, headers, owner.lesson, 9),
    "POST /tracking/points": lambda client, headers, owner: post_tracking_points(
        client, headers, owner.point | {"lat": 0}
    ),
    "POST /package-receipts": lambda client, headers, owner: scan_package(
        client, headers, owner.observer
    ),
    "POST /auth/refresh": lambda client, headers, owner: client.post(
        "/auth/refresh", headers=headers
    ),
    "POST /auth/logout": lambda client, headers, owner: client.post(
        "/auth/logout", headers=headers
    ),
}
SHARED_READS = ["GET /lessons/{id}/video"]


def scan_package(client, headers, observer):
    scan = {"id": str(uuid4()), "packageCode": observer.package_code, "scannedAt": format_time()}
    return client.post("/package-receipts", json=scan, headers=headers)


@pytest.fixture
def create_owner(client, resources, coordinator_headers, security_headers, form, lesson):
    """Creates an observer who has every kind of data."""

    async def create_owner():
        observer = await create_observer(resources)
        headers = await create_observer_headers(resources, observer)
        audience = {"observerCodes": [observer.observer_code]}
        owner = SimpleNamespace(observer=observer, lesson=lesson, photo_id=str(uuid4()))
        owner.report = build_report(
            form, observer, values={"voters": 1, "record": [owner.photo_id]}
        )
        owner.attempt = build_attempt(lesson, correct_count=5)
        owner.message_id = str(uuid4())
        owner.alarm_id = await start_alarm(client, headers)
        owner.request_id = await request_location(client, security_headers, observer)
        await switch_tracking(client, security_headers, enabled=True, audience=audience)
        owner.point = build_point()
        message = {
            "id": owner.message_id,
            "title": "Call",
            "body": "Call us.",
            "audience": audience,
        }
        for response in [
            await client.post("/reports", json=owner.report, headers=headers),
            await client.post("/staff/messages", json=message, headers=coordinator_headers),
            await post_attempt(client, headers, owner.attempt),
            await put_progress(client, headers, lesson, 5),
            await post_tracking_points(client, headers, owner.point),
            await scan_package(client, headers, observer),
        ]:
            response.raise_for_status()
        return owner

    return create_owner


@pytest.fixture
async def form(resources):
    return await publish_form(resources)


@pytest.fixture
async def lesson(client, resources, observer_headers):
    await publish_course(resources, build_lesson())
    return (await get_lessons(client, observer_headers))[0]


async def read_rows(resources, excluded_observer):
    """Every row of the database, except those that name `excluded_observer`."""
    async with resources.engine.connect() as connection:
        rows = [
            row
            for table in metadata.sorted_tables
            for row in await connection.execute(select(table))
        ]
    return sorted(repr(row._mapping) for row in rows if excluded_observer.id not in tuple(row))


def test_every_observer_operation_has_an_isolation_case():
    operations = {str(item) for item in list_operations() if item.allowed_callers == {"observer"}}

    assert operations == {*FOREIGN_REQUESTS, *OWN_READS, *OWN_WRITES, *SHARED_READS}


async def test_another_observers_resources_are_not_found(client, observer_headers, create_owner):
    owner = await create_owner()

    status_codes = {
        name: (await send_request(client, observer_headers, owner)).status_code
        for name, send_request in FOREIGN_REQUESTS.items()
    }

    assert status_codes == dict.fromkeys(FOREIGN_REQUESTS, 404)


async def test_no_request_changes_another_observers_rows(
    client, resources, observer, observer_headers, security_headers, create_owner
):
    await switch_tracking(client, security_headers, enabled=True)
    owner = await create_owner()
    rows_before = await read_rows(resources, excluded_observer=observer)

    for send_request in (FOREIGN_REQUESTS | OWN_WRITES).values():
        await send_request(client, observer_headers, owner)

    assert await read_rows(resources, excluded_observer=observer) == rows_before


async def test_another_observers_data_changes_no_response(client, observer_headers, create_owner):
    async def read_responses():
        responses = {}
        for name in OWN_READS:
            response = await client.get(name.removeprefix("GET "), headers=observer_headers)
            responses[name] = response.raise_for_status().json() | {"serverTime": None}
        return responses

    responses_before = await read_responses()

    await create_owner()

    assert await read_responses() == responses_before
