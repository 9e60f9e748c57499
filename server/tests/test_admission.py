import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from pollpost import admission
from pollpost.reports import writer
from tests.processes import wait_until
from tests.reports.factories import JPEG_BYTES, build_photo_request, build_report, publish_form
from tests.sos.support import build_alarm

REQUEST_COUNT = 30


@pytest.fixture
def settings_overrides():
    return {"database_pool_size": 12}


@pytest.fixture(autouse=True)
def disable_batching(monkeypatch):
    """The worst case: reports that arrive apart each hold a connection."""
    monkeypatch.setattr(writer, "MAX_BATCH_SIZE", 1)


@pytest.fixture
async def form(resources):
    return await publish_form(resources)


@pytest.fixture
async def blocked_reports(client, form, observer, observer_headers, session):
    """More report requests than pooled connections, all waiting on a table lock."""
    await session.execute(text("LOCK TABLE reports"))
    requests = asyncio.gather(
        *(
            client.post("/reports", json=build_report(form, observer), headers=observer_headers)
            for _ in range(REQUEST_COUNT)
        )
    )
    is_saturated = text(
        "SELECT count(*) >= 8 FROM pg_locks WHERE relation = 'reports'::regclass AND NOT granted"
    )
    await wait_until(lambda: session.scalar(is_saturated))
    yield requests
    await session.rollback()
    await requests


async def test_alarm_does_not_wait_behind_reports(client, observer_headers, blocked_reports):
    response = await client.post("/sos", json=build_alarm(), headers=observer_headers)

    assert (response.status_code, blocked_reports.done()) == (200, False)


async def test_queued_reports_all_succeed(blocked_reports, session):
    await session.rollback()

    assert [response.status_code for response in await blocked_reports] == [200] * REQUEST_COUNT


@pytest.mark.parametrize(("method", "path"), [("GET", "/forms"), ("POST", "/reports")])
async def test_request_that_waits_too_long_gets_a_retryable_error(
    client, observer_headers, blocked_reports, monkeypatch, method, path
):
    monkeypatch.setattr(admission, "MAX_WAIT_SEC", 0.05)

    response = await client.request(method, path, json={}, headers=observer_headers)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_stalled_uploads_do_not_block_another_upload(
    client, form, observer, observer_headers
):
    photo_id = str(uuid4())
    report = build_report(form, observer, values={"voters": 1, "record": [photo_id]})
    await client.post("/reports", json=report, headers=observer_headers)
    options = build_photo_request(report["id"], photo_id) | {"headers": observer_headers}
    request = client.build_request("POST", **options)
    stall_barrier = asyncio.Barrier(REQUEST_COUNT + 1)

    async def generate_stalling_body():
        yield request.read()[: len(JPEG_BYTES)]
        await stall_barrier.wait()
        await asyncio.Event().wait()

    async with asyncio.timeout(10), asyncio.TaskGroup() as group:
        stalled_uploads = [
            group.create_task(
                client.post(request.url, content=generate_stalling_body(), headers=request.headers)
            )
            for _ in range(REQUEST_COUNT)
        ]
        await stall_barrier.wait()
        response = await client.post(**options)
        for upload in stalled_uploads:
            upload.cancel()

    assert response.status_code == 200


async def test_upload_without_a_token_is_refused_before_its_body_is_read(client):
    chunks = [b"--boundary"]

    async def generate_body():
        yield chunks.pop()

    response = await client.post(
        f"/sos/{uuid4()}/clips",
        content=generate_body(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert (response.status_code, len(chunks)) == (401, 1)
