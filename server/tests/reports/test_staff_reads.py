from uuid import uuid4

from tests.reports.factories import VOTERS_FIELD, publish_form


async def test_report_comes_with_the_fields_of_its_own_version(
    form, post_report, client, security_headers, resources
):
    report_id = (await post_report(form)).json()["id"]
    await publish_form(resources, fields=[VOTERS_FIELD | {"label": "Reworded"}])

    detail = (await client.get(f"/staff/reports/{report_id}", headers=security_headers)).json()

    assert detail["report"]["values"] == {"voters": 412}
    assert detail["form"]["fields"][0]["label"] == "Voters"


async def test_unknown_report_is_not_found(client, coordinator_headers):
    response = await client.get(f"/staff/reports/{uuid4()}", headers=coordinator_headers)

    assert response.status_code == 404


async def test_incidents_are_the_reports_on_repeatable_forms_newest_first(
    form, post_report, client, security_headers, resources
):
    incident_form = await publish_form(resources, formKey="incident", isRepeatable=True)
    first, _, second = [await post_report(item) for item in (incident_form, form, incident_form)]

    items = (await client.get("/staff/incidents", headers=security_headers)).json()["items"]

    assert [item["id"] for item in items] == [second.json()["id"], first.json()["id"]]
