"""Who is not ready for election day."""

from collections.abc import AsyncIterator, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, or_, select

from pollpost.auth.models import ObserverSession
from pollpost.auth.sessions import build_valid_session_filter
from pollpost.csv_output import format_csv_header, format_csv_rows
from pollpost.devices.schemas import DevicePermissions
from pollpost.packages.models import PackageReceipt
from pollpost.resources import Resources
from pollpost.roster.listing import CONTACT_COLUMNS, read_observer_batches
from pollpost.roster.models import Observer, ObserverStatus, Station
from pollpost.training.models import Lesson, LessonProgress, Quiz, QuizAttempt


class Readiness(NamedTuple):
    has_signed_in: bool
    missing_permissions: str
    unfinished_lesson_count: int
    has_collected_package: bool


READY = Readiness(
    has_signed_in=True,
    missing_permissions="",
    unfinished_lesson_count=0,
    has_collected_package=True,
)


async def export_unready_observers(
    resources: Resources, observer_ids: Sequence[UUID]
) -> AsyncIterator[str]:
    yield format_csv_header([*(column.name for column in CONTACT_COLUMNS), *Readiness._fields])

    statement = (
        select(
            *CONTACT_COLUMNS,
            Observer.last_signed_in_at.is_not(None),
            _select_latest_permissions().scalar_subquery(),
            _select_unfinished_lesson_count().scalar_subquery(),
            exists().where(PackageReceipt.observer_id == Observer.id),
        )
        .join_from(Observer, Station)
        .where(Observer.status == ObserverStatus.ACTIVE)
    )
    async for rows in read_observer_batches(resources, statement, observer_ids):
        unready_rows = []
        for *contact, has_signed_in, permissions, unfinished_count, has_package in rows:
            missing_permissions = _format_missing_permissions(permissions or {})
            readiness = Readiness(has_signed_in, missing_permissions, unfinished_count, has_package)
            if readiness != READY:
                unready_rows.append([*contact, *readiness])
        yield format_csv_rows(unready_rows)


def _format_missing_permissions(permissions: dict[str, bool]) -> str:
    return " ".join(name for name in DevicePermissions.model_fields if not permissions.get(name))


def _select_latest_permissions() -> Select[dict[str, Any] | None]:
    return (
        select(ObserverSession.permissions)
        .where(
            ObserverSession.observer_id == Observer.id,
            ObserverSession.device_updated_at.is_not(None),
            build_valid_session_filter(),
        )
        .order_by(ObserverSession.device_updated_at.desc())
        .limit(1)
    )


def _select_unfinished_lesson_count() -> Select[int]:
    """A lesson is done when it is viewed and, if it has a quiz, passed."""
    is_viewed = exists().where(
        LessonProgress.observer_id == Observer.id,
        LessonProgress.lesson_id == Lesson.id,
        LessonProgress.viewed,
    )
    has_quiz = exists().where(Quiz.lesson_id == Lesson.id, Quiz.is_current)
    is_passed = exists().where(
        QuizAttempt.observer_id == Observer.id,
        QuizAttempt.quiz_id == Quiz.id,
        Quiz.lesson_id == Lesson.id,
        QuizAttempt.passed,
    )
    is_done = and_(
        is_viewed.correlate(Observer, Lesson), or_(~has_quiz, is_passed.correlate(Observer, Lesson))
    )
    return select(func.count(Lesson.id)).where(Lesson.is_published, ~is_done)
