from http import HTTPStatus

from fastapi import APIRouter, Request

from pollpost.auth import login, password_reset, reset_page, sessions
from pollpost.auth.dependencies import CurrentObserver
from pollpost.auth.schemas import (
    Acknowledgement,
    LoginRequest,
    LoginResponse,
    PasswordResetRequest,
    RefreshResponse,
)
from pollpost.dependencies import AppResources, DatabaseSession

router = APIRouter(tags=["auth"])
router.include_router(reset_page.router)


def get_ip_address(request: Request) -> str:
    """Behind a proxy, Uvicorn takes it from X-Forwarded-For if FORWARDED_ALLOW_IPS permits."""
    return request.client.host if request.client else ""


@router.post("/auth/login")
async def sign_in(body: LoginRequest, request: Request, resources: AppResources) -> LoginResponse:
    """Error codes: 401 `wrong_credentials`, 401 `disabled`, 429 `too_many_attempts`."""
    return await login.sign_in(resources, body, get_ip_address(request))


@router.post("/auth/refresh")
async def refresh_token(
    observer: CurrentObserver, session: DatabaseSession, resources: AppResources
) -> RefreshResponse:
    """Issue a token that lasts 60 days. The previous one stays valid until its own expiry."""
    token = await sessions.refresh_session(session, resources.settings, observer.session_id)
    return RefreshResponse(token=token)


@router.post("/auth/logout")
async def sign_out(observer: CurrentObserver, session: DatabaseSession) -> Acknowledgement:
    await sessions.end_session(session, observer.session_id)
    return Acknowledgement()


@router.post("/auth/reset", status_code=HTTPStatus.ACCEPTED)
async def request_password_reset(
    body: PasswordResetRequest, request: Request, resources: AppResources
) -> Acknowledgement:
    """Responds 202 whether or not the account exists."""
    await password_reset.request_reset(resources, body, get_ip_address(request))
    return Acknowledgement()
