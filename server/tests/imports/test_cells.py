from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from pollpost.imports.cells import CellFormats, Instant, Latitude, Phone, clean_text


def parse_cell(cell_type, text, date_order=None):
    formats = CellFormats(ZoneInfo("Europe/Warsaw"), phone_region="PL", date_order=date_order)
    return TypeAdapter(cell_type).validate_python(text, context=formats)


@pytest.mark.parametrize(
    "text", ["+48 601 234 567", "601-234-567", "0048601234567", "48601234567", "'+48601234567"]
)
def test_phone_is_stored_in_e164(text):
    assert parse_cell(Phone, text) == "+48601234567"


@pytest.mark.parametrize("text", ["4.86012E+10", "+48 601", "6012", "unknown", "447911123456"])
def test_damaged_phone_is_refused(text):
    with pytest.raises(ValidationError):
        parse_cell(Phone, text)


@pytest.mark.parametrize("text", ["-41.5", "-41,5", "\u221241.5"])
def test_coordinate_takes_a_decimal_point_or_comma(text):
    assert parse_cell(Latitude, text) == -41.5


@pytest.mark.parametrize("text", ["91", "NaN", "41.523.100", "n/a"])
def test_invalid_coordinate_is_refused(text):
    with pytest.raises(ValidationError):
        parse_cell(Latitude, text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-05-16 18:30",
        "2027-05-16T16:30:00Z",
        "2027/05/16 18:30",
        "16.05.2027 18:30",
        "5/16/2027 6:30 PM",
        "16 May 2027 18:30",
        "May 16, 2027 6:30 PM",
    ],
)
def test_unambiguous_time_is_accepted(text):
    assert parse_cell(Instant, text) == datetime(2027, 5, 16, 16, 30, tzinfo=UTC)


def test_ambiguous_date_asks_for_the_date_order():
    with pytest.raises(ValidationError, match="--date-order"):
        parse_cell(Instant, "05/09/2027 12:00")


@pytest.mark.parametrize(("date_order", "month"), [("day-first", 9), ("month-first", 5)])
def test_date_order_resolves_an_ambiguous_date(date_order, month):
    assert parse_cell(Instant, "05/09/2027 12:00", date_order).month == month


@pytest.mark.parametrize("text", ["06:30", "2027-05-16", "46523.27", "16/05/27 06:30"])
def test_incomplete_time_is_refused(text):
    with pytest.raises(ValidationError, match="expected a date and a time"):
        parse_cell(Instant, text)


@pytest.mark.parametrize("text", ["2027-03-28 02:30", "2027-10-31 02:30"])
def test_time_within_a_clock_change_asks_for_the_offset(text):
    with pytest.raises(ValidationError, match="UTC offset"):
        parse_cell(Instant, text)


@given(st.text())
def test_cleaning_clean_text_changes_nothing(text):
    assert clean_text(clean_text(text)) == clean_text(text)
