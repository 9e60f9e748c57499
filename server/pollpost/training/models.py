from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class LessonVideo(Base):
    """The latest upload under a file name. Observers see it once a published lesson names it."""

    __tablename__ = "lesson_videos"

    file_name: Mapped[str] = mapped_column(primary_key=True)
    media_key: Mapped[str]
    duration_sec: Mapped[int]


class Lesson(Base):
    __tablename__ = "lessons"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    lesson_key: Mapped[str] = mapped_column(unique=True)
    module_title: Mapped[str]
    order: Mapped[int]
    title: Mapped[str]
    summary: Mapped[str | None]
    media_key: Mapped[str]
    duration_sec: Mapped[int]
    is_published: Mapped[bool]


class Quiz(Base):
    """Immutable, so that an attempt queued offline is scored against the questions that it saw."""

    __tablename__ = "quizzes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"), index=True)
    pass_percent: Mapped[int]
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    is_current: Mapped[bool]


class LessonProgress(Base):
    __tablename__ = "lesson_progress"

    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"), primary_key=True)
    position_sec: Mapped[int]
    viewed: Mapped[bool]
    updated_at: Mapped[datetime]


class QuizAttempt(Base):
    __tablename__ = "quiz_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    quiz_id: Mapped[UUID] = mapped_column(ForeignKey("quizzes.id"))
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    answers: Mapped[dict[str, Any]]
    score_percent: Mapped[int]
    passed: Mapped[bool]
    submitted_at: Mapped[datetime]
