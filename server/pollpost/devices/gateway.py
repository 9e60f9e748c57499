"""The client of the push gateway, appleboy/gorush."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from pydantic import BaseModel

from pollpost.devices.schemas import DevicePlatform
from pollpost.events.schemas import MessageEvent, PushedEvent, TrackingChangedEvent
from pollpost.settings import Settings

MAX_TOKENS_PER_NOTIFICATION = 500
REQUEST_TIMEOUT_SEC = 30

_PLATFORM_NUMBERS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
_ANDROID_CHANNEL_ID = "messages"
# gorush replaces this many characters at each end of a token in its response.
_MASKED_CHARACTER_COUNT = 10
# gorush passes on the APNs reason and the FCM error message, without a code.
_INVALID_TOKEN_ERRORS = {
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
}
_TRACKING_ALERTS = {
    "en": ("Location tracking is on", "Open Pollpost so that the team can see where you are."),
    "es": ("Seguimiento activado", "Abre Pollpost para que el equipo pueda ver dónde estás."),
    "fr": ("Suivi de position activé", "Ouvrez Pollpost pour que l'équipe voie où vous êtes."),
}


@dataclass(frozen=True)
class Recipients:
    """Phones that receive the same payload."""

    platform: DevicePlatform
    language: str
    tokens: list[str]


@dataclass(frozen=True)
class PushFailure:
    token: str
    error: str

    @property
    def is_token_invalid(self) -> bool:
        return self.error in _INVALID_TOKEN_ERRORS


class _LogEntry(BaseModel):
    platform: str
    token: str
    error: str


class _PushResponse(BaseModel):
    logs: list[_LogEntry]
    """Failures only. Provider errors are listed only if gorush runs with `core.sync`."""


async def send_push(
    settings: Settings, event: PushedEvent, groups: Sequence[Recipients], expires_at: datetime
) -> list[PushFailure]:
    """Raise `httpx.HTTPError` if the gateway is unreachable or refuses the request."""
    # Only the worker sends pushes; a module-level import would add 4 MB to every API process.
    import httpx

    notifications = [
        {"platform": _PLATFORM_NUMBERS[group.platform], "tokens": group.tokens}
        | (
            _build_ios_payload(settings, event, group.language, expires_at)
            if group.platform is DevicePlatform.IOS
            else _build_android_payload(event)
        )
        for group in groups
    ]
    token = settings.push_gateway_token
    async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SEC) as client:
        response = await client.post(
            str(settings.push_gateway_url),
            json={"notifications": notifications},
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
        )
    return _match_failures(groups, _PushResponse.model_validate(response.raise_for_status().json()))


def _build_android_payload(event: PushedEvent) -> dict[str, Any]:
    # A top-level title or message would make FCM display the push without the app's handler.
    data = {"body": event.model_dump_json()}
    if isinstance(event, MessageEvent):
        data |= {"title": event.title, "message": event.body, "channelId": _ANDROID_CHANNEL_ID}
        # Replaces the notification that the app raised for the same event on its WebSocket.
        data["tag"] = str(event.message_id)
    return {"priority": "high", "data": data}


def _build_ios_payload(
    settings: Settings, event: PushedEvent, language: str, expires_at: datetime
) -> dict[str, Any]:
    payload = {
        "topic": settings.push_ios_topic,
        "expiration": int(expires_at.timestamp()),
        "content_available": True,
        "data": {"body": event.model_dump(mode="json")},
    }
    if isinstance(event, MessageEvent):
        title, message = event.title, event.body
        payload["collapse_id"] = str(event.message_id)
    elif isinstance(event, TrackingChangedEvent) and event.enabled:
        # iOS rations silent pushes, and sustains only tracking that started in the foreground.
        title, message = _TRACKING_ALERTS.get(language, _TRACKING_ALERTS["en"])
    else:
        return payload | {"push_type": "background", "priority": "normal"}
    alert = {"title": title, "message": message, "sound": "default"}
    return payload | alert | {"push_type": "alert", "priority": "high"}


def _match_failures(groups: Sequence[Recipients], response: _PushResponse) -> list[PushFailure]:
    errors = {
        (entry.platform, _strip_masked_ends(entry.token)): entry.error for entry in response.logs
    }
    failures = []
    for group in groups:
        # An entry without a token means that the provider refused the whole notification.
        platform_error = errors.get((group.platform, ""))
        for token in group.tokens:
            if error := errors.get((group.platform, _strip_masked_ends(token)), platform_error):
                failures.append(PushFailure(token, error))
    return failures


def _strip_masked_ends(token: str) -> str:
    return token[_MASKED_CHARACTER_COUNT:-_MASKED_CHARACTER_COUNT] or "*" * len(token)
