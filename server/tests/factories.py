"""Rows for tests. Each function commits; keyword arguments override columns."""

from functools import cache
from uuid import uuid4

from pollpost.auth.passwords import generate_code, hash_generated_password
from pollpost.auth.sessions import start_session
from pollpost.auth.staff_keys import create_staff_key
from pollpost.roster.models import Observer, Station

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return hash_generated_password(PASSWORD)


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def insert_row(resources, row):
    async with resources.create_session.begin() as session:
        session.add(row)
    return row


async def create_station(resources, **columns):
    defaults = {
        "number": generate_code(6),
        "name": "Riverside Primary School",
        "address_text": "12 Mill Street",
        "municipality": "Northfield",
    }
    return await insert_row(resources, Station(**defaults | columns))


async def create_observer(resources, **columns):
    """The observer gets a new station unless `station_id` is given."""
    if "station_id" not in columns:
        columns["station_id"] = (await create_station(resources)).id
    defaults = {
        "observer_code": generate_code(8),
        "full_name": "Ana Novak",
        "phone": "+12025550143",
        "password_hash": get_password_hash(),
        "package_code": generate_code(20),
    }
    return await insert_row(resources, Observer(**defaults | columns))


async def create_observer_token(resources, observer):
    async with resources.create_session.begin() as session:
        return start_session(session, resources.settings, observer.id)


async def create_observer_headers(resources, observer):
    return build_bearer_headers(await create_observer_token(resources, observer))


async def create_staff_token(resources, role, name=None):
    async with resources.create_session() as session:
        return await create_staff_key(session, name or f"{role}-{uuid4().hex[:6]}", role)
