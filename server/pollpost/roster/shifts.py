from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.roster.models import Observer, Shift
from pollpost.roster.queries import match_any


async def find_changed_shifts(session: AsyncSession, shifts: Collection[Shift]) -> list[Shift]:
    """Return the shifts of those observers whose stored shifts differ from `shifts`."""
    observer_ids = {shift.observer_id for shift in shifts}
    stored_shifts = await session.scalars(
        select(Shift).where(match_any(Shift.observer_id, observer_ids))
    )
    old_values, new_values = _group_values(stored_shifts.all()), _group_values(shifts)
    return [
        shift for shift in shifts if old_values[shift.observer_id] != new_values[shift.observer_id]
    ]


async def replace_shifts(session: AsyncSession, shifts: Collection[Shift]) -> None:
    """Replace all shifts of the observers that `shifts` name. The caller commits."""
    observer_ids = {shift.observer_id for shift in shifts}
    await session.execute(
        delete(Shift).where(match_any(Shift.observer_id, observer_ids)),
        execution_options={"synchronize_session": False},
    )
    session.add_all(shifts)
    await session.flush()


async def move_shifts(session: AsyncSession, observer_ids: Collection[UUID]) -> None:
    """Move the observers' shifts to their current stations. The caller commits."""
    await session.execute(
        update(Shift)
        .where(Shift.observer_id == Observer.id, match_any(Observer.id, observer_ids))
        .values(station_id=Observer.station_id),
        execution_options={"synchronize_session": False},
    )


def _group_values(shifts: Collection[Shift]) -> dict[UUID, set[object]]:
    values: dict[UUID, set[object]] = defaultdict(set)
    for shift in shifts:
        values[shift.observer_id].add((shift.role, shift.starts_at, shift.ends_at))
    return values
