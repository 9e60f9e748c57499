"""What the security team's commands share."""

import getpass
from datetime import datetime
from zoneinfo import ZoneInfo

from pollpost.clock import get_current_time
from pollpost.tracking.staff_schemas import StoredPoint


def get_operator_name() -> str:
    """The name under which the access log records a command."""
    return f"cli:{getpass.getuser()}"


def format_time(time: datetime, time_zone: ZoneInfo) -> str:
    """With the date unless it is today."""
    local_time = time.astimezone(time_zone)
    is_today = local_time.date() == get_current_time().astimezone(time_zone).date()
    return f"{local_time:%H:%M}" if is_today else f"{local_time:%d %b %H:%M}"


def format_age(time: datetime) -> str:
    age_sec = max(0, int((get_current_time() - time).total_seconds()))
    if age_sec < 120:
        return f"{age_sec} s ago"
    if age_sec < 2 * 3600:
        return f"{age_sec // 60} min ago"
    return f"{age_sec // 3600} h ago"


def format_coordinates(point: StoredPoint) -> str:
    return f"{point.lat:.5f},{point.lng:.5f}"


def format_point_quality(point: StoredPoint) -> str:
    accuracy = "" if point.accuracy_m is None else f"±{point.accuracy_m:.0f} m, "
    # A phone whose clock is fast would otherwise keep an old point at "0 s ago".
    return accuracy + format_age(min(point.captured_at, point.received_at))
