import pytest
from sqlalchemy import select

from pollpost.imports.schemas import ImportOptions
from pollpost.imports.shifts import import_shifts
from pollpost.roster.models import Shift
from tests.imports.files import ANA, build_csv, get_import_error, import_observer_rows

SHIFT_COLUMNS = "shift_role,shift_start,shift_end"
MORNING = "Morning,2027-05-16 06:30,2027-05-16 14:00"
COUNT = "count,2027-05-16 21:00,2027-05-17 02:00"


@pytest.fixture
def import_rows(resources, observer):
    async def import_rows(*shifts, code=observer.observer_code):
        file = build_csv(f"observer_code,{SHIFT_COLUMNS}", *(f"{code},{shift}" for shift in shifts))
        return await import_shifts(resources, file, ImportOptions())

    return import_rows


async def test_observer_sees_their_shifts_in_time_order(import_rows, client, observer_headers):
    await import_rows(COUNT, MORNING)

    shifts = (await client.get("/me", headers=observer_headers)).json()["shifts"]
    assert [(shift["role"], shift["startsAt"]) for shift in shifts] == [
        ("morning", "2027-05-16T04:30:00Z"),
        ("count", "2027-05-16T19:00:00Z"),
    ]


async def test_import_replaces_the_earlier_shifts(import_rows, session):
    await import_rows(MORNING)
    await import_rows(COUNT)

    assert list(await session.scalars(select(Shift.role))) == ["count"]


async def test_shift_that_ends_before_it_starts_is_refused(import_rows):
    error = await get_import_error(import_rows("count,2027-05-16 21:00,2027-05-16 02:00"))

    assert "row 2, column shift_end: must be after shift_start" in error


async def test_repeated_shift_is_refused(import_rows):
    assert "row 3, column shift_start" in await get_import_error(import_rows(MORNING, MORNING))


async def test_unknown_observer_is_refused(import_rows):
    error = await get_import_error(import_rows(MORNING, code="ZZZZZZZZ"))

    assert "row 2, column observer_code, value 'ZZZZZZZZ'" in error


async def test_shift_follows_an_observer_whom_an_import_moves(resources, stations, session):
    await import_observer_rows(resources, f"{ANA},{MORNING}", extra_columns=SHIFT_COLUMNS)

    await import_observer_rows(resources, "Ana,+48601000001,002,Northfield")

    assert await session.scalar(select(Shift.station_id)) == stations[1].id


@pytest.mark.usefixtures("stations")
async def test_shift_role_without_times_is_refused(resources):
    pending_import = import_observer_rows(
        resources, f"{ANA},morning,,", extra_columns=SHIFT_COLUMNS
    )

    assert "needs both shift_start and shift_end" in await get_import_error(pending_import)
