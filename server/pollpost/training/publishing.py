"""Replaces the course. Progress and attempts are kept, also those of withdrawn lessons."""

from pathlib import Path
from uuid import uuid4, uuid5

from sqlalchemy import select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import InvalidInputError, UnsupportedMediaTypeError
from pollpost.events.audience import Audience
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import ContentChangedEvent
from pollpost.json_files import read_json_file
from pollpost.media import read_file_chunks
from pollpost.resources import Resources
from pollpost.training.models import Lesson, LessonVideo, Quiz
from pollpost.training.staff_schemas import (
    Course,
    CoursePublication,
    LessonDefinition,
    QuizDefinition,
)
from pollpost.training.videos import store_lesson_video


async def publish_lessons_file(resources: Resources, path: Path) -> CoursePublication:
    """Each `videoFile` is a path relative to the directory of `path`."""
    course = Course.model_validate(read_json_file(path))
    for index, lesson in enumerate(course.root):
        video_path = path.parent / lesson.video_file
        if not video_path.is_file():
            raise InvalidInputError(f"{index}.videoFile: {video_path} is not a file")
        try:
            await store_lesson_video(resources, lesson.video_file, read_file_chunks(video_path))
        except (InvalidInputError, UnsupportedMediaTypeError) as error:
            raise InvalidInputError(f"{index}.videoFile: {video_path}: {error.detail}") from error
    return await publish_lessons(resources, course)


async def publish_lessons(resources: Resources, course: Course) -> CoursePublication:
    async with resources.create_session() as session:
        # Serialises publications. Observers still read lessons and save progress.
        await session.execute(text("LOCK TABLE lessons IN SHARE ROW EXCLUSIVE MODE"))
        await session.execute(update(Quiz).values(is_current=False))
        unlisted = {lesson.lesson_key: lesson for lesson in await session.scalars(select(Lesson))}
        for index, definition in enumerate(course.root):
            video = await session.get(LessonVideo, definition.video_file)
            if video is None:
                raise InvalidInputError(
                    f"{index}.videoFile: no video was uploaded as {definition.video_file!r}"
                )
            lesson = unlisted.pop(definition.lesson_key, None) or Lesson(id=uuid4())
            _apply_definition(lesson, definition, video, order=index + 1)
            session.add(lesson)
            if definition.quiz:
                await _publish_quiz(session, lesson, definition.quiz)

        withdrawn_keys = sorted(key for key, lesson in unlisted.items() if lesson.is_published)
        for lesson in unlisted.values():
            lesson.is_published = False
        await commit_and_publish(resources, session, ContentChangedEvent(), Audience(everyone=True))
    return CoursePublication(lesson_count=len(course.root), withdrawn_lesson_keys=withdrawn_keys)


def _apply_definition(
    lesson: Lesson, definition: LessonDefinition, video: LessonVideo, order: int
) -> None:
    lesson.lesson_key = definition.lesson_key
    lesson.module_title = definition.module_title
    lesson.title = definition.title
    lesson.summary = definition.summary
    lesson.order = order
    lesson.media_key = video.media_key
    lesson.duration_sec = definition.duration_sec or video.duration_sec
    lesson.is_published = True


async def _publish_quiz(session: AsyncSession, lesson: Lesson, definition: QuizDefinition) -> None:
    await session.merge(
        Quiz(
            # Derived from the content, so an unchanged quiz keeps its id.
            id=uuid5(lesson.id, definition.model_dump_json()),
            lesson_id=lesson.id,
            pass_percent=definition.pass_percent,
            questions=[question.model_dump(mode="json") for question in definition.questions],
            is_current=True,
        )
    )
