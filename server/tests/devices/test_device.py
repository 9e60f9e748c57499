from sqlalchemy import select

from pollpost.auth.models import ObserverSession
from tests.devices.support import PERMISSIONS, update_device
from tests.factories import create_observer, create_observer_headers


async def test_device_is_recorded_on_the_session(client, session, observer_headers):
    await update_device(client, observer_headers, pushToken="token-1", appVersion="1.2.0")

    row = await session.scalar(select(ObserverSession))

    assert (row.platform, row.push_token, row.app_version) == ("android", "token-1", "1.2.0")
    assert row.permissions == PERMISSIONS


async def test_push_token_moves_to_the_observer_who_signed_in_last(
    client, resources, session, observer_headers
):
    await update_device(client, observer_headers, pushToken="token-1")
    next_observer = await create_observer(resources)
    next_headers = await create_observer_headers(resources, next_observer)

    await update_device(client, next_headers, pushToken="token-1")

    statement = select(ObserverSession.observer_id).filter_by(push_token="token-1")
    assert (await session.scalars(statement)).all() == [next_observer.id]


async def test_empty_push_token_is_refused(client, observer_headers):
    """The gateway would refuse the whole batch that contained it."""
    response = await update_device(client, observer_headers, pushToken="")

    assert response.status_code == 422
