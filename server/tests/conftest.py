import asyncio
import socket

import httpx
import hypothesis
import pytest
import uvicorn
from redis import Redis
from typer.testing import CliRunner

from pollpost.auth.models import StaffRole
from pollpost.cli.main import app as cli_app
from pollpost.main import create_app
from pollpost.metadata import metadata
from pollpost.settings import Settings
from tests import factories
from tests.databases import REDIS_URL, create_temporary_database, execute_statement
from tests.mail_sink import MailSink
from tests.processes import build_environment, wait_until

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings_overrides():
    """Override this fixture in a test module to change settings."""
    return {}


@pytest.fixture
async def settings(database_url, tmp_path, settings_overrides):
    """Settings for an empty database and an empty media directory."""
    # On near-empty tables DELETE is much faster than TRUNCATE.
    statements = [f'DELETE FROM "{table.name}"' for table in reversed(metadata.sorted_tables)]
    await execute_statement(database_url, ";".join(statements))
    defaults = {
        "database_url": database_url,
        "database_pool_size": 5,
        "redis_url": REDIS_URL,
        "secret_key": "test-secret-key-of-at-least-32-characters",
        "media_directory": tmp_path / "media",
        "public_url": "https://pollpost.test",
        "team_phone": "+12025550100",
        "election_time_zone": "Europe/Warsaw",
    }
    settings = Settings(_env_file=None, **defaults | settings_overrides)
    yield settings
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            redis.delete(key)


@pytest.fixture
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def session(resources):
    async with resources.create_session() as session:
        yield session


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="https://pollpost.test"
    ) as client:
        yield client


@pytest.fixture
async def server_url(app):
    """`app` on a loopback port in the test's event loop, for WebSockets and raw sockets."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
def run_cli(settings):
    """`await run_cli("command", argument, ...)` returns Typer's result."""

    async def run_cli(*arguments):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli_app,
            [str(argument) for argument in arguments],
            env=build_environment(settings),
            catch_exceptions=False,
        )

    return run_cli


@pytest.fixture
def mail_sink():
    with MailSink() as sink:
        yield sink


@pytest.fixture
async def observer(resources):
    return await factories.create_observer(resources)


@pytest.fixture
async def observer_headers(resources, observer):
    return await factories.create_observer_headers(resources, observer)


@pytest.fixture
async def coordinator_headers(resources):
    token = await factories.create_staff_token(resources, StaffRole.COORDINATOR)
    return factories.build_bearer_headers(token)


@pytest.fixture
async def security_headers(resources):
    token = await factories.create_staff_token(resources, StaffRole.SECURITY)
    return factories.build_bearer_headers(token)
