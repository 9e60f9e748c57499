"""The connections that the API, the CLI and the worker share."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import TypeVar, TypeVarTuple

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from pollpost.auth.session_loader import SessionLoader, create_session_loader
from pollpost.database import create_database_engine, enable_transactions
from pollpost.events.channels import Channels, open_channels
from pollpost.media import MediaStorage
from pollpost.reports.writer import ReportWriter
from pollpost.settings import Settings
from pollpost.task_queue import REDIS_TIMEOUT_SEC, JobDispatcher

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    """The same pool without BEGIN and COMMIT round trips, for single-statement hot paths."""
    create_session: async_sessionmaker[AsyncSession]
    session_loader: SessionLoader
    report_writer: ReportWriter
    redis: Redis
    channels: Channels
    media: MediaStorage
    job_dispatcher: JobDispatcher


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    """Connections open on first use, so this succeeds while PostgreSQL or Redis is down."""
    autocommit_engine = create_database_engine(settings)
    engine = enable_transactions(autocommit_engine)
    redis = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
        # One immediate retry replaces a connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    job_dispatcher = JobDispatcher(settings)
    try:
        async with open_channels(redis, settings.redis_namespace) as channels:
            yield Resources(
                settings=settings,
                engine=engine,
                autocommit_engine=autocommit_engine,
                create_session=async_sessionmaker(engine, expire_on_commit=False),
                session_loader=create_session_loader(autocommit_engine),
                report_writer=ReportWriter(autocommit_engine),
                redis=redis,
                channels=channels,
                media=MediaStorage(settings.media_directory),
                job_dispatcher=job_dispatcher,
            )
    finally:
        await job_dispatcher.close()
        await redis.aclose()
        await autocommit_engine.dispose()


def run_with_resources(
    operation: Callable[[Resources, *Arguments], Awaitable[Result]],
    settings: Settings,
    *arguments: *Arguments,
) -> Result:
    """Run `operation` in a new event loop, for a process that has none."""

    async def run_operation() -> Result:
        async with open_resources(settings) as resources:
            return await operation(resources, *arguments)

    return asyncio.run(run_operation())
