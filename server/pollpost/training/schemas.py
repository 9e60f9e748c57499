from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from pollpost.schemas import (
    ApiModel,
    NonNegativeInt32,
    StaffInputModel,
    Timestamp,
    refuse_duplicates,
)

MAX_QUESTION_COUNT = 100
MAX_OPTION_COUNT = 20

Key = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]
Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
Paragraph = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]


class QuestionKind(StrEnum):
    SINGLE = "single"
    MULTIPLE = "multiple"


class QuestionOption(StaffInputModel):
    id: Key
    text: Paragraph


class Question(StaffInputModel):
    id: Key
    text: Paragraph
    kind: QuestionKind
    options: list[QuestionOption] = Field(min_length=2, max_length=MAX_OPTION_COUNT)
    correct_ids: list[Key] = Field(min_length=1, max_length=MAX_OPTION_COUNT)

    @model_validator(mode="after")
    def check_correct_ids(self) -> Self:
        option_ids = [option.id for option in self.options]
        refuse_duplicates(option_ids, "options: id")
        refuse_duplicates(self.correct_ids, "correctIds:")
        for correct_id in self.correct_ids:
            if correct_id not in option_ids:
                raise ValueError(f"correctIds: {correct_id!r} is not one of the ids {option_ids}")
        if self.kind is QuestionKind.SINGLE and len(self.correct_ids) > 1:
            raise ValueError("correctIds: kind 'single' takes one id; use kind 'multiple'")
        return self


class Quiz(ApiModel):
    id: UUID
    """Changes when the questions or the pass mark change. Earlier ids stay valid."""
    pass_percent: int
    questions: list[Question]


class Lesson(ApiModel):
    id: UUID
    module_title: str
    order: int
    """The position in the whole course, from 1."""
    title: str
    summary: str | None
    video_url: str
    """A path on this API, which takes the observer's token."""
    duration_sec: int
    quiz: Quiz | None
    position_sec: int
    viewed: bool
    best_score_percent: int | None
    """Over every version of the lesson's quiz, like `quizPassed`."""
    quiz_passed: bool


class LessonList(ApiModel):
    items: list[Lesson]


class ProgressUpdate(ApiModel):
    lesson_id: UUID
    position_sec: NonNegativeInt32


class LessonProgress(ApiModel):
    lesson_id: UUID
    position_sec: int
    viewed: bool


class QuizAttempt(ApiModel):
    id: UUID
    quiz_id: UUID
    answers: dict[Key, Annotated[list[Key], Field(max_length=MAX_OPTION_COUNT)]] = Field(
        max_length=MAX_QUESTION_COUNT
    )
    """The chosen option ids, by question id."""
    submitted_at: Timestamp


class QuizResult(ApiModel):
    id: UUID
    score_percent: int
    """Rounded down."""
    passed: bool
