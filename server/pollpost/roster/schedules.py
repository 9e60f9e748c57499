"""An observer's schedule is the union of the items of the four scopes that contain them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.roster.models import ScheduleItem, Station
from pollpost.roster.queries import match_any
from pollpost.roster.stations import normalize_name

EVERYONE_SCOPE = "everyone"


def format_municipality_scope(station: Station) -> str:
    return normalize_name(f"municipality:{station.region}/{station.municipality}")


def format_station_scope(station: Station) -> str:
    return f"station:{station.id}"


def format_observer_scope(observer_id: UUID) -> str:
    return f"observer:{observer_id}"


async def list_schedule_items(
    session: AsyncSession, observer_id: UUID, station: Station
) -> Sequence[ScheduleItem]:
    scopes = [
        EVERYONE_SCOPE,
        format_municipality_scope(station),
        format_station_scope(station),
        format_observer_scope(observer_id),
    ]
    items = await session.scalars(
        select(ScheduleItem)
        .where(ScheduleItem.scope.in_(scopes))
        .order_by(ScheduleItem.at, ScheduleItem.title)
    )
    return items.all()


async def replace_schedule_items(session: AsyncSession, items: Sequence[ScheduleItem]) -> None:
    """Replace all items of the scopes that `items` name. The caller commits."""
    scopes = {item.scope for item in items}
    await session.execute(delete(ScheduleItem).where(match_any(ScheduleItem.scope, scopes)))
    session.add_all(items)
