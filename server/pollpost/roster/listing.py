"""Lists of observers for staff, in station order."""

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pollpost.events.audience import Audience, build_observer_filter, validate_audience
from pollpost.roster.models import Observer, Station
from pollpost.roster.staff_schemas import Roster

NO_PARTNER = "none"
STATION_ORDER = (Station.region, Station.municipality, Station.number, Observer.full_name)
CONTACT_COLUMNS = (
    Observer.observer_code,
    Observer.full_name,
    Observer.phone,
    Station.region,
    Station.municipality,
    Station.number.label("station_number"),
)


async def list_observers(session: AsyncSession, audience: Audience) -> Roster:
    await validate_audience(session, audience)
    partner = aliased(Observer)
    partner_code = case((Observer.works_alone, NO_PARTNER), else_=partner.observer_code)
    result = await session.execute(
        select(
            *CONTACT_COLUMNS, Observer.email, Observer.status, partner_code.label("partner_code")
        )
        .join_from(Observer, Station)
        .outerjoin(partner, partner.id == Observer.partner_observer_id)
        .where(build_observer_filter(audience))
        .order_by(*STATION_ORDER)
    )
    return Roster.model_validate({"items": result.all()})
