"""The live feed of alarms and incident reports, for the staff WebSocket and the CLI."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.events.background import run_in_background
from pollpost.events.channels import Channel
from pollpost.events.publishing import StaffSignal
from pollpost.events.staff_schemas import (
    AlarmChangedEvent,
    FeedEvent,
    IncidentReportedEvent,
    SnapshotEvent,
)
from pollpost.reports.queries import list_incidents, list_report_summaries
from pollpost.resources import Resources
from pollpost.sos.models import SosAlarm
from pollpost.sos.staff_schemas import AlarmSummary
from pollpost.sos.staff_service import IS_OPEN, load_alarm_summaries, record_alarm_access
from pollpost.tracking.models import AccessAction

SNAPSHOT_INTERVAL_SEC = 10.0
FIRST_SNAPSHOT_DELAY_SEC = 1.0
# A connection that the network dropped silently would otherwise block the feed for many minutes.
LOAD_TIMEOUT_SEC = 10.0
MAX_INCIDENT_COUNT = 20


class StaffFeed:
    """Snapshots come from PostgreSQL, so the feed needs no replay and works without Redis."""

    def __init__(self, resources: Resources, staff_name: str, *, includes_alarms: bool) -> None:
        self._resources = resources
        self._staff_name = staff_name
        self._includes_alarms = includes_alarms
        self._signals: set[StaffSignal] = set()
        self._is_snapshot_due = False
        self._has_work = asyncio.Event()
        self._logged_alarm_ids: set[UUID] = set()

    async def run(self, send_event: Callable[[FeedEvent], Awaitable[None]]) -> NoReturn:
        listening = self._resources.channels.listen(
            Channel.STAFF, on_message=self._add_signal, on_subscribe=self._request_snapshot
        )
        async with run_in_background(listening, self._schedule_snapshots()):
            while True:
                await self._has_work.wait()
                self._has_work.clear()
                for event in await asyncio.wait_for(self._load_events(), LOAD_TIMEOUT_SEC):
                    await send_event(event)

    async def _schedule_snapshots(self) -> NoReturn:
        # Subscribing requests a snapshot too; this delay matters only while Redis is down.
        await asyncio.sleep(FIRST_SNAPSHOT_DELAY_SEC)
        while True:
            self._request_snapshot()
            await asyncio.sleep(SNAPSHOT_INTERVAL_SEC)

    def _request_snapshot(self) -> None:
        self._is_snapshot_due = True
        self._has_work.set()

    def _add_signal(self, message: bytes) -> None:
        self._signals.add(StaffSignal.model_validate_json(message))
        self._has_work.set()

    async def _load_events(self) -> list[FeedEvent]:
        signals, self._signals = self._signals, set()
        is_snapshot_due, self._is_snapshot_due = self._is_snapshot_due, False
        alarm_ids = [signal.id for signal in signals if signal.kind == "alarm"]
        report_ids = [signal.id for signal in signals if signal.kind == "incident"]

        events: list[FeedEvent] = []
        async with self._resources.create_session() as session:
            if alarm_ids and self._includes_alarms:
                alarms = await self._load_alarms(session, SosAlarm.id.in_(alarm_ids))
                events += [AlarmChangedEvent(alarm=alarm) for alarm in alarms]
            if report_ids:
                incidents = await list_report_summaries(session, report_ids)
                events += [IncidentReportedEvent(incident=incident) for incident in incidents]
            if is_snapshot_due:
                events.append(await self._load_snapshot(session))
        return events

    async def _load_snapshot(self, session: AsyncSession) -> SnapshotEvent:
        return SnapshotEvent(
            alarms=await self._load_alarms(session, IS_OPEN) if self._includes_alarms else None,
            incidents=await list_incidents(session, MAX_INCIDENT_COUNT),
        )

    async def _load_alarms(
        self, session: AsyncSession, condition: ColumnElement[bool]
    ) -> list[AlarmSummary]:
        """Logs each alarm the first time that this feed shows it."""
        alarms = await load_alarm_summaries(session, condition)
        new_alarms = [alarm for alarm in alarms if alarm.id not in self._logged_alarm_ids]
        await record_alarm_access(session, self._staff_name, AccessAction.WATCH_ALARMS, new_alarms)
        self._logged_alarm_ids.update(alarm.id for alarm in new_alarms)
        return alarms
