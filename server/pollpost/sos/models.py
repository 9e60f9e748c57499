from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class AlarmResolver(StrEnum):
    OBSERVER = "observer"
    TEAM = "team"


class ClipKind(StrEnum):
    AUDIO = "audio"
    VIDEO = "video"


class SosAlarm(Base):
    """An alarm is active on the phone until `ended_at`, and open for the team until `closed_at`.

    Only the team closes it, because someone other than the observer may have stopped it.
    """

    __tablename__ = "sos_alarms"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    started_at: Mapped[datetime]
    received_at: Mapped[datetime]
    last_contact_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    resolved_by: Mapped[AlarmResolver | None]
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[str | None]
    closing_note: Mapped[str | None]


Index("ix_sos_alarms_open", SosAlarm.received_at, postgresql_where=SosAlarm.closed_at.is_(None))


class EvidenceClip(Base):
    __tablename__ = "evidence_clips"

    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("sos_alarms.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[ClipKind]
    started_at: Mapped[datetime]
    duration_sec: Mapped[float]
    received_at: Mapped[datetime]
    media_key: Mapped[str]
    media_type: Mapped[str]
    sha256: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
