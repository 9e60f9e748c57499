from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from rich.console import Console

from pollpost.cli.alarm_table import FeedView
from pollpost.clock import get_current_time
from pollpost.events.staff_schemas import AlarmChangedEvent, SnapshotEvent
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


def render_text(view):
    console = Console(width=80)
    with console.capture() as capture:
        console.print(view.render())
    return capture.get()


def test_phone_number_and_coordinates_are_whole_at_80_columns(view):
    assert "+12025550143" in render_text(view)
    assert "-33.86882,-151.20929" in render_text(view)


def test_name_is_not_parsed_as_markup(view):
    assert "[/bold]" in render_text(view)


def test_resolved_alarm_disappears(view, alarm):
    closed_alarm = alarm.model_copy(update={"closed_at": get_current_time()})

    view.apply_event(AlarmChangedEvent(alarm=closed_alarm))

    assert "Open alarms: 0" in render_text(view)


def test_view_without_recent_snapshots_says_that_it_is_not_live(view):
    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        assert "NOT LIVE" in render_text(view)
