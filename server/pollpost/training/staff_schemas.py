from typing import Annotated

from pydantic import AfterValidator, Field, RootModel, field_validator

from pollpost.schemas import ApiModel, StaffInputModel, refuse_duplicates
from pollpost.training.schemas import (
    MAX_QUESTION_COUNT,
    Key,
    Paragraph,
    Question,
    Title,
)

MAX_LESSON_COUNT = 200
MAX_DURATION_SEC = 24 * 60 * 60


class QuizDefinition(StaffInputModel):
    pass_percent: int = Field(default=80, ge=1, le=100)
    questions: list[Question] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)

    @field_validator("questions")
    @classmethod
    def check_question_ids(cls, questions: list[Question]) -> list[Question]:
        refuse_duplicates((question.id for question in questions), "id")
        return questions


class LessonDefinition(StaffInputModel):
    lesson_key: Key
    """Identifies the lesson, and its progress, across publications."""
    module_title: Title
    title: Title
    summary: Paragraph | None = None
    video_file: Title
    """The name under which the video was uploaded."""
    duration_sec: int | None = Field(default=None, ge=1, le=MAX_DURATION_SEC)
    """Defaults to the length of the video."""
    quiz: QuizDefinition | None = None


def _check_lesson_keys(lessons: list[LessonDefinition]) -> list[LessonDefinition]:
    refuse_duplicates((lesson.lesson_key for lesson in lessons), "lessonKey")
    return lessons


class Course(RootModel[list[LessonDefinition]]):
    """Every lesson, in order."""

    root: Annotated[
        list[LessonDefinition],
        Field(min_length=1, max_length=MAX_LESSON_COUNT),
        AfterValidator(_check_lesson_keys),
    ]


class CoursePublication(ApiModel):
    lesson_count: int
    withdrawn_lesson_keys: list[str]


class UploadedVideo(ApiModel):
    file_name: str
    duration_sec: int
    sha256: str
