from datetime import UTC, date, datetime

import pytest
from openpyxl import Workbook
from sqlalchemy import select

from pollpost.imports.schedules import import_schedules
from pollpost.imports.schemas import ImportOptions
from pollpost.imports.stations import import_stations
from pollpost.imports.tables import SourceFile
from pollpost.roster.models import ScheduleItem
from tests.imports.files import build_xlsx, get_import_error

HEADER = ["number", "address", "municipality"]
DEFAULTS = ImportOptions()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


@pytest.fixture
def workbook():
    return build_workbook(HEADER, [7, "Mill Road", "Northfield"])


async def test_number_cell_has_no_decimal_part(resources, load_stations, workbook):
    await import_stations(resources, build_xlsx(workbook), DEFAULTS)

    assert (await load_stations())[0].number == "7"


async def test_number_cell_keeps_the_leading_zeros_of_its_format(
    resources, load_stations, workbook
):
    workbook.active["A2"].number_format = "000"

    await import_stations(resources, build_xlsx(workbook), DEFAULTS)

    assert (await load_stations())[0].number == "007"


async def test_merged_cell_applies_to_each_of_its_rows(resources, load_stations, workbook):
    workbook.active.append([8, "Church Lane"])
    workbook.active.merge_cells("C2:C3")

    await import_stations(resources, build_xlsx(workbook), DEFAULTS)

    assert [station.municipality for station in await load_stations()] == ["Northfield"] * 2


async def test_sheet_without_the_columns_is_skipped(resources, workbook):
    workbook.create_sheet("Notes", index=0).append(["Updated in March"])

    summary = await import_stations(resources, build_xlsx(workbook), DEFAULTS)

    assert summary.source.sheet_name == "Sheet"


async def test_two_matching_sheets_are_ambiguous(resources, workbook):
    workbook.copy_worksheet(workbook.active)

    error = await get_import_error(import_stations(resources, build_xlsx(workbook), DEFAULTS))

    assert "--sheet" in error


async def test_sheet_option_chooses_a_sheet(resources, workbook):
    workbook.copy_worksheet(workbook.active).title = "South"

    summary = await import_stations(resources, build_xlsx(workbook), ImportOptions(sheet="South"))

    assert summary.source.sheet_name == "South"


async def test_datetime_cell_is_in_the_election_time_zone(resources, session):
    workbook = build_workbook(
        ["title", "at"], ["Arrive", datetime.fromisoformat("2027-05-09 06:30")]
    )

    await import_schedules(resources, build_xlsx(workbook), DEFAULTS)

    assert await session.scalar(select(ScheduleItem.at)) == datetime(2027, 5, 9, 4, 30, tzinfo=UTC)


async def test_date_cell_without_a_time_is_refused(resources):
    workbook = build_workbook(["title", "at"], ["Arrive", date(2027, 5, 9)])

    error = await get_import_error(import_schedules(resources, build_xlsx(workbook), DEFAULTS))

    assert "value '2027-05-09': expected a date and a time" in error


async def test_sheet_with_a_distant_cell_is_refused(resources, workbook):
    workbook.active["XFD100000"] = "x"

    error = await get_import_error(import_stations(resources, build_xlsx(workbook), DEFAULTS))

    assert "unused rows and columns" in error


async def test_damaged_workbook_is_refused(resources, workbook):
    file = SourceFile("roster.xlsx", build_xlsx(workbook).content[:500])

    assert "not a readable" in await get_import_error(import_stations(resources, file, DEFAULTS))
