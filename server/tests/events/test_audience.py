import pytest
from pydantic import ValidationError
from sqlalchemy import select

from pollpost.errors import InvalidInputError
from pollpost.events.audience import Audience, select_observer_ids, validate_audience
from pollpost.roster.models import Observer
from tests.factories import create_observer, create_station

STATIONS_BY_OBSERVER_CODE = {
    "AAAA": ("North", "Alton", "1"),
    "BBBB": ("North", "Alton", "2"),
    "CCCC": ("North", "Brook", "1"),
    "DDDD": ("South", "Brook", "1"),
}


@pytest.fixture
async def roster(resources):
    for code, (region, municipality, number) in STATIONS_BY_OBSERVER_CODE.items():
        station = await create_station(
            resources, region=region, municipality=municipality, number=number
        )
        await create_observer(resources, observer_code=code, station_id=station.id)


@pytest.mark.parametrize(
    ("audience", "expected_codes"),
    [
        (Audience(everyone=True), {"AAAA", "BBBB", "CCCC", "DDDD"}),
        (Audience(municipality="Alton"), {"AAAA", "BBBB"}),
        (Audience(municipality="Brook", region="South"), {"DDDD"}),
        (Audience(municipality="Alton", station_number="1"), {"AAAA"}),
        (Audience(observer_codes=[" bbbb ", "DDDD"]), {"BBBB", "DDDD"}),
    ],
)
async def test_audience_selects_its_observers(session, roster, audience, expected_codes):
    statement = select(Observer.observer_code).where(Observer.id.in_(select_observer_ids(audience)))

    assert set(await session.scalars(statement)) == expected_codes
    assert await validate_audience(session, audience) == len(expected_codes)


@pytest.mark.parametrize(
    ("audience", "expected_text"),
    [
        (Audience(municipality="Altn"), "No observer matches"),
        (Audience(municipality="Brook"), "give region"),
        (Audience(observer_codes=["AAAA", "ZZZZ"]), "ZZZZ"),
        (Audience(observer_codes=[f"X{index}" for index in range(40_000)]), "40000"),
    ],
)
async def test_doubtful_audience_is_refused(session, roster, audience, expected_text):
    with pytest.raises(InvalidInputError, match=expected_text):
        await validate_audience(session, audience)


@pytest.mark.parametrize(
    "properties",
    [
        {},
        {"everyone": False},
        {"observerCodes": []},
        {"everyone": True, "municipality": "Alton"},
        {"everyone": True, "observerCodes": []},
        {"everyone": True, "stationNumber": "1"},
    ],
)
def test_audience_needs_exactly_one_selector(properties):
    with pytest.raises(ValidationError):
        Audience.model_validate(properties)
