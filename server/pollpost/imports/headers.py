"""Finds the header row of a table, below any title, and maps it to an import's columns."""

from dataclasses import dataclass

from pollpost.imports.cells import clean_text
from pollpost.imports.errors import InvalidImportError
from pollpost.imports.tables import Table

MAX_HEADER_ROW_NUMBER = 50


@dataclass(frozen=True)
class Header:
    table: Table
    row_index: int
    cells: list[str]
    column_indexes: dict[str, int]


def find_header(
    tables: list[Table], columns: list[str], required_columns: set[str], column_map: list[str]
) -> Header:
    """Return the header of the one table that has the required and the mapped columns."""
    mapped_headers = _parse_column_map(column_map, columns)
    expected_headers = {column: column for column in columns} | mapped_headers
    required_columns = required_columns | mapped_headers.keys()

    candidates = [_find_best_row(table, expected_headers) for table in tables if table.rows]
    headers = [header for header in candidates if required_columns <= header.column_indexes.keys()]
    if len(headers) > 1:
        sheet_names = [header.table.sheet_name for header in headers]
        raise InvalidImportError(
            f"The sheets {sheet_names} all have the columns. Choose one with --sheet."
        )
    if headers:
        _refuse_repeated_headers(headers[0])
        return headers[0]
    if not candidates:
        raise InvalidImportError("The file is empty.")

    closest = max(candidates, key=lambda header: len(header.column_indexes))
    missing_columns = sorted(required_columns - closest.column_indexes.keys())
    raise InvalidImportError(
        f"Missing columns: {', '.join(expected_headers[column] for column in missing_columns)}. "
        f"Row {closest.row_index + 1} has {[cell for cell in closest.cells if cell]}. "
        f"Rename the headers, or map each as in --column-map {missing_columns[0]}=HEADER."
    )


def _normalize_header(header: str) -> str:
    return "".join(filter(str.isalnum, clean_text(header).casefold()))


def _parse_column_map(entries: list[str], columns: list[str]) -> dict[str, str]:
    mapped_headers = {}
    for entry in entries:
        column, _, header = entry.partition("=")
        if column not in columns or not _normalize_header(header):
            raise InvalidImportError(
                f"--column-map {entry!r} must be COLUMN=HEADER, "
                f"where COLUMN is one of {', '.join(columns)}."
            )
        mapped_headers[column] = header
    return mapped_headers


def _find_best_row(table: Table, expected_headers: dict[str, str]) -> Header:
    candidates = []
    for row_index, row in enumerate(table.rows[:MAX_HEADER_ROW_NUMBER]):
        indexes = {_normalize_header(cell): index for index, cell in enumerate(row)}
        column_indexes = {
            column: indexes[_normalize_header(header)]
            for column, header in expected_headers.items()
            if _normalize_header(header) in indexes
        }
        candidates.append(Header(table, row_index, list(map(clean_text, row)), column_indexes))
    # Where no header matches, the fullest row is the one to show in the error.
    return max(
        candidates, key=lambda header: (len(header.column_indexes), sum(map(bool, header.cells)))
    )


def _refuse_repeated_headers(header: Header) -> None:
    names = [_normalize_header(cell) for cell in header.cells]
    for index in header.column_indexes.values():
        if names.count(names[index]) > 1:
            raise InvalidImportError(
                f"Row {header.row_index + 1} has the header {header.cells[index]!r} "
                "more than once. Rename or delete all but one."
            )
