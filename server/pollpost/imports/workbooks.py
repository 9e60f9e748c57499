"""Reads an XLSX workbook. openpyxl loads on first use, to keep it out of every API process."""

import io
import re
import zipfile
import zlib
from datetime import datetime
from typing import TYPE_CHECKING
from xml.etree.ElementTree import ParseError

from pollpost.imports.errors import InvalidImportError
from pollpost.imports.tables import SourceFile, Table, check_row_count

if TYPE_CHECKING:
    from openpyxl.cell.cell import Cell, MergedCell
    from openpyxl.worksheet.worksheet import Worksheet

MAX_UNZIPPED_BYTES = 100_000_000
MAX_SHEET_CELL_COUNT = 3_000_000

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


def read_workbook_tables(file: SourceFile) -> list[Table]:
    """Return a table for each visible sheet."""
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
    check_row_count(file, sheet.max_row)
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
