"""The ASGI factory: `uvicorn --factory pollpost.main:create_app`."""

import gc
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.formparsers import MultiPartParser

from pollpost.admission import AdmissionMiddleware
from pollpost.auth.upload_guard import UploadTokenMiddleware
from pollpost.body_limits import (
    DEFAULT_MAX_BODY_SIZE,
    UPLOAD_MEMORY_SIZE,
    BodyLimitResponseMiddleware,
)
from pollpost.cache_control import NoStoreMiddleware
from pollpost.error_handlers import register_error_handlers
from pollpost.events.lifespan import run_event_hub
from pollpost.events.router import webhooks
from pollpost.logs import configure_logging
from pollpost.resources import open_resources
from pollpost.routes import OBSERVER_ROUTERS, STAFF_ROUTERS
from pollpost.schemas import ErrorResponse
from pollpost.settings import Settings


@contextmanager
def freeze_start_up_objects() -> Iterator[None]:
    """Otherwise each full garbage collection scans every imported module, and requests wait."""
    gc.freeze()
    try:
        yield
    finally:
        gc.unfreeze()


def create_app(settings: Settings | None = None) -> FastAPI:
    """`settings` defaults to the environment, which is read at start-up."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        configure_logging()
        async with open_resources(settings or Settings()) as resources:
            app.state.resources = resources
            async with run_event_hub(app, resources):
                with freeze_start_up_objects():
                    yield

    # An upload spills to a temporary file past this size. The default is 1 MiB an upload.
    MultiPartParser.spool_max_size = UPLOAD_MEMORY_SIZE

    app = FastAPI(
        title="Pollpost",
        version=version("pollpost"),
        lifespan=run_lifespan,
        webhooks=webhooks,
        # The document is committed as openapi.json. The interactive pages load from a CDN.
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
        },
    )
    app.add_middleware(AdmissionMiddleware)
    app.add_middleware(UploadTokenMiddleware)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in OBSERVER_ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_SIZE)
    for router in STAFF_ROUTERS:
        app.include_router(router, prefix="/staff", max_body_size=DEFAULT_MAX_BODY_SIZE)
    return app
