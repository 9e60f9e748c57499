import pytest
from sqlalchemy import select

from pollpost.roster.models import Observer, Station
from tests.factories import create_station


@pytest.fixture
async def stations(resources):
    return [await create_station(resources, number=number) for number in ("001", "002")]


@pytest.fixture
def load_stations(resources):
    async def load_stations():
        async with resources.create_session() as session:
            return (await session.scalars(select(Station).order_by(Station.number))).all()

    return load_stations


@pytest.fixture
def load_observers(resources):
    """Returns the stored observers by name."""

    async def load_observers():
        async with resources.create_session() as session:
            return {item.full_name: item for item in await session.scalars(select(Observer))}

    return load_observers
