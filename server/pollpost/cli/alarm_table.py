"""Renders the staff feed in a terminal of 80 columns or more."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from rich import box
from rich.console import Group, RenderableType
from rich.table import Table
from rich.text import Text

from pollpost.cli.terminal import format_age, format_coordinates, format_point_quality, format_time
from pollpost.clock import get_current_time
from pollpost.events.staff_schemas import (
    AlarmChangedEvent,
    FeedEvent,
    SnapshotEvent,
)
from pollpost.reports.staff_schemas import ReportSummary
from pollpost.sos.staff_schemas import AlarmSummary
from pollpost.sos.staff_service import SHORT_ID_LENGTH

# Four missed points of an active alarm.
CONTACT_WARNING_AGE = timedelta(minutes=1)
# Three missed snapshots.
STALE_FEED_AGE = timedelta(seconds=30)


@dataclass
class FeedView:
    time_zone: ZoneInfo
    alarms_by_id: dict[UUID, AlarmSummary] = field(default_factory=dict)
    incidents_by_id: dict[UUID, ReportSummary] = field(default_factory=dict)
    updated_at: datetime | None = None
    error: str | None = None

    def apply_event(self, event: FeedEvent) -> None:
        if isinstance(event, SnapshotEvent):
            self.alarms_by_id = {alarm.id: alarm for alarm in event.alarms or []}
            self.incidents_by_id = {incident.id: incident for incident in event.incidents}
            self.updated_at = get_current_time()
            self.error = None
        elif not isinstance(event, AlarmChangedEvent):
            self.incidents_by_id[event.incident.id] = event.incident
        elif event.alarm.closed_at is None:
            self.alarms_by_id[event.alarm.id] = event.alarm
        else:
            self.alarms_by_id.pop(event.alarm.id, None)

    def render(self) -> RenderableType:
        parts: list[RenderableType] = [self._render_heading()]
        if self.alarms_by_id:
            parts.append(render_alarm_table(self.alarms_by_id.values(), self.time_zone))
        if self.incidents_by_id:
            parts.append(_render_incident_table(self.incidents_by_id.values(), self.time_zone))
        return Group(*parts)

    def _render_heading(self) -> Text:
        is_stale = self.updated_at and get_current_time() - self.updated_at > STALE_FEED_AGE
        if self.error or is_stale:
            reason = self.error or "the database does not respond"
            return Text(f" NOT LIVE, retrying: {reason} ", "bold black on yellow")
        if self.updated_at is None:
            return Text("Connecting…", "dim")
        style = "bold white on red" if self.alarms_by_id else "bold black on green"
        local_time = get_current_time().astimezone(self.time_zone)
        return Text.assemble(
            (f" Open alarms: {len(self.alarms_by_id)} ", style),
            (f"  {local_time:%H:%M:%S} {self.time_zone}  Ctrl-C quits", "dim"),
        )


def render_alarm_table(alarms: Iterable[AlarmSummary], time_zone: ZoneInfo) -> Table:
    """Active alarms first, then the newest first."""
    table = Table(box=box.HORIZONTALS, show_lines=True, pad_edge=False, show_edge=False)
    table.add_column("Alarm", no_wrap=True)
    table.add_column("Observer", min_width=16, overflow="fold")
    table.add_column("Station", overflow="fold")
    table.add_column("Last point and contact", no_wrap=True)
    for alarm in sorted(
        alarms, key=lambda item: (not item.ended_at, item.received_at), reverse=True
    ):
        observer, station = alarm.observer, alarm.station
        table.add_row(
            _join_lines(
                _render_state(alarm),
                str(alarm.id)[:SHORT_ID_LENGTH],
                format_time(alarm.started_at, time_zone),
            ),
            _join_lines(Text(observer.full_name, "bold"), observer.phone, observer.observer_code),
            _join_lines(f"{station.municipality} {station.number}", station.address_text),
            _render_contact(alarm),
        )
    return table


def _render_state(alarm: AlarmSummary) -> Text:
    if alarm.closed_at:
        return Text("RESOLVED", "green")
    return Text("STOPPED", "bold yellow") if alarm.ended_at else Text("ACTIVE", "bold red")


def _render_contact(alarm: AlarmSummary) -> Text:
    is_overdue = get_current_time() - alarm.last_contact_at > CONTACT_WARNING_AGE
    style = "bold red" if is_overdue and not alarm.ended_at else ""
    contact = Text(f"contact {format_age(alarm.last_contact_at)}", style)
    point = alarm.last_point
    if point is None:
        return _join_lines(Text("no location", "bold yellow"), contact)
    lines: list[str | Text] = [format_coordinates(point), format_point_quality(point), contact]
    if point.battery_pct is not None:
        lines.append(f"battery {point.battery_pct} %")
    return _join_lines(*lines)


def _render_incident_table(incidents: Iterable[ReportSummary], time_zone: ZoneInfo) -> Table:
    table = Table(
        box=box.SIMPLE_HEAD, pad_edge=False, title="\nIncident reports", title_justify="left"
    )
    for heading in ("Received", "Form", "Observer", "Station"):
        table.add_column(heading, overflow="fold")
    for incident in sorted(incidents, key=lambda item: item.received_at, reverse=True):
        table.add_row(
            format_time(incident.received_at, time_zone),
            Text(incident.form_title),
            _join_lines(incident.full_name, incident.phone),
            Text(f"{incident.municipality} {incident.station_number}"),
        )
    return table


def _join_lines(*lines: str | Text) -> Text:
    """Returns `Text`, because Rich would parse square brackets in a `str` as markup."""
    return Text("\n").join(Text.assemble(line) for line in lines)
