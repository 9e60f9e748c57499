import httpx
import pytest

from tests.processes import find_free_port


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_is_ok_while_the_database_responds(server_url, method):
    async with httpx.AsyncClient() as client:
        response = await client.request(method, f"{server_url}/health")

    assert response.status_code == 200


class TestWithoutDatabase:
    @pytest.fixture
    def settings_overrides(self):
        return {"database_url": f"postgresql://postgres@127.0.0.1:{find_free_port()}/absent"}

    async def test_health_is_unavailable(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "unavailable")
