from typing import Annotated

from fastapi import APIRouter, Path, Query

from pollpost.auth.dependencies import CurrentSecurity
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.events.audience import ObserverCode
from pollpost.tracking import access_log, location_requests, staff_service
from pollpost.tracking.router import RequestId
from pollpost.tracking.staff_schemas import (
    AccessLogEntryList,
    LocationRequestDetail,
    LocationRequestInput,
    StoredPointList,
    TrackedObserverList,
    TrackedObserverQuery,
    TrackingSwitch,
    TrackingSwitchResult,
)

router = APIRouter(tags=["tracking"])

ACCESS_LOG_PAGE_SIZE = 500


@router.put("/tracking")
async def switch_tracking(
    switch: TrackingSwitch,
    staff: CurrentSecurity,
    resources: AppResources,
    session: DatabaseSession,
) -> TrackingSwitchResult:
    """Turn tracking on or off for an audience."""
    return await staff_service.switch_tracking(resources, session, staff.name, switch)


@router.get("/tracking")
async def list_tracked_observers(
    query: Annotated[TrackedObserverQuery, Query()],
    staff: CurrentSecurity,
    session: DatabaseSession,
) -> TrackedObserverList:
    """The audience's tracked observers with their latest points, by code, 500 a page. Logged."""
    observers = await staff_service.list_tracked_observers(session, staff.name, query)
    return TrackedObserverList(items=observers)


@router.get("/observers/{observerCode}/points")
async def list_observer_points(
    observer_code: Annotated[ObserverCode, Path(alias="observerCode")],
    staff: CurrentSecurity,
    session: DatabaseSession,
) -> StoredPointList:
    """Every stored point of one observer, oldest first. Logged."""
    points = await staff_service.list_observer_points(session, staff.name, observer_code)
    return StoredPointList(items=points)


@router.post("/location-requests")
async def request_location(
    request: LocationRequestInput,
    staff: CurrentSecurity,
    resources: AppResources,
    session: DatabaseSession,
) -> LocationRequestDetail:
    """Ask an observer's phone for one fresh point. The request expires after 30 minutes."""
    return await location_requests.create_request(
        resources, session, staff.name, request.observer_code
    )


@router.get("/location-requests/{id}")
async def get_location_request(
    request_id: RequestId, staff: CurrentSecurity, session: DatabaseSession
) -> LocationRequestDetail:
    """Logged if the answer holds a point."""
    return await location_requests.get_request(session, staff.name, request_id)


@router.get("/access-log")
async def list_access_log(
    _staff: CurrentSecurity,
    session: DatabaseSession,
    before_id: Annotated[int | None, Query(alias="beforeId", ge=0, lt=2**63)] = None,
) -> AccessLogEntryList:
    """Reads of locations and evidence, newest first, 500 a page."""
    records = await access_log.list_access_records(session, before_id, ACCESS_LOG_PAGE_SIZE)
    return AccessLogEntryList(items=records)
