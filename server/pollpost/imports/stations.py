"""Creates and updates stations, which are identified by region, municipality and number."""

from collections.abc import Iterable, Sequence

from pydantic import BaseModel

from pollpost.imports.cells import Latitude, Longitude
from pollpost.imports.rows import ParsedFile, find_duplicate_rows, parse_file
from pollpost.imports.schemas import ImportOptions, RecordImportSummary
from pollpost.imports.tables import SourceFile
from pollpost.imports.transactions import open_import_session
from pollpost.progress import ProgressCallback, ignore_progress
from pollpost.resources import Resources
from pollpost.roster.fields import MultiLine, SingleLine
from pollpost.roster.models import Station
from pollpost.roster.stations import StationIndex, load_station_index, normalize_name


class StationRow(BaseModel):
    number: SingleLine
    name: SingleLine | None = None
    address: MultiLine
    municipality: SingleLine
    region: SingleLine = ""
    lat: Latitude | None = None
    lng: Longitude | None = None


async def import_stations(
    resources: Resources,
    file: SourceFile,
    options: ImportOptions,
    report_progress: ProgressCallback = ignore_progress,
) -> RecordImportSummary:
    parsed = await parse_file(resources.settings, file, options, StationRow, report_progress)
    async with open_import_session(resources, options) as session:
        index = await load_station_index(session)
        _check_rows(parsed)
        _check_similar_stations(parsed, index)
        parsed.problems.raise_if_any()

        stored_stations = {_get_key(station): station for station in index.stations}
        new_stations = []
        for row in parsed.rows.values():
            station = stored_stations.get(_get_key(row))
            if station is None:
                station = Station(region=row.region, municipality=row.municipality)
                new_stations.append(station)
            _apply_row(station, row)
        _unify_spellings([*index.stations, *new_stations], parsed.rows.values())

        updated_count = sum(map(session.is_modified, index.stations))
        session.add_all(new_stations)
    return RecordImportSummary(
        source=parsed.source,
        row_count=len(parsed.rows),
        created_count=len(new_stations),
        updated_count=updated_count,
    )


def _get_key(station: Station | StationRow) -> tuple[str, str, str]:
    return (
        normalize_name(station.region),
        normalize_name(station.municipality),
        station.number.casefold(),
    )


def _check_rows(parsed: ParsedFile[StationRow]) -> None:
    for row_number, first_row_number in find_duplicate_rows(parsed.rows, _get_key):
        parsed.problems.add(
            row_number,
            "number",
            parsed.rows[row_number].number,
            f"repeats the station of row {first_row_number}; delete one, or add a region column",
        )
    for row_number, row in parsed.rows.items():
        if (row.lat is None) != (row.lng is None):
            column = "lat" if row.lat is None else "lng"
            parsed.problems.add(row_number, column, None, "give both lat and lng, or neither")


def _check_similar_stations(parsed: ParsedFile[StationRow], index: StationIndex) -> None:
    """Refuse a new row that is probably a stored station without its region or leading zeros."""
    file_keys = {_get_key(row) for row in parsed.rows.values()}
    for row_number, row in parsed.rows.items():
        similar = index.find_similar_stations(row.region or None, row.municipality, row.number)
        if any(_get_key(station) == _get_key(row) for station in similar):
            continue
        for station in similar:
            if _get_key(station) not in file_keys:
                region = f" in the region {station.region!r}" if station.region else ""
                parsed.problems.add(
                    row_number,
                    "number",
                    row.number,
                    f"station {station.number!r}{region} exists; write it the same way, "
                    "or list both stations if they differ",
                )


def _apply_row(station: Station, row: StationRow) -> None:
    station.number = row.number
    station.address_text = row.address
    station.name = row.name or row.address.replace("\n", ", ")
    if row.lat is not None:
        station.lat, station.lng = row.lat, row.lng


def _unify_spellings(stations: Sequence[Station], rows: Iterable[StationRow]) -> None:
    """Use the file's first spelling of each name everywhere, since audiences match it exactly."""
    regions: dict[str, str] = {}
    municipalities: dict[str, str] = {}
    for row in rows:
        regions.setdefault(normalize_name(row.region), row.region)
        municipalities.setdefault(normalize_name(row.municipality), row.municipality)
    for station in stations:
        station.region = regions.get(normalize_name(station.region), station.region)
        station.municipality = municipalities.get(
            normalize_name(station.municipality), station.municipality
        )
