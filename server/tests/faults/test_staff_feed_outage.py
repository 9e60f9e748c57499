from tests.events.support import connect_staff, open_socket, receive_frame
from tests.processes import ApiProcess, WatchProcess
from tests.sos.support import start_alarm, stop_alarm


async def test_v4_alarm_raised_and_stopped_while_the_feed_was_down_is_there_after_reconnecting(
    settings, tmp_path, phone, security_headers
):
    async with ApiProcess(settings, tmp_path) as feed_api:
        async with connect_staff(feed_api.url, security_headers):
            feed_api.kill()
        alarm_id = await start_alarm(phone, {})
        await stop_alarm(phone, {}, alarm_id)
        await feed_api.start()

        async with open_socket(feed_api.url, "/staff/events", security_headers) as socket:
            snapshot = await receive_frame(socket, "snapshot")

    assert [alarm["id"] for alarm in snapshot["alarms"]] == [alarm_id]


async def test_watch_alarms_resumes_after_a_database_outage(postgres, cluster_settings, tmp_path):
    async with WatchProcess(cluster_settings, tmp_path) as watcher:
        await watcher.wait_for_event("snapshot")
        postgres.kill()
        await watcher.wait_for_event("stale")

        await postgres.start()

        assert (await watcher.wait_for_event("snapshot"))["alarms"] == []
