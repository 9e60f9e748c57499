import pytest

from pollpost.imports.schemas import ImportOptions
from pollpost.imports.stations import import_stations
from tests.imports.files import build_csv, get_import_error


@pytest.fixture
def import_rows(resources):
    async def import_rows(*rows, **options):
        file = build_csv("number,name,address,municipality,region,lat,lng", *rows)
        return await import_stations(resources, file, ImportOptions(**options))

    return import_rows


async def test_missing_name_falls_back_to_the_address(import_rows, load_stations):
    await import_rows("1,,Mill Road,Northfield,,,")

    assert (await load_stations())[0].name == "Mill Road"


async def test_number_may_repeat_across_municipalities_and_regions(import_rows):
    summary = await import_rows(
        "1,Hall,Mill Road,Northfield,East,,",
        "1,Hall,Mill Road,Northfield,West,,",
        "1,Hall,Mill Road,Southfield,West,,",
    )

    assert summary.created_count == 3


async def test_repeated_import_changes_nothing(import_rows):
    await import_rows("1,Hall,Mill Road,Northfield,,52.1,21.0")

    summary = await import_rows("1,Hall,Mill Road,Northfield,,52.1,21.0")

    assert (summary.created_count, summary.updated_count) == (0, 0)


async def test_changed_row_updates_its_station(import_rows, load_stations):
    await import_rows("1,Hall,Mill Road,Northfield,,,")

    await import_rows("1,Library,Mill Road,Northfield,,,")

    assert [station.name for station in await load_stations()] == ["Library"]


async def test_empty_coordinates_keep_the_stored_ones(import_rows, load_stations):
    await import_rows("1,Hall,Mill Road,Northfield,,52.1,21.0")

    await import_rows("1,Hall,Mill Road,Northfield,,,")

    assert (await load_stations())[0].lat == 52.1


async def test_municipality_gets_one_spelling(import_rows, load_stations):
    await import_rows("1,Hall,Mill Road,Northfield,,,", "2,Hall,Mill Road,NORTHFIELD,,,")

    assert {station.municipality for station in await load_stations()} == {"Northfield"}


@pytest.mark.parametrize(
    "row",
    ["7,Hall,Mill Road,Northfield,East,,", "007,Hall,Mill Road,Northfield,,,"],
    ids=["lost leading zeros", "lost region"],
)
async def test_damaged_identity_does_not_duplicate_a_station(import_rows, row):
    await import_rows("007,Hall,Mill Road,Northfield,East,,")

    assert "station '007' in the region 'East' exists" in await get_import_error(import_rows(row))


async def test_every_problem_is_reported_with_its_row_and_column(import_rows):
    error = await get_import_error(
        import_rows(
            "1,Hall,Mill Road,Northfield,,,",
            "1,Hall,Mill Road,Northfield,,,",
            "2,Hall,,Northfield,,,",
            "3,Hall,Mill Road,Northfield,,north,21",
            "4,Hall,Mill Road,Northfield,,52,",
        )
    )

    assert [line.partition(":")[0] for line in error.splitlines()[1:]] == [
        "row 3, column number, value '1'",
        "row 4, column address",
        "row 5, column lat, value 'north'",
        "row 6, column lng",
    ]


async def test_one_bad_row_prevents_the_whole_import(import_rows, load_stations):
    await get_import_error(import_rows("1,Hall,Mill Road,Northfield,,,", "2,Hall,,Northfield,,,"))

    assert await load_stations() == []


async def test_dry_run_counts_without_storing(import_rows, load_stations):
    summary = await import_rows("1,Hall,Mill Road,Northfield,,,", dry_run=True)

    assert summary.created_count == 1
    assert await load_stations() == []
