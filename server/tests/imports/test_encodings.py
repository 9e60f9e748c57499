import pytest

from pollpost.imports.schemas import ImportOptions
from pollpost.imports.stations import import_stations
from tests.imports.files import build_csv, get_import_error

CODE_PAGE_NAMES = [
    ("cp1252", "Besançon"),
    ("cp1250", "Łódź"),
    ("cp1250", "Dębica"),
    ("cp1251", "Вазов"),
    ("mac-roman", "Muñoz"),
]


def build_station_file(name, encoding):
    return build_csv(
        "number,name,address,municipality", f"1,{name},Mill Road,Northfield", encoding=encoding
    )


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
async def test_unicode_file_needs_no_option(resources, load_stations, encoding):
    await import_stations(resources, build_station_file("Łódź", encoding), ImportOptions())

    assert (await load_stations())[0].name == "Łódź"


@pytest.mark.parametrize(("encoding", "name"), CODE_PAGE_NAMES)
async def test_code_page_file_is_refused_with_the_option_that_reads_it(resources, encoding, name):
    file = build_station_file(name, encoding)

    error = await get_import_error(import_stations(resources, file, ImportOptions()))

    [line] = [line for line in error.splitlines() if f"--encoding {encoding} " in line]
    assert line.endswith(f": {name}")


@pytest.mark.parametrize(("encoding", "name"), CODE_PAGE_NAMES)
async def test_code_page_file_is_read_with_the_option(resources, load_stations, encoding, name):
    file = build_station_file(name, encoding)

    await import_stations(resources, file, ImportOptions(encoding=encoding))

    assert (await load_stations())[0].name == name


@pytest.mark.parametrize("encoding", ["utf-8", "no-such-encoding"])
async def test_wrong_encoding_option_is_refused(resources, encoding):
    file = build_station_file("École", "cp1252")

    error = await get_import_error(
        import_stations(resources, file, ImportOptions(encoding=encoding))
    )

    assert "--encoding" in error


async def test_code_page_option_is_refused_for_a_utf8_file(resources):
    file = build_station_file("Łódź", "utf-8")

    error = await get_import_error(
        import_stations(resources, file, ImportOptions(encoding="cp1252"))
    )

    assert "is valid UTF-8" in error


async def test_summary_shows_a_word_for_each_accented_letter(resources):
    file = build_station_file("Escuela José Muñoz y José", "utf-8")

    summary = await import_stations(resources, file, ImportOptions())

    assert summary.source.sample_words == ["José", "Muñoz"]
