"""Requests as the phone and the security team send them."""

from datetime import timedelta
from uuid import uuid4

from pollpost.clock import get_current_time

ADTS_CONTENT = b"\xff\xf1\x50\x40\x01\x7f\xfc" + bytes(64)
MP4_CONTENT = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(64)
QUICKTIME_CONTENT = b"\x00\x00\x00\x14ftypqt  \x00\x00\x00\x00qt  " + bytes(64)


def format_time(**offset):
    """The current time plus `offset`, which takes the arguments of `timedelta`."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def build_point(**properties):
    return {
        "id": str(uuid4()),
        "lat": 52.22977,
        "lng": 21.01178,
        "accuracyM": 12.5,
        "batteryPct": 64,
        "capturedAt": format_time(),
    } | properties


def build_alarm(**properties):
    return {"id": str(uuid4()), "startedAt": format_time()} | properties


async def start_alarm(client, headers, **properties):
    """Return the alarm's id."""
    response = await client.post("/sos", json=build_alarm(**properties), headers=headers)
    return response.raise_for_status().json()["id"]


async def stop_alarm(client, headers, alarm_id, **properties):
    body = {"endedAt": format_time()} | properties
    return await client.post(f"/sos/{alarm_id}/stop", json=body, headers=headers)


async def post_alarm_points(client, headers, alarm_id, *points):
    return await client.post(f"/sos/{alarm_id}/points", json={"points": points}, headers=headers)


async def upload_clip(client, headers, alarm_id, content=ADTS_CONTENT, **fields):
    defaults = {"id": str(uuid4()), "kind": "audio", "startedAt": format_time(), "durationSec": 60}
    return await client.post(
        f"/sos/{alarm_id}/clips", data=defaults | fields, files={"file": content}, headers=headers
    )


async def resolve_alarm(client, security_headers, alarm_id, **body):
    return await client.post(
        f"/staff/alarms/{alarm_id}/resolve", json=body or None, headers=security_headers
    )


async def list_open_alarms(client, security_headers):
    response = await client.get("/staff/alarms", headers=security_headers)
    return response.raise_for_status().json()["items"]


async def get_evidence(client, security_headers, alarm_id):
    response = await client.get(f"/staff/alarms/{alarm_id}", headers=security_headers)
    return response.raise_for_status().json()
