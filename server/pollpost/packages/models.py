from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class PackageReceipt(Base):
    """An observer's first valid scan."""

    __tablename__ = "package_receipts"

    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), primary_key=True)
    id: Mapped[UUID]
    package_code: Mapped[str]
    scanned_at: Mapped[datetime]
