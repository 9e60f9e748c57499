from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.errors import ConflictError
from pollpost.events.audience import select_observer_ids, validate_audience
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import MessageEvent
from pollpost.messages.models import Message, MessageRecipient
from pollpost.messages.staff_schemas import MessageCreate, SentMessage
from pollpost.resources import Resources


async def send_message(resources: Resources, request: MessageCreate) -> SentMessage:
    """Takes the same SQL statements for any audience size. A repeated `id` sends nothing."""
    async with resources.create_session() as session:
        recipient_count = await validate_audience(session, request.audience)
        sent_at = await session.scalar(
            insert(Message)
            .values(sent_at=get_current_time(), **request.model_dump(exclude={"audience"}))
            .on_conflict_do_nothing()
            .returning(Message.sent_at)
        )
        if sent_at is None:
            return await _get_sent_message(session, request)

        await session.execute(
            insert(MessageRecipient).from_select(
                ["observer_id", "message_id"],
                select_observer_ids(request.audience).add_columns(literal(request.id)),
            )
        )
        event = MessageEvent(message_id=request.id, title=request.title, body=request.body)
        await commit_and_publish(resources, session, event, request.audience)
    return SentMessage(id=request.id, sent_at=sent_at, recipient_count=recipient_count)


async def _get_sent_message(session: AsyncSession, request: MessageCreate) -> SentMessage:
    message = await session.get_one(Message, request.id)
    stored_content = (message.sender, message.title, message.body)
    if stored_content != (request.sender, request.title, request.body):
        raise ConflictError(f"Message {request.id} exists with another sender, title or body")
    result = await session.execute(
        select(func.count()).where(MessageRecipient.message_id == request.id)
    )
    return SentMessage(id=message.id, sent_at=message.sent_at, recipient_count=result.scalar_one())
