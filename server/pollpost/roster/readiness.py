"""Who is not ready for election day."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession
from pollpost.devices.schemas import DevicePermissions
from pollpost.devices.service import build_valid_session_filter
from pollpost.events.audience import Audience, build_observer_filter, validate_audience
from pollpost.packages.models import PackageReceipt
from pollpost.roster.listing import CONTACT_COLUMNS, STATION_ORDER
from pollpost.roster.models import Observer, ObserverStatus, Station
from pollpost.roster.staff_schemas import Readiness, ReadinessList
from pollpost.training.models import Lesson, LessonProgress, Quiz, QuizAttempt


async def list_unready_observers(session: AsyncSession, audience: Audience) -> ReadinessList:
    await validate_audience(session, audience)
    lesson_count = await session.scalar(select(func.count(Lesson.id)).where(Lesson.is_published))
    done_lessons = _select_done_lesson_counts().subquery()
    devices = _select_latest_permissions().subquery()
    rows = await session.execute(
        select(
            *CONTACT_COLUMNS,
            Observer.last_signed_in_at.is_not(None).label("has_signed_in"),
            devices.c.permissions,
            (lesson_count - func.coalesce(done_lessons.c.lesson_count, 0)).label(
                "unfinished_lesson_count"
            ),
            PackageReceipt.observer_id.is_not(None).label("has_collected_package"),
        )
        .join_from(Observer, Station)
        .outerjoin(devices, devices.c.observer_id == Observer.id)
        .outerjoin(done_lessons, done_lessons.c.observer_id == Observer.id)
        .outerjoin(PackageReceipt, PackageReceipt.observer_id == Observer.id)
        .where(build_observer_filter(audience), Observer.status == ObserverStatus.ACTIVE)
        .order_by(*STATION_ORDER)
    )
    items = (
        Readiness(**row, missing_permissions=_list_missing_permissions(row["permissions"]))
        for row in rows.mappings()
    )
    return ReadinessList(items=[item for item in items if not _is_ready(item)])


def _is_ready(readiness: Readiness) -> bool:
    return (
        readiness.has_signed_in
        and not readiness.missing_permissions
        and readiness.unfinished_lesson_count == 0
        and readiness.has_collected_package
    )


def _list_missing_permissions(permissions: dict[str, bool] | None) -> list[str]:
    return [name for name in DevicePermissions.model_fields if not (permissions or {}).get(name)]


def _select_latest_permissions() -> Select[UUID, dict[str, Any] | None]:
    return (
        select(ObserverSession.observer_id, ObserverSession.permissions)
        .join_from(ObserverSession, Observer)
        .where(ObserverSession.device_updated_at.is_not(None), build_valid_session_filter())
        .ext(distinct_on(ObserverSession.observer_id))
        .order_by(ObserverSession.observer_id, ObserverSession.device_updated_at.desc())
    )


def _select_done_lesson_counts() -> Select[UUID, int]:
    """A lesson is done when it is viewed and, if it has a quiz, passed."""
    has_quiz = exists().where(Quiz.lesson_id == Lesson.id, Quiz.is_current)
    passes = (
        select(QuizAttempt.observer_id, Quiz.lesson_id)
        .join_from(QuizAttempt, Quiz)
        .where(QuizAttempt.passed)
        .distinct()
        .subquery()
    )
    return (
        select(LessonProgress.observer_id, func.count().label("lesson_count"))
        .join_from(LessonProgress, Lesson)
        .outerjoin(
            passes,
            and_(
                passes.c.observer_id == LessonProgress.observer_id, passes.c.lesson_id == Lesson.id
            ),
        )
        .where(
            Lesson.is_published,
            LessonProgress.viewed,
            or_(passes.c.lesson_id.is_not(None), ~has_quiz),
        )
        .group_by(LessonProgress.observer_id)
    )
