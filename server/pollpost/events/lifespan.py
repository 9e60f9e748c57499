from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from pollpost.events.background import run_in_background
from pollpost.events.hub import EventHub
from pollpost.resources import Resources


@asynccontextmanager
async def run_event_hub(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub(resources)
    async with run_in_background(hub.forward_events(), hub.send_heartbeats(), hub.poll_database()):
        yield
