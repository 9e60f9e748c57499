"""The security team asks for an observer's current location, and the phone answers."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.errors import ConflictError, NotFoundError
from pollpost.events.audience import Audience
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import LocationRequestEvent
from pollpost.resources import Resources
from pollpost.roster.models import Observer, ObserverStatus
from pollpost.roster.queries import get_observer_by_code
from pollpost.tracking.access_log import record_access
from pollpost.tracking.models import AccessAction, LocationPoint, LocationRequest, PointReason
from pollpost.tracking.points import insert_points
from pollpost.tracking.schemas import LocationAnswer, LocationRequestStatus
from pollpost.tracking.staff_schemas import LocationRequestDetail

REQUEST_LIFETIME = timedelta(minutes=30)


async def create_request(
    resources: Resources, session: AsyncSession, staff_name: str, observer_code: str
) -> LocationRequestDetail:
    observer = await get_observer_by_code(session, observer_code)
    if observer.status is ObserverStatus.DISABLED:
        raise ConflictError(f"Observer {observer_code} is disabled, so the phone cannot answer")
    now = get_current_time()
    request = LocationRequest(
        observer_id=observer.id,
        requested_by=staff_name,
        requested_at=now,
        expires_at=now + REQUEST_LIFETIME,
    )
    session.add(request)
    audience = Audience(observer_codes=[observer.observer_code])
    await commit_and_publish(resources, session, LocationRequestEvent(), audience)
    return _build_detail(request, point=None)


async def get_request(
    session: AsyncSession, staff_name: str, request_id: UUID
) -> LocationRequestDetail:
    request = await session.get(LocationRequest, request_id)
    if request is None:
        raise NotFoundError(f"No location request has the id {request_id}")
    if request.point_id is None:
        return _build_detail(request, point=None)
    observer = await session.get_one(Observer, request.observer_id)
    await record_access(
        session, staff_name, AccessAction.READ_LOCATION_REQUEST, observer.observer_code
    )
    return _build_detail(request, await session.get(LocationPoint, (observer.id, request.point_id)))


async def answer_request(
    session: AsyncSession, observer_id: UUID, request_id: UUID, answer: LocationAnswer
) -> LocationRequestStatus:
    """The first answer is kept. A point may arrive late, but not be captured after the expiry."""
    request = await session.scalar(
        select(LocationRequest).filter_by(id=request_id, observer_id=observer_id).with_for_update()
    )
    if request is None:
        raise NotFoundError(f"The observer has no location request with id {request_id}")
    if request.answered_at is not None:
        return LocationRequestStatus.ANSWERED

    if answer.point:
        if answer.point.captured_at >= request.expires_at:
            return LocationRequestStatus.EXPIRED
        request.point_id = answer.point.id
        connection = await session.connection()
        await insert_points(connection, observer_id, [answer.point], PointReason.ON_REQUEST)
    request.reason = answer.reason
    request.answered_at = get_current_time()
    await session.commit()
    return LocationRequestStatus.ANSWERED


def _build_detail(request: LocationRequest, point: LocationPoint | None) -> LocationRequestDetail:
    if request.answered_at is not None:
        status = LocationRequestStatus.ANSWERED
    elif request.expires_at <= get_current_time():
        status = LocationRequestStatus.EXPIRED
    else:
        status = LocationRequestStatus.PENDING
    return LocationRequestDetail(
        id=request.id,
        status=status,
        requested_at=request.requested_at,
        expires_at=request.expires_at,
        answered_at=request.answered_at,
        reason=request.reason,
        point=point,
    )
