"""What one observer sees of the roster."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pollpost.clock import get_current_time
from pollpost.packages.models import PackageReceipt
from pollpost.packages.service import build_package_state
from pollpost.roster.models import Observer, Shift, Station
from pollpost.roster.schedules import list_schedule_items
from pollpost.roster.schemas import Assignment
from pollpost.settings import Settings


async def get_assignment(
    session: AsyncSession, settings: Settings, observer_id: UUID
) -> Assignment:
    partner_alias = aliased(Observer)
    result = await session.execute(
        select(Observer, Station, partner_alias, PackageReceipt)
        .join(Station, Station.id == Observer.station_id)
        .outerjoin(partner_alias, partner_alias.id == Observer.partner_observer_id)
        .outerjoin(PackageReceipt, PackageReceipt.observer_id == Observer.id)
        .where(Observer.id == observer_id)
    )
    observer, station, partner, receipt = result.one()
    shifts = await session.scalars(
        select(Shift).where(Shift.observer_id == observer_id).order_by(Shift.starts_at, Shift.id)
    )
    return Assignment.model_validate(
        {
            "observer": observer,
            "station": station,
            "shifts": shifts.all(),
            "schedule": await list_schedule_items(session, observer_id, station),
            "partner": partner,
            "package": build_package_state(observer.package_code, receipt),
            "server_time": get_current_time(),
            "time_zone": settings.election_time_zone.key,
            "team_phone": settings.team_phone,
        }
    )
