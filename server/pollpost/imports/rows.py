"""Parses a file into validated rows. The fields of a row model are the import's columns."""

import asyncio
import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import BaseModel, ValidationError

from pollpost.imports.cells import CellFormats, clean_text
from pollpost.imports.csv_files import read_csv_table
from pollpost.imports.encodings import find_sample_words
from pollpost.imports.errors import ImportProblems, InvalidImportError
from pollpost.imports.headers import Header, find_header
from pollpost.imports.schemas import ImportOptions, ImportSource
from pollpost.imports.tables import SourceFile, Table, check_file_size
from pollpost.imports.workbooks import read_workbook_tables
from pollpost.progress import ProgressCallback
from pollpost.roster.phones import get_phone_region
from pollpost.settings import Settings

Row = TypeVar("Row", bound=BaseModel)

SPREADSHEET_ERROR_VALUES = ("#NULL!", "#DIV/0!", "#VALUE!", "#REF!", "#NAME?", "#NUM!", "#N/A")

_CONTROL_CHARACTER = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffd]")


@dataclass(frozen=True)
class ParsedFile(Generic[Row]):
    rows: dict[int, Row]
    """The valid rows, by their number in a spreadsheet program."""
    problems: ImportProblems
    source: ImportSource


async def parse_file(
    settings: Settings,
    file: SourceFile,
    options: ImportOptions,
    row_model: type[Row],
    report_progress: ProgressCallback,
) -> ParsedFile[Row]:
    formats = CellFormats(
        time_zone=settings.election_time_zone,
        phone_region=options.phone_region or get_phone_region(settings.team_phone),
        date_order=options.date_order,
    )
    tables = await asyncio.to_thread(_read_tables, file, options.encoding)
    fields = row_model.model_fields
    header = find_header(
        _select_sheet(tables, options.sheet),
        columns=list(fields),
        required_columns={column for column, field in fields.items() if field.is_required()},
        column_map=options.column_map,
    )
    return await asyncio.to_thread(_parse_rows, header, row_model, formats, report_progress)


def find_duplicate_rows(
    rows: dict[int, Row], get_key: Callable[[Row], object]
) -> list[tuple[int, int]]:
    """Return (row number, number of the first row with its key). A key of None is unique."""
    first_row_numbers: dict[object, int] = {}
    duplicates = []
    for row_number, row in rows.items():
        key = get_key(row)
        if key is not None and first_row_numbers.setdefault(key, row_number) != row_number:
            duplicates.append((row_number, first_row_numbers[key]))
    return duplicates


def _read_tables(file: SourceFile, encoding: str | None) -> list[Table]:
    check_file_size(file)
    if file.name.lower().endswith(".xlsx"):
        return read_workbook_tables(file)
    return [read_csv_table(file, encoding)]


def _select_sheet(tables: list[Table], sheet_name: str | None) -> list[Table]:
    selected_tables = [table for table in tables if sheet_name in (None, table.sheet_name)]
    if sheet_name is not None and not selected_tables:
        sheet_names = [table.sheet_name for table in tables if table.sheet_name]
        raise InvalidImportError(f"--sheet {sheet_name!r} is not one of the sheets {sheet_names}.")
    return selected_tables


def _parse_rows(
    header: Header, row_model: type[Row], formats: CellFormats, report_progress: ProgressCallback
) -> ParsedFile[Row]:
    table = header.table
    problems = ImportProblems(
        {column: header.cells[index] for column, index in header.column_indexes.items()}
    )
    rows = {}
    for row_index in range(header.row_index + 1, len(table.rows)):
        row_number = row_index + 1
        report_progress("Checking rows", row_number, len(table.rows))
        cells = [clean_text(cell) for cell in table.rows[row_index]]
        # A printed list repeats its header on every page.
        if not any(cells) or cells == header.cells:
            continue
        values = _read_values(header, cells, row_number, problems)
        try:
            rows[row_number] = row_model.model_validate(values, context=formats)
        except ValidationError as error:
            _add_validation_problems(error, values, row_number, problems)

    if not rows:
        problems.raise_if_any()
        raise InvalidImportError(
            f"The file has no rows below its header, row {header.row_index + 1}."
        )
    return ParsedFile(rows, problems, _describe_source(header))


def _describe_source(header: Header) -> ImportSource:
    table = header.table
    return ImportSource(
        encoding=table.encoding,
        sample_words=find_sample_words(cell for row in table.rows for cell in row),
        sheet_name=table.sheet_name,
        ignored_columns=[
            cell
            for index, cell in enumerate(header.cells)
            if cell and index not in header.column_indexes.values()
        ],
    )


def _read_values(
    header: Header, cells: list[str], row_number: int, problems: ImportProblems
) -> dict[str, str]:
    """Return the non-empty cells by column."""
    if surplus_value := next(filter(None, cells[len(header.cells) :]), None):
        problems.add(
            row_number,
            str(len(header.cells) + 1),
            surplus_value,
            "the row has more cells than the header; quote any value that contains the separator",
        )
    values = {
        column: cells[index]
        for column, index in header.column_indexes.items()
        if index < len(cells) and cells[index]
    }
    for column, value in values.items():
        if value in SPREADSHEET_ERROR_VALUES:
            problems.add(row_number, column, value, "is a formula error; correct the formula")
        elif _CONTROL_CHARACTER.search(value):
            problems.add(
                row_number,
                column,
                value,
                "contains a control or replacement character; retype it, or check --encoding",
            )
    return values


def _add_validation_problems(
    error: ValidationError, values: dict[str, str], row_number: int, problems: ImportProblems
) -> None:
    for item in error.errors():
        column = str(item["loc"][0])
        is_missing = item["type"] == "missing"
        message = "a value is required" if is_missing else item["msg"].removeprefix("Value error, ")
        problems.add(row_number, column, values.get(column), message)
