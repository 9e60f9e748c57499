"""What the server knows of each signed-in phone."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, Uuid, and_, cast, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession
from pollpost.clock import get_current_time
from pollpost.devices.schemas import Device
from pollpost.roster.models import Observer, ObserverStatus


async def update_device(session: AsyncSession, session_id: UUID, device: Device) -> None:
    if device.push_token:
        # A phone that changed hands must not receive the previous observer's notifications.
        await remove_push_tokens(session, [device.push_token])
    await session.execute(
        update(ObserverSession)
        .where(ObserverSession.id == session_id)
        .values(**device.model_dump(by_alias=False), device_updated_at=get_current_time())
    )
    await session.commit()


async def remove_push_tokens(session: AsyncSession, push_tokens: Collection[str]) -> None:
    """The caller commits."""
    await session.execute(
        update(ObserverSession)
        .where(ObserverSession.push_token.in_(push_tokens))
        .values(push_token=None)
    )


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
