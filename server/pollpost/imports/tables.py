"""Turns the bytes of a CSV or XLSX file into rows of text.

clevercsv and openpyxl load on first use: they would add 13 MB to every API process.
"""

import csv
import io
import re
import zipfile
import zlib
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import TYPE_CHECKING
from xml.etree.ElementTree import ParseError

from pollpost.imports.encodings import decode_text
from pollpost.imports.errors import InvalidImportError

if TYPE_CHECKING:
    from openpyxl.cell.cell import Cell, MergedCell
    from openpyxl.worksheet.worksheet import Worksheet

MAX_FILE_BYTES = 20_000_000
MAX_UNZIPPED_BYTES = 100_000_000
MAX_ROW_COUNT = 200_000
MAX_SHEET_CELL_COUNT = 3_000_000
DIALECT_SAMPLE_LENGTH = 20_000
DELIMITERS = ",;\t|"

# openpyxl has no error type of its own: it passes on those of the ZIP and XML readers.
DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)


@dataclass(frozen=True)
class SourceFile:
    name: str
    content: bytes


@dataclass(frozen=True)
class Table:
    """`rows[0]` is row 1 in a spreadsheet program. A CSV file has no `sheet_name`."""

    rows: list[list[str]]
    sheet_name: str | None = None
    encoding: str | None = None


def read_source_file(path: Path) -> SourceFile:
    with path.open("rb") as file:
        # One byte over the limit is enough for `read_tables` to refuse the file.
        return SourceFile(path.name, file.read(MAX_FILE_BYTES + 1))


def read_tables(file: SourceFile, encoding: str | None) -> list[Table]:
    """Return the one table of a CSV file, or a table for each visible sheet of a workbook."""
    if len(file.content) > MAX_FILE_BYTES:
        raise InvalidImportError(f"{file.name} exceeds {MAX_FILE_BYTES:,} bytes. Split it.")
    if not file.content:
        raise InvalidImportError(f"{file.name} is empty.")
    if file.name.lower().endswith(".xlsx"):
        return _read_workbook(file)
    return [_read_csv(file, encoding)]


def _read_csv(file: SourceFile, encoding: str | None) -> Table:
    import clevercsv

    text, encoding = decode_text(file.name, file.content, encoding)
    if "\0" in text:
        line_number = text.count("\n", 0, text.index("\0")) + 1
        raise InvalidImportError(
            f"Line {line_number} contains a NUL character. Save the file as UTF-8 CSV or as .xlsx."
        )

    dialect = clevercsv.Detector().detect(text[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    if dialect is None or not dialect.delimiter:
        raise InvalidImportError(
            f"{file.name} has no columns separated by commas, semicolons or tabs."
        )

    rows: list[list[str]] = []
    stream = io.StringIO(text, newline="")
    try:
        for row in csv.reader(
            stream, delimiter=dialect.delimiter, skipinitialspace=True, strict=True
        ):
            rows.append(row)
            _check_row_count(file, len(rows))
    except csv.Error as error:
        raise InvalidImportError(
            f"row {len(rows) + 1}: invalid CSV ({error}). Check the row's quotation marks."
        ) from error
    return Table(rows, encoding=encoding)


def _check_row_count(file: SourceFile, row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidImportError(f"{file.name} exceeds {MAX_ROW_COUNT:,} rows. Split it.")


def _read_workbook(file: SourceFile) -> list[Table]:
    import openpyxl

    try:
        with zipfile.ZipFile(io.BytesIO(file.content)) as archive:
            unzipped_bytes = sum(member.file_size for member in archive.infolist())
        if unzipped_bytes > MAX_UNZIPPED_BYTES:
            raise InvalidImportError(
                f"{file.name} exceeds {MAX_UNZIPPED_BYTES:,} bytes when unzipped. Save it as CSV."
            )
        workbook = openpyxl.load_workbook(io.BytesIO(file.content), data_only=True)
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise InvalidImportError(
            f"{file.name} is not a readable XLSX workbook ({error}). "
            "Save it again, without a password."
        ) from error
    return [
        _read_sheet(file, sheet) for sheet in workbook.worksheets if sheet.sheet_state == "visible"
    ]


def _read_sheet(file: SourceFile, sheet: "Worksheet") -> Table:
    _check_row_count(file, sheet.max_row)
    if sheet.max_row * sheet.max_column > MAX_SHEET_CELL_COUNT:
        raise InvalidImportError(
            f"Sheet {sheet.title!r} spans {sheet.dimensions}, which exceeds "
            f"{MAX_SHEET_CELL_COUNT:,} cells. Delete its unused rows and columns."
        )
    rows = [[_format_cell(cell) for cell in row] for row in sheet.iter_rows()]
    # A cell merged down several rows, such as a municipality, is the value of each of them.
    for merged_range in sheet.merged_cells.ranges:
        column_index = merged_range.min_col - 1
        for row in rows[merged_range.min_row : merged_range.max_row]:
            row[column_index] = rows[merged_range.min_row - 1][column_index]
    return Table(rows, sheet_name=sheet.title)


def _format_cell(cell: "Cell | MergedCell") -> str:
    from openpyxl.styles.numbers import is_datetime

    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime) and is_datetime(cell.number_format) == "date":
        # A time that the format hides is kept; a bare date must not become midnight.
        return value.isoformat(sep=" ").removesuffix(" 00:00:00")
    if isinstance(value, int) and re.fullmatch("0+", cell.number_format):
        return str(value).zfill(len(cell.number_format))
    return str(value)
