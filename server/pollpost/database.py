"""The declarative base and the engine."""

import enum
from datetime import datetime
from functools import partial
from typing import Any, ClassVar

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from pollpost.settings import DatabaseSettings

CONNECT_TIMEOUT_SEC = 5
POOL_TIMEOUT_SEC = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Autocommits, so that hot paths pay for no isolation change. See `enable_transactions`."""
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as `sslmode` apply.
        async_creator=partial(asyncpg.connect, settings.database_url, timeout=CONNECT_TIMEOUT_SEC),
        isolation_level="AUTOCOMMIT",
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        # Parameters include coordinates and password hashes, which must not reach a log.
        hide_parameters=True,
    )


def enable_transactions(engine: AsyncEngine) -> AsyncEngine:
    """A transactional engine on the same pool."""
    return engine.execution_options(isolation_level="READ COMMITTED")
