from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from pollpost.clock import get_current_time
from pollpost.tracking.models import LocationPoint, PointReason
from pollpost.tracking.schemas import Point

# No point is newer than its arrival, whatever a phone's wrong clock says.
POINT_TIME = func.least(LocationPoint.captured_at, LocationPoint.received_at)

_INSERT_POINT = insert(LocationPoint).on_conflict_do_nothing()


async def insert_points(
    connection: AsyncConnection,
    observer_id: UUID,
    points: Sequence[Point],
    reason: PointReason,
    alarm_id: UUID | None = None,
) -> None:
    """Points that are already stored are skipped."""
    if not points:
        return
    shared_columns = {
        "observer_id": observer_id,
        "alarm_id": alarm_id,
        "reason": reason,
        "received_at": get_current_time(),
    }
    rows = [point.model_dump(by_alias=False) | shared_columns for point in points]
    await connection.execute(_INSERT_POINT, rows)


def build_latest_point_alias(condition: ColumnElement[bool]) -> type[LocationPoint]:
    """For a lateral join to the most recently captured point that meets `condition`."""
    statement = (
        select(LocationPoint)
        .where(condition)
        .order_by(POINT_TIME.desc(), LocationPoint.captured_at.desc())
    )
    return aliased(LocationPoint, statement.limit(1).lateral())
