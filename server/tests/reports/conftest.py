import pytest

from tests.reports.factories import build_report, publish_form


@pytest.fixture
async def form(resources):
    return await publish_form(resources)


@pytest.fixture
def post_report(client, observer, observer_headers):
    """Send a report as the default observer, and return the response."""

    async def post_report(form, **properties):
        report = build_report(form, observer, **properties)
        return await client.post("/reports", json=report, headers=observer_headers)

    return post_report
