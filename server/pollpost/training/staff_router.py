from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request

from pollpost.auth.dependencies import require_coordinator
from pollpost.body_limits import MEBIBYTE
from pollpost.dependencies import AppResources
from pollpost.raw_bodies import describe_binary_body
from pollpost.training import publishing, videos
from pollpost.training.staff_schemas import Course, CoursePublication, UploadedVideo

MAX_VIDEO_SIZE = 1024 * MEBIBYTE

router = APIRouter(tags=["training"], dependencies=[Depends(require_coordinator)])


@router.put(
    "/lesson-videos/{fileName}",
    max_body_size=MAX_VIDEO_SIZE,
    openapi_extra=describe_binary_body("application/octet-stream"),
)
async def upload_lesson_video(
    file_name: Annotated[str, Path(alias="fileName", max_length=200, pattern=r"^[^\x00]+$")],
    request: Request,
    resources: AppResources,
) -> UploadedVideo:
    """The body is an MP4 file, which is recognised by its content."""
    return await videos.store_lesson_video(resources, file_name, request.stream())


@router.put("/lessons")
async def publish_lessons(course: Course, resources: AppResources) -> CoursePublication:
    """Replace the course. Upload its videos first."""
    return await publishing.publish_lessons(resources, course)
