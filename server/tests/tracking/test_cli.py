import asyncio

import pytest

from tests.processes import wait_until
from tests.sos.support import build_point, start_alarm
from tests.tracking.support import answer_request, get_tracking_state, switch_tracking


@pytest.fixture
def request_and_answer(run_cli, client, observer, observer_headers):
    async def list_requests():
        return (await get_tracking_state(client, observer_headers))["locationRequests"]

    async def request_and_answer(**answer):
        command = asyncio.create_task(run_cli("request-location", observer.observer_code.lower()))
        [request] = await wait_until(list_requests)
        await answer_request(client, observer_headers, request["id"], **answer)
        return await command

    return request_and_answer


async def test_switch_tracking_on_for_a_municipality(run_cli, client, observer_headers):
    await run_cli("switch-tracking", "on", "--municipality", "Northfield", "--interval-sec", 60)

    state = await get_tracking_state(client, observer_headers)
    assert (state["enabled"], state["intervalSec"]) == (True, 60)


async def test_switch_tracking_off(run_cli, client, observer_headers, security_headers):
    await switch_tracking(client, security_headers, enabled=True)

    await run_cli("switch-tracking", "off", "--everyone")

    assert not (await get_tracking_state(client, observer_headers))["enabled"]


async def test_switch_tracking_has_no_default_audience(run_cli, client, observer_headers):
    result = await run_cli("switch-tracking", "on")

    assert "--everyone" in result.stderr
    assert not (await get_tracking_state(client, observer_headers))["enabled"]


async def test_request_location_prints_the_answered_point(request_and_answer):
    result = await request_and_answer(point=build_point())

    assert result.stdout.startswith("52.22977,21.01178")


async def test_request_location_reports_why_there_is_no_point(request_and_answer):
    result = await request_and_answer(reason="services_disabled")

    assert result.exit_code == 1
    assert "services_disabled" in result.stderr


async def test_request_location_reports_a_timeout(run_cli, observer):
    result = await run_cli("request-location", observer.observer_code, "--timeout-sec", 0)

    assert result.exit_code == 1
    assert "no answer yet" in result.stderr


async def test_list_points_prints_reason_and_coordinates(
    run_cli, client, observer, observer_headers
):
    await start_alarm(client, observer_headers, point=build_point())

    result = await run_cli("list-points", observer.observer_code)

    assert "\tsos\t52.22977,21.01178\t" in result.stdout
