"""The security team's side of alarms."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.errors import ConflictError, InvalidInputError, NotFoundError
from pollpost.events.audience import Audience
from pollpost.events.publishing import commit_and_publish, publish_alarm_change
from pollpost.events.schemas import SosResolvedEvent
from pollpost.resources import Resources
from pollpost.roster.models import Observer, Station
from pollpost.sos.models import AlarmResolver, EvidenceClip, SosAlarm
from pollpost.sos.schemas import AlarmState, AlarmStatus
from pollpost.sos.service import ALARM_STATE
from pollpost.sos.staff_schemas import AlarmEvidence, AlarmSummary
from pollpost.tracking.access_log import record_access
from pollpost.tracking.models import AccessAction, LocationPoint
from pollpost.tracking.points import build_latest_point_alias

SHORT_ID_LENGTH = 8
IS_OPEN = SosAlarm.closed_at.is_(None)


async def list_alarms(
    session: AsyncSession, staff_name: str, *, include_closed: bool
) -> list[AlarmSummary]:
    alarms = await load_alarm_summaries(session, true() if include_closed else IS_OPEN)
    await record_alarm_access(session, staff_name, AccessAction.LIST_ALARMS, alarms)
    return alarms


async def get_evidence(
    session: AsyncSession, staff_name: str, action: AccessAction, alarm_id: UUID
) -> AlarmEvidence:
    alarms = await load_alarm_summaries(session, SosAlarm.id == alarm_id)
    if not alarms:
        raise NotFoundError(f"No alarm has the id {alarm_id}")
    await record_alarm_access(session, staff_name, action, alarms)
    points = await session.scalars(
        select(LocationPoint).filter_by(alarm_id=alarm_id).order_by(LocationPoint.captured_at)
    )
    clips = await list_clips(session, alarm_id)
    return AlarmEvidence(alarm=alarms[0], points=points.all(), clips=clips)


async def get_clip(
    session: AsyncSession, staff_name: str, alarm_id: UUID, clip_id: UUID
) -> EvidenceClip:
    clip = await session.get(EvidenceClip, (alarm_id, clip_id))
    if clip is None:
        raise NotFoundError(f"Alarm {alarm_id} has no clip with id {clip_id}")
    await record_access(session, staff_name, AccessAction.DOWNLOAD_CLIP, f"{alarm_id}/{clip_id}")
    return clip


async def resolve_alarm(
    resources: Resources, session: AsyncSession, staff_name: str, alarm_id: UUID, note: str | None
) -> AlarmStatus:
    """Close the alarm, and end it on the phone if it is active. A repeat changes nothing."""
    alarm = await session.get(SosAlarm, alarm_id, with_for_update=True)
    if alarm is None:
        raise NotFoundError(f"No alarm has the id {alarm_id}")
    if alarm.closed_at is None:
        alarm.closed_at = get_current_time()
        alarm.closed_by = staff_name
        alarm.closing_note = note
        alarm.ended_at = alarm.ended_at or alarm.closed_at
        alarm.resolved_by = alarm.resolved_by or AlarmResolver.TEAM
        observer = await session.get_one(Observer, alarm.observer_id)
        audience = Audience(observer_codes=[observer.observer_code])
        await commit_and_publish(resources, session, SosResolvedEvent(alarm_id=alarm_id), audience)
        publish_alarm_change(resources, alarm_id)
    elif note and note != alarm.closing_note:
        raise ConflictError(
            f"{alarm.closed_by} has already resolved alarm {alarm_id}, so this note was not stored"
        )
    return AlarmStatus(
        id=alarm_id,
        state=AlarmState.RESOLVED,
        ended_at=alarm.ended_at,
        resolved_by=alarm.resolved_by,
    )


async def get_alarm_id_by_prefix(session: AsyncSession, prefix: str) -> UUID:
    has_prefix = SosAlarm.id.cast(Text).istartswith(prefix, autoescape=True)
    alarm_ids = (await session.scalars(select(SosAlarm.id).where(has_prefix))).all()
    if len(prefix) < SHORT_ID_LENGTH or len(alarm_ids) > 1:
        raise InvalidInputError(f"The alarm id {prefix!r} is too short; give more characters")
    if not alarm_ids:
        raise NotFoundError(f"No alarm has the id {prefix}")
    return alarm_ids[0]


async def list_clips(session: AsyncSession, alarm_id: UUID) -> Sequence[EvidenceClip]:
    statement = select(EvidenceClip).filter_by(alarm_id=alarm_id).order_by(EvidenceClip.started_at)
    return (await session.scalars(statement)).all()


async def load_alarm_summaries(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[AlarmSummary]:
    """Newest first. The caller records the access."""
    last_point = build_latest_point_alias(LocationPoint.alarm_id == SosAlarm.id)
    clip_count = select(func.count()).where(EvidenceClip.alarm_id == SosAlarm.id).scalar_subquery()
    rows = await session.execute(
        select(SosAlarm, ALARM_STATE, Observer, Station, last_point, clip_count)
        .select_from(SosAlarm)
        .join(Observer)
        .join(Station)
        .outerjoin(last_point, true())
        .where(condition)
        .order_by(SosAlarm.received_at.desc())
    )
    now = get_current_time()
    return [
        AlarmSummary(
            id=alarm.id,
            state=state,
            observer=observer,
            station=station,
            started_at=alarm.started_at,
            received_at=alarm.received_at,
            ended_at=alarm.ended_at,
            resolved_by=alarm.resolved_by,
            closed_at=alarm.closed_at,
            closed_by=alarm.closed_by,
            closing_note=alarm.closing_note,
            last_contact_at=alarm.last_contact_at,
            time_since_contact_sec=max(0, int((now - alarm.last_contact_at).total_seconds())),
            last_point=point,
            clip_count=count,
        )
        for alarm, state, observer, station, point, count in rows
    ]


async def record_alarm_access(
    session: AsyncSession, staff_name: str, action: AccessAction, alarms: Iterable[AlarmSummary]
) -> None:
    if subject := ", ".join(f"{alarm.observer.observer_code} {alarm.id}" for alarm in alarms):
        await record_access(session, staff_name, action, subject)
