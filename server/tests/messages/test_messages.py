from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.events.support import connect_phone, receive_frame
from tests.factories import create_observer, create_station


@pytest.fixture
def post_message(client, coordinator_headers):
    async def post_message(**properties):
        message = {"title": "Turnout", "body": "Ask the chair.", "audience": {"everyone": True}}
        return await client.post(
            "/staff/messages", json=message | properties, headers=coordinator_headers
        )

    return post_message


@pytest.fixture
def get_messages(client, observer_headers):
    async def get_messages():
        return (await client.get("/messages", headers=observer_headers)).json()["items"]

    return get_messages


@pytest.fixture
def post_read_mark(client, observer_headers):
    async def post_read_mark(message_id, read_at="2027-05-16T10:00:00Z"):
        path = f"/messages/{message_id}/read"
        return await client.post(path, json={"readAt": read_at}, headers=observer_headers)

    return post_read_mark


async def test_messages_are_listed_newest_first(post_message, get_messages):
    await post_message(title="First")
    await post_message(title="Second")

    assert [message["title"] for message in await get_messages()] == ["Second", "First"]


async def test_connected_phone_is_told_at_once(server_url, observer_headers, post_message):
    async with connect_phone(server_url, observer_headers) as socket:
        response = await post_message()

        frame = await receive_frame(socket, "message")
    assert frame["messageId"] == response.json()["id"]


async def test_command_sends_a_message(run_cli, get_messages):
    await run_cli("send-message", "--everyone", "--title=Hi", "--body=Go", "--sender=organisation")

    [message] = await get_messages()
    assert (message["sender"], message["body"], message["readAt"]) == ("organisation", "Go", None)


async def test_command_without_an_audience_sends_nothing(run_cli, get_messages):
    result = await run_cli("send-message", "--title=Hi", "--body=Go")

    assert result.exit_code != 0
    assert await get_messages() == []


async def test_message_reaches_only_its_audience(resources, post_message, get_messages):
    station = await create_station(resources, municipality="Southfield")
    await create_observer(resources, station_id=station.id)

    response = await post_message(audience={"municipality": "Southfield"})

    assert response.json()["recipientCount"] == 1
    assert await get_messages() == []


async def test_retry_sends_the_message_once(post_message, get_messages):
    message_id = str(uuid4())

    responses = [await post_message(id=message_id) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert len(await get_messages()) == 1


@pytest.mark.usefixtures("observer")
async def test_same_id_with_another_body_is_a_conflict(post_message):
    message_id = (await post_message()).json()["id"]

    assert (await post_message(id=message_id, body="Other")).status_code == 409


async def test_statement_count_does_not_grow_with_the_audience(resources, observer, post_message):
    statements = []
    event.listen(
        resources.engine.sync_engine, "before_cursor_execute", lambda *args: statements.append(args)
    )
    await post_message()
    single_recipient_count = len(statements)
    for _ in range(20):
        await create_observer(resources, station_id=observer.station_id)
    statements.clear()

    await post_message()

    assert len(statements) == single_recipient_count
    assert not any(is_executemany for *_, is_executemany in statements)


async def test_first_read_time_is_kept(post_message, post_read_mark, get_messages):
    message_id = (await post_message()).json()["id"]
    await post_read_mark(message_id, "2027-05-16T10:00:00Z")

    response = await post_read_mark(message_id, "2027-05-16T11:00:00Z")

    assert response.json() == {"id": message_id, "readAt": "2027-05-16T10:00:00Z"}
    assert (await get_messages())[0]["readAt"] == "2027-05-16T10:00:00Z"


async def test_another_observers_message_is_not_found(resources, post_message, post_read_mark):
    other = await create_observer(resources)
    response = await post_message(audience={"observerCodes": [other.observer_code]})

    assert (await post_read_mark(response.json()["id"])).status_code == 404


async def test_unchanged_messages_are_not_sent_again(client, observer_headers, post_message):
    await post_message()
    etag = (await client.get("/messages", headers=observer_headers)).headers["ETag"]

    response = await client.get("/messages", headers=observer_headers | {"If-None-Match": etag})

    assert response.status_code == 304
