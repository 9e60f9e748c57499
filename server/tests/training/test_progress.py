from uuid import uuid4

import pytest

from tests.factories import create_observer, create_observer_headers
from tests.training.support import VIDEO_PATH, get_lessons, put_progress


@pytest.mark.parametrize(("position_sec", "expected"), [(89, False), (90, True)])
async def test_lesson_is_viewed_at_90_percent(
    client, observer_headers, lesson, position_sec, expected
):
    response = await put_progress(client, observer_headers, lesson, position_sec)

    assert response.json()["viewed"] is expected


async def test_late_update_does_not_undo_progress(client, observer_headers, lesson):
    await put_progress(client, observer_headers, lesson, 95)
    await put_progress(client, observer_headers, lesson, 20)

    [listed] = await get_lessons(client, observer_headers)
    assert (listed["positionSec"], listed["viewed"]) == (95, True)


async def test_position_stops_at_the_duration(client, observer_headers, lesson):
    response = await put_progress(client, observer_headers, lesson, 500)

    assert response.json()["positionSec"] == 100


async def test_progress_belongs_to_one_observer(client, resources, observer_headers, lesson):
    other_headers = await create_observer_headers(resources, await create_observer(resources))

    await put_progress(client, other_headers, lesson, 95)

    assert (await get_lessons(client, observer_headers))[0]["positionSec"] == 0


async def test_progress_of_an_unknown_lesson_is_not_found(client, observer_headers):
    response = await put_progress(client, observer_headers, {"id": str(uuid4())}, 1)

    assert response.status_code == 404


@pytest.mark.usefixtures("lesson")
async def test_unchanged_lessons_are_not_sent_again(client, observer_headers):
    etag = (await client.get("/lessons", headers=observer_headers)).headers["ETag"]

    response = await client.get("/lessons", headers=observer_headers | {"If-None-Match": etag})

    assert response.status_code == 304


async def test_video_serves_a_byte_range(client, observer_headers, lesson):
    headers = observer_headers | {"Range": "bytes=100-199"}

    response = await client.get(lesson["videoUrl"], headers=headers)

    assert (response.status_code, response.headers["Content-Type"]) == (206, "video/mp4")
    assert response.content == VIDEO_PATH.read_bytes()[100:200]


async def test_video_needs_a_token(client, lesson):
    assert (await client.get(lesson["videoUrl"])).status_code == 401
