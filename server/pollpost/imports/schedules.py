"""Replaces the schedule of each scope that the file names."""

from pydantic import BaseModel

from pollpost.imports.cells import Instant
from pollpost.imports.observer_codes import find_observers
from pollpost.imports.rows import find_duplicate_rows, parse_file
from pollpost.imports.schemas import ImportOptions, ImportSummary
from pollpost.imports.tables import SourceFile
from pollpost.imports.transactions import open_import_session
from pollpost.progress import ProgressCallback, ignore_progress
from pollpost.resources import Resources
from pollpost.roster import schedules
from pollpost.roster.fields import MultiLine, ObserverCode, SingleLine
from pollpost.roster.models import ScheduleItem
from pollpost.roster.stations import StationIndex, StationLookupError, load_station_index


class ScheduleRow(BaseModel):
    title: SingleLine
    at: Instant
    note: MultiLine | None = None
    observer_code: ObserverCode | None = None
    region: SingleLine | None = None
    municipality: SingleLine | None = None
    station_number: SingleLine | None = None


async def import_schedules(
    resources: Resources,
    file: SourceFile,
    options: ImportOptions,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportSummary:
    parsed = await parse_file(resources.settings, file, options, ScheduleRow, report_progress)
    async with open_import_session(resources, options) as session:
        codes = {
            row_number: row.observer_code
            for row_number, row in parsed.rows.items()
            if row.observer_code
        }
        observers = await find_observers(session, codes, parsed.problems)
        scopes = {
            row_number: schedules.format_observer_scope(observer.id)
            for row_number, observer in observers.items()
        }
        index = await load_station_index(session)
        for row_number in parsed.rows.keys() - codes.keys():
            try:
                scopes[row_number] = _get_location_scope(parsed.rows[row_number], index)
            except StationLookupError as error:
                parsed.problems.add(row_number, error.column, error.value, error.detail)
        for row_number, first_row_number in find_duplicate_rows(
            parsed.rows, ScheduleRow.model_dump_json
        ):
            title = parsed.rows[row_number].title
            parsed.problems.add(row_number, "title", title, f"repeats row {first_row_number}")
        parsed.problems.raise_if_any()

        items = [
            ScheduleItem(scope=scopes[row_number], title=row.title, at=row.at, note=row.note)
            for row_number, row in parsed.rows.items()
        ]
        await schedules.replace_schedule_items(session, items)
    return ImportSummary(source=parsed.source, row_count=len(parsed.rows))


def _get_location_scope(row: ScheduleRow, index: StationIndex) -> str:
    if row.municipality is None:
        if row.region or row.station_number:
            raise StationLookupError(
                "municipality", None, "a value is required with region or station_number"
            )
        return schedules.EVERYONE_SCOPE
    if row.station_number is None:
        station = index.get_municipality_station(row.region, row.municipality)
        return schedules.format_municipality_scope(station)
    station = index.get_station(row.region, row.municipality, row.station_number)
    return schedules.format_station_scope(station)
