from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path

from pollpost.auth.dependencies import CurrentObserver
from pollpost.body_limits import MEBIBYTE
from pollpost.dependencies import AppResources
from pollpost.sos import clips, service
from pollpost.sos.clip_schemas import ClipReceipt, ClipUpload
from pollpost.sos.schemas import (
    AlarmStart,
    AlarmStatus,
    AlarmStop,
    PointUploadResult,
)
from pollpost.tracking.schemas import PointBatch

router = APIRouter(tags=["sos"])

AlarmId = Annotated[UUID, Path(alias="id")]

# A recording that cannot be split arrives whole. This holds two hours at 64 kbit/s.
MAX_CLIP_BODY_SIZE = 64 * MEBIBYTE


@router.post("/sos")
async def start_alarm(
    start: AlarmStart, observer: CurrentObserver, resources: AppResources
) -> AlarmStatus:
    """Raise an alarm. A repeat of the id returns the alarm's current status."""
    return await service.start_alarm(resources, observer.id, start)


@router.post("/sos/{id}/points")
async def add_alarm_points(
    alarm_id: AlarmId, batch: PointBatch, observer: CurrentObserver, resources: AppResources
) -> PointUploadResult:
    """Store location points, also after the alarm ended."""
    return await service.add_alarm_points(resources, observer.id, alarm_id, batch.points)


@router.post("/sos/{id}/clips", max_body_size=MAX_CLIP_BODY_SIZE)
async def upload_clip(
    alarm_id: AlarmId,
    upload: Annotated[ClipUpload, Form(media_type="multipart/form-data")],
    observer: CurrentObserver,
    resources: AppResources,
) -> ClipReceipt:
    """Store an audio or video chunk, also after the alarm ended."""
    return await clips.store_clip(resources, observer.id, alarm_id, upload)


@router.post("/sos/{id}/stop")
async def stop_alarm(
    alarm_id: AlarmId, stop: AlarmStop, observer: CurrentObserver, resources: AppResources
) -> AlarmStatus:
    """End the alarm on the phone. It stays open for the security team until they resolve it."""
    return await service.stop_alarm(resources, observer.id, alarm_id, stop.ended_at)


@router.get("/sos/{id}")
async def get_alarm_status(
    alarm_id: AlarmId, observer: CurrentObserver, resources: AppResources
) -> AlarmStatus:
    return await service.get_alarm_status(resources, observer.id, alarm_id)
