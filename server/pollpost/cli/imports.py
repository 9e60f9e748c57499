from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path
from typing import Annotated, TypeVar

import typer

from pollpost.cli.credentials import CredentialsOutputOption, write_credentials
from pollpost.cli.progress import show_progress
from pollpost.cli.runner import run_command
from pollpost.imports import observers, schedules, shifts, stations
from pollpost.imports.cells import DateOrder
from pollpost.imports.schemas import ImportOptions, ImportSummary, RecordImportSummary
from pollpost.imports.tables import SourceFile, read_source_file
from pollpost.progress import ProgressCallback
from pollpost.resources import Resources

app = typer.Typer()

Summary = TypeVar("Summary", bound=ImportSummary)
Importer = Callable[[Resources, SourceFile, ImportOptions, ProgressCallback], Awaitable[Summary]]

FileArgument = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Check the file; change nothing.")]
ColumnMapOption = Annotated[
    list[str] | None,
    typer.Option(metavar="COLUMN=HEADER", help="Read a column from another header. Repeatable."),
]
EncodingOption = Annotated[
    str | None, typer.Option(help="For a CSV file that is not UTF-8, such as cp1250.")
]
SheetOption = Annotated[str | None, typer.Option(help="The sheet of a workbook to read.")]
DateOrderOption = Annotated[DateOrder | None, typer.Option(help="For dates such as 03/04/2027.")]
PhoneRegionOption = Annotated[
    str | None,
    typer.Option(help="The country of numbers without +, such as PL. Default: TEAM_PHONE's."),
]
AllowNamesakesOption = Annotated[
    bool,
    typer.Option("--allow-namesakes", help="Treat a row that shares only a name as a new person."),
]


@app.command()
def import_stations(
    file: FileArgument,
    dry_run: DryRunOption = False,
    column_map: ColumnMapOption = None,
    encoding: EncodingOption = None,
    sheet: SheetOption = None,
) -> None:
    """Create and update polling stations.

    Columns: number, address, municipality. Optional: name, region, lat, lng.
    """
    _run_import(
        stations.import_stations,
        file,
        dry_run=dry_run,
        column_map=column_map or [],
        encoding=encoding,
        sheet=sheet,
    )


@app.command()
def import_observers(
    file: FileArgument,
    credentials_output: CredentialsOutputOption,
    dry_run: DryRunOption = False,
    column_map: ColumnMapOption = None,
    encoding: EncodingOption = None,
    sheet: SheetOption = None,
    date_order: DateOrderOption = None,
    phone_region: PhoneRegionOption = None,
    allow_namesakes: AllowNamesakesOption = False,
) -> None:
    """Create and update accounts. Existing passwords are kept.

    Columns: full_name, phone, station_number, municipality.
    Optional: region, email, observer_code, package_code, partner_code,
    shift_start, shift_end, shift_role.
    """
    save_credentials = partial(write_credentials, credentials_output)
    summary = _run_import(
        partial(observers.import_observers, save_credentials=save_credentials),
        file,
        dry_run=dry_run,
        column_map=column_map or [],
        encoding=encoding,
        sheet=sheet,
        date_order=date_order,
        phone_region=phone_region,
        allow_namesakes=allow_namesakes,
    )
    if summary.credentials:
        typer.echo(f"The new accounts' passwords are in {credentials_output}, and nowhere else.")


@app.command()
def import_shifts(
    file: FileArgument,
    dry_run: DryRunOption = False,
    column_map: ColumnMapOption = None,
    encoding: EncodingOption = None,
    sheet: SheetOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Replace the shifts of the observers in the file.

    Columns: observer_code, shift_start, shift_end. Optional: shift_role.
    """
    _run_import(
        shifts.import_shifts,
        file,
        dry_run=dry_run,
        column_map=column_map or [],
        encoding=encoding,
        sheet=sheet,
        date_order=date_order,
    )


@app.command()
def import_schedules(
    file: FileArgument,
    dry_run: DryRunOption = False,
    column_map: ColumnMapOption = None,
    encoding: EncodingOption = None,
    sheet: SheetOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Replace the schedules of everyone, municipalities, stations or observers.

    Columns: title, at. Optional: note, observer_code, region, municipality, station_number.
    """
    _run_import(
        schedules.import_schedules,
        file,
        dry_run=dry_run,
        column_map=column_map or [],
        encoding=encoding,
        sheet=sheet,
        date_order=date_order,
    )


def _run_import(importer: Importer[Summary], path: Path, **options: object) -> Summary:
    with show_progress() as report_progress:
        summary = run_command(
            lambda resources: importer(
                resources,
                read_source_file(path),
                ImportOptions.model_validate(options),
                report_progress,
            )
        )
    _print_summary(summary)
    if options["dry_run"]:
        typer.echo("Dry run: nothing was changed.")
    return summary


def _print_summary(summary: ImportSummary) -> None:
    source = summary.source
    origin = f"sheet {source.sheet_name!r}" if source.sheet_name else f"{source.encoding} text"
    typer.echo(f"Rows: {summary.row_count}, from {origin}")
    if source.encoding and source.sample_words:
        typer.echo(f"If any of {source.sample_words} is misspelled, pass another --encoding.")
    if source.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(source.ignored_columns)}")
    if isinstance(summary, RecordImportSummary):
        typer.echo(f"Created: {summary.created_count}, updated: {summary.updated_count}")
