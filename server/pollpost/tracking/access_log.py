"""The record of who read which locations and evidence."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.tracking.models import AccessAction, AccessRecord


async def record_access(
    session: AsyncSession, staff_name: str, action: AccessAction, subject: str
) -> None:
    """Commits, so the record exists before the caller discloses anything."""
    now = get_current_time()
    session.add(AccessRecord(read_at=now, staff_name=staff_name, action=action, subject=subject))
    await session.commit()


async def list_access_records(
    session: AsyncSession, before_id: int | None, limit: int
) -> Sequence[AccessRecord]:
    """Newest first."""
    statement = select(AccessRecord).order_by(AccessRecord.id.desc()).limit(limit)
    if before_id is not None:
        statement = statement.where(AccessRecord.id < before_id)
    return (await session.scalars(statement)).all()
