"""A believable election day, relative to the current time. Safe to run again."""

from pollpost.clock import get_current_time
from pollpost.resources import Resources


async def seed_election_day(resources: Resources) -> None:
    get_current_time()
