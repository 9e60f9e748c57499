from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pollpost.auth.dependencies import CurrentObserver
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.sos.schemas import PointUploadResult
from pollpost.sos.service import find_latest_alarm_status
from pollpost.tracking import location_requests, service
from pollpost.tracking.schemas import (
    LocationAnswer,
    LocationAnswerReceipt,
    PointBatch,
    TrackingState,
)

router = APIRouter(tags=["tracking"])

RequestId = Annotated[UUID, Path(alias="id")]


@router.post("/tracking/points")
async def add_tracking_points(
    batch: PointBatch, observer: CurrentObserver, resources: AppResources
) -> PointUploadResult:
    """Store the points that were captured while tracking was on, and discard the others."""
    async with resources.autocommit_engine.connect() as connection:
        await service.add_tracking_points(connection, observer.id, batch.points)
        return PointUploadResult(
            alarm=await find_latest_alarm_status(connection, observer.id),
            tracking=await service.get_tracking_state(connection, observer.id),
        )


@router.get("/tracking")
async def get_tracking_state(observer: CurrentObserver, resources: AppResources) -> TrackingState:
    async with resources.autocommit_engine.connect() as connection:
        return await service.get_tracking_state(connection, observer.id)


@router.post("/location-requests/{id}/answer")
async def answer_location_request(
    request_id: RequestId,
    answer: LocationAnswer,
    observer: CurrentObserver,
    session: DatabaseSession,
) -> LocationAnswerReceipt:
    """A point captured after the request expired is discarded, with the status `expired`."""
    status = await location_requests.answer_request(session, observer.id, request_id, answer)
    return LocationAnswerReceipt(id=request_id, status=status)
