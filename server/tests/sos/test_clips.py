import asyncio
import hashlib
from uuid import uuid4

import pytest

from tests.media_files import list_files
from tests.sos.support import (
    ADTS_CONTENT,
    MP4_CONTENT,
    QUICKTIME_CONTENT,
    get_evidence,
    resolve_alarm,
    upload_clip,
)


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        ("audio", ADTS_CONTENT),
        ("audio", MP4_CONTENT),
        ("video", MP4_CONTENT),
        ("video", QUICKTIME_CONTENT),
    ],
    ids=["adts", "android-m4a", "android-video", "ios-video"],
)
async def test_receipt_has_the_id_and_hash(client, observer_headers, alarm_id, kind, content):
    clip_id = str(uuid4())

    response = await upload_clip(client, observer_headers, alarm_id, content, id=clip_id, kind=kind)

    assert response.json() == {"id": clip_id, "sha256": hashlib.sha256(content).hexdigest()}


async def test_security_team_downloads_the_uploaded_bytes(
    client, observer_headers, security_headers, alarm_id
):
    clip_id = (await upload_clip(client, observer_headers, alarm_id)).json()["id"]

    response = await client.get(
        f"/staff/alarms/{alarm_id}/clips/{clip_id}", headers=security_headers
    )

    assert (response.headers["content-type"], response.content) == ("audio/aac", ADTS_CONTENT)


async def test_overlapping_retries_store_one_clip(
    client, settings, observer_headers, security_headers, alarm_id
):
    clip_id = str(uuid4())

    responses = await asyncio.gather(
        *(upload_clip(client, observer_headers, alarm_id, id=clip_id) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}
    assert len((await get_evidence(client, security_headers, alarm_id))["clips"]) == 1
    assert len(list_files(settings.media_directory)) == 1


async def test_other_content_does_not_replace_a_clip(client, settings, observer_headers, alarm_id):
    clip_id = (await upload_clip(client, observer_headers, alarm_id)).json()["id"]

    response = await upload_clip(client, observer_headers, alarm_id, ADTS_CONTENT * 2, id=clip_id)

    assert response.status_code == 409
    assert [path.read_bytes() for path in list_files(settings.media_directory)] == [ADTS_CONTENT]


async def test_s6_clip_is_accepted_after_the_team_resolved_the_alarm(
    client, observer_headers, security_headers, alarm_id
):
    await resolve_alarm(client, security_headers, alarm_id)

    response = await upload_clip(client, observer_headers, alarm_id)

    assert response.status_code == 200


async def test_video_chunk_may_exceed_the_default_body_limit(client, observer_headers, alarm_id):
    content = MP4_CONTENT + bytes(5_000_000)

    response = await upload_clip(client, observer_headers, alarm_id, content, kind="video")

    assert response.status_code == 200


async def test_file_that_is_not_a_recording_is_refused(client, observer_headers, alarm_id):
    response = await upload_clip(client, observer_headers, alarm_id, b"<html></html>")

    assert response.status_code == 415


async def test_clip_for_an_unknown_alarm_leaves_no_file(client, settings, observer_headers):
    response = await upload_clip(client, observer_headers, uuid4())

    assert response.status_code == 404
    assert list_files(settings.media_directory) == []
