import csv
from uuid import uuid4

import pytest

from pollpost.clock import get_current_time
from pollpost.roster.models import ObserverStatus
from tests.factories import create_observer, create_observer_headers
from tests.training.support import (
    build_attempt,
    build_lesson,
    get_lessons,
    post_attempt,
    publish_course,
    put_progress,
)

ALL_GRANTED = {"location": True, "camera": True, "microphone": True, "notifications": True}


@pytest.fixture
def list_unready(client, coordinator_headers):
    async def list_unready():
        path = "/staff/unready-observers?everyone=true"
        response = await client.get(path, headers=coordinator_headers)
        assert response.status_code == 200
        return list(csv.DictReader(response.text.splitlines()))

    return list_unready


@pytest.fixture
async def observer(resources, client):
    """Ready while no lesson is published."""
    observer = await create_observer(resources, last_signed_in_at=get_current_time())
    headers = await create_observer_headers(resources, observer)
    await report_permissions(client, headers, ALL_GRANTED)
    scan = {
        "id": str(uuid4()),
        "packageCode": observer.package_code,
        "scannedAt": "2027-05-10T18:00Z",
    }
    await client.post("/package-receipts", json=scan, headers=headers)
    return observer


async def report_permissions(client, headers, permissions):
    device = {"platform": "android", "appVersion": "1.0.0", "permissions": permissions}
    await client.put("/device", json=device, headers=headers)


async def test_new_observer_lacks_everything(resources, list_unready):
    await create_observer(resources)

    [item] = await list_unready()

    assert (item["has_signed_in"], item["has_collected_package"]) == ("no", "no")
    assert item["missing_permissions"] == "location camera microphone notifications"


@pytest.mark.usefixtures("observer")
async def test_ready_observer_is_not_listed(list_unready):
    assert await list_unready() == []


async def test_disabled_observer_is_not_listed(resources, list_unready):
    await create_observer(resources, status=ObserverStatus.DISABLED)

    assert await list_unready() == []


async def test_permissions_are_those_of_the_latest_phone(client, observer_headers, list_unready):
    await report_permissions(client, observer_headers, ALL_GRANTED | {"microphone": False})

    assert (await list_unready())[0]["missing_permissions"] == "microphone"


async def test_lesson_is_finished_when_viewed_and_passed(
    resources, client, observer_headers, list_unready
):
    await publish_course(
        resources,
        build_lesson("no quiz", quiz=None),
        build_lesson("passed"),
        build_lesson("failed"),
        build_lesson("not viewed"),
    )
    no_quiz, passed, failed, not_viewed = await get_lessons(client, observer_headers)
    for lesson in (no_quiz, passed, failed):
        await put_progress(client, observer_headers, lesson, 10)
    for lesson, correct_count in ((passed, 5), (passed, 4), (failed, 1), (not_viewed, 5)):
        await post_attempt(client, observer_headers, build_attempt(lesson, correct_count))

    assert (await list_unready())[0]["unfinished_lesson_count"] == "2"


async def test_progress_of_one_observer_does_not_count_for_another(
    resources, client, observer_headers, list_unready
):
    await create_observer(resources)
    await publish_course(resources, build_lesson())
    [lesson] = await get_lessons(client, observer_headers)

    await put_progress(client, observer_headers, lesson, 10)
    await post_attempt(client, observer_headers, build_attempt(lesson, 5))

    assert [row["unfinished_lesson_count"] for row in await list_unready()] == ["1"]


async def test_v6_name_stays_text_in_the_export(resources, run_cli, tmp_path):
    await create_observer(resources, full_name="@SUM(A1)")
    path = tmp_path / "unready.csv"

    await run_cli("export-unready-observers", "--everyone", "--output", path)

    [row] = csv.DictReader(path.read_text(encoding="utf-8-sig").splitlines())
    assert row["full_name"] == "'@SUM(A1)"
