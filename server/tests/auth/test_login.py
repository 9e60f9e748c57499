import asyncio
from datetime import timedelta

import httpx
import pytest

from pollpost.auth import passwords
from pollpost.auth.login import LOGIN_THROTTLE, build_throttle_subject, find_observer_by_login
from pollpost.clock import get_current_time
from pollpost.roster.accounts import reset_password
from pollpost.roster.models import Observer, ObserverStatus
from tests.factories import PASSWORD, create_observer
from tests.responses import get_error

CLIENT_ADDRESS = "127.0.0.1"


async def post_login(client, login, password=PASSWORD):
    return await client.post("/auth/login", json={"login": login, "password": password})


async def record_attempts(session, login, attempt_count=LOGIN_THROTTLE.max_attempt_count):
    subject = build_throttle_subject(login, await find_observer_by_login(session, login))
    for _ in range(attempt_count):
        await LOGIN_THROTTLE.record_attempt(session, subject, CLIENT_ADDRESS)
    await session.commit()


@pytest.mark.parametrize("login", [" K7m2p9xa ", "Ana@Example.org "])
async def test_a3_login_ignores_case_and_surrounding_spaces(client, resources, login):
    await create_observer(resources, observer_code="K7M2P9XA", email="ana@example.org")

    response = await post_login(client, login)

    assert response.json()["observer"]["observerCode"] == "K7M2P9XA"


async def test_token_authenticates_requests(client, observer):
    token = (await post_login(client, observer.observer_code)).json()["token"]

    response = await client.get("/forms", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_response_has_the_team_phone(client, observer, settings):
    response = await post_login(client, observer.observer_code)

    assert response.json()["teamPhone"] == settings.team_phone


async def test_password_is_taken_as_typed(client, observer):
    response = await post_login(client, observer.observer_code, f"{PASSWORD} ")

    assert get_error(response) == (401, "wrong_credentials")


async def test_password_is_not_truncated_at_72_bytes(client, resources):
    password_hash = passwords.hash_generated_password("ж" * 40 + "a")
    observer = await create_observer(resources, password_hash=password_hash)

    response = await post_login(client, observer.observer_code, "ж" * 40 + "b")

    assert get_error(response) == (401, "wrong_credentials")


async def test_unknown_login_is_reported_as_wrong_credentials(client):
    assert get_error(await post_login(client, "NOBODY22")) == (401, "wrong_credentials")


@pytest.mark.parametrize(
    ("password", "expected_code"), [(PASSWORD, "disabled"), ("guess", "wrong_credentials")]
)
async def test_disabled_is_revealed_only_by_the_correct_password(
    client, resources, password, expected_code
):
    observer = await create_observer(resources, status=ObserverStatus.DISABLED)

    response = await post_login(client, observer.observer_code, password)

    assert get_error(response) == (401, expected_code)


async def test_first_sign_in_upgrades_a_low_cost_hash(client, observer, session):
    await post_login(client, observer.observer_code)

    assert "r=12" in (await session.get_one(Observer, observer.id)).password_hash


async def test_simultaneous_first_sign_ins_both_succeed(client, observer):
    responses = await asyncio.gather(
        *(post_login(client, observer.observer_code) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [200, 200]


async def test_attempt_past_the_limit_is_refused_even_with_the_correct_password(
    client, observer, session
):
    await record_attempts(session, observer.observer_code, LOGIN_THROTTLE.max_attempt_count - 1)
    await post_login(client, observer.observer_code.lower(), "guess")

    response = await post_login(client, observer.observer_code)

    assert get_error(response) == (429, "too_many_attempts")


async def test_throttle_does_not_affect_other_logins_at_the_same_address(client, observer, session):
    await record_attempts(session, "OTHER222")

    assert (await post_login(client, observer.observer_code)).status_code == 200


async def test_throttle_does_not_affect_the_same_login_at_another_address(app, observer, session):
    await record_attempts(session, observer.observer_code)
    transport = httpx.ASGITransport(app, client=("192.0.2.7", 1234))

    async with httpx.AsyncClient(transport=transport, base_url="https://pollpost.test") as client:
        response = await post_login(client, observer.observer_code)

    assert response.status_code == 200


async def test_throttle_ends_with_its_window(client, observer, session, time_machine):
    await record_attempts(session, observer.observer_code)

    time_machine.move_to(get_current_time() + LOGIN_THROTTLE.window + timedelta(seconds=1))

    assert (await post_login(client, observer.observer_code)).status_code == 200


async def test_sign_in_clears_the_attempt_count(client, observer, session):
    await record_attempts(session, observer.observer_code, LOGIN_THROTTLE.max_attempt_count - 1)
    await post_login(client, observer.observer_code)

    assert (await post_login(client, observer.observer_code)).status_code == 200


async def test_new_password_works_at_once_after_too_many_attempts(
    client, resources, observer, session
):
    await record_attempts(session, observer.observer_code)

    credentials = await reset_password(resources, observer.observer_code)

    response = await post_login(client, observer.observer_code, credentials.password)
    assert response.status_code == 200
