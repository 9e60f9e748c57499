import pytest

from pollpost.imports.schemas import ImportOptions
from pollpost.imports.stations import import_stations
from pollpost.imports.tables import MAX_FILE_BYTES, SourceFile
from tests.imports.files import build_csv, get_import_error

HEADER = "number,name,address,municipality"
ROW = '007,Town Hall,"1 Mill Road, Northfield",Northfield'
DEFAULTS = ImportOptions()

LAYOUTS = {
    "semicolons": [
        "number;name;address;municipality",
        "007;Town Hall;1 Mill Road, Northfield;Northfield",
    ],
    "tabs": [
        "number\tname\taddress\tmunicipality",
        "007\tTown Hall\t1 Mill Road, Northfield\tNorthfield",
    ],
    "header case and spacing": [" Number ,NAME,Address, Municipality", ROW],
    "title above the header": ["Polling stations, 2027", "", HEADER, ROW],
    "empty rows": [HEADER, "", ",,,", ROW, " "],
    "repeated header": [HEADER, ROW, HEADER],
    "Windows line ends": [f"{HEADER}\r", f"{ROW}\r"],
    "spaces around values": [HEADER, '007 , Town\u00a0 Hall, "1 Mill Road, Northfield",Northfield'],
}


@pytest.mark.parametrize("lines", LAYOUTS.values(), ids=LAYOUTS)
async def test_layout_does_not_change_the_values(resources, load_stations, lines):
    await import_stations(resources, build_csv(*lines), DEFAULTS)

    [station] = await load_stations()
    assert (station.number, station.name) == ("007", "Town Hall")
    assert station.address_text == "1 Mill Road, Northfield"


async def test_address_keeps_its_line_breaks(resources, load_stations):
    file = build_csv(HEADER, '1,Hall,"1 Mill Road\r\nNorthfield",Northfield')

    await import_stations(resources, file, DEFAULTS)

    assert (await load_stations())[0].address_text == "1 Mill Road\nNorthfield"


async def test_column_map_reads_other_headers(resources, load_stations):
    file = build_csv("precinct_id,name,address,Town name", ROW)
    options = ImportOptions(column_map=["number=precinct_id", "municipality=town name"])

    await import_stations(resources, file, options)

    [station] = await load_stations()
    assert (station.number, station.municipality) == ("007", "Northfield")


async def test_problem_names_the_header_of_the_file(resources):
    file = build_csv("precinct_id,name,address,municipality", ",Hall,Mill Road,Northfield")
    options = ImportOptions(column_map=["number=precinct_id"])

    error = await get_import_error(import_stations(resources, file, options))

    assert "row 2, column precinct_id: a value is required" in error


@pytest.mark.parametrize(
    ("entry", "expected"), [("precinct=id", "COLUMN is one of"), ("lat=y", "Missing columns: y.")]
)
async def test_mistyped_column_map_is_refused(resources, entry, expected):
    options = ImportOptions(column_map=[entry])

    error = await get_import_error(import_stations(resources, build_csv(HEADER, ROW), options))

    assert expected in error


async def test_ignored_columns_are_reported(resources):
    summary = await import_stations(resources, build_csv(f"{HEADER},notes", f"{ROW},x"), DEFAULTS)

    assert summary.source.ignored_columns == ["notes"]


BAD_FILES = {
    "empty": ([""], "is empty"),
    "one column": (["number", "1"], "no columns separated"),
    "NUL": ([HEADER, ROW, ROW + "\0"], "Line 3 contains a NUL"),
    "header only": ([HEADER], "no rows below its header"),
    "missing column": (["id,name,address,municipality", ROW], "--column-map number=HEADER"),
    "repeated column": ([f"{HEADER},Name", f"{ROW},Hall"], "'Name' more than once"),
    "unclosed quote": ([HEADER, ROW, '8,"Hall,Mill Road,Northfield'], "row 3: invalid CSV"),
    "unquoted comma": (
        [HEADER, ROW, "8,Hall,Mill Road, 2,Northfield"],
        "row 3, column 5, value 'Northfield': the row has more cells",
    ),
    "formula error": (
        [HEADER, "8,#REF!,Mill Road,Northfield"],
        "value '#REF!': is a formula error",
    ),
    "control character": ([HEADER, ROW, "8,Hall\x1b,Mill Road,Northfield"], "row 3, column name"),
}


@pytest.mark.parametrize(("lines", "expected"), BAD_FILES.values(), ids=BAD_FILES)
async def test_bad_file_is_refused_with_its_cause(resources, lines, expected):
    assert expected in await get_import_error(
        import_stations(resources, build_csv(*lines), DEFAULTS)
    )


async def test_oversized_file_is_refused(resources):
    file = SourceFile("roster.csv", bytes(MAX_FILE_BYTES + 1))

    assert "exceeds" in await get_import_error(import_stations(resources, file, DEFAULTS))
