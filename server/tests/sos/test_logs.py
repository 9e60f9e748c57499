import json
import logging

import httpx

from tests.events.support import open_socket, receive_frame
from tests.factories import build_bearer_headers, create_observer_token
from tests.sos.support import build_point, get_evidence, post_alarm_points, start_alarm


async def test_an_alarm_leaves_no_token_or_coordinates_in_the_log(
    server_url, resources, observer, security_headers, caplog
):
    caplog.set_level(logging.INFO)
    token = await create_observer_token(resources, observer)
    headers = build_bearer_headers(token)

    async with (
        httpx.AsyncClient(base_url=server_url, trust_env=False) as client,
        open_socket(server_url, "/events") as socket,
    ):
        await socket.send(json.dumps({"token": token}))
        await receive_frame(socket, "heartbeat")
        alarm_id = await start_alarm(client, headers, point=build_point(lat=52.22977))
        await post_alarm_points(client, headers, alarm_id, build_point(lat=52.22977, lng=999))
        await get_evidence(client, security_headers, alarm_id)

    assert "uvicorn.access" in caplog.text
    assert token not in caplog.text
    assert "52.22977" not in caplog.text
