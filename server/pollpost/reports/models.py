from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class ReportForm(Base):
    """What stays the same across versions: the identity, the title and the window."""

    __tablename__ = "report_forms"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    form_key: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    is_repeatable: Mapped[bool]
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    current_version: Mapped[int]


class ReportFormVersion(Base):
    """Immutable, because a queued report may name any version that was ever published."""

    __tablename__ = "report_form_versions"

    form_id: Mapped[UUID] = mapped_column(ForeignKey("report_forms.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    # A FormDefinition as JSON text.
    definition: Mapped[str]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["form_id", "form_version"],
            ["report_form_versions.form_id", "report_form_versions.version"],
        ),
        Index(None, "observer_id", "form_id"),
        Index(None, "form_id", "received_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    form_id: Mapped[UUID]
    form_version: Mapped[int]
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"))
    station_id: Mapped[UUID] = mapped_column(ForeignKey("stations.id"))
    answers: Mapped[dict[str, Any]]
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]
    is_late: Mapped[bool]
    server_ack: Mapped[str]


class ReportPhoto(Base):
    __tablename__ = "report_photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), index=True)
    field_id: Mapped[str]
    taken_at: Mapped[datetime]
    received_at: Mapped[datetime]
    media_key: Mapped[str]
    sha256: Mapped[str]
