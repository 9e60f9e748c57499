"""The real API on a temporary database, plus /control routes with which tests arrange and inspect.

Prints its address as the first line of output. Exits, and drops its database, when stdin closes.
"""

import asyncio
import hashlib
import shutil
import socket
import sys
import tempfile
import threading
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import time_machine
import uvicorn
from asyncpg import LockNotAvailableError
from fastapi import APIRouter, Body
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from starlette.datastructures import Headers

from pollpost.auth import passwords
from pollpost.auth.models import StaffRole
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.main import create_app
from pollpost.metadata import metadata
from pollpost.settings import Settings
from preview_api import allow_preview_origin
from seed.election_day import seed_election_day
from tests.databases import REDIS_URL, create_temporary_database
from tests.factories import PASSWORD, create_observer, create_staff_token, create_station

router = APIRouter(prefix="/control")


class ServerClock:
    def __init__(self):
        self.travel = None

    def set_time(self, time_ms, is_ticking):
        self.restore_time()
        instant = datetime.fromtimestamp(time_ms / 1000, UTC)
        self.travel = time_machine.travel(instant, tick=is_ticking)
        self.travel.start()

    def restore_time(self):
        if self.travel:
            self.travel.stop()
            self.travel = None


clock = ServerClock()


def follow_test_time(app):
    """Freeze the clock at a request's X-Test-Time header, in epoch milliseconds."""

    async def handle_request(scope, receive, send):
        if scope["type"] == "http" and (time_ms := Headers(scope=scope).get("x-test-time")):
            clock.set_time(int(time_ms), is_ticking=False)
        await app(scope, receive, send)

    return handle_request


async def truncate_tables(session):
    """Never waits for a lock, which could deadlock with a last request of the previous test."""
    table_names = ", ".join(metadata.tables)
    while True:
        try:
            await session.execute(text(f"LOCK TABLE {table_names} NOWAIT"))
            break
        except DBAPIError as error:
            if error.orig.sqlstate != LockNotAvailableError.sqlstate:
                raise
            await session.rollback()
            await asyncio.sleep(0.02)
    await session.execute(text(f"TRUNCATE {table_names}"))
    await session.commit()


@router.post("/reset")
async def reset_state(resources: AppResources, session: DatabaseSession):
    clock.restore_time()
    await truncate_tables(session)
    for directory in resources.settings.media_directory.iterdir():
        shutil.rmtree(directory)
    return {role: await create_staff_token(resources, role, f"test-{role}") for role in StaffRole}


@router.post("/clock")
async def set_ticking_clock(time: Annotated[int, Body(embed=True)]):
    clock.set_time(time, is_ticking=True)


@router.post("/seed")
async def load_seed(resources: AppResources):
    await seed_election_day(resources)


@router.post("/observers")
async def add_observer(resources: AppResources, observer: dict, station: dict):
    if "station_id" not in observer:
        observer["station_id"] = (await create_station(resources, **station)).id
    row = await create_observer(resources, **observer)
    return {
        "id": row.id,
        "observerCode": row.observer_code,
        "password": PASSWORD,
        "packageCode": row.package_code,
        "stationId": row.station_id,
    }


@router.post("/query")
async def run_query(session: DatabaseSession, sql: Annotated[str, Body(embed=True)]):
    result = await session.execute(text(sql))
    rows = [dict(row) for row in result.mappings()] if result.returns_rows else []
    await session.commit()
    return rows


@router.post("/media")
async def list_media(resources: AppResources):
    paths = sorted(path for path in resources.settings.media_directory.rglob("*") if path.is_file())
    return [
        {
            "path": str(path),
            "size": path.stat().st_size,
            "sha256": hashlib.sha256(path.read_bytes()).hexdigest(),
        }
        for path in paths
    ]


def run_server(database_url, media_directory):
    # Every test signs in, and the server's own tests cover the full hashing cost.
    passwords._context.update(bcrypt_sha256__rounds=4, bcrypt_sha256__min_rounds=4)
    listener = socket.create_server(("127.0.0.1", 0))
    # Without it, Nagle's algorithm delays each response on a reused connection by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    settings = Settings(
        _env_file=None,
        database_url=database_url,
        database_pool_size=5,
        redis_url=REDIS_URL,
        secret_key="a secret key that only the tests use",
        media_directory=media_directory,
        public_url=url,
        team_phone="+12025550100",
        election_time_zone="UTC",
    )
    app = create_app(settings)
    app.include_router(router)
    config = uvicorn.Config(
        follow_test_time(allow_preview_origin(app)),
        log_level="warning",
        timeout_keep_alive=600,
        timeout_graceful_shutdown=1,
    )
    server = uvicorn.Server(config)

    def exit_when_stdin_closes():
        sys.stdin.read()
        server.should_exit = True

    threading.Thread(target=exit_when_stdin_closes, daemon=True).start()
    print(url, flush=True)
    server.run(sockets=[listener])


if __name__ == "__main__":
    with create_temporary_database() as database_url, tempfile.TemporaryDirectory() as directory:
        run_server(database_url, Path(directory))
