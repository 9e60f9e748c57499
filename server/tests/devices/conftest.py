import secrets

import pytest

from tests.devices.gateway import run_fake_gateway
from tests.devices.support import update_device
from tests.factories import create_observer, create_observer_headers


@pytest.fixture
def gateway():
    with run_fake_gateway() as gateway:
        yield gateway


@pytest.fixture
def settings_overrides(gateway):
    return {
        "push_gateway_url": gateway.url,
        "push_gateway_token": "gateway-secret",
        "push_ios_topic": "org.example.pollpost",
    }


@pytest.fixture
def register_phone(client, resources):
    """Signs a new observer in, and returns the phone's push token."""

    async def register_phone(**properties):
        push_token = secrets.token_hex(32)
        headers = await create_observer_headers(resources, await create_observer(resources))
        await update_device(client, headers, pushToken=push_token, **properties)
        return push_token

    return register_phone
