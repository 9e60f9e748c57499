from datetime import timedelta

from sqlalchemy import delete

from pollpost.clock import get_current_time
from pollpost.jobs.service import PeriodicTask
from pollpost.resources import Resources
from pollpost.tracking.models import LocationPoint, LocationRequest, PointReason, TrackingSession
from pollpost.tracking.points import POINT_TIME


async def delete_expired_locations(resources: Resources) -> None:
    """Location history endangers observers. An alarm's points are evidence, and are kept."""
    cutoff = get_current_time() - timedelta(days=resources.settings.location_retention_days)
    async with resources.engine.begin() as connection:
        await connection.execute(
            delete(LocationPoint).where(
                LocationPoint.reason != PointReason.SOS, cutoff > POINT_TIME
            )
        )
        await connection.execute(delete(LocationRequest).where(LocationRequest.expires_at < cutoff))
        await connection.execute(delete(TrackingSession).where(TrackingSession.ends_at < cutoff))


PERIODIC_TASKS = [PeriodicTask(delete_expired_locations, timedelta(hours=1))]
