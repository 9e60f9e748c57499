"""The phone's side of tracking. Its statements are built once: every point upload runs them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from pollpost.clock import get_current_time
from pollpost.tracking.models import LocationRequest, PointReason, TrackingSession
from pollpost.tracking.points import insert_points
from pollpost.tracking.schemas import (
    DEFAULT_INTERVAL_SEC,
    PendingLocationRequest,
    Point,
    TrackingState,
)

_SELECT_PERIODS = (
    select(TrackingSession.starts_at, TrackingSession.ends_at, TrackingSession.interval_sec)
    .where(TrackingSession.observer_id == bindparam("observer_id"))
    .order_by(TrackingSession.id.desc())
)
_SELECT_LATEST_PERIOD = _SELECT_PERIODS.limit(1)
_SELECT_PENDING_REQUESTS = (
    select(LocationRequest.id, LocationRequest.requested_at, LocationRequest.expires_at)
    .where(
        LocationRequest.observer_id == bindparam("observer_id"),
        LocationRequest.answered_at.is_(None),
        LocationRequest.expires_at > bindparam("now"),
    )
    .order_by(LocationRequest.requested_at)
)


async def get_tracking_state(connection: AsyncConnection, observer_id: UUID) -> TrackingState:
    now = get_current_time()
    parameters = {"observer_id": observer_id, "now": now}
    period = (await connection.execute(_SELECT_LATEST_PERIOD, parameters)).first()
    rows = await connection.execute(_SELECT_PENDING_REQUESTS, parameters)
    requests = [PendingLocationRequest.model_validate(row) for row in rows]

    if period is not None and now < period.ends_at:
        return TrackingState(
            enabled=True,
            interval_sec=period.interval_sec,
            ends_at=period.ends_at,
            changed_at=period.starts_at,
            location_requests=requests,
        )
    return TrackingState(
        enabled=False,
        interval_sec=DEFAULT_INTERVAL_SEC,
        ends_at=None,
        changed_at=period.ends_at if period else None,
        location_requests=requests,
    )


async def add_tracking_points(
    connection: AsyncConnection, observer_id: UUID, points: Sequence[Point]
) -> None:
    """Points captured while tracking was off are discarded."""
    periods = (await connection.execute(_SELECT_PERIODS, {"observer_id": observer_id})).all()
    tracked_points = [
        point
        for point in points
        if any(period.starts_at <= point.captured_at < period.ends_at for period in periods)
    ]
    await insert_points(connection, observer_id, tracked_points, PointReason.TRACKING)
