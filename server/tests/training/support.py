from pathlib import Path
from uuid import uuid4

from pollpost.media import read_file_chunks
from pollpost.training.publishing import publish_lessons
from pollpost.training.staff_schemas import Course
from pollpost.training.videos import store_lesson_video

VIDEO_PATH = Path(__file__).with_name("ten-seconds.mp4")


def build_question(question_id, **properties):
    options = [{"id": option_id, "text": f"Option {option_id}"} for option_id in "abc"]
    question = {"id": question_id, "text": "Which?", "kind": "single", "options": options}
    return question | {"correctIds": ["a"]} | properties


def build_lesson(lesson_key="role", **properties):
    """Has five questions, q0 to q4, whose correct option is "a"."""
    lesson = {
        "lessonKey": lesson_key,
        "moduleTitle": "Before election day",
        "title": lesson_key,
        "videoFile": VIDEO_PATH.name,
        "quiz": {"questions": [build_question(f"q{index}") for index in range(5)]},
    }
    return lesson | properties


async def publish_course(resources, *lessons):
    await store_lesson_video(resources, VIDEO_PATH.name, read_file_chunks(VIDEO_PATH))
    return await publish_lessons(resources, Course.model_validate(list(lessons)))


async def get_lessons(client, headers):
    return (await client.get("/lessons", headers=headers)).json()["items"]


async def put_progress(client, headers, lesson, position_sec):
    body = {"lessonId": lesson["id"], "positionSec": position_sec}
    return await client.put("/progress", json=body, headers=headers)


def build_attempt(lesson, correct_count):
    return {
        "id": str(uuid4()),
        "quizId": lesson["quiz"]["id"],
        "answers": {f"q{index}": ["a" if index < correct_count else "b"] for index in range(5)},
        "submittedAt": "2027-05-10T18:00:00Z",
    }


async def post_attempt(client, headers, attempt):
    return await client.post("/quiz-attempts", json=attempt, headers=headers)
