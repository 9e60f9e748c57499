"""Calls that are gathered here reach the writer together, and so share one statement."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from pollpost.clock import get_current_time
from pollpost.reports.models import Report


@pytest.fixture
def build_row(form, observer):
    now = get_current_time()
    defaults = {
        "form_id": form.id,
        "form_version": 1,
        "observer_id": observer.id,
        "station_id": observer.station_id,
        "answers": {},
        "started_at": now,
        "submitted_at": now,
        "received_at": now,
        "is_late": False,
        "server_ack": "K7M2-P9XA",
    }
    return lambda **columns: defaults | {"id": uuid4()} | columns


async def insert_together(resources, *rows):
    insertions = map(resources.report_writer.insert_report, rows)
    return await asyncio.gather(*insertions, return_exceptions=True)


async def test_invalid_row_fails_alone(resources, build_row):
    rows = [build_row(), build_row(station_id=uuid4()), build_row()]

    first, second, third = await insert_together(resources, *rows)

    assert (first, type(second), third) == (True, IntegrityError, True)


async def test_of_two_rows_with_one_id_only_the_stored_one_is_reported_as_inserted(
    resources, build_row, session
):
    row = build_row(server_ack="AAAA-AAAA")

    results = await insert_together(resources, row, row | {"server_ack": "BBBB-BBBB"})

    assert results == [True, False]
    assert await session.scalar(select(Report.server_ack)) == "AAAA-AAAA"
