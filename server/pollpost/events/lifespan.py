from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from pollpost.resources import Resources


@asynccontextmanager
async def run_event_hub(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    yield
