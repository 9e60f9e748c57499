"""Sign-in with an observer code or e-mail address and a password."""

from datetime import timedelta

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.passwords import verify_password
from pollpost.auth.schemas import LoginRequest, LoginResponse, ObserverProfile
from pollpost.auth.sessions import AccountDisabledError, start_session
from pollpost.auth.throttle import Throttle
from pollpost.clock import get_current_time
from pollpost.errors import TooManyAttemptsError, UnauthorizedError
from pollpost.resources import Resources
from pollpost.roster.models import Observer, ObserverStatus

LOGIN_THROTTLE = Throttle("login", max_attempt_count=10, window=timedelta(minutes=10))


async def find_observer_by_login(session: AsyncSession, login: str) -> Observer | None:
    return await session.scalar(
        select(Observer).where(
            or_(Observer.observer_code == login.upper(), Observer.email == login.lower())
        )
    )


def build_throttle_subject(login: str, observer: Observer | None) -> str:
    """Includes the password hash, so that attempts at a forgotten password end with its reset."""
    return f"{login} {observer.password_hash}" if observer else login


async def sign_in(resources: Resources, request: LoginRequest, ip_address: str) -> LoginResponse:
    async with resources.create_session.begin() as session:
        observer = await find_observer_by_login(session, request.login)
        subject = build_throttle_subject(request.login, observer)
        is_allowed = await LOGIN_THROTTLE.record_attempt(session, subject, ip_address)
    if not is_allowed:
        raise TooManyAttemptsError(
            f"More than {LOGIN_THROTTLE.max_attempt_count} sign-in attempts "
            f"in {LOGIN_THROTTLE.window.total_seconds():.0f} s"
        )

    # No database connection is held while the hash is computed.
    is_valid, upgraded_hash = await verify_password(
        request.password, observer.password_hash if observer else None
    )
    if observer is None or not is_valid:
        raise UnauthorizedError("The login or the password is wrong", code="wrong_credentials")
    if observer.status is ObserverStatus.DISABLED:
        raise AccountDisabledError

    async with resources.create_session.begin() as session:
        if await _record_sign_in(session, observer, upgraded_hash or observer.password_hash):
            await LOGIN_THROTTLE.clear_attempts(session, subject, ip_address)
            token = start_session(session, resources.settings, observer.id)
            return LoginResponse(
                token=token,
                observer=ObserverProfile.model_validate(observer),
                team_phone=resources.settings.team_phone,
            )
    # A reset or a concurrent sign-in replaced the hash meanwhile: verify against the new one.
    return await sign_in(resources, request, ip_address)


async def _record_sign_in(session: AsyncSession, observer: Observer, password_hash: str) -> bool:
    """Return False if the stored hash is no longer the one that `observer` was loaded with."""
    observer_id = await session.scalar(
        update(Observer)
        .where(Observer.id == observer.id, Observer.password_hash == observer.password_hash)
        .values(password_hash=password_hash, last_signed_in_at=get_current_time())
        .returning(Observer.id)
    )
    return observer_id is not None
