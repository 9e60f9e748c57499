from enum import StrEnum

from pydantic import Field

from pollpost.schemas import ApiModel


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class TrackingMode(StrEnum):
    """`degraded` tracking was started from the background, and yields a few points an hour."""

    OFF = "off"
    FULL = "full"
    DEGRADED = "degraded"


class DevicePermissions(ApiModel):
    location: bool
    """Precise location, allowed all the time."""
    camera: bool
    microphone: bool
    notifications: bool


class Device(ApiModel):
    platform: DevicePlatform
    push_token: str | None = Field(None, max_length=1024, pattern=r"^[!-~]+$")
    """The APNs or FCM token, or null if the build has no push credentials."""
    app_version: str = Field(min_length=1, max_length=64)
    language: str = Field("en", pattern=r"^[a-z]{2,3}$")
    """Chooses the text of notifications that the server writes."""
    permissions: DevicePermissions
    tracking_mode: TrackingMode = TrackingMode.OFF
