"""An observer's messages."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import NotFoundError
from pollpost.messages.models import Message, MessageRecipient
from pollpost.messages.schemas import MessageList, ReadMark


async def list_messages(session: AsyncSession, observer_id: UUID) -> MessageList:
    result = await session.execute(
        select(*Message.__table__.columns, MessageRecipient.read_at)
        .join(MessageRecipient, MessageRecipient.message_id == Message.id)
        .where(MessageRecipient.observer_id == observer_id)
        .order_by(Message.sent_at.desc(), Message.id)
    )
    return MessageList.model_validate({"items": result.all()})


async def mark_message_read(
    session: AsyncSession, observer_id: UUID, message_id: UUID, read_at: datetime
) -> ReadMark:
    first_read_at = await session.scalar(
        update(MessageRecipient)
        .where(
            MessageRecipient.observer_id == observer_id, MessageRecipient.message_id == message_id
        )
        .values(read_at=func.coalesce(MessageRecipient.read_at, read_at))
        .returning(MessageRecipient.read_at)
    )
    if first_read_at is None:
        raise NotFoundError(f"The observer has no message with id {message_id}")
    await session.commit()
    return ReadMark(id=message_id, read_at=first_read_at)
