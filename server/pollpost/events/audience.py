"""The observers that a message, a tracking switch or an event is for."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator
from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import MAX_LISTED_PROBLEM_COUNT, InvalidInputError
from pollpost.roster.models import Observer, Station
from pollpost.roster.queries import match_any
from pollpost.schemas import StaffInputModel

MAX_OBSERVER_CODE_COUNT = 50_000

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
ObserverCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, min_length=1, max_length=32)
]


class Audience(StaffInputModel):
    """Exactly one of `everyone`, `municipality` and `observerCodes`."""

    everyone: bool | None = None
    municipality: Name | None = None
    region: Name | None = None
    """Needed only where several regions have a municipality of that name."""
    station_number: Name | None = None
    """Narrows `municipality` to one station."""
    observer_codes: list[ObserverCode] | None = Field(
        None, min_length=1, max_length=MAX_OBSERVER_CODE_COUNT
    )

    @model_validator(mode="after")
    def require_one_selector(self) -> Self:
        if sum(map(bool, (self.everyone, self.municipality, self.observer_codes))) != 1:
            raise ValueError("give exactly one of everyone, municipality and observerCodes")
        if not self.municipality and (self.region or self.station_number):
            raise ValueError("region and stationNumber require municipality")
        return self


def select_observer_ids(audience: Audience) -> Select[UUID]:
    """Includes disabled observers, because an account can be enabled again."""
    return select(Observer.id).where(build_observer_filter(audience))


def build_observer_filter(audience: Audience) -> ColumnElement[bool]:
    if audience.observer_codes:
        return match_any(Observer.observer_code, audience.observer_codes)
    if audience.municipality:
        station_ids = select(Station.id).where(*_build_station_filters(audience)).correlate(None)
        return Observer.station_id.in_(station_ids)
    return true()


async def validate_audience(session: AsyncSession, audience: Audience) -> int:
    """Return the observer count. An empty, ambiguous or partly unknown audience is refused."""
    if audience.observer_codes:
        await _refuse_unknown_codes(session, audience, audience.observer_codes)
    if audience.municipality:
        await _refuse_ambiguous_municipality(session, audience)
    observer_count = await session.scalar(
        select(func.count(Observer.id)).where(build_observer_filter(audience))
    )
    if not observer_count:
        raise InvalidInputError(f"No observer matches the audience {format_audience(audience)}")
    return observer_count


def format_audience(audience: Audience) -> str:
    return audience.model_dump_json(exclude_none=True)


def _build_station_filters(audience: Audience) -> list[ColumnElement[bool]]:
    filters = [Station.municipality == audience.municipality]
    if audience.region:
        filters.append(Station.region == audience.region)
    if audience.station_number:
        filters.append(Station.number == audience.station_number)
    return filters


async def _refuse_unknown_codes(
    session: AsyncSession, audience: Audience, codes: list[str]
) -> None:
    known_codes = await session.scalars(
        select(Observer.observer_code).where(build_observer_filter(audience))
    )
    if unknown_codes := sorted(set(codes) - set(known_codes)):
        raise InvalidInputError(
            f"Unknown observer codes ({len(unknown_codes)}): "
            + ", ".join(unknown_codes[:MAX_LISTED_PROBLEM_COUNT])
        )


async def _refuse_ambiguous_municipality(session: AsyncSession, audience: Audience) -> None:
    statement = select(Station.region).where(*_build_station_filters(audience)).distinct()
    regions = sorted(await session.scalars(statement))
    if len(regions) > 1:
        raise InvalidInputError(
            f"municipality {audience.municipality!r} exists in the regions {regions}; give region"
        )
