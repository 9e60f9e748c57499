import asyncio

from alembic import context
from sqlalchemy import Connection

from pollpost.database import create_database_engine, enable_transactions
from pollpost.metadata import metadata
from pollpost.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # Tests pass their own settings; the command line reads DATABASE_URL.
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_database_engine(settings)
    try:
        async with enable_transactions(engine).connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
