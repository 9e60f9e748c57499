import socket

import pytest
from sqlalchemy import event, func, select, text

from pollpost.events.schemas import LocationRequestEvent
from pollpost.jobs.models import Job
from tests.events.support import connect_phone, publish_event, receive_frame
from tests.factories import create_observer, create_observer_headers, create_station
from tests.processes import ApiProcess, RedisProcess, wait_until
from tests.sos.support import build_alarm
from tests.tracking.support import switch_tracking

INSERT_SIGNED_IN_OBSERVERS = text("""
    WITH new_observers AS (
        INSERT INTO observers
            (id, observer_code, full_name, phone, station_id, status, password_hash, package_code)
        SELECT id, id, '', '', :station_id, 'active', '', id
        FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, :observer_count)) AS ids
        RETURNING id
    )
    INSERT INTO observer_sessions (id, observer_id, created_at, expires_at, push_token)
    SELECT id, id, now(), now() + interval '1 day', id FROM new_observers
""")


async def create_signed_in_observers(resources, observer_count):
    parameters = {
        "station_id": (await create_station(resources)).id,
        "observer_count": observer_count,
    }
    async with resources.engine.begin() as connection:
        await connection.execute(INSERT_SIGNED_IN_OBSERVERS, parameters)


async def test_event_reaches_phones_connected_to_either_api_process(
    settings, tmp_path, resources, server_url, client, observer_headers, security_headers
):
    other_headers = await create_observer_headers(resources, await create_observer(resources))
    async with (
        ApiProcess(settings, tmp_path) as other_api,
        connect_phone(server_url, observer_headers) as local_socket,
        connect_phone(other_api.url, other_headers) as remote_socket,
    ):
        await switch_tracking(client, security_headers, enabled=True)

        local_frame = await receive_frame(local_socket, "tracking-changed")
        assert await receive_frame(remote_socket, "tracking-changed") == local_frame


@pytest.mark.parametrize("settings_overrides", [{"push_gateway_url": "https://push.test/api/push"}])
async def test_statement_count_does_not_grow_with_the_audience(
    client, resources, session, security_headers
):
    statements = []
    event.listen(
        resources.engine.sync_engine, "before_cursor_execute", lambda *_: statements.append(1)
    )

    async def count_statements():
        statements.clear()
        (await switch_tracking(client, security_headers, enabled=True)).raise_for_status()
        return len(statements)

    await create_signed_in_observers(resources, 1)
    count_for_one = await count_statements()
    await create_signed_in_observers(resources, 1500)

    assert await count_statements() == count_for_one
    assert await session.scalar(select(func.count(Job.id))) == 1 + 4


async def test_large_audience_spreads_its_syncs(resources, server_url, observer_headers):
    await create_signed_in_observers(resources, 1000)

    async with connect_phone(server_url, observer_headers) as phone:
        await publish_event(resources, LocationRequestEvent())

        assert (await receive_frame(phone, "location-request"))["syncWithinSec"] == 10


class TestRedisRestart:
    @pytest.fixture
    async def redis_process(self, tmp_path):
        async with RedisProcess(tmp_path) as process:
            yield process

    @pytest.fixture
    def settings_overrides(self, redis_process):
        return {"redis_url": redis_process.url}

    async def test_connected_phone_is_told_to_sync(
        self, redis_process, resources, server_url, observer_headers
    ):
        await wait_until(resources.redis.pubsub_channels)
        async with connect_phone(server_url, observer_headers) as phone:
            redis_process.kill()
            await redis_process.start()

            assert await receive_frame(phone, "content-changed")


class TestUnresponsiveRedis:
    @pytest.fixture
    def settings_overrides(self):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            yield {"redis_url": f"redis://127.0.0.1:{listener.getsockname()[1]}"}

    async def test_alarm_is_accepted(self, client, observer_headers):
        response = await client.post("/sos", json=build_alarm(), headers=observer_headers)

        assert response.json()["state"] == "active"
