"""The screen of `watch-alarms`, which shows every open alarm in a terminal of any height."""

import math
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from rich.console import Console, Group, RenderableType
from rich.text import Text

from pollpost.cli.alarm_tables import (
    COMPACT_ROW_HEIGHT,
    render_alarm_table,
    render_compact_alarm_table,
    render_incident_table,
)
from pollpost.clock import get_current_time
from pollpost.events.staff_schemas import AlarmChangedEvent, IncidentReportedEvent, SnapshotEvent
from pollpost.events.staff_watch import StaleEvent, WatchEvent
from pollpost.reports.staff_schemas import ReportSummary
from pollpost.sos.staff_schemas import AlarmSummary

# Three missed snapshots.
MAX_SNAPSHOT_AGE = timedelta(seconds=30)
PAGE_DURATION_SEC = 5
HEADING_HEIGHT = 1
PAGE_LABEL_HEIGHT = 1
# The table's header and the newest report.
MIN_INCIDENT_TABLE_HEIGHT = 2


@dataclass
class FeedView:
    time_zone: ZoneInfo
    alarms_by_id: dict[UUID, AlarmSummary] = field(default_factory=dict)
    incidents_by_id: dict[UUID, ReportSummary] = field(default_factory=dict)
    snapshot_at: datetime | None = None
    stale_reason: str | None = None

    def apply_event(self, event: WatchEvent) -> None:
        match event:
            case SnapshotEvent():
                self.alarms_by_id = {alarm.id: alarm for alarm in event.alarms or []}
                self.incidents_by_id = {incident.id: incident for incident in event.incidents}
                self.snapshot_at = get_current_time()
                self.stale_reason = None
            case AlarmChangedEvent() if event.alarm.closed_at is None:
                self.alarms_by_id[event.alarm.id] = event.alarm
            case AlarmChangedEvent():
                self.alarms_by_id.pop(event.alarm.id, None)
            case IncidentReportedEvent():
                self.incidents_by_id[event.incident.id] = event.incident
            case StaleEvent():
                self.stale_reason = event.reason

    def render(self, console: Console) -> RenderableType:
        """Incident reports come last, so only the older ones can fall below the screen."""
        parts: list[RenderableType] = [self._render_heading()]
        incident_height = MIN_INCIDENT_TABLE_HEIGHT if self.incidents_by_id else 0
        if self.alarms_by_id:
            height = console.height - HEADING_HEIGHT - incident_height
            parts.append(self._render_alarms(console, height))
        if self.incidents_by_id:
            parts.append(render_incident_table(self.incidents_by_id.values(), self.time_zone))
        return Group(*parts)

    def _render_heading(self) -> Text:
        if self.snapshot_at is None:
            return _render_warning(f"NOT LIVE. {self.stale_reason or 'Connecting…'}")
        now = get_current_time()
        count = f"Open alarms: {len(self.alarms_by_id)}"
        if self.stale_reason or now - self.snapshot_at > MAX_SNAPSHOT_AGE:
            time = self._format_time(self.snapshot_at)
            return _render_warning(f"NOT LIVE. {count} at {time}. {self.stale_reason or ''}")
        style = "bold white on red" if self.alarms_by_id else "bold black on green"
        clock = f"  {self._format_time(now)} {self.time_zone}  Ctrl-C quits"
        return Text.assemble((f" {count} ", style), (clock, "dim"), no_wrap=True)

    def _render_alarms(self, console: Console, height: int) -> RenderableType:
        """The most detailed layout that fits `height` lines."""
        alarms = sorted(self.alarms_by_id.values(), key=lambda item: item.received_at, reverse=True)
        if len(alarms) * COMPACT_ROW_HEIGHT > height:
            return _render_current_page(alarms, height)
        table = render_alarm_table(alarms, self.time_zone)
        is_too_high = len(console.render_lines(table)) > height
        return render_compact_alarm_table(alarms) if is_too_high else table

    def _format_time(self, time: datetime) -> str:
        return f"{time.astimezone(self.time_zone):%H:%M:%S}"


def _render_warning(text: str) -> Text:
    return Text(f" {text} ", "bold black on yellow", no_wrap=True, overflow="ellipsis")


def _render_current_page(alarms: list[AlarmSummary], height: int) -> RenderableType:
    """The newest alarms stay in the top third, and the others take turns below them."""
    row_count = max(1, (height - PAGE_LABEL_HEIGHT) // COMPACT_ROW_HEIGHT)
    pinned_count = row_count // 3
    pinned_alarms, paged_alarms = alarms[:pinned_count], alarms[pinned_count:]
    page_size = row_count - pinned_count
    page_count = math.ceil(len(paged_alarms) / page_size)
    page_index = int(get_current_time().timestamp() // PAGE_DURATION_SEC) % page_count
    page_alarms = paged_alarms[page_index * page_size : (page_index + 1) * page_size]
    label = (
        f" {len(paged_alarms)} older: page {page_index + 1} of {page_count}, turning every "
        f"{PAGE_DURATION_SEC} s. list-alarms prints them all. "
    )
    return Group(
        render_compact_alarm_table(pinned_alarms),
        Text(label, "reverse", no_wrap=True),
        render_compact_alarm_table(page_alarms),
    )
