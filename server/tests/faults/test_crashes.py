"""V2: phones retry until they are acknowledged, while a process dies under them."""

import asyncio

import httpx
from sqlalchemy import select

from pollpost.reports.models import Report
from pollpost.resources import open_resources
from pollpost.sos.models import SosAlarm
from tests.factories import create_observer, create_observer_headers
from tests.processes import ApiProcess, wait_until
from tests.reports.factories import build_report, publish_form
from tests.sos.support import build_alarm

PHONE_COUNT = 8
WRITE_COUNT_PER_PHASE = 40


class Phones:
    """Send reports and alarms in a loop. An acknowledged write is never sent again."""

    def __init__(self, client, form, observer):
        self.client = client
        self.form = form
        self.observer = observer
        self.server_acks = {}
        self.alarm_ids = set()
        self.failure_count = 0
        self.is_stopping = False

    async def run_phone(self):
        while not self.is_stopping:
            receipt = await self.post_with_retries(
                "/reports", build_report(self.form, self.observer)
            )
            self.server_acks[receipt["id"]] = receipt["serverAck"]
            self.alarm_ids.add((await self.post_with_retries("/sos", build_alarm()))["id"])

    async def post_with_retries(self, path, body):
        while True:
            try:
                response = await self.client.post(path, json=body)
                if response.status_code != 503:
                    return response.raise_for_status().json()
            except httpx.TransportError:
                pass  # Counted below, like a 503.
            self.failure_count += 1
            await asyncio.sleep(0.1)

    async def wait_for_writes(self):
        expected_count = len(self.server_acks) + WRITE_COUNT_PER_PHASE
        await wait_until(lambda: len(self.server_acks) >= expected_count, timeout_sec=60)


async def crash_under_load(settings, api, process):
    """Kill and restart `process` while phones write through `api`."""
    async with open_resources(settings) as resources:
        observer = await create_observer(resources)
        headers = await create_observer_headers(resources, observer)
        form = await publish_form(resources)
    async with httpx.AsyncClient(base_url=api.url, headers=headers) as client:
        phones = Phones(client, form, observer)
        async with asyncio.TaskGroup() as tasks:
            for _ in range(PHONE_COUNT):
                tasks.create_task(phones.run_phone())
            await phones.wait_for_writes()
            process.kill()
            await wait_until(lambda: phones.failure_count >= PHONE_COUNT)
            await process.start()
            await phones.wait_for_writes()
            phones.is_stopping = True
    return phones


async def read_stored_writes(settings):
    async with open_resources(settings) as resources, resources.create_session() as session:
        reports = await session.execute(select(Report.id, Report.server_ack))
        alarm_ids = await session.scalars(select(SosAlarm.id))
        return {str(row.id): row.server_ack for row in reports}, set(map(str, alarm_ids))


async def test_v2_acknowledged_writes_exist_once_after_the_api_process_is_killed(
    settings, tmp_path
):
    async with ApiProcess(settings, tmp_path) as api:
        phones = await crash_under_load(settings, api, process=api)

    assert await read_stored_writes(settings) == (phones.server_acks, phones.alarm_ids)


async def test_v2_acknowledged_writes_exist_once_after_postgresql_crashes(
    postgres, cluster_settings, tmp_path
):
    async with ApiProcess(cluster_settings, tmp_path) as api:
        phones = await crash_under_load(cluster_settings, api, process=postgres)

    assert await read_stored_writes(cluster_settings) == (phones.server_acks, phones.alarm_ids)
