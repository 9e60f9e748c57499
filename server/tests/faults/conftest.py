from uuid import uuid4

import httpx
import pytest

from tests.databases import create_temporary_database
from tests.faults.postgres import create_cluster
from tests.reports.factories import build_photo_request, build_report, publish_form


@pytest.fixture
async def phone(server_url, observer_headers):
    """A signed-in client on a real socket."""
    async with httpx.AsyncClient(base_url=server_url, headers=observer_headers) as client:
        yield client


@pytest.fixture
async def form(resources):
    return await publish_form(resources)


@pytest.fixture
async def post_photo(phone, form, observer):
    """Uploads the one photo that a stored report lists."""
    photo_id = str(uuid4())
    report = build_report(form, observer, values={"voters": 1, "record": [photo_id]})
    await phone.post("/reports", json=report)
    return lambda content: phone.post(**build_photo_request(report["id"], photo_id, content))


@pytest.fixture
async def postgres():
    with create_cluster() as process:
        async with process:
            yield process


@pytest.fixture
def cluster_settings(postgres, settings):
    with create_temporary_database(postgres.url) as database_url:
        yield settings.model_copy(update={"database_url": database_url})
