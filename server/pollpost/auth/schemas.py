from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from pollpost.roster.models import ObserverStatus
from pollpost.schemas import ApiModel

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

Login = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=254)]


class ObserverProfile(ApiModel):
    id: UUID
    observer_code: str
    full_name: str
    phone: str
    station_id: UUID
    partner_observer_id: UUID | None
    status: ObserverStatus


class LoginRequest(ApiModel):
    login: Login
    """The observer code or e-mail address, in any case."""
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)


class LoginResponse(ApiModel):
    token: str
    observer: ObserverProfile
    team_phone: str
    """The security team's number, for an SOS before the first sync."""


class RefreshResponse(ApiModel):
    token: str


class PasswordResetRequest(ApiModel):
    login: Login
    """The observer code or e-mail address, in any case."""
    language: str | None = Field(default=None, max_length=35)
    """The language of the mail and the reset page, such as `fr`. The fallback is English."""


class Acknowledgement(ApiModel):
    """A JSON body, by which the app tells the API's response from a captive portal's."""

    is_accepted: bool = True
