import json

import pytest

from tests.events.support import connect_phone, receive_frame
from tests.reports.factories import NOTES_FIELD, VOTERS_FIELD, build_form, publish_form

FLAG_FIELD = {"id": "flag", "label": "Flag", "kind": "bool"}
LATER_TIME = "2090-01-01T00:00:00Z"
EARLIER_WINDOW = {"opensAt": "2020-05-09T11:00:00Z", "closesAt": "2020-05-09T12:00:00Z"}


@pytest.fixture
def publish_file(run_cli, tmp_path):
    async def publish_file(*forms, encoding="utf-8"):
        path = tmp_path / "forms.json"
        path.write_text(json.dumps(forms), encoding)
        return await run_cli("publish-forms", path)

    return publish_file


@pytest.fixture
def list_forms(client, coordinator_headers):
    async def list_forms():
        return (await client.get("/staff/forms", headers=coordinator_headers)).json()["items"]

    return list_forms


@pytest.mark.parametrize(
    ("change", "expected_output"),
    [
        ({}, "turnout: unchanged, version 1"),
        ({"title": "Noon", "closesAt": LATER_TIME}, "turnout: updated, version 1"),
        ({"fields": [VOTERS_FIELD]}, "turnout: new version, version 2"),
        ({"formKey": "count"}, "count: created, version 1"),
    ],
)
async def test_only_changed_fields_make_a_new_version(form, publish_file, change, expected_output):
    result = await publish_file(build_form(**change))

    assert result.stdout.strip() == expected_output


async def test_file_may_start_with_a_byte_order_mark(publish_file):
    assert (await publish_file(build_form(), encoding="utf-8-sig")).exit_code == 0


async def test_closing_time_cannot_move_earlier(form, publish_file):
    result = await publish_file(build_form(**EARLIER_WINDOW))

    assert "a closing time can only move later" in result.stderr


async def test_refused_file_publishes_none_of_its_forms(form, publish_file, list_forms):
    await publish_file(build_form(formKey="count"), build_form(**EARLIER_WINDOW))

    assert [item["formKey"] for item in await list_forms()] == ["turnout"]


@pytest.mark.parametrize(
    ("properties", "expected_problem"),
    [
        ({"kind": "slider"}, "kind: Input should be 'number'"),
        ({"kind": "choice"}, "kind choice requires options"),
        ({"kind": "choice", "options": ["A", "A"]}, "option 'A' occurs more than once"),
        ({"kind": "number", "min": 5, "max": 1}, "min 5 is greater than max 1"),
        ({"max": 1}, "min and max apply to kind number"),
        ({"maxPhotos": 1}, "maxPhotos applies to kind photo"),
        ({"options": ["A"]}, "options apply to kinds choice"),
        ({"requierd": True}, "requierd: Extra inputs are not permitted"),
        ({"label": " "}, "label: String should have at least 1 character"),
        ({"visibleIf": {"fieldId": "notes", "anyOf": [True]}}, "is not an earlier bool"),
        ({"visibleIf": {"fieldId": "voters", "anyOf": [True]}}, "is not an earlier bool"),
        ({"visibleIf": {"fieldId": "flag", "anyOf": ["Yes"]}}, "is not a possible answer"),
    ],
)
async def test_error_names_the_form_and_the_field(publish_file, properties, expected_problem):
    fields = [VOTERS_FIELD, FLAG_FIELD, NOTES_FIELD | properties]

    result = await publish_file(build_form(fields=fields))

    for expected_text in ("form 'turnout'", "field 'notes'", expected_problem):
        assert expected_text in result.stderr


async def test_field_ids_must_be_unique(publish_file):
    result = await publish_file(build_form(fields=[NOTES_FIELD, NOTES_FIELD]))

    assert "field id 'notes' occurs more than once" in result.stderr


async def test_form_keys_must_be_unique(publish_file):
    result = await publish_file(build_form(), build_form())

    assert "formKey 'turnout' occurs more than once" in result.stderr


async def test_sum_check_must_name_number_fields(publish_file):
    check = {
        "leftFieldIds": ["voters"],
        "operator": "=",
        "rightFieldIds": ["notes"],
        "message": "M",
    }

    result = await publish_file(build_form(sumChecks=[check]))

    assert "sumChecks.0: 'notes' is not a number field" in result.stderr


async def test_form_must_close_after_it_opens(publish_file):
    result = await publish_file(build_form(opensAt=LATER_TIME))

    assert "closesAt must be later than opensAt" in result.stderr


async def test_staff_api_publishes_forms(client, coordinator_headers):
    response = await client.post("/staff/forms", json=[build_form()], headers=coordinator_headers)

    assert response.json()["items"][0]["change"] == "created"


async def test_staff_api_extends_a_form(form, client, coordinator_headers, list_forms):
    await client.post(
        "/staff/forms/turnout/extend", json={"closesAt": LATER_TIME}, headers=coordinator_headers
    )

    assert (await list_forms())[0]["closesAt"] == LATER_TIME


async def test_extend_form_takes_a_time_with_an_offset(form, run_cli, list_forms):
    await run_cli("extend-form", "turnout", "--closes-at", "2090-01-01T02:00+02:00")

    assert (await list_forms())[0]["closesAt"] == LATER_TIME


async def test_republishing_does_not_restore_a_withdrawn_form(form, run_cli, publish_file):
    await run_cli("withdraw-form", "turnout")

    assert "withdrawn" in (await publish_file(build_form())).stdout


async def test_restore_form_undoes_a_withdrawal(
    form, run_cli, client, coordinator_headers, list_forms
):
    withdrawal = await client.post("/staff/forms/turnout/withdraw", headers=coordinator_headers)

    await run_cli("restore-form", "turnout")

    assert withdrawal.json()["isWithdrawn"] is True
    assert (await list_forms())[0]["isWithdrawn"] is False


async def test_list_forms_counts_reports(form, post_report, run_cli):
    await post_report(form)

    result = await run_cli("list-forms")

    assert result.stdout.splitlines()[1].split()[-2:] == ["1", "no"]


async def test_list_forms_prints_a_long_key_whole(resources, run_cli):
    await publish_form(resources, formKey="k" * 64)

    assert "k" * 64 in (await run_cli("list-forms")).stdout


@pytest.mark.parametrize(
    "arguments",
    [("extend-form", "turnout", "--closes-at", LATER_TIME), ("withdraw-form", "turnout")],
    ids=["extend", "withdraw"],
)
async def test_connected_phone_is_told_of_a_change(
    form, run_cli, server_url, observer_headers, arguments
):
    async with connect_phone(server_url, observer_headers) as socket:
        await run_cli(*arguments)

        assert await receive_frame(socket, "content-changed")
