import pytest

from tests.sos.support import start_alarm


@pytest.fixture
async def alarm_id(client, observer_headers):
    return await start_alarm(client, observer_headers)
