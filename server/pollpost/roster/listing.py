"""CSV lists of observers for staff, in station order."""

from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pollpost.csv_output import format_csv_header, format_csv_rows
from pollpost.events.audience import Audience, build_observer_filter, validate_audience
from pollpost.prefetch import prefetch_batches
from pollpost.resources import Resources
from pollpost.roster.models import Observer, Station
from pollpost.roster.partners import NO_PARTNER
from pollpost.roster.queries import match_any

# Small enough that formatting one batch does not delay the other requests of an API process.
BATCH_SIZE = 250

STATION_ORDER = (Station.region, Station.municipality, Station.number, Observer.full_name)
CONTACT_COLUMNS = (
    Observer.observer_code,
    Observer.full_name,
    Observer.phone,
    Station.region,
    Station.municipality,
    Station.number.label("station_number"),
)


async def list_observer_ids(session: AsyncSession, audience: Audience) -> Sequence[UUID]:
    await validate_audience(session, audience)
    return await list_ids_in_station_order(session, build_observer_filter(audience))


async def list_ids_in_station_order(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    # One array: building 40,000 rows would stall the event loop.
    ids = func.array_agg(aggregate_order_by(Observer.id, *STATION_ORDER))
    return await session.scalar(select(ids).join_from(Observer, Station).where(condition)) or []


async def export_roster(resources: Resources, observer_ids: Sequence[UUID]) -> AsyncIterator[str]:
    """Has the columns of the observer import, so that it can be edited and imported again."""
    partner = aliased(Observer)
    partner_code = case((Observer.works_alone, NO_PARTNER), else_=partner.observer_code)
    columns = (
        *CONTACT_COLUMNS,
        Observer.email,
        partner_code.label("partner_code"),
        Observer.status,
    )
    yield format_csv_header([column.name for column in columns])

    statement = (
        select(*columns)
        .join_from(Observer, Station)
        .outerjoin(partner, partner.id == Observer.partner_observer_id)
    )
    async for rows in read_observer_batches(resources, statement, observer_ids):
        yield format_csv_rows(rows)


def read_observer_batches(
    resources: Resources, statement: Select[*tuple[Any, ...]], observer_ids: Sequence[UUID]
) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
    """`statement` joins observers and stations. No connection is held between batches."""

    async def read_batches() -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
        for start in range(0, len(observer_ids), BATCH_SIZE):
            is_in_batch = match_any(Observer.id, observer_ids[start : start + BATCH_SIZE])
            page = statement.where(is_in_batch).order_by(*STATION_ORDER)
            async with resources.autocommit_engine.connect() as connection:
                result = await connection.execute(page)
            yield result.all()

    return prefetch_batches(read_batches())
