from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.events.audience import Audience
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import ContentChangedEvent
from pollpost.imports.schemas import ImportOptions
from pollpost.resources import Resources
from pollpost.roster.queries import lock_roster


@asynccontextmanager
async def open_import_session(
    resources: Resources, options: ImportOptions
) -> AsyncIterator[AsyncSession]:
    """One transaction, which commits unless the block raises or this is a dry run."""
    async with resources.create_session() as session:
        await lock_roster(session)
        yield session
        if not options.dry_run:
            audience = Audience(everyone=True)
            await commit_and_publish(resources, session, ContentChangedEvent(), audience)
