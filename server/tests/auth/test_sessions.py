import asyncio
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from pollpost.auth.models import ObserverSession
from pollpost.auth.sessions import authenticate_observer
from pollpost.auth.tasks import delete_expired_auth_rows
from pollpost.clock import get_current_time
from pollpost.errors import UnauthorizedError
from pollpost.roster.models import Observer, ObserverStatus
from tests.factories import (
    build_bearer_headers,
    create_observer,
    create_observer_headers,
    create_observer_token,
)


@pytest.fixture
def get_auth_error(client):
    """The error code of an authenticated request, or None if it succeeds."""

    async def get_auth_error(headers):
        return (await client.get("/forms", headers=headers)).json().get("code")

    return get_auth_error


async def refresh_headers(client, headers):
    response = await client.post("/auth/refresh", headers=headers)
    return build_bearer_headers(response.json()["token"])


async def test_token_with_another_signature_is_unauthorized(get_auth_error, resources, observer):
    token = await create_observer_token(resources, observer)
    claims = jwt.decode(token, options={"verify_signature": False})
    other_key = jwt.Key.load("another-secret-key-of-32-characters", "HS256")

    headers = build_bearer_headers(jwt.encode(claims, other_key, "HS256"))

    assert await get_auth_error(headers) == "unauthorized"


async def test_a1_token_expires_after_60_days(get_auth_error, observer_headers, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=60, seconds=1))

    assert await get_auth_error(observer_headers) == "unauthorized"


async def test_refreshed_token_outlives_the_first(
    client, get_auth_error, observer_headers, resources, time_machine
):
    time_machine.move_to(get_current_time() + timedelta(days=59))
    headers = await refresh_headers(client, observer_headers)

    time_machine.shift(timedelta(days=59))
    await delete_expired_auth_rows(resources)

    assert await get_auth_error(headers) is None


async def test_previous_token_stays_valid_after_a_refresh(client, get_auth_error, observer_headers):
    await refresh_headers(client, observer_headers)

    assert await get_auth_error(observer_headers) is None


async def test_sign_out_ends_every_token_of_the_session(client, get_auth_error, observer_headers):
    refreshed_headers = await refresh_headers(client, observer_headers)

    await client.post("/auth/logout", headers=refreshed_headers)

    assert await get_auth_error(observer_headers) == "unauthorized"


async def test_sign_out_leaves_another_phone_signed_in(
    client, get_auth_error, observer, observer_headers, resources
):
    other_phone_headers = await create_observer_headers(resources, observer)

    await client.post("/auth/logout", headers=observer_headers)

    assert await get_auth_error(other_phone_headers) is None


async def test_a2_disabling_takes_effect_on_the_next_request(
    get_auth_error, observer_headers, session
):
    await session.execute(update(Observer).values(status=ObserverStatus.DISABLED))
    await session.commit()

    assert await get_auth_error(observer_headers) == "disabled"


async def test_expired_session_is_deleted(observer_headers, resources, session, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=61))

    await delete_expired_auth_rows(resources)

    assert await session.scalar(select(ObserverSession)) is None


def authenticate_together(resources, tokens):
    calls = [authenticate_observer(resources, token) for token in tokens]
    return asyncio.gather(*calls, return_exceptions=True)


async def test_simultaneous_requests_each_get_their_own_observer(resources):
    observers = [await create_observer(resources) for _ in range(3)]
    tokens = [await create_observer_token(resources, observer) for observer in observers]

    results = await authenticate_together(resources, [tokens[index] for index in (2, 0, 2, 1)])

    assert [result.id for result in results] == [observers[index].id for index in (2, 0, 2, 1)]


async def test_ended_session_does_not_affect_a_simultaneous_request(client, resources, observer):
    tokens = [await create_observer_token(resources, observer) for _ in range(2)]
    await client.post("/auth/logout", headers=build_bearer_headers(tokens[0]))

    ended, valid = await authenticate_together(resources, tokens)

    assert isinstance(ended, UnauthorizedError)
    assert valid.id == observer.id
