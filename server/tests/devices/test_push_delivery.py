from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete, func, select, update

from pollpost.auth.models import ObserverSession
from pollpost.clock import get_current_time
from pollpost.events.schemas import ContentChangedEvent, LocationRequestEvent
from pollpost.jobs.models import Job
from pollpost.jobs.registry import run_due_jobs
from pollpost.roster.models import Observer, ObserverStatus
from tests.events.support import publish_event
from tests.processes import WorkerProcess, wait_until


async def push_event(resources):
    await publish_event(resources, LocationRequestEvent())
    await run_due_jobs(resources)


async def list_retried_tokens(resources, gateway, delay=timedelta(minutes=1)):
    """Repair the gateway, and return the tokens that it receives after `delay`."""
    gateway.status_code = 200
    gateway.errors_by_token.clear()
    gateway.notifications.clear()
    with time_machine.travel(get_current_time() + delay):
        await run_due_jobs(resources)
    return gateway.list_tokens()


async def test_worker_sends_the_push(settings, tmp_path, resources, gateway, register_phone):
    token = await register_phone()

    async with WorkerProcess(settings, tmp_path):
        await publish_event(resources, LocationRequestEvent())

        assert await wait_until(gateway.list_tokens, timeout_sec=60) == [token]


async def test_request_carries_the_gateway_token(resources, gateway, register_phone):
    await register_phone()

    await push_event(resources)

    assert gateway.authorization == "Bearer gateway-secret"


async def test_delivered_push_is_not_repeated(resources, gateway, register_phone):
    await register_phone()

    await push_event(resources)

    assert await list_retried_tokens(resources, gateway) == []


async def test_gateway_error_is_retried(resources, gateway, register_phone):
    token = await register_phone()
    gateway.status_code = 503

    await push_event(resources)

    assert await list_retried_tokens(resources, gateway) == [token]


async def test_error_without_a_token_retries_the_whole_notification(
    resources, gateway, register_phone
):
    token = await register_phone()
    gateway.errors_by_token[""] = "fcm service send message error: invalid_grant"

    await push_event(resources)

    assert await list_retried_tokens(resources, gateway) == [token]


async def test_only_the_failed_token_is_retried(resources, gateway, register_phone):
    await register_phone(platform="ios")
    failed_token = await register_phone(platform="ios")
    gateway.errors_by_token[failed_token] = "ServiceUnavailable"

    await push_event(resources)

    assert await list_retried_tokens(resources, gateway) == [failed_token]


async def test_retries_end_after_six_hours(resources, gateway, register_phone):
    await register_phone()
    gateway.status_code = 503

    await push_event(resources)

    assert await list_retried_tokens(resources, gateway, delay=timedelta(hours=6, seconds=1)) == []


@pytest.mark.parametrize(
    ("platform", "error", "hides_tokens"),
    [
        ("ios", "Unregistered", True),
        ("ios", "BadDeviceToken", False),
        ("android", "Requested entity was not found.", True),
    ],
)
async def test_invalid_token_is_removed(
    resources, session, gateway, register_phone, platform, error, hides_tokens
):
    valid_token = await register_phone(platform=platform)
    gateway.errors_by_token[await register_phone(platform=platform)] = error
    gateway.hides_tokens = hides_tokens

    await push_event(resources)

    assert set(await session.scalars(select(ObserverSession.push_token))) == {valid_token, None}


async def test_log_holds_no_push_token(resources, gateway, register_phone, caplog):
    token = await register_phone(platform="ios")
    gateway.errors_by_token[token] = f'Post "https://api.push.apple.com/3/device/{token}": EOF'

    await push_event(resources)

    assert "EOF" in caplog.text
    assert token not in caplog.text


async def test_phone_that_signed_out_meanwhile_is_skipped(
    resources, session, gateway, register_phone
):
    await register_phone()
    await publish_event(resources, LocationRequestEvent())
    await session.execute(delete(ObserverSession))
    await session.commit()

    await run_due_jobs(resources)

    assert gateway.notifications == []


async def test_disabled_observer_is_not_a_recipient(resources, session, register_phone):
    await register_phone()
    await session.execute(update(Observer).values(status=ObserverStatus.DISABLED))
    await session.commit()

    await publish_event(resources, LocationRequestEvent())

    assert await session.scalar(select(func.count(Job.id))) == 0


async def test_content_change_is_not_pushed(resources, session, register_phone):
    await register_phone()

    await publish_event(resources, ContentChangedEvent())

    assert await session.scalar(select(func.count(Job.id))) == 0


@pytest.mark.parametrize("settings_overrides", [{}])
async def test_no_job_is_added_without_a_gateway(resources, session, register_phone):
    await register_phone()

    await publish_event(resources, LocationRequestEvent())

    assert await session.scalar(select(func.count(Job.id))) == 0
