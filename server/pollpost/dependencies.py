"""FastAPI dependencies. Keep them `async`: synchronous ones deadlock the thread pool."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.create_session() as session:
        yield session


# Nothing commits implicitly. The function scope returns the connection to the pool before the
# response is sent, so a slow download does not hold it.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
