"""The two engines share one pool, so neither may leave its mode on a connection."""

import pytest
from sqlalchemy import func, insert, select

from pollpost.roster.models import Station

INSERT_STATION = insert(Station).values(municipality="A", number="1", name="B", address_text="C")


@pytest.fixture
def settings_overrides():
    return {"database_pool_size": 1}


async def count_stations(resources):
    async with resources.create_session() as session:
        return await session.scalar(select(func.count(Station.id)))


async def test_autocommit_engine_commits_after_a_transaction_used_the_connection(resources):
    await count_stations(resources)

    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(INSERT_STATION)

    assert await count_stations(resources) == 1


async def test_session_rolls_back_after_autocommit_used_the_connection(resources):
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(select(1))

    async with resources.create_session() as session:
        await session.execute(INSERT_STATION)

    assert await count_stations(resources) == 0
