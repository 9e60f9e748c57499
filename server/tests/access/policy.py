"""Who may call what. An operation that is not listed here gets the strictest rule for its path."""

from dataclasses import dataclass
from functools import cache

from pollpost.main import create_app

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/reset",
    "GET /auth/reset-password",
    "POST /auth/reset-password",
}
SECURITY_OPERATIONS = {
    "GET /staff/access-log",
    "GET /staff/alarms",
    "GET /staff/alarms/{id}",
    "GET /staff/alarms/{id}/clips/{clipId}",
    "POST /staff/alarms/{id}/resolve",
    "POST /staff/location-requests",
    "GET /staff/location-requests/{id}",
    "GET /staff/observers/{observerCode}/points",
    "GET /staff/tracking",
    "PUT /staff/tracking",
}
SHARED_STAFF_OPERATIONS = {
    "GET /staff/incidents",
    "GET /staff/reports/{id}",
    "GET /staff/reports/{id}/photos/{photoId}",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def allowed_callers(self):
        """None if the operation is public."""
        if str(self) in PUBLIC_OPERATIONS:
            return None
        if str(self) in SECURITY_OPERATIONS:
            return {"security"}
        if str(self) in SHARED_STAFF_OPERATIONS:
            return {"coordinator", "security"}
        return {"coordinator"} if self.path.startswith("/staff/") else {"observer"}


@cache
def list_operations():
    """From the live document, so that a new route is tested before openapi.json is regenerated."""
    paths = create_app().openapi()["paths"]
    return [Operation(method.upper(), path) for path in paths for method in paths[path]]
