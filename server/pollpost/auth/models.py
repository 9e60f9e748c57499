from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class StaffRole(StrEnum):
    COORDINATOR = "coordinator"
    SECURITY = "security"


class ObserverSession(Base):
    """One signed-in phone. Deleting the row invalidates every token that names it."""

    __tablename__ = "observer_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    created_at: Mapped[datetime]
    # The expiry of the newest token.
    expires_at: Mapped[datetime]

    # Set by PUT /device.
    push_token: Mapped[str | None] = mapped_column(index=True)
    platform: Mapped[str | None]
    app_version: Mapped[str | None]
    language: Mapped[str | None]
    tracking_mode: Mapped[str | None]
    permissions: Mapped[dict[str, Any] | None]
    device_updated_at: Mapped[datetime | None]


class StaffKey(Base):
    __tablename__ = "staff_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    role: Mapped[StaffRole]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


Index(
    "uq_staff_keys_active_name",
    StaffKey.name,
    unique=True,
    postgresql_where=StaffKey.revoked_at.is_(None),
)


class PasswordResetToken(Base):
    __tablename__ = "password_reset_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    expires_at: Mapped[datetime]


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
