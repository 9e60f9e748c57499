"""An import's file, the rows of text that it yields, and the limits of both."""

from dataclasses import dataclass
from pathlib import Path

from pollpost.imports.errors import InvalidImportError

MAX_FILE_BYTES = 20_000_000
MAX_ROW_COUNT = 200_000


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
        # One byte over the limit is enough for `check_file_size` to refuse the file.
        return SourceFile(path.name, file.read(MAX_FILE_BYTES + 1))


def check_file_size(file: SourceFile) -> None:
    if len(file.content) > MAX_FILE_BYTES:
        raise InvalidImportError(f"{file.name} exceeds {MAX_FILE_BYTES:,} bytes. Split it.")
    if not file.content:
        raise InvalidImportError(f"{file.name} is empty.")


def check_row_count(file: SourceFile, row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidImportError(f"{file.name} exceeds {MAX_ROW_COUNT:,} rows. Split it.")
