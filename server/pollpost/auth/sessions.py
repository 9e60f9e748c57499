"""Observer sessions: start, authenticate, refresh and revoke."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    and_,
    cast,
    delete,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession, PasswordResetToken
from pollpost.auth.tokens import SESSION_TOKEN_LIFETIME, decode_session_token, encode_session_token
from pollpost.clock import get_current_time
from pollpost.errors import UnauthorizedError
from pollpost.resources import Resources
from pollpost.roster.models import Observer, ObserverStatus
from pollpost.settings import Settings


@dataclass(frozen=True)
class AuthenticatedObserver:
    id: UUID
    session_id: UUID


class AccountDisabledError(UnauthorizedError):
    code = "disabled"

    def __init__(self) -> None:
        super().__init__("The account is disabled")


def start_session(session: AsyncSession, settings: Settings, observer_id: UUID) -> str:
    """Add a session row and return its token. The caller commits."""
    now = get_current_time()
    row = ObserverSession(
        id=uuid4(), observer_id=observer_id, created_at=now, expires_at=now + SESSION_TOKEN_LIFETIME
    )
    session.add(row)
    return encode_session_token(settings, row.id, row.expires_at)


async def authenticate_observer(resources: Resources, token: str) -> AuthenticatedObserver:
    """Raise `UnauthorizedError` unless `token` names a session of an active observer."""
    session_id = decode_session_token(resources.settings, token)
    owner = await resources.session_loader.load(session_id)
    if owner is None:
        raise UnauthorizedError("The session has ended")
    if owner.status is ObserverStatus.DISABLED:
        raise AccountDisabledError
    return AuthenticatedObserver(id=owner.observer_id, session_id=session_id)


async def refresh_session(session: AsyncSession, settings: Settings, session_id: UUID) -> str:
    """Return a new token. Earlier ones stay valid, because this response may be lost."""
    expires_at = get_current_time() + SESSION_TOKEN_LIFETIME
    await session.execute(
        update(ObserverSession)
        .where(ObserverSession.id == session_id)
        .values(expires_at=expires_at)
    )
    await session.commit()
    return encode_session_token(settings, session_id, expires_at)


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(ObserverSession).where(ObserverSession.id == session_id))
    await session.commit()


async def revoke_sessions(session: AsyncSession, observer_id: UUID) -> None:
    """Sign the observer out everywhere. The caller commits."""
    await session.execute(delete(ObserverSession).where(ObserverSession.observer_id == observer_id))


async def replace_password(session: AsyncSession, observer_id: UUID, password_hash: str) -> None:
    """Also revoke the observer's sessions and reset links. The caller commits."""
    await session.execute(
        update(Observer).where(Observer.id == observer_id).values(password_hash=password_hash)
    )
    await session.execute(
        delete(PasswordResetToken).where(PasswordResetToken.observer_id == observer_id)
    )
    await revoke_sessions(session, observer_id)


def build_valid_session_filter() -> ColumnElement[bool]:
    """For a statement that joins `ObserverSession` and `Observer`."""
    return and_(
        Observer.status == ObserverStatus.ACTIVE, ObserverSession.expires_at > get_current_time()
    )


async def list_invalid_session_ids(session: AsyncSession, session_ids: Collection[str]) -> set[str]:
    """Those of `session_ids` that were revoked, expired or belong to a disabled observer."""
    listed = func.unnest(literal(list(session_ids), ARRAY(Text))).column_valued()
    is_valid = (
        select(ObserverSession.id)
        .join(Observer)
        .where(ObserverSession.id == cast(listed, Uuid), build_valid_session_filter())
        .exists()
    )
    return set(await session.scalars(select(listed).where(~is_valid)))
