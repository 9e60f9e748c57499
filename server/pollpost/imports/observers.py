"""Creates and updates accounts. An import never changes a password or removes an observer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from pollpost.imports.observer_matching import check_namesakes, match_observers
from pollpost.imports.observer_partners import (
    apply_partner_codes,
    check_partner_codes,
    check_separated_partners,
)
from pollpost.imports.observer_rows import ObserverRow, check_observer_rows, find_station_ids
from pollpost.imports.rows import parse_file
from pollpost.imports.schemas import ImportOptions, ObserverImportSummary
from pollpost.imports.shifts import build_shift
from pollpost.imports.tables import SourceFile
from pollpost.imports.transactions import open_import_session
from pollpost.progress import ProgressCallback, ignore_progress
from pollpost.resources import Resources
from pollpost.roster.credentials import (
    CredentialsCallback,
    build_observer,
    generate_observer_code,
    ignore_credentials,
    issue_passwords,
)
from pollpost.roster.models import Observer, Shift
from pollpost.roster.partners import end_partnerships, pair_observers
from pollpost.roster.shifts import find_changed_shifts, move_shifts, replace_shifts
from pollpost.roster.stations import load_station_index


async def import_observers(
    resources: Resources,
    file: SourceFile,
    options: ImportOptions,
    report_progress: ProgressCallback = ignore_progress,
    save_credentials: CredentialsCallback = ignore_credentials,
) -> ObserverImportSummary:
    parsed = await parse_file(resources.settings, file, options, ObserverRow, report_progress)
    async with open_import_session(resources, options) as session:
        station_ids = find_station_ids(parsed, await load_station_index(session))
        stored = (await session.scalars(select(Observer))).all()
        check_observer_rows(parsed)
        matches = match_observers(parsed, station_ids, stored)
        if not options.allow_namesakes:
            check_namesakes(parsed, stored, matches)
        check_partner_codes(parsed, stored, matches)
        check_separated_partners(parsed, station_ids, stored, matches)
        parsed.problems.raise_if_any()

        moved_ids = {
            observer.id
            for row_number, observer in matches.items()
            if observer.station_id != station_ids[row_number]
        }
        created = _build_new_observers(parsed.rows, station_ids, stored, matches)
        imported = matches | created
        for row_number, row in parsed.rows.items():
            _apply_row(imported[row_number], row, station_ids[row_number])

        observers = [*stored, *created.values()]
        end_partnerships(observers, moved_ids)
        apply_partner_codes(parsed.rows, imported, observers)
        pair_observers(observers)

        # A flush would lock the changed rows, and their sign-ins, while passwords are hashed.
        with session.no_autoflush:
            shifts = await find_changed_shifts(session, _build_shifts(parsed.rows, imported))
        ids_with_new_shifts = {shift.observer_id for shift in shifts}
        updated_count = sum(
            session.is_modified(observer) or observer.id in ids_with_new_shifts
            for observer in matches.values()
        )

        credentials = []
        if not options.dry_run:
            credentials = await issue_passwords(list(created.values()), report_progress)
            session.add_all(created.values())
            await session.flush()
            await move_shifts(session, moved_ids)
            await replace_shifts(session, shifts)
            save_credentials(credentials)
    return ObserverImportSummary(
        source=parsed.source,
        row_count=len(parsed.rows),
        created_count=len(created),
        updated_count=updated_count,
        credentials=credentials,
    )


def _build_new_observers(
    rows: dict[int, ObserverRow],
    station_ids: dict[int, UUID],
    stored: Sequence[Observer],
    matches: dict[int, Observer],
) -> dict[int, Observer]:
    used_codes = {observer.observer_code for observer in stored}
    used_codes |= {row.observer_code for row in rows.values() if row.observer_code}
    return {
        row_number: build_observer(
            row.observer_code or generate_observer_code(used_codes),
            station_ids[row_number],
            row.package_code,
        )
        for row_number, row in rows.items()
        if row_number not in matches
    }


def _apply_row(observer: Observer, row: ObserverRow, station_id: UUID) -> None:
    observer.full_name = row.full_name
    observer.phone = row.phone
    observer.station_id = station_id
    observer.email = row.email or observer.email


def _build_shifts(rows: dict[int, ObserverRow], imported: dict[int, Observer]) -> list[Shift]:
    return [
        build_shift(imported[row_number], row.shift_role, row.shift_start, row.shift_end)
        for row_number, row in rows.items()
        if row.shift_start and row.shift_end
    ]
