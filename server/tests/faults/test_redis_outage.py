"""V1: Redis is stopped, then restarted."""

import signal

import pytest

from pollpost.events import staff_feed
from tests.devices.gateway import run_fake_gateway
from tests.devices.support import update_device
from tests.events.support import connect_staff, receive_frame
from tests.factories import create_observer
from tests.processes import RedisProcess, WorkerProcess, wait_until
from tests.reports.factories import build_report, publish_form
from tests.sos.support import build_alarm, resolve_alarm, start_alarm

PUSH_TOKEN = "a" * 64
RECOVERY_TIMEOUT_SEC = 60


@pytest.fixture
async def redis(tmp_path):
    async with RedisProcess(tmp_path) as process:
        yield process


@pytest.fixture
def gateway():
    with run_fake_gateway() as gateway:
        yield gateway


@pytest.fixture
def settings_overrides(redis, mail_sink, gateway):
    return {"redis_url": redis.url, "push_gateway_url": gateway.url, **mail_sink.settings}


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["dead", "hung"])
async def test_v1_reports_and_alarms_succeed_without_redis(
    redis, client, resources, observer, observer_headers, signal_number
):
    form = await publish_form(resources, isRepeatable=True)
    redis.process.send_signal(signal_number)

    report = await client.post(
        "/reports", json=build_report(form, observer), headers=observer_headers
    )
    alarm = await client.post("/sos", json=build_alarm(), headers=observer_headers)

    assert (report.status_code, alarm.status_code) == (200, 200)


async def test_v1_connected_staff_see_an_alarm_raised_without_redis(
    redis, client, server_url, observer_headers, security_headers, monkeypatch
):
    monkeypatch.setattr(staff_feed, "SNAPSHOT_INTERVAL_SEC", 0.2)
    async with connect_staff(server_url, security_headers) as socket:
        redis.kill()

        alarm_id = await start_alarm(client, observer_headers)

        async def receive_alarms():
            return (await receive_frame(socket, "snapshot"))["alarms"]

        assert [alarm["id"] for alarm in await wait_until(receive_alarms)] == [alarm_id]


async def test_v1_mail_and_pushes_go_out_after_redis_returns(
    redis, mail_sink, gateway, client, resources, tmp_path, observer_headers, security_headers
):
    await create_observer(resources, email="ana@example.org")
    await update_device(client, observer_headers, pushToken=PUSH_TOKEN)
    async with WorkerProcess(resources.settings, tmp_path) as worker:
        await wait_until(lambda: "ready." in worker.read_log(), RECOVERY_TIMEOUT_SEC)
        redis.kill()
        await client.post("/auth/reset", json={"login": "ana@example.org"})
        await resolve_alarm(client, security_headers, await start_alarm(client, observer_headers))

        await redis.start()

        await wait_until(lambda: mail_sink.messages and gateway.notifications, RECOVERY_TIMEOUT_SEC)
    assert [message["To"] for message in mail_sink.messages] == ["ana@example.org"]
    assert gateway.list_tokens() == [PUSH_TOKEN]
