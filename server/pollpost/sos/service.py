"""The phone's side of an alarm. Its statements are built once: these calls must stay fast."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from pollpost.clock import get_current_time
from pollpost.errors import NotFoundError
from pollpost.events.publishing import publish_alarm_change
from pollpost.resources import Resources
from pollpost.sos.models import AlarmResolver, SosAlarm
from pollpost.sos.schemas import AlarmStart, AlarmState, AlarmStatus, PointUploadResult
from pollpost.tracking.models import PointReason
from pollpost.tracking.points import insert_points
from pollpost.tracking.schemas import Point
from pollpost.tracking.service import get_tracking_state

ALARM_STATE = case(
    (SosAlarm.ended_at.is_(None), AlarmState.ACTIVE.value), else_=AlarmState.RESOLVED.value
).label("state")

_STATUS_COLUMNS = (SosAlarm.id, ALARM_STATE, SosAlarm.ended_at, SosAlarm.resolved_by)
_HAS_ALARM_ID = SosAlarm.id == bindparam("alarm_id")
_HAS_OWNER_ID = SosAlarm.observer_id == bindparam("owner_id")

_UPSERT_ALARM = (
    insert(SosAlarm)
    .values(
        id=bindparam("alarm_id"),
        observer_id=bindparam("owner_id"),
        started_at=bindparam("start_time"),
        received_at=bindparam("now"),
        last_contact_at=bindparam("now"),
    )
    .on_conflict_do_update(
        index_elements=["id"], set_={"last_contact_at": bindparam("now")}, where=_HAS_OWNER_ID
    )
    .returning(*_STATUS_COLUMNS)
)
_RECORD_CONTACT = (
    update(SosAlarm)
    .where(_HAS_ALARM_ID, _HAS_OWNER_ID)
    .values(last_contact_at=bindparam("now"))
    .returning(*_STATUS_COLUMNS)
)
_STOP_ALARM = _RECORD_CONTACT.values(
    ended_at=func.coalesce(SosAlarm.ended_at, bindparam("end_time", type_=SosAlarm.ended_at.type)),
    resolved_by=func.coalesce(SosAlarm.resolved_by, AlarmResolver.OBSERVER),
)
_SELECT_ALARM = select(*_STATUS_COLUMNS).where(_HAS_ALARM_ID, _HAS_OWNER_ID)
_SELECT_LATEST_ALARM = (
    select(*_STATUS_COLUMNS).where(_HAS_OWNER_ID).order_by(SosAlarm.received_at.desc()).limit(1)
)


async def start_alarm(resources: Resources, observer_id: UUID, start: AlarmStart) -> AlarmStatus:
    """A repeat returns the current status, so an ended alarm stays ended."""
    parameters = _build_parameters(observer_id, start.id) | {"start_time": start.started_at}
    async with resources.engine.begin() as connection:
        result = await connection.execute(_UPSERT_ALARM, parameters)
        status = _require_status(result.first(), start.id)
        if start.point:
            await insert_points(connection, observer_id, [start.point], PointReason.SOS, start.id)
    publish_alarm_change(resources, start.id)
    return status


async def add_alarm_points(
    resources: Resources, observer_id: UUID, alarm_id: UUID, points: Sequence[Point]
) -> PointUploadResult:
    async with resources.engine.begin() as connection:
        status = await record_contact(connection, observer_id, alarm_id)
        await insert_points(connection, observer_id, points, PointReason.SOS, alarm_id)
        tracking = await get_tracking_state(connection, observer_id)
    publish_alarm_change(resources, alarm_id)
    return PointUploadResult(alarm=status, tracking=tracking)


async def stop_alarm(
    resources: Resources, observer_id: UUID, alarm_id: UUID, ended_at: datetime
) -> AlarmStatus:
    parameters = _build_parameters(observer_id, alarm_id) | {"end_time": ended_at}
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(_STOP_ALARM, parameters)
    status = _require_status(result.first(), alarm_id)
    publish_alarm_change(resources, alarm_id)
    return status


async def record_contact(
    connection: AsyncConnection, observer_id: UUID, alarm_id: UUID
) -> AlarmStatus:
    result = await connection.execute(_RECORD_CONTACT, _build_parameters(observer_id, alarm_id))
    return _require_status(result.first(), alarm_id)


async def get_alarm_status(resources: Resources, observer_id: UUID, alarm_id: UUID) -> AlarmStatus:
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(_SELECT_ALARM, _build_parameters(observer_id, alarm_id))
    return _require_status(result.first(), alarm_id)


async def find_latest_alarm_status(
    connection: AsyncConnection, observer_id: UUID
) -> AlarmStatus | None:
    row = (await connection.execute(_SELECT_LATEST_ALARM, {"owner_id": observer_id})).first()
    return AlarmStatus.model_validate(row) if row else None


async def list_observer_ids_with_active_alarm(session: AsyncSession) -> set[UUID]:
    # An active alarm is always open; that condition selects the partial index.
    filters = SosAlarm.closed_at.is_(None), SosAlarm.ended_at.is_(None)
    return set(await session.scalars(select(SosAlarm.observer_id).where(*filters)))


def _build_parameters(observer_id: UUID, alarm_id: UUID) -> dict[str, object]:
    return {"owner_id": observer_id, "alarm_id": alarm_id, "now": get_current_time()}


def _require_status(row: Row[*tuple[Any, ...]] | None, alarm_id: UUID) -> AlarmStatus:
    if row is None:
        raise NotFoundError(f"The observer has no alarm with id {alarm_id}")
    return AlarmStatus.model_validate(row)
