"""Checks that PostgreSQL and Redis respond, and creates the database if it is missing."""

import asyncio
import sys

import asyncpg
from redis import Redis, RedisError
from sqlalchemy import make_url

from pollpost.settings import Settings


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        connection = await asyncpg.connect(database_url, database="postgres")
        statement = await connection.fetchval(
            "SELECT format('CREATE DATABASE %I', $1::text)", make_url(database_url).database
        )
        await connection.execute(statement)
    await connection.close()


def main() -> None:
    settings = Settings()
    try:
        asyncio.run(create_missing_database(settings.database_url))
    except (OSError, asyncpg.PostgresError) as error:
        address = make_url(settings.database_url)
        sys.exit(f"Cannot use PostgreSQL at {address} ({error}). Start it, or set DATABASE_URL.")
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        sys.exit(f"Cannot use Redis ({error}). Start it, or set REDIS_URL.")


if __name__ == "__main__":
    main()
