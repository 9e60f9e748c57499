"""Authentication dependencies. Each releases its database connection before the endpoint runs."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pollpost.auth.models import StaffRole
from pollpost.auth.sessions import AuthenticatedObserver, authenticate_observer
from pollpost.auth.staff_keys import AuthenticatedStaff, authenticate_staff
from pollpost.dependencies import get_resources
from pollpost.errors import UnauthorizedError

Credentials = HTTPAuthorizationCredentials | None

_observer_bearer = HTTPBearer(scheme_name="ObserverToken", auto_error=False)
_staff_bearer = HTTPBearer(scheme_name="StaffKey", auto_error=False)


def _get_token(credentials: Credentials) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header with a Bearer token is missing")
    return credentials.credentials


async def require_observer(
    request: Request, credentials: Annotated[Credentials, Depends(_observer_bearer)]
) -> AuthenticatedObserver:
    return await authenticate_observer(await get_resources(request), _get_token(credentials))


class StaffRequirement:
    def __init__(self, *roles: StaffRole) -> None:
        self.roles = roles

    async def __call__(
        self, request: Request, credentials: Annotated[Credentials, Depends(_staff_bearer)]
    ) -> AuthenticatedStaff:
        resources = await get_resources(request)
        return await authenticate_staff(resources, _get_token(credentials), self.roles)


require_coordinator = StaffRequirement(StaffRole.COORDINATOR)
require_security = StaffRequirement(StaffRole.SECURITY)
require_any_staff = StaffRequirement(*StaffRole)

CurrentObserver = Annotated[AuthenticatedObserver, Depends(require_observer)]
CurrentSecurity = Annotated[AuthenticatedStaff, Depends(require_security)]
