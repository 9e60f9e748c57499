import csv
import io
from uuid import uuid4

import pytest

from pollpost.clock import get_current_time
from pollpost.reports import export
from pollpost.roster.models import ObserverStatus
from tests.factories import create_observer, create_station
from tests.reports.factories import NOTES_FIELD, VOTERS_FIELD, build_photo_request, publish_form

BALLOTS_FIELD = VOTERS_FIELD | {"id": "ballots"}
BALLOT_CHECK = {
    "leftFieldIds": ["ballots"],
    "operator": "<=",
    "rightFieldIds": ["voters"],
    "message": "More ballots than voters",
}


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


@pytest.fixture
def export_rows(client, coordinator_headers):
    async def export_rows(name="reports"):
        response = await client.get(f"/staff/forms/turnout/{name}", headers=coordinator_headers)
        return parse_csv(response.content)

    return export_rows


async def test_row_has_the_observer_and_the_answers(form, post_report, export_rows, observer):
    await post_report(form, values={"voters": 0, "notes": 'Żółć, "quoted"\nsecond line'})

    [row] = await export_rows()

    assert row["observer_code"] == observer.observer_code
    assert (row["voters"], row["notes"], row["record"]) == ("0", 'Żółć, "quoted"\nsecond line', "")


async def test_row_has_the_late_flag_and_both_times(resources, post_report, export_rows):
    form = await publish_form(resources, opensAt="2020-05-09T11:00Z", closesAt="2020-05-09T12:00Z")
    response = await post_report(
        form, startedAt="2020-05-09T11:59Z", submittedAt="2020-05-09T14:05+02:00"
    )

    [row] = await export_rows()

    assert (row["is_late"], row["submitted_at"]) == ("yes", "2020-05-09T12:05:00+00:00")
    assert row["received_at"][:19] == response.json()["receivedAt"][:19]


async def test_row_shows_a_station_that_the_observer_is_not_assigned_to(
    form, post_report, export_rows, resources
):
    await post_report(form)
    await post_report(form, stationId=str((await create_station(resources)).id))

    assert [row["is_assigned_station"] for row in await export_rows()] == ["yes", "no"]


async def test_row_counts_received_and_expected_photos(
    form, post_report, export_rows, client, observer_headers
):
    photo_ids = [str(uuid4()) for _ in range(3)]
    report = (await post_report(form, values={"voters": 1, "record": photo_ids})).json()
    await client.post(**build_photo_request(report["id"], photo_ids[0]), headers=observer_headers)

    [row] = await export_rows()

    assert (row["received_photo_count"], row["expected_photo_count"]) == ("1", "3")


async def test_row_has_the_message_of_a_failed_sum_check(resources, post_report, export_rows):
    form = await publish_form(
        resources, fields=[VOTERS_FIELD, BALLOTS_FIELD], sumChecks=[BALLOT_CHECK]
    )
    await post_report(form, values={"voters": 10, "ballots": 10})
    await post_report(form, values={"voters": 10, "ballots": 11})

    assert [row["failed_checks"] for row in await export_rows()] == ["", "More ballots than voters"]


async def test_columns_cover_the_fields_of_every_version(form, post_report, export_rows, resources):
    await post_report(form, values={"voters": 1, "notes": "First version"})
    new_form = await publish_form(resources, fields=[BALLOTS_FIELD])
    await post_report(new_form, values={"ballots": 2})

    rows = await export_rows()

    assert [(row["notes"], row["ballots"]) for row in rows] == [("First version", ""), ("", "2")]


async def test_field_named_like_a_fixed_column_gets_its_own(resources, post_report, export_rows):
    form = await publish_form(resources, fields=[NOTES_FIELD | {"id": "municipality"}])
    await post_report(form, values={"municipality": "Typed"})

    [row] = await export_rows()

    assert (row["municipality"], row["municipality (field)"]) == ("Northfield", "Typed")


async def test_batches_hold_each_report_once_when_arrival_times_are_equal(
    form, post_report, export_rows, monkeypatch, time_machine
):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    time_machine.move_to(get_current_time(), tick=False)
    report_ids = [(await post_report(form)).json()["id"] for _ in range(5)]

    assert [row["report_id"] for row in await export_rows()] == sorted(report_ids)


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+2", "@SUM(A1)", "\t=1+1", " =1+1"])
async def test_v6_answer_that_looks_like_a_formula_stays_text(form, post_report, export_rows, text):
    await post_report(form, values={"voters": 1, "notes": text})

    assert (await export_rows())[0]["notes"] == f"'{text}"


async def test_v6_name_that_looks_like_a_formula_stays_text(form, export_rows, resources):
    await create_observer(resources, full_name="=cmd()")

    assert (await export_rows("missing"))[0]["full_name"] == "'=cmd()"


async def test_negative_number_stays_a_number(resources, post_report, export_rows):
    form = await publish_form(resources, fields=[VOTERS_FIELD | {"min": None}])
    await post_report(form, values={"voters": -4})

    assert (await export_rows())[0]["voters"] == "-4"


async def test_missing_lists_only_active_observers_without_a_report(
    form, post_report, export_rows, resources
):
    await post_report(form)
    await create_observer(resources, status=ObserverStatus.DISABLED)
    await create_observer(resources, phone="+12025550177")

    assert [row["phone"] for row in await export_rows("missing")] == ["'+12025550177"]


@pytest.mark.parametrize(
    ("command", "endpoint"), [("export-reports", "reports"), ("export-missing-reports", "missing")]
)
async def test_cli_writes_the_same_rows_as_the_api(
    form, post_report, export_rows, resources, run_cli, tmp_path, command, endpoint
):
    await post_report(form)
    await create_observer(resources)

    await run_cli(command, "turnout", "--output", tmp_path / "rows.csv")

    [row] = parse_csv((tmp_path / "rows.csv").read_bytes())
    assert [row] == await export_rows(endpoint)


async def test_unknown_form_key_leaves_an_existing_output_file_intact(run_cli, tmp_path):
    output = tmp_path / "rows.csv"
    output.write_text("earlier export")

    result = await run_cli("export-reports", "absent", "--output", output)

    assert "No form has formKey 'absent'" in result.stderr
    assert output.read_text() == "earlier export"
