"""An observer's lessons, progress and quiz attempts."""

from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.errors import ConflictError, InvalidInputError, NotFoundError
from pollpost.training import schemas
from pollpost.training.models import Lesson, LessonProgress, Quiz, QuizAttempt
from pollpost.training.scoring import calculate_score_percent, is_lesson_viewed


async def list_lessons(session: AsyncSession, observer_id: UUID) -> schemas.LessonList:
    scores = (
        select(
            Quiz.lesson_id,
            func.max(QuizAttempt.score_percent).label("best_score_percent"),
            func.bool_or(QuizAttempt.passed).label("is_passed"),
        )
        .join(QuizAttempt, QuizAttempt.quiz_id == Quiz.id)
        .where(QuizAttempt.observer_id == observer_id)
        .group_by(Quiz.lesson_id)
        .subquery()
    )
    rows = await session.execute(
        select(Lesson, Quiz, LessonProgress, scores.c.best_score_percent, scores.c.is_passed)
        .select_from(Lesson)
        .outerjoin(Quiz, and_(Quiz.lesson_id == Lesson.id, Quiz.is_current))
        .outerjoin(
            LessonProgress,
            and_(LessonProgress.lesson_id == Lesson.id, LessonProgress.observer_id == observer_id),
        )
        .outerjoin(scores, scores.c.lesson_id == Lesson.id)
        .where(Lesson.is_published)
        .order_by(Lesson.order)
    )
    items = [
        schemas.Lesson(
            id=lesson.id,
            module_title=lesson.module_title,
            order=lesson.order,
            title=lesson.title,
            summary=lesson.summary,
            video_url=f"/lessons/{lesson.id}/video",
            duration_sec=lesson.duration_sec,
            quiz=schemas.Quiz.model_validate(quiz) if quiz else None,
            position_sec=min(progress.position_sec, lesson.duration_sec) if progress else 0,
            viewed=progress.viewed if progress else False,
            best_score_percent=best_score_percent,
            quiz_passed=bool(is_passed),
        )
        for lesson, quiz, progress, best_score_percent, is_passed in rows
    ]
    return schemas.LessonList(items=items)


async def get_lesson(session: AsyncSession, lesson_id: UUID) -> Lesson:
    """Includes a withdrawn lesson, which a phone shows until its next sync."""
    lesson = await session.get(Lesson, lesson_id)
    if lesson is None:
        raise NotFoundError(f"No lesson has id {lesson_id}")
    return lesson


async def save_progress(
    session: AsyncSession, observer_id: UUID, progress: schemas.ProgressUpdate
) -> schemas.LessonProgress:
    """Keep the furthest position, in whatever order updates arrive."""
    lesson = await get_lesson(session, progress.lesson_id)
    statement = insert(LessonProgress).values(
        observer_id=observer_id,
        lesson_id=lesson.id,
        position_sec=min(progress.position_sec, lesson.duration_sec),
        viewed=is_lesson_viewed(progress.position_sec, lesson.duration_sec),
        updated_at=get_current_time(),
    )
    new = statement.excluded
    result = await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LessonProgress.observer_id, LessonProgress.lesson_id],
            set_={
                "position_sec": func.greatest(LessonProgress.position_sec, new.position_sec),
                "viewed": LessonProgress.viewed | new.viewed,
                "updated_at": new.updated_at,
            },
        ).returning(LessonProgress.lesson_id, LessonProgress.position_sec, LessonProgress.viewed)
    )
    await session.commit()
    return schemas.LessonProgress.model_validate(result.one())


async def save_quiz_attempt(
    session: AsyncSession, observer_id: UUID, attempt: schemas.QuizAttempt
) -> schemas.QuizResult:
    """The lesson need not be viewed yet: its progress may still be queued on the phone."""
    quiz = await _get_quiz(session, attempt.quiz_id)
    _check_answer_ids(quiz, attempt.answers)
    score_percent = calculate_score_percent(quiz.questions, attempt.answers)
    await session.execute(
        insert(QuizAttempt)
        .values(
            observer_id=observer_id,
            score_percent=score_percent,
            passed=score_percent >= quiz.pass_percent,
            **attempt.model_dump(by_alias=False),
        )
        .on_conflict_do_nothing()
    )
    stored = await session.get_one(QuizAttempt, attempt.id)
    if stored.observer_id != observer_id:
        raise NotFoundError(f"The observer has no quiz attempt with id {attempt.id}")
    if (stored.quiz_id, stored.answers) != (attempt.quiz_id, attempt.answers):
        raise ConflictError(f"Quiz attempt {attempt.id} exists with another quizId or answers")
    await session.commit()
    return schemas.QuizResult.model_validate(stored)


async def _get_quiz(session: AsyncSession, quiz_id: UUID) -> schemas.Quiz:
    quiz = await session.get(Quiz, quiz_id)
    if quiz is None:
        raise NotFoundError(f"No quiz has id {quiz_id}")
    return schemas.Quiz.model_validate(quiz)


def _check_answer_ids(quiz: schemas.Quiz, answers: dict[str, list[str]]) -> None:
    known_ids = {
        (question.id, option.id) for question in quiz.questions for option in question.options
    }
    for question_id, option_ids in answers.items():
        for option_id in option_ids:
            if (question_id, option_id) not in known_ids:
                raise InvalidInputError(
                    f"answers: the quiz has no question {question_id!r} with option {option_id!r}"
                )
