"""Reads a CSV file. clevercsv loads on first use, to keep it out of every API process."""

import csv
import io

from pollpost.imports.encodings import decode_text
from pollpost.imports.errors import InvalidImportError
from pollpost.imports.tables import SourceFile, Table, check_row_count

DIALECT_SAMPLE_LENGTH = 20_000
DELIMITERS = ",;\t|"


def read_csv_table(file: SourceFile, encoding: str | None) -> Table:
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
            check_row_count(file, len(rows))
    except csv.Error as error:
        raise InvalidImportError(
            f"row {len(rows) + 1}: invalid CSV ({error}). Check the row's quotation marks."
        ) from error
    return Table(rows, encoding=encoding)
