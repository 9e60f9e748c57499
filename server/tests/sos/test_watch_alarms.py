import asyncio

from sqlalchemy import text

from pollpost.events import staff_feed
from pollpost.events.background import run_in_background
from pollpost.events.staff_watch import watch_feed
from tests.processes import START_TIMEOUT_SEC, WatchProcess


async def test_redirected_output_is_json_lines(settings, tmp_path, alarm_id):
    async with WatchProcess(settings, tmp_path) as watcher:
        snapshot = await watcher.wait_for_event("snapshot")

    assert [alarm["id"] for alarm in snapshot["alarms"]] == [alarm_id]


async def test_blocked_query_is_reported_as_stale(resources, session, monkeypatch):
    monkeypatch.setattr(staff_feed, "LOAD_TIMEOUT_SEC", 0.1)
    await session.execute(text("LOCK TABLE sos_alarms"))
    feed = staff_feed.StaffFeed(resources, "Marta", includes_alarms=True)
    events = asyncio.Queue()

    async with run_in_background(watch_feed(feed, events.put)):
        event = await asyncio.wait_for(events.get(), START_TIMEOUT_SEC)

    assert event.model_dump() == {"type": "stale", "reason": "The database does not respond"}
