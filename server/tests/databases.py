"""Temporary databases, built by Alembic."""

import asyncio
import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from pollpost.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
POSTGRES_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1:5432")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379")


def create_alembic_config(database_url):
    config = Config(SERVER_DIRECTORY / "alembic.ini")
    config.attributes["settings"] = DatabaseSettings(database_url=database_url)
    return config


def build_database_url(postgres_url, database_name):
    return make_url(postgres_url).set(database=database_name).render_as_string(hide_password=False)


async def execute_statement(database_url, statement):
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@contextmanager
def create_temporary_database(postgres_url=POSTGRES_URL):
    """Yield the URL of a migrated database with a random name. Call outside an event loop."""
    name = f"pollpost_test_{uuid4().hex[:12]}"
    maintenance_url = build_database_url(postgres_url, "postgres")
    database_url = build_database_url(postgres_url, name)
    asyncio.run(execute_statement(maintenance_url, f"CREATE DATABASE {name}"))
    try:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        asyncio.run(execute_statement(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)"))
