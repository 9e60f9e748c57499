"""What the server knows of each signed-in phone."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession
from pollpost.clock import get_current_time
from pollpost.devices.schemas import Device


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
