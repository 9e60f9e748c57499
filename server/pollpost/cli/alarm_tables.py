"""Renders alarms and incident reports for a terminal of 80 columns or more."""

from collections.abc import Iterable
from datetime import timedelta
from zoneinfo import ZoneInfo

from rich import box
from rich.table import Table
from rich.text import Text

from pollpost.cli.terminal import format_age, format_coordinates, format_point_quality, format_time
from pollpost.clock import get_current_time
from pollpost.reports.staff_schemas import ReportSummary
from pollpost.sos.staff_schemas import AlarmSummary
from pollpost.sos.staff_service import SHORT_ID_LENGTH

# Four missed points of an active alarm.
CONTACT_WARNING_AGE = timedelta(minutes=1)
COMPACT_ROW_HEIGHT = 2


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
                _render_state(alarm), _format_id(alarm), format_time(alarm.started_at, time_zone)
            ),
            _join_lines(Text(observer.full_name, "bold"), observer.phone, observer.observer_code),
            _join_lines(f"{station.number} {station.municipality}", station.address_text),
            _join_lines(*_render_point(alarm), _render_contact(alarm), *_format_battery(alarm)),
        )
    return table


def render_compact_alarm_table(alarms: Iterable[AlarmSummary]) -> Table:
    """`COMPACT_ROW_HEIGHT` lines an alarm, in the given order. Only names are shortened."""
    table = Table.grid(padding=(0, 1), expand=True)
    table.add_column(no_wrap=True, width=SHORT_ID_LENGTH)
    table.add_column(no_wrap=True, ratio=1)
    table.add_column(no_wrap=True, min_width=19)
    table.add_column(no_wrap=True, min_width=21)
    for alarm in alarms:
        observer, station = alarm.observer, alarm.station
        table.add_row(
            _join_lines(_render_state(alarm), _format_id(alarm)),
            _join_lines(
                Text(observer.full_name, "bold"), f"{station.number} {station.municipality}"
            ),
            _join_lines(observer.phone, _render_contact(alarm)),
            _join_lines(*_render_point(alarm)),
        )
    return table


def render_incident_table(incidents: Iterable[ReportSummary], time_zone: ZoneInfo) -> Table:
    """One line a report, the newest first."""
    table = Table(box=None, padding=(0, 1, 0, 0), expand=True, header_style="bold underline")
    table.add_column("Received", no_wrap=True)
    table.add_column("Latest incidents", no_wrap=True, ratio=1)
    table.add_column("Observer", no_wrap=True, ratio=1)
    table.add_column("Phone", no_wrap=True)
    table.add_column("Station", no_wrap=True, ratio=1)
    for incident in sorted(incidents, key=lambda item: item.received_at, reverse=True):
        table.add_row(
            format_time(incident.received_at, time_zone),
            Text(incident.form_title),
            Text(incident.full_name),
            incident.phone,
            Text(f"{incident.station_number} {incident.municipality}"),
        )
    return table


def _format_id(alarm: AlarmSummary) -> str:
    return str(alarm.id)[:SHORT_ID_LENGTH]


def _render_state(alarm: AlarmSummary) -> Text:
    if alarm.closed_at:
        return Text("RESOLVED", "green")
    return Text("STOPPED", "bold yellow") if alarm.ended_at else Text("ACTIVE", "bold red")


def _render_point(alarm: AlarmSummary) -> list[Text]:
    point = alarm.last_point
    if point is None:
        return [Text("no location", "bold yellow")]
    return [Text(format_coordinates(point)), Text(format_point_quality(point))]


def _render_contact(alarm: AlarmSummary) -> Text:
    is_overdue = get_current_time() - alarm.last_contact_at > CONTACT_WARNING_AGE
    style = "bold red" if is_overdue and not alarm.ended_at else ""
    return Text(f"contact {format_age(alarm.last_contact_at)}", style)


def _format_battery(alarm: AlarmSummary) -> list[str]:
    point = alarm.last_point
    return [] if point is None or point.battery_pct is None else [f"battery {point.battery_pct} %"]


def _join_lines(*lines: str | Text) -> Text:
    """Returns `Text`, because Rich would parse square brackets in a `str` as markup."""
    return Text("\n").join(Text.assemble(line) for line in lines)
