"""The columns of the observer import, and the checks that need no stored observers."""

from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel

from pollpost.imports.cells import Instant, Phone, Role
from pollpost.imports.rows import ParsedFile, find_duplicate_rows
from pollpost.imports.shifts import check_shift_times
from pollpost.roster.fields import Email, ObserverCode, PackageCode, SingleLine
from pollpost.roster.stations import StationIndex, StationLookupError, normalize_name


class ObserverRow(BaseModel):
    full_name: SingleLine
    phone: Phone
    station_number: SingleLine
    municipality: SingleLine
    region: SingleLine | None = None
    email: Email | None = None
    observer_code: ObserverCode | None = None
    package_code: PackageCode | None = None
    shift_role: Role | None = None
    shift_start: Instant | None = None
    shift_end: Instant | None = None
    partner_code: Annotated[SingleLine, AfterValidator(str.upper)] | None = None


_UNIQUE_KEYS: dict[str, Callable[[ObserverRow], object]] = {
    "full_name": lambda row: (normalize_name(row.full_name), row.phone),
    "email": lambda row: row.email,
    "observer_code": lambda row: row.observer_code,
    "package_code": lambda row: row.package_code,
}


def check_observer_rows(parsed: ParsedFile[ObserverRow]) -> None:
    for column, get_key in _UNIQUE_KEYS.items():
        for row_number, first_row_number in find_duplicate_rows(parsed.rows, get_key):
            parsed.problems.add(
                row_number,
                column,
                getattr(parsed.rows[row_number], column),
                f"repeats row {first_row_number}; each observer has one row and their own "
                "e-mail address and codes",
            )
    for row_number, row in parsed.rows.items():
        if row.shift_role or row.shift_start or row.shift_end:
            check_shift_times(parsed.problems, row_number, row.shift_start, row.shift_end)


def find_station_ids(parsed: ParsedFile[ObserverRow], index: StationIndex) -> dict[int, UUID]:
    """Return the station by row number. A row whose station is not found becomes a problem."""
    station_ids = {}
    for row_number, row in parsed.rows.items():
        try:
            station = index.get_station(row.region, row.municipality, row.station_number)
        except StationLookupError as error:
            parsed.problems.add(row_number, error.column, error.value, error.detail)
        else:
            station_ids[row_number] = station.id
    return station_ids
