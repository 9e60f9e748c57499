"""CSV that is safe to open in a spreadsheet."""

import asyncio
import csv
import io
from collections.abc import AsyncIterable, Callable, Iterable, Sequence
from datetime import datetime
from pathlib import Path
from typing import Any

import aiofiles
import aiofiles.os

# Excel reads a file without it in the system code page.
BYTE_ORDER_MARK = "\ufeff"

_FORMULA_PREFIXES = ("=", "+", "-", "@")


def _format_text(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(_FORMULA_PREFIXES) else text


# By exact type, so that the many numbers of an export cost no call. No other type is changed.
_FORMATTERS: dict[type, Callable[[Any], str]] = {
    str: _format_text,
    bool: lambda value: "yes" if value else "no",
    datetime: lambda value: value.isoformat(timespec="seconds"),
    list: lambda items: _format_text(" | ".join(items)),
}


def _format_row(row: Sequence[object]) -> list[object]:
    return [
        format_cell(cell) if (format_cell := _FORMATTERS.get(type(cell))) else cell for cell in row
    ]


def format_csv_rows(rows: Iterable[Sequence[object]]) -> str:
    """Text that a spreadsheet would evaluate gets a leading apostrophe; numbers stay numbers."""
    output = io.StringIO()
    # Text is always quoted, so that a spreadsheet that splits on `;` starts no cell inside it.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(_format_row, rows))
    return output.getvalue()


def format_csv_header(column_names: Sequence[str]) -> str:
    """The start of a file. Write it as UTF-8 with `newline=""`."""
    return BYTE_ORDER_MARK + format_csv_rows([column_names])


async def write_csv_file(chunks: AsyncIterable[str], path: Path) -> None:
    """Replaces `path` only when complete, so that a failed export leaves the previous one."""
    temporary_path = path.with_name(f"{path.name}.partial")
    try:
        async with aiofiles.open(temporary_path, "w", encoding="utf-8", newline="") as file:
            async for chunk in chunks:
                await file.write(chunk)
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await asyncio.to_thread(temporary_path.unlink, missing_ok=True)
