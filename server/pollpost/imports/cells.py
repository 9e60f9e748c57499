"""Pydantic types for the cells of an import. The validation context is a `CellFormats`."""

import re
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BeforeValidator, Field, ValidationInfo

from pollpost.roster.models import ShiftRole
from pollpost.roster.phones import normalize_phone

DateOrder = Literal["day-first", "month-first"]

DATE_FORMATS: dict[DateOrder, str] = {"day-first": "%d-%m-%Y", "month-first": "%m-%d-%Y"}
UNAMBIGUOUS_DATE_FORMATS = ("%Y-%m-%d", "%d %B %Y", "%d %b %Y", "%d-%b-%Y", "%B %d %Y", "%b %d %Y")
TIME_FORMATS = ("%H:%M", "%H:%M:%S", "%I:%M %p", "%I:%M:%S %p")

_INVISIBLE_CHARACTER = re.compile("[\u00ad\u200b\u2060\ufeff]")
# The apostrophe by which an export keeps a spreadsheet from evaluating a cell.
_FORMULA_GUARD = re.compile("^'(?=[=+@-])")


@dataclass(frozen=True)
class CellFormats:
    time_zone: ZoneInfo
    phone_region: str | None
    date_order: DateOrder | None


def clean_text(text: str) -> str:
    """Compose accents, collapse spaces and drop blank lines, so that equal text compares equal."""
    visible_text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTER.sub("", text))
    lines = (" ".join(line.split()) for line in visible_text.splitlines())
    return _FORMULA_GUARD.sub("", "\n".join(line for line in lines if line))


def _parse_decimal(text: str) -> str:
    return unicodedata.normalize("NFKC", text).replace(",", ".").replace("\u2212", "-")


def _parse_phone(text: str, info: ValidationInfo[CellFormats]) -> str:
    return normalize_phone(text, info.context.phone_region)


def _parse_instant(text: str, info: ValidationInfo[CellFormats]) -> datetime:
    value = _parse_datetime(text, info.context.date_order)
    if not 2000 <= value.year <= 2100:
        raise ValueError("the year must be between 2000 and 2100")
    if value.tzinfo is None:
        time_zone = info.context.time_zone
        value = value.replace(tzinfo=time_zone)
        if value.utcoffset() != value.replace(fold=1).utcoffset():
            raise ValueError(
                f"a clock change in {time_zone} skips or repeats this time; "
                f"add the UTC offset, as in {value.isoformat(timespec='minutes')}"
            )
    return value.astimezone(UTC)


# A roster repeats a few times on every row, and strptime is slow.
@lru_cache(maxsize=1024)
def _parse_datetime(text: str, date_order: DateOrder | None) -> datetime:
    if ":" in text:
        with suppress(ValueError):
            return datetime.fromisoformat(text)

    date_formats = [DATE_FORMATS[date_order]] if date_order else DATE_FORMATS.values()
    dashed_text = re.sub("[./]", "-", text.replace(",", " "))
    candidates: set[datetime] = set()
    for date_format in (*UNAMBIGUOUS_DATE_FORMATS, *date_formats):
        for time_format in TIME_FORMATS:
            with suppress(ValueError):
                pattern = f"{date_format} {time_format}"
                candidates.add(datetime.strptime(dashed_text, pattern))  # noqa: DTZ007 (local time)

    if not candidates:
        raise ValueError("expected a date and a time, such as 2027-03-14 06:30")
    if len(candidates) > 1:
        raise ValueError(
            "the order of day and month is ambiguous; "
            "pass --date-order day-first or --date-order month-first"
        )
    return candidates.pop()


Latitude = Annotated[
    float, Field(ge=-90, le=90, allow_inf_nan=False), BeforeValidator(_parse_decimal)
]
Longitude = Annotated[
    float, Field(ge=-180, le=180, allow_inf_nan=False), BeforeValidator(_parse_decimal)
]
Phone = Annotated[str, AfterValidator(_parse_phone)]
Instant = Annotated[datetime, BeforeValidator(_parse_instant)]
Role = Annotated[ShiftRole, BeforeValidator(str.casefold)]
