import pytest

from pollpost.reports.forms import set_form_withdrawn
from tests.factories import create_observer, create_observer_headers
from tests.reports.factories import VOTERS_FIELD, publish_form


@pytest.fixture
def list_forms(client, observer_headers):
    async def list_forms(headers=observer_headers):
        return (await client.get("/forms", headers=headers)).json()["items"]

    return list_forms


async def test_list_is_empty_before_anything_is_published(list_forms):
    assert await list_forms() == []


async def test_forms_are_ordered_by_opening_time(list_forms, resources):
    await publish_form(resources, formKey="a", title="Count", opensAt="2020-05-09T21:00:00Z")
    await publish_form(resources, formKey="b", title="Opening", opensAt="2020-05-09T07:00:00Z")

    assert [form["title"] for form in await list_forms()] == ["Opening", "Count"]


async def test_r12_list_includes_received_reports_with_their_answers(list_forms, post_report, form):
    receipt = (await post_report(form)).json()

    [report] = (await list_forms())[0]["reports"]

    assert (report["serverAck"], report["values"]) == (receipt["serverAck"], {"voters": 412})


async def test_list_omits_the_reports_of_other_observers(list_forms, post_report, form, resources):
    await post_report(form)
    other_headers = await create_observer_headers(resources, await create_observer(resources))

    assert (await list_forms(other_headers))[0]["reports"] == []


async def test_list_includes_the_earlier_version_that_a_report_uses(
    list_forms, post_report, form, resources
):
    await post_report(form)
    await publish_form(resources, fields=[VOTERS_FIELD])
    await publish_form(resources, fields=[VOTERS_FIELD | {"max": 900}])

    [item] = await list_forms()

    assert item["version"] == 3
    assert [version["version"] for version in item["earlierVersions"]] == [1]


async def test_withdrawn_form_is_omitted(list_forms, form, resources):
    await set_form_withdrawn(resources, form.form_key, is_withdrawn=True)

    assert await list_forms() == []


async def test_withdrawn_form_stays_for_an_observer_who_reported(
    list_forms, post_report, form, resources
):
    await post_report(form)
    await set_form_withdrawn(resources, form.form_key, is_withdrawn=True)

    assert [item["isWithdrawn"] for item in await list_forms()] == [True]


@pytest.mark.parametrize("prefix", ["", "W/"])
async def test_unchanged_list_is_not_sent_again(client, observer_headers, form, prefix):
    etag = (await client.get("/forms", headers=observer_headers)).headers["etag"]

    response = await client.get(
        "/forms", headers=observer_headers | {"If-None-Match": prefix + etag}
    )

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_list_is_sent_again(client, observer_headers, form, resources):
    etag = (await client.get("/forms", headers=observer_headers)).headers["etag"]
    await publish_form(resources, title="Turnout at noon")

    response = await client.get("/forms", headers=observer_headers | {"If-None-Match": etag})

    assert response.json()["items"][0]["title"] == "Turnout at noon"
