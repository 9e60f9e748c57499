"""Password reset by a mailed, single-use link."""

import logging
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.login import find_observer_by_login
from pollpost.auth.models import PasswordResetToken
from pollpost.auth.passwords import hash_password
from pollpost.auth.reset_texts import load_texts, select_language
from pollpost.auth.schemas import PasswordResetRequest
from pollpost.auth.sessions import replace_password
from pollpost.auth.throttle import Throttle
from pollpost.auth.tokens import generate_secret, hash_secret
from pollpost.clock import get_current_time
from pollpost.jobs.service import add_job
from pollpost.mail import send_mail
from pollpost.resources import Resources
from pollpost.roster.models import Observer, ObserverStatus

logger = logging.getLogger(__name__)

RESET_MAIL_JOB_KIND = "password_reset_mail"
RESET_PAGE_PATH = "/auth/reset-password"
RESET_TOKEN_LIFETIME = timedelta(minutes=60)
RESET_THROTTLE = Throttle("reset", max_attempt_count=3, window=timedelta(minutes=60))


async def request_reset(
    resources: Resources, request: PasswordResetRequest, ip_address: str
) -> None:
    """Queue a mail if the account can receive one. The caller learns nothing either way."""
    if resources.settings.smtp_host is None:
        logger.warning("A password reset was requested, but SMTP_HOST is not set")
        return
    async with resources.create_session.begin() as session:
        is_allowed = await RESET_THROTTLE.record_attempt(session, request.login, ip_address)
        observer = await find_observer_by_login(session, request.login)
        if not is_allowed or observer is None or _get_reset_address(observer) is None:
            return
        payload = {"observer_id": str(observer.id), "language": select_language(request.language)}
        add_job(session, RESET_MAIL_JOB_KIND, payload)
    resources.job_dispatcher.dispatch()


async def send_reset_mail(resources: Resources, payload: dict[str, Any]) -> None:
    # The token is generated here, so that the job row does not hold it.
    token = generate_secret()
    async with resources.create_session.begin() as session:
        observer = await session.get_one(Observer, UUID(payload["observer_id"]))
        address = _get_reset_address(observer)
        if address is None:
            return
        session.add(
            PasswordResetToken(
                token_hash=hash_secret(token),
                observer_id=observer.id,
                expires_at=get_current_time() + RESET_TOKEN_LIFETIME,
            )
        )
    query = urlencode({"language": payload["language"], "token": token})
    texts = load_texts(payload["language"])
    body = texts["mail_body"].format(
        full_name=observer.full_name,
        observer_code=observer.observer_code,
        link=resources.settings.build_public_url(f"{RESET_PAGE_PATH}?{query}"),
    )
    await send_mail(resources.settings, address, texts["mail_subject"], body)


async def is_reset_token_valid(resources: Resources, token: str) -> bool:
    async with resources.create_session() as session:
        return bool(await session.scalar(select(exists().where(_match_valid_token(token)))))


async def complete_reset(resources: Resources, token: str, password: str) -> bool:
    """Set the password and sign the observer out everywhere. Return False for a spent token."""
    password_hash = await hash_password(password)
    async with resources.create_session.begin() as session:
        observer_id = await _consume_token(session, token)
        if observer_id is None:
            return False
        await replace_password(session, observer_id, password_hash)
    return True


def _get_reset_address(observer: Observer) -> str | None:
    return observer.email if observer.status is ObserverStatus.ACTIVE else None


def _match_valid_token(token: str) -> ColumnElement[bool]:
    return and_(
        PasswordResetToken.token_hash == hash_secret(token),
        PasswordResetToken.expires_at > get_current_time(),
    )


async def _consume_token(session: AsyncSession, token: str) -> UUID | None:
    return await session.scalar(
        delete(PasswordResetToken)
        .where(_match_valid_token(token))
        .returning(PasswordResetToken.observer_id)
    )
