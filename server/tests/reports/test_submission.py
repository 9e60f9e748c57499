import asyncio
import re
from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from pollpost.reports.forms import extend_form, set_form_withdrawn
from pollpost.reports.models import Report
from pollpost.roster.models import Observer
from tests.factories import create_observer, create_observer_headers, create_station
from tests.reports.factories import NOTES_FIELD, VOTERS_FIELD, build_report, publish_form
from tests.responses import get_error


def build_timestamp(time):
    return f"2020-05-09T{time}Z"


async def count_reports(session):
    return await session.scalar(select(func.count()).select_from(Report))


@pytest.fixture
async def closed_form(resources):
    return await publish_form(
        resources, opensAt=build_timestamp("11:00:00"), closesAt=build_timestamp("12:00:00")
    )


async def test_report_is_stored_with_its_answers(post_report, form, session):
    response = await post_report(form, values={"voters": 0, "notes": "Calm"})

    report = await session.get_one(Report, response.json()["id"])
    assert report.answers == {"voters": 0, "notes": "Calm"}


async def test_server_ack_can_be_read_over_the_phone(post_report, form):
    response = await post_report(form)

    assert re.fullmatch("[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}", response.json()["serverAck"])


async def test_r2_overlapping_retries_store_one_row_and_get_one_receipt(
    post_report, form, observer, session
):
    report = build_report(form, observer)

    responses = await asyncio.gather(*(post_report(form, **report) for _ in range(30)))

    assert {(item.status_code, item.text) for item in responses} == {(200, responses[0].text)}
    assert await count_reports(session) == 1


async def test_repeat_gets_its_receipt_after_the_opening_time_moved_later(
    post_report, form, observer, resources
):
    report = build_report(form, observer)
    first = await post_report(form, **report)
    await publish_form(resources, opensAt="2090-01-01T07:00:00Z", closesAt="2090-01-01T08:00:00Z")

    repeat = await post_report(form, **report)

    assert repeat.json() == first.json()


async def test_same_id_with_other_content_conflicts(post_report, form, observer):
    report = build_report(form, observer)
    await post_report(form, **report)

    response = await post_report(form, **report | {"values": {"voters": 413}})

    assert get_error(response) == (409, "conflict")


async def test_same_id_with_another_send_time_conflicts(post_report, form, observer):
    report = build_report(form, observer)
    await post_report(form, **report)

    response = await post_report(form, **report | {"submittedAt": "2020-01-01T00:00:00Z"})

    assert get_error(response) == (409, "conflict")


async def test_id_of_another_observers_report_is_not_found(
    post_report, form, observer, client, resources
):
    report = build_report(form, observer)
    await post_report(form, **report)
    other_headers = await create_observer_headers(resources, await create_observer(resources))

    response = await client.post("/reports", json=report, headers=other_headers)

    assert get_error(response) == (404, "not_found")


async def test_two_ids_for_one_form_are_both_kept(post_report, form, session):
    await post_report(form)
    await post_report(form)

    assert await count_reports(session) == 2


async def test_r5_report_sent_in_time_is_not_late_whenever_it_arrives(post_report, closed_form):
    response = await post_report(
        closed_form, startedAt=build_timestamp("11:40:00"), submittedAt=build_timestamp("11:59:59")
    )

    assert response.json()["isLate"] is False


@pytest.mark.parametrize("time", ["12:00:00", "12:29:59"])
async def test_r6_report_sent_in_the_grace_period_is_late(post_report, closed_form, time):
    response = await post_report(
        closed_form, startedAt=build_timestamp("11:59:00"), submittedAt=build_timestamp(time)
    )

    assert response.json()["isLate"] is True


async def test_r6_report_sent_after_the_grace_period_is_refused(post_report, closed_form):
    response = await post_report(
        closed_form, startedAt=build_timestamp("11:59:00"), submittedAt=build_timestamp("12:30:00")
    )

    assert get_error(response) == (422, "form_closed")


async def test_extension_applies_to_the_very_next_report(post_report, closed_form, resources):
    times = {"startedAt": build_timestamp("11:59:00"), "submittedAt": build_timestamp("12:10:00")}
    before = await post_report(closed_form, **times)

    await extend_form(resources, "turnout", datetime.fromisoformat(build_timestamp("13:00:00")))

    after = await post_report(closed_form, **times)
    assert (before.json()["isLate"], after.json()["isLate"]) == (True, False)


async def test_earlier_opening_applies_to_the_very_next_report(post_report, resources):
    window = {"opensAt": "2090-01-01T07:00:00Z", "closesAt": "2090-01-01T08:00:00Z"}
    form = await publish_form(resources, **window)
    await post_report(form)

    await publish_form(resources, **window | {"opensAt": build_timestamp("11:00:00")})

    assert (await post_report(form)).status_code == 200


async def test_report_started_at_closing_time_is_refused(post_report, closed_form):
    response = await post_report(
        closed_form, startedAt=build_timestamp("12:00:00"), submittedAt=build_timestamp("12:01:00")
    )

    assert get_error(response) == (422, "form_closed")


async def test_report_that_arrives_before_opening_is_refused(post_report, resources):
    form = await publish_form(
        resources, opensAt="2090-01-01T07:00:00Z", closesAt="2090-01-01T08:00:00Z"
    )

    response = await post_report(
        form, startedAt="2090-01-01T07:10:00Z", submittedAt="2090-01-01T07:20:00Z"
    )

    assert get_error(response) == (422, "form_not_open")


async def test_r11_queued_report_keeps_its_version_and_station(
    post_report, form, observer, resources, session
):
    await publish_form(resources, fields=[VOTERS_FIELD, NOTES_FIELD | {"required": True}])
    new_station = await create_station(resources)
    await session.execute(update(Observer).values(station_id=new_station.id))
    await session.commit()

    response = await post_report(form)

    report = await session.get_one(Report, response.json()["id"])
    assert (report.form_version, report.station_id) == (1, observer.station_id)


async def test_report_for_a_withdrawn_form_is_stored(post_report, form, resources, session):
    await set_form_withdrawn(resources, form.form_key, is_withdrawn=True)

    await post_report(form)

    assert await count_reports(session) == 1


async def test_invalid_values_are_refused_by_field_id(post_report, form):
    response = await post_report(form, values={"voters": 12.5})

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_values", "detail": "values.voters: not_integer"}


async def test_unpublished_version_is_refused(post_report, form):
    assert get_error(await post_report(form, formVersion=2)) == (422, "unknown_form")


async def test_unknown_station_is_refused(post_report, form):
    assert get_error(await post_report(form, stationId=str(uuid4()))) == (422, "unknown_station")


async def test_timestamp_without_an_offset_is_refused(post_report, form):
    response = await post_report(form, submittedAt="2027-05-09T11:00:00")

    assert get_error(response) == (422, "invalid_input")
