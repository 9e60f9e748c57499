from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from pollpost.auth.dependencies import CurrentObserver
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.etag import NOT_MODIFIED_RESPONSE, create_etag_response
from pollpost.training import service
from pollpost.training.schemas import (
    LessonList,
    LessonProgress,
    ProgressUpdate,
    QuizAttempt,
    QuizResult,
)

router = APIRouter(tags=["training"])


@router.get("/lessons", response_model=LessonList, responses=NOT_MODIFIED_RESPONSE)
async def list_lessons(
    request: Request, observer: CurrentObserver, session: DatabaseSession
) -> Response:
    return create_etag_response(request, await service.list_lessons(session, observer.id))


@router.get(
    "/lessons/{id}/video",
    response_class=Response,
    responses={
        200: {"content": {"video/mp4": {}}},
        206: {"content": {"video/mp4": {}}, "description": "The bytes of the Range header"},
    },
)
async def get_lesson_video(
    id: UUID, _observer: CurrentObserver, session: DatabaseSession, resources: AppResources
) -> FileResponse:
    lesson = await service.get_lesson(session, id)
    return FileResponse(
        resources.media.get_path(lesson.media_key),
        media_type="video/mp4",
    )


@router.put("/progress")
async def save_progress(
    progress: ProgressUpdate, observer: CurrentObserver, session: DatabaseSession
) -> LessonProgress:
    return await service.save_progress(session, observer.id, progress)


@router.post("/quiz-attempts")
async def save_quiz_attempt(
    attempt: QuizAttempt, observer: CurrentObserver, session: DatabaseSession
) -> QuizResult:
    return await service.save_quiz_attempt(session, observer.id, attempt)
