import pytest

from pollpost.imports.schedules import import_schedules
from pollpost.imports.schemas import ImportOptions
from tests.events.support import connect_phone, receive_frame
from tests.factories import create_observer, create_observer_headers, create_station
from tests.imports.files import build_csv, get_import_error


@pytest.fixture
async def observer(resources, stations):
    return await create_observer(resources, observer_code="AAAAAAAA", station_id=stations[0].id)


@pytest.fixture
def import_rows(resources):
    async def import_rows(*rows):
        file = build_csv("title,at,municipality,station_number,observer_code", *rows)
        return await import_schedules(resources, file, ImportOptions())

    return import_rows


async def get_titles(client, headers):
    schedule = (await client.get("/me", headers=headers)).json()["schedule"]
    return [item["title"] for item in schedule]


async def test_schedule_merges_all_scopes_in_time_order(import_rows, client, observer_headers):
    await import_rows(
        "Everyone,2027-05-16 09:00,,,",
        "Municipality,2027-05-16 08:00,northfield,,",
        "Station,2027-05-16 07:00,Northfield,001,",
        "Observer,2027-05-16 06:00,,,AAAAAAAA",
    )

    titles = await get_titles(client, observer_headers)
    assert titles == ["Observer", "Station", "Municipality", "Everyone"]


async def test_items_of_other_scopes_are_not_shown(
    resources, import_rows, client, observer_headers
):
    await create_station(resources, municipality="Southfield")
    await create_observer(resources, observer_code="BBBBBBBB")

    await import_rows(
        "Municipality,2027-05-16 08:00,Southfield,,",
        "Station,2027-05-16 07:00,Northfield,002,",
        "Observer,2027-05-16 06:00,,,BBBBBBBB",
    )

    assert await get_titles(client, observer_headers) == []


async def test_import_replaces_only_the_scopes_that_it_names(import_rows, client, observer_headers):
    await import_rows("Polls open,2027-05-16 07:00,,,", "Old,2027-05-16 08:00,,,AAAAAAAA")

    await import_rows("New,2027-05-16 08:00,,,AAAAAAAA")

    assert await get_titles(client, observer_headers) == ["Polls open", "New"]


async def test_observer_created_later_gets_the_schedule(resources, import_rows, client):
    await import_rows("Polls open,2027-05-16 07:00,,,")

    headers = await create_observer_headers(resources, await create_observer(resources))

    assert await get_titles(client, headers) == ["Polls open"]


async def test_station_without_a_municipality_is_refused(import_rows):
    error = await get_import_error(import_rows("Arrive,2027-05-16 07:00,,001,"))

    assert "row 2, column municipality: a value is required" in error


async def test_connected_phone_is_told_to_sync(import_rows, server_url, observer_headers):
    async with connect_phone(server_url, observer_headers) as socket:
        await import_rows("Polls open,2027-05-16 07:00,,,")

        assert await receive_frame(socket, "content-changed")
