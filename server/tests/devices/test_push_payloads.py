import json
from uuid import uuid4

import pytest

from pollpost.events.schemas import LocationRequestEvent, MessageEvent, TrackingChangedEvent
from pollpost.jobs.registry import run_due_jobs
from tests.events.support import publish_event

MESSAGE = MessageEvent(
    message_id=uuid4(), title="Counting", body="Stay until the record is signed."
)
MAX_PAYLOAD_SIZE_BYTES = 4096


@pytest.fixture
def capture_notification(resources, gateway, register_phone):
    async def capture_notification(event, **device):
        await register_phone(**device)
        await publish_event(resources, event)
        await run_due_jobs(resources)
        [notification] = gateway.notifications
        return notification

    return capture_notification


async def test_android_message_is_data_only_with_the_event_as_a_string(capture_notification):
    notification = await capture_notification(MESSAGE, platform="android")

    assert notification.keys() == {"platform", "tokens", "priority", "data"}
    assert (notification["platform"], notification["priority"]) == (2, "high")
    assert notification["data"] == {
        "title": MESSAGE.title,
        "message": MESSAGE.body,
        "channelId": "messages",
        "tag": str(MESSAGE.message_id),
        "body": MESSAGE.model_dump_json(),
    }


async def test_android_location_request_is_silent(capture_notification):
    notification = await capture_notification(LocationRequestEvent(), platform="android")

    assert notification["data"].keys() == {"body"}


async def test_ios_message_is_an_alert_with_the_event_as_an_object(capture_notification):
    notification = await capture_notification(MESSAGE, platform="ios")

    assert (notification["platform"], notification["topic"]) == (1, "org.example.pollpost")
    assert (notification["title"], notification["message"]) == (MESSAGE.title, MESSAGE.body)
    assert notification["data"] == {"body": MESSAGE.model_dump(mode="json")}
    assert notification["collapse_id"] == str(MESSAGE.message_id)


@pytest.mark.parametrize("event", [LocationRequestEvent(), TrackingChangedEvent(enabled=False)])
async def test_ios_silent_push_has_background_type_and_normal_priority(capture_notification, event):
    notification = await capture_notification(event, platform="ios")

    assert (notification["push_type"], notification["priority"]) == ("background", "normal")
    assert notification["content_available"]
    assert notification.keys().isdisjoint({"title", "message", "sound"})


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("fr", "Suivi de position activé"), ("de", "Location tracking is on")],
)
async def test_ios_tracking_on_is_an_alert_that_also_wakes_the_app(
    capture_notification, language, expected_title
):
    event = TrackingChangedEvent(enabled=True)

    notification = await capture_notification(event, platform="ios", language=language)

    assert (notification["title"], notification["content_available"]) == (expected_title, True)


@pytest.mark.parametrize("platform", ["android", "ios"])
async def test_longest_message_fits_the_payload_limit(capture_notification, platform):
    event = MessageEvent(message_id=uuid4(), title="🗳" * 200, body="🗳" * 4000)

    notification = await capture_notification(event, platform=platform)

    assert len(json.dumps(notification, ensure_ascii=False).encode()) < MAX_PAYLOAD_SIZE_BYTES
