import pytest


@pytest.mark.parametrize("path", ["/me", "/forms", "/auth/reset-password", "/staff/forms"])
async def test_response_must_not_be_cached(client, observer_headers, path):
    response = await client.get(path, headers=observer_headers)

    assert response.headers["Cache-Control"] == "no-store"
