from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine
from rich.console import Console
from rich.screen import Screen

from pollpost.cli.feed_view import PAGE_DURATION_SEC, FeedView
from pollpost.clock import get_current_time
from pollpost.events.staff_schemas import AlarmChangedEvent, SnapshotEvent
from pollpost.events.staff_watch import StaleEvent
from pollpost.reports.staff_schemas import ReportSummary
from pollpost.sos.staff_schemas import AlarmSummary
from tests.factories import create_observer, create_observer_headers
from tests.sos.support import build_point, list_open_alarms, start_alarm


@pytest.fixture
async def alarm(client, resources, security_headers):
    observer = await create_observer(resources, full_name="Ana [/bold] Novak")
    headers = await create_observer_headers(resources, observer)
    await start_alarm(client, headers, point=build_point(lat=-33.86882, lng=-151.20929))
    [item] = await list_open_alarms(client, security_headers)
    return AlarmSummary.model_validate(item)


@pytest.fixture
def view(alarm):
    view = FeedView(ZoneInfo("Europe/Warsaw"))
    view.apply_event(SnapshotEvent(alarms=[alarm], incidents=[]))
    return view


def render_text(view, height=24):
    """What a terminal of 80 columns shows."""
    console = Console(width=80, height=height)
    with console.capture() as capture:
        console.print(Screen(view.render(console)))
    return capture.get()


def render_pages(view, page_count, height=24):
    pages = []
    with time_machine.travel(get_current_time(), tick=False) as clock:
        for _ in range(page_count):
            pages.append(render_text(view, height))
            clock.shift(PAGE_DURATION_SEC)
    return pages


def copy_alarm(alarm, count):
    """Oldest first."""
    times = [alarm.received_at + timedelta(seconds=index) for index in range(count)]
    return [alarm.model_copy(update={"id": uuid4(), "received_at": time}) for time in times]


def build_incident():
    return ReportSummary(
        id=uuid4(),
        form_key="incident",
        form_title="Incident",
        observer_code="K7M2P9XA",
        full_name="Ben Adler",
        phone="+12025550178",
        municipality="Northfield",
        station_number="001",
        submitted_at=get_current_time(),
        received_at=get_current_time(),
    )


@pytest.mark.parametrize("alarm_count", [1, 10])
def test_phone_numbers_and_coordinates_are_whole_on_one_screen(view, alarm, alarm_count):
    view.apply_event(SnapshotEvent(alarms=copy_alarm(alarm, alarm_count), incidents=[]))

    text = render_text(view)

    assert text.count("+12025550143") == text.count("-33.86882,-151.20929") == alarm_count


@pytest.mark.parametrize(
    ("alarm_count", "height"), [(4, 24), (5, 24), (11, 24), (200, 24), (10, 6)]
)
def test_every_alarm_appears_as_the_pages_turn(view, alarm, alarm_count, height):
    alarms = copy_alarm(alarm, alarm_count)
    view.apply_event(SnapshotEvent(alarms=alarms, incidents=[build_incident()]))

    text = "".join(render_pages(view, 35, height))

    assert [item.id for item in alarms if str(item.id)[:8] not in text] == []


def test_newest_alarm_is_on_every_page(view, alarm):
    alarms = copy_alarm(alarm, 30)
    view.apply_event(SnapshotEvent(alarms=alarms, incidents=[]))

    assert all(str(alarms[-1].id)[:8] in page for page in render_pages(view, 4))


def test_alarms_leave_room_for_the_newest_incident(view, alarm):
    view.apply_event(SnapshotEvent(alarms=copy_alarm(alarm, 200), incidents=[build_incident()]))

    assert "Ben Adler" in render_text(view)


def test_name_is_not_parsed_as_markup(view):
    assert "[/bold]" in render_text(view)


def test_resolved_alarm_disappears(view, alarm):
    closed_alarm = alarm.model_copy(update={"closed_at": get_current_time()})

    view.apply_event(AlarmChangedEvent(alarm=closed_alarm))

    assert "Open alarms: 0" in render_text(view)


def test_view_without_recent_snapshots_says_that_it_is_not_live(view):
    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        assert "NOT LIVE" in render_text(view)


def test_outage_marks_the_last_alarms_as_not_live(view):
    view.apply_event(StaleEvent(reason="The database does not respond"))

    assert "NOT LIVE. Open alarms: 1 at" in render_text(view)


def test_snapshot_after_an_outage_makes_the_view_live(view, alarm):
    view.apply_event(StaleEvent(reason="The database does not respond"))

    view.apply_event(SnapshotEvent(alarms=[alarm], incidents=[]))

    assert "NOT LIVE" not in render_text(view)


def test_age_of_a_point_from_a_fast_clock_counts_from_its_arrival(view, alarm):
    alarm.last_point.captured_at += timedelta(hours=3)

    with time_machine.travel(alarm.last_point.received_at + timedelta(minutes=10)):
        assert " m, 10 min ago" in render_text(view)
