"""Sends events to observers' phones and to the staff feed."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession
from pollpost.auth.sessions import build_valid_session_filter
from pollpost.devices.push import add_push_jobs
from pollpost.events.audience import Audience, build_observer_filter
from pollpost.events.channels import Channel
from pollpost.events.schemas import ContentChangedEvent, PushedEvent
from pollpost.resources import Resources
from pollpost.roster.models import Observer

SYNCS_PER_SEC = 100
MAX_SYNC_WITHIN_SEC = 300


class ObserverDelivery(BaseModel):
    frame: str
    session_ids: list[str]


class StaffSignal(BaseModel, frozen=True):
    """Holds only an id, so no location passes through Redis."""

    kind: Literal["alarm", "incident"]
    id: UUID


async def commit_and_publish(
    resources: Resources,
    session: AsyncSession,
    event: PushedEvent | ContentChangedEvent,
    audience: Audience,
) -> None:
    """Commit `session` together with the event's push jobs, then notify connected phones.

    Takes two SQL statements for an audience of any size, and does not wait for Redis.
    """
    session_ids, push_session_ids = await _list_recipients(session, audience)
    event = event.model_copy(update={"sync_within_sec": get_sync_within_sec(len(session_ids))})

    if resources.settings.push_gateway_url and push_session_ids and isinstance(event, PushedEvent):
        add_push_jobs(session, event, push_session_ids)
        await session.commit()
        resources.job_dispatcher.dispatch()
    else:
        await session.commit()

    delivery = ObserverDelivery(frame=event.model_dump_json(), session_ids=session_ids)
    resources.channels.publish(Channel.OBSERVERS, delivery.model_dump_json())


def get_sync_within_sec(phone_count: int) -> int:
    return min(phone_count // SYNCS_PER_SEC, MAX_SYNC_WITHIN_SEC)


def publish_alarm_change(resources: Resources, alarm_id: UUID) -> None:
    """Call after the commit. Neither blocks nor fails if Redis is down."""
    signal = StaffSignal(kind="alarm", id=alarm_id)
    resources.channels.publish(Channel.STAFF, signal.model_dump_json())


def publish_incident(resources: Resources, report_id: UUID) -> None:
    """Call after the commit. Neither blocks nor fails if Redis is down."""
    signal = StaffSignal(kind="incident", id=report_id)
    resources.channels.publish(Channel.STAFF, signal.model_dump_json())


async def _list_recipients(
    session: AsyncSession, audience: Audience
) -> tuple[list[str], list[str]]:
    """Return the ids of the audience's valid sessions, and of those that have a push token."""
    # Arrays of text: building 40,000 rows and UUID objects would stall the event loop.
    ids = func.array_agg(ObserverSession.id.cast(Text))
    result = await session.execute(
        select(ids, ids.filter(ObserverSession.push_token.is_not(None)))
        .join_from(ObserverSession, Observer)
        .where(build_observer_filter(audience), build_valid_session_filter())
    )
    session_ids, push_session_ids = result.one()
    return list(session_ids or []), list(push_session_ids or [])
