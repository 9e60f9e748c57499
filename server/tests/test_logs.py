import httpx
import pytest

from tests.events.support import connect_phone
from tests.factories import PASSWORD, build_bearer_headers
from tests.processes import ApiProcess
from tests.sos.support import build_alarm, build_point

LATITUDE = 52.987654
RESET_TOKEN = "reset-token-in-a-link"


@pytest.fixture
async def api(settings, tmp_path):
    async with ApiProcess(settings, tmp_path) as process:
        yield process


async def test_log_holds_no_token_password_or_coordinate(api, observer):
    async with httpx.AsyncClient(base_url=api.url) as client:
        credentials = {"login": observer.observer_code, "password": PASSWORD}
        token = (await client.post("/auth/login", json=credentials)).json()["token"]
        headers = build_bearer_headers(token)
        for point in (build_point(lat=LATITUDE), build_point(lat=LATITUDE, lng=999)):
            await client.post("/sos", json=build_alarm(point=point), headers=headers)
        async with connect_phone(api.url, headers):
            await client.get("/auth/reset-password", params={"token": RESET_TOKEN})

    log = api.read_log()

    assert "GET /auth/reset-password" in log
    assert [item for item in (token, PASSWORD, str(LATITUDE), RESET_TOKEN) if item in log] == []
