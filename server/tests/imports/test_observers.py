import asyncio

import pytest

from tests.factories import create_observer_headers, create_station
from tests.imports.files import ANA, ANA_NAMESAKE, BEN, get_import_error, import_observer_rows

pytestmark = pytest.mark.usefixtures("stations")


async def test_a5_new_phone_keeps_the_account_and_its_password(resources, client, load_observers):
    [credentials] = (await import_observer_rows(resources, ANA)).credentials

    await import_observer_rows(resources, "Ana,+48 601 999 999,001,Northfield")

    login = {"login": credentials.observer_code, "password": credentials.password}
    response = await client.post("/auth/login", json=login)
    assert response.json()["observer"]["phone"] == "+48601999999"
    assert (await load_observers())["Ana"].id == credentials.observer_id


async def test_a5_new_phone_reaches_the_partner(resources, client, load_observers):
    await import_observer_rows(resources, ANA, BEN)
    headers = await create_observer_headers(resources, (await load_observers())["Ben"])

    await import_observer_rows(resources, "Ana,+48 601 999 999,001,Northfield", BEN)

    assert (await client.get("/me", headers=headers)).json()["partner"]["phone"] == "+48601999999"


async def test_repeated_import_changes_nothing(resources):
    rows = [f"{row},morning,2027-05-16 06:30,2027-05-16 14:00" for row in (ANA, BEN)]
    columns = "shift_role,shift_start,shift_end"
    await import_observer_rows(resources, *rows, extra_columns=columns)

    summary = await import_observer_rows(resources, *rows, extra_columns=columns)

    assert (summary.created_count, summary.updated_count, summary.credentials) == (0, 0, [])


async def test_simultaneous_imports_create_an_account_once(resources):
    summaries = await asyncio.gather(*(import_observer_rows(resources, ANA) for _ in range(2)))

    assert sorted(summary.created_count for summary in summaries) == [0, 1]


CHANGED_ROWS = {
    "station": "Ana,+48601000001,002,Northfield,,",
    "name, with the e-mail": "Anna,+48601000001,001,Northfield,ana@example.org,",
    "phone and station, with the e-mail": "Ana,+48601999999,002,Northfield,ANA@example.org,",
    "everything, with the code": "Anna,+48601999999,002,Northfield,new@example.org,k7m2p9xa",
}


@pytest.mark.parametrize("row", CHANGED_ROWS.values(), ids=CHANGED_ROWS)
async def test_changed_row_updates_its_account(resources, row):
    columns = "email,observer_code"
    await import_observer_rows(resources, f"{ANA},ana@example.org,K7M2P9XA", extra_columns=columns)

    summary = await import_observer_rows(resources, row, extra_columns=columns)

    assert (summary.created_count, summary.updated_count) == (0, 1)


async def test_known_name_with_another_phone_and_station_asks_for_the_code(resources):
    [credentials] = (await import_observer_rows(resources, ANA)).credentials

    error = await get_import_error(import_observer_rows(resources, ANA_NAMESAKE))

    assert f"also the name of observer {credentials.observer_code}; give that" in error


async def test_namesake_is_a_new_account_if_the_file_lists_both(resources):
    await import_observer_rows(resources, ANA)

    summary = await import_observer_rows(resources, ANA, ANA_NAMESAKE)

    assert summary.created_count == 1


async def test_namesake_with_an_unused_code_is_a_new_account(resources):
    await import_observer_rows(resources, ANA)

    summary = await import_observer_rows(
        resources, f"{ANA_NAMESAKE},K7M2P9XA", extra_columns="observer_code"
    )

    assert summary.created_count == 1


async def test_two_people_sharing_a_phone_can_be_imported_again(resources):
    rows = [ANA, "Ben,+48601000001,001,Northfield"]
    await import_observer_rows(resources, *rows)

    summary = await import_observer_rows(resources, *rows)

    assert (summary.created_count, summary.updated_count) == (0, 0)


async def test_known_phone_under_another_name_asks_for_the_code(resources):
    [credentials] = (await import_observer_rows(resources, ANA)).credentials

    error = await get_import_error(
        import_observer_rows(resources, "Eve,+48601000001,001,Northfield")
    )

    assert f"set observer_code to {credentials.observer_code}" in error


async def test_new_phone_of_one_of_two_namesakes_asks_for_the_code(resources):
    await import_observer_rows(resources, ANA, "Ana,+48601000002,001,Northfield")

    error = await get_import_error(
        import_observer_rows(resources, "Ana,+48601999999,001,Northfield")
    )

    assert "give observer_code" in error


async def test_email_of_another_account_is_refused(resources):
    await import_observer_rows(resources, f"{ANA},ana@example.org", extra_columns="email")

    error = await get_import_error(
        import_observer_rows(resources, f"{BEN},ana@example.org", extra_columns="email")
    )

    assert "row 2, column email, value 'ana@example.org': belongs to observer" in error


async def test_empty_email_keeps_the_stored_one(resources, load_observers):
    await import_observer_rows(resources, f"{ANA},ana@example.org", extra_columns="email")

    await import_observer_rows(resources, f"{ANA},", extra_columns="email")

    assert (await load_observers())["Ana"].email == "ana@example.org"


async def test_given_package_code_is_used(resources):
    summary = await import_observer_rows(
        resources, f"{ANA},BOX-00017", extra_columns="package_code"
    )

    assert summary.credentials[0].package_code == "BOX-00017"


async def test_package_code_cannot_be_changed(resources):
    await import_observer_rows(resources, ANA)

    error = await get_import_error(
        import_observer_rows(resources, f"{ANA},BOX-00017", extra_columns="package_code")
    )

    assert "differs from the stored code" in error


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ([ANA, ANA], "row 3, column full_name, value 'Ana': repeats row 2"),
        (["Ana,+48601000001,1,Northfield"], "it has '001', so check the leading zeros"),
        (["Ana,+48601000001,9,Northfield"], "row 2, column station_number, value '9'"),
        (["Ana,+48601000001,001,Nortfield"], "row 2, column municipality, value 'Nortfield'"),
        ([f"{ANA},K7M2P9X0"], "without 0, O, 1 or I"),
    ],
)
async def test_bad_row_is_refused_with_its_cause(resources, rows, expected):
    pending_import = import_observer_rows(resources, *rows, extra_columns="observer_code")

    assert expected in await get_import_error(pending_import)


async def test_one_bad_row_prevents_the_whole_import(resources, load_observers):
    await get_import_error(import_observer_rows(resources, ANA, "Ben,unknown,001,Northfield"))

    assert await load_observers() == {}


async def test_station_in_two_regions_asks_for_the_region(resources):
    await create_station(resources, number="001", region="West")

    assert "row 2, column region" in await get_import_error(import_observer_rows(resources, ANA))


async def test_phone_region_option_reads_national_numbers(resources, load_observers):
    await import_observer_rows(resources, "Ana,601 000 001,001,Northfield", phone_region="pl")

    assert (await load_observers())["Ana"].phone == "+48601000001"


async def test_dry_run_does_not_store_an_update(resources, load_observers):
    await import_observer_rows(resources, ANA)

    await import_observer_rows(resources, "Ana,+48601999999,001,Northfield", dry_run=True)

    assert (await load_observers())["Ana"].phone == "+48601000001"
