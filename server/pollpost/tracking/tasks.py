from datetime import timedelta

from sqlalchemy import delete, func

from pollpost.clock import get_current_time
from pollpost.jobs.service import PeriodicTask
from pollpost.resources import Resources
from pollpost.tracking.models import LocationPoint, LocationRequest, PointReason, TrackingSession


async def delete_expired_locations(resources: Resources) -> None:
    """Location history endangers observers. An alarm's points are evidence, and are kept."""
    cutoff = get_current_time() - timedelta(days=resources.settings.location_retention_days)
    # The earlier of the two times, so that a phone's wrong clock cannot extend the retention.
    point_time = func.least(LocationPoint.captured_at, LocationPoint.received_at)
    async with resources.engine.begin() as connection:
        await connection.execute(
            delete(LocationPoint).where(
                LocationPoint.reason != PointReason.SOS, point_time < cutoff
            )
        )
        await connection.execute(delete(LocationRequest).where(LocationRequest.expires_at < cutoff))
        await connection.execute(delete(TrackingSession).where(TrackingSession.ends_at < cutoff))


PERIODIC_TASKS = [PeriodicTask(delete_expired_locations, timedelta(hours=1))]
