from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class MessageSender(StrEnum):
    COORDINATOR = "coordinator"
    ORGANISATION = "organisation"


class Message(Base):
    __tablename__ = "messages"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sender: Mapped[MessageSender]
    title: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[datetime]


class MessageRecipient(Base):
    __tablename__ = "message_recipients"

    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), primary_key=True)
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id"), primary_key=True, index=True
    )
    read_at: Mapped[datetime | None]
