"""Exports for coordinators. Rows are read in batches, so memory does not grow with their count."""

from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, exists, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from pollpost.csv_output import format_csv_header, format_csv_rows
from pollpost.prefetch import prefetch_batches
from pollpost.reports.definition import FormDefinition, parse_definition
from pollpost.reports.models import Report, ReportFormVersion, ReportPhoto
from pollpost.reports.validation import find_failed_sum_checks
from pollpost.resources import Resources
from pollpost.roster.listing import (
    BATCH_SIZE,
    CONTACT_COLUMNS,
    list_ids_in_station_order,
    read_observer_batches,
)
from pollpost.roster.models import Observer, ObserverStatus, Station

_REPORT_COLUMNS = (
    Report.id.label("report_id"),
    Report.server_ack,
    Report.form_version,
    Observer.observer_code,
    Observer.full_name,
    Station.region,
    Station.municipality,
    Station.number.label("station_number"),
    Station.name.label("station_name"),
    (Report.station_id == Observer.station_id).label("is_assigned_station"),
    Report.started_at,
    Report.submitted_at,
    Report.received_at,
    Report.is_late,
    select(func.count())
    .where(ReportPhoto.report_id == Report.id)
    .scalar_subquery()
    .label("received_photo_count"),
)
_FIXED_COLUMN_NAMES = (
    *(column.name for column in _REPORT_COLUMNS),
    "expected_photo_count",
    "failed_checks",
)


async def export_reports(resources: Resources, form_id: UUID) -> AsyncIterator[str]:
    """CSV with one row a report, and one column for each field of any version."""
    async with resources.create_session() as session:
        versions = await session.scalars(
            select(ReportFormVersion)
            .where(ReportFormVersion.form_id == form_id)
            .order_by(ReportFormVersion.version.desc())
        )
        definitions = {row.version: parse_definition(row.definition) for row in versions}
    field_ids = list({field.id: None for item in definitions.values() for field in item.fields})
    field_names = [f"{name} (field)" if name in _FIXED_COLUMN_NAMES else name for name in field_ids]
    yield format_csv_header([*_FIXED_COLUMN_NAMES, *field_names])

    statement = (
        select(*_REPORT_COLUMNS, Report.answers)
        .join_from(Report, Observer)
        .join(Station, Station.id == Report.station_id)
        # A version published during the export has no columns in the header.
        .where(Report.form_id == form_id, Report.form_version <= max(definitions))
    )
    batches = _read_batches(resources, statement, [Report.received_at, Report.id])
    async for rows in prefetch_batches(batches):
        yield format_csv_rows(
            _build_report_row(row, definitions[row.form_version], field_ids) for row in rows
        )


async def export_missing_observers(resources: Resources, form_id: UUID) -> AsyncIterator[str]:
    """CSV of the active observers from whom no report on the form has been received."""
    yield format_csv_header([column.name for column in CONTACT_COLUMNS])

    has_report = exists().where(Report.observer_id == Observer.id, Report.form_id == form_id)
    is_missing = and_(Observer.status == ObserverStatus.ACTIVE, ~has_report)
    async with resources.create_session() as session:
        observer_ids = await list_ids_in_station_order(session, is_missing)
    statement = select(*CONTACT_COLUMNS).join_from(Observer, Station).where(is_missing)
    async for rows in read_observer_batches(resources, statement, observer_ids):
        yield format_csv_rows(rows)


async def list_photo_files(resources: Resources, form_id: UUID) -> AsyncIterator[tuple[str, str]]:
    """The media key and a descriptive file name of each received photo of the form."""
    statement = (
        select(
            ReportPhoto.media_key, Observer.observer_code, Report.server_ack, ReportPhoto.field_id
        )
        .add_columns(ReportPhoto.id.label("photo_id"))
        .join_from(ReportPhoto, Report)
        .join(Observer, Observer.id == Report.observer_id)
        .where(Report.form_id == form_id)
    )
    async for rows in _read_batches(resources, statement, [ReportPhoto.id]):
        for row in rows:
            file_name = f"{row.observer_code}_{row.server_ack}_{row.field_id}_{row.photo_id}.jpg"
            yield row.media_key, file_name


async def _read_batches(
    resources: Resources,
    statement: Select[*tuple[Any, ...]],
    key_columns: Sequence[InstrumentedAttribute[Any]],
) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
    """Keyset pagination, which holds no connection while a slow client downloads a batch.

    The values of `key_columns` are appended to each row.
    """
    keys = [column.label(f"key_{index}") for index, column in enumerate(key_columns)]
    first_page = statement.add_columns(*keys).order_by(*key_columns).limit(BATCH_SIZE)
    page = first_page
    while True:
        async with resources.autocommit_engine.connect() as connection:
            rows = (await connection.execute(page)).all()
        if not rows:
            return
        yield rows
        page = first_page.where(tuple_(*key_columns) > tuple(rows[-1][-len(keys) :]))


def _build_report_row(
    row: Row[*tuple[Any, ...]], definition: FormDefinition, field_ids: list[str]
) -> list[object]:
    answers = row.answers
    failed_checks = find_failed_sum_checks(definition, answers)
    return [
        *row[: len(_REPORT_COLUMNS)],
        sum(len(answers.get(field_id, [])) for field_id in definition.photo_field_ids),
        [check.message for check in failed_checks],
        *map(answers.get, field_ids),
    ]
