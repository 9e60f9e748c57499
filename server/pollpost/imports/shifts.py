"""Sets the shifts of stored observers, who may have several each."""

from datetime import datetime

from pydantic import BaseModel

from pollpost.imports.cells import Instant, Role
from pollpost.imports.errors import ImportProblems
from pollpost.imports.observer_codes import find_observers
from pollpost.imports.rows import find_duplicate_rows, parse_file
from pollpost.imports.schemas import ImportOptions, ImportSummary
from pollpost.imports.tables import SourceFile
from pollpost.imports.transactions import open_import_session
from pollpost.progress import ProgressCallback, ignore_progress
from pollpost.resources import Resources
from pollpost.roster.fields import ObserverCode
from pollpost.roster.models import Observer, Shift, ShiftRole
from pollpost.roster.shifts import find_changed_shifts, replace_shifts


class ShiftRow(BaseModel):
    observer_code: ObserverCode
    shift_role: Role | None = None
    shift_start: Instant
    shift_end: Instant


async def import_shifts(
    resources: Resources,
    file: SourceFile,
    options: ImportOptions,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportSummary:
    parsed = await parse_file(resources.settings, file, options, ShiftRow, report_progress)
    async with open_import_session(resources, options) as session:
        codes = {row_number: row.observer_code for row_number, row in parsed.rows.items()}
        observers = await find_observers(session, codes, parsed.problems)
        for row_number, row in parsed.rows.items():
            check_shift_times(parsed.problems, row_number, row.shift_start, row.shift_end)
        for row_number, first_row_number in find_duplicate_rows(
            parsed.rows, lambda row: (row.observer_code, row.shift_start)
        ):
            message = f"repeats the start of this observer's shift in row {first_row_number}"
            parsed.problems.add(row_number, "shift_start", None, message)
        parsed.problems.raise_if_any()

        shifts = [
            build_shift(observers[row_number], row.shift_role, row.shift_start, row.shift_end)
            for row_number, row in parsed.rows.items()
        ]
        await replace_shifts(session, await find_changed_shifts(session, shifts))
    return ImportSummary(source=parsed.source, row_count=len(parsed.rows))


def check_shift_times(
    problems: ImportProblems, row_number: int, start: datetime | None, end: datetime | None
) -> None:
    if start is None or end is None:
        column = "shift_start" if start is None else "shift_end"
        problems.add(row_number, column, None, "a shift needs both shift_start and shift_end")
    elif end <= start:
        problems.add(
            row_number,
            "shift_end",
            None,
            "must be after shift_start; a shift past midnight ends on the next date",
        )


def build_shift(
    observer: Observer, role: ShiftRole | None, start: datetime, end: datetime
) -> Shift:
    return Shift(
        observer_id=observer.id,
        station_id=observer.station_id,
        role=role or ShiftRole.FULL,
        starts_at=start,
        ends_at=end,
    )
