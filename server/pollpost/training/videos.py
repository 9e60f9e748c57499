import asyncio
from collections.abc import AsyncIterable
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from tinytag import TinyTag, TinyTagException

from pollpost.errors import InvalidInputError
from pollpost.resources import Resources
from pollpost.training.models import LessonVideo
from pollpost.training.staff_schemas import UploadedVideo

# MP4 is the one container that both iOS and Android play.
VIDEO_MEDIA_TYPES = {"video/mp4", "video/x-m4v"}


async def store_lesson_video(
    resources: Resources, file_name: str, chunks: AsyncIterable[bytes]
) -> UploadedVideo:
    media_id = uuid5(NAMESPACE_URL, file_name)
    media = await resources.media.store_stream(chunks, "lessons", media_id, VIDEO_MEDIA_TYPES)
    try:
        duration_sec = await asyncio.to_thread(
            _read_duration_sec, resources.media.get_path(media.key)
        )
    except InvalidInputError:
        await resources.media.delete_file(media.key)
        raise
    async with resources.create_session.begin() as session:
        await session.merge(
            LessonVideo(file_name=file_name, media_key=media.key, duration_sec=duration_sec)
        )
    return UploadedVideo(file_name=file_name, duration_sec=duration_sec, sha256=media.sha256)


def _read_duration_sec(path: Path) -> int:
    """Rounded down, so that a player can always reach it."""
    try:
        duration = TinyTag.get(path, tags=False).duration
    except TinyTagException as error:
        raise InvalidInputError(f"the MP4 file is damaged: {error}") from error
    if duration is None or duration < 1:
        raise InvalidInputError("the MP4 file has no duration; export it again, unfragmented")
    return int(duration)
