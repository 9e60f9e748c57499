import json
import shutil

import pytest

from tests.training.support import (
    VIDEO_PATH,
    build_lesson,
    build_question,
    get_lessons,
    publish_course,
    put_progress,
)


@pytest.fixture
def run_publish(run_cli, tmp_path):
    shutil.copy(VIDEO_PATH, tmp_path)

    async def run_publish(content, encoding="utf-8"):
        path = tmp_path / "lessons.json"
        path.write_text(content if isinstance(content, str) else json.dumps(content), encoding)
        return await run_cli("publish-lessons", path)

    return run_publish


def build_lessons_with_question(**properties):
    return [build_lesson(quiz={"questions": [build_question("q", **properties)]})]


async def test_lessons_are_listed_in_file_order(run_publish, client, observer_headers):
    await run_publish([build_lesson("safety"), build_lesson("count", quiz=None)])

    lessons = await get_lessons(client, observer_headers)
    assert [(item["order"], item["title"]) for item in lessons] == [(1, "safety"), (2, "count")]


async def test_duration_is_read_from_the_video(run_publish, client, observer_headers):
    await run_publish([build_lesson()])

    assert (await get_lessons(client, observer_headers))[0]["durationSec"] == 10


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
async def test_file_saved_by_notepad_is_read(run_publish, encoding):
    assert (await run_publish([build_lesson()], encoding)).exit_code == 0


async def test_publishing_again_changes_nothing(resources, client, observer_headers, lesson):
    await publish_course(resources, build_lesson(durationSec=100))

    assert await get_lessons(client, observer_headers) == [lesson]


async def test_lesson_left_out_is_withdrawn(run_publish, client, observer_headers, lesson):
    result = await run_publish([build_lesson("count")])

    assert f"not in the file: {lesson['title']}" in result.stdout
    assert [item["title"] for item in await get_lessons(client, observer_headers)] == ["count"]


async def test_progress_survives_a_withdrawal(resources, client, observer_headers, lesson):
    await publish_course(resources, build_lesson("count"))
    await put_progress(client, observer_headers, lesson, 50)

    await publish_course(resources, build_lesson(durationSec=100))

    assert (await get_lessons(client, observer_headers))[0]["positionSec"] == 50


BAD_FILES = {
    "syntax": ('[{"lessonKey": }]', "line 1 column 16"),
    "repeated property": ('[{"title": "a", "title": "b"}]', "'title' appears twice"),
    "no lessons": ([], "at least 1 item"),
    "misspelled property": ([build_lesson(sumary="x")], "0.sumary:"),
    "repeated key": ([build_lesson(), build_lesson()], "lessonKey 'role' occurs more than once"),
    "missing video": ([build_lesson(videoFile="none.mp4")], "0.videoFile:"),
    "not a video": ([build_lesson(videoFile="lessons.json")], "0.videoFile:"),
    "unknown correct id": (
        build_lessons_with_question(correctIds=["z"]),
        "0.quiz.questions.0: correctIds: 'z'",
    ),
    "two answers to a single choice": (
        build_lessons_with_question(correctIds=["a", "b"]),
        "kind 'single' takes one id",
    ),
}


@pytest.mark.parametrize(("content", "expected"), BAD_FILES.values(), ids=BAD_FILES)
async def test_bad_file_is_refused_with_its_field(run_publish, content, expected):
    result = await run_publish(content)

    assert result.exit_code == 1
    assert expected in result.stderr


async def test_staff_api_publishes_an_uploaded_video(client, coordinator_headers, observer_headers):
    video = VIDEO_PATH.read_bytes()
    await client.put("/staff/lesson-videos/a.mp4", content=video, headers=coordinator_headers)

    course = [build_lesson(videoFile="a.mp4")]
    await client.put("/staff/lessons", json=course, headers=coordinator_headers)

    [lesson] = await get_lessons(client, observer_headers)
    assert (await client.get(lesson["videoUrl"], headers=observer_headers)).content == video


async def test_truncated_video_is_refused(client, coordinator_headers):
    response = await client.put(
        "/staff/lesson-videos/a.mp4",
        content=VIDEO_PATH.read_bytes()[:40],
        headers=coordinator_headers,
    )

    assert response.status_code == 422


async def test_failed_publication_keeps_the_course(
    client, coordinator_headers, observer_headers, lesson
):
    course = [build_lesson(title="Renamed"), build_lesson("count", videoFile="none.mp4")]

    response = await client.put("/staff/lessons", json=course, headers=coordinator_headers)

    assert response.json()["detail"].startswith("1.videoFile:")
    assert await get_lessons(client, observer_headers) == [lesson]
