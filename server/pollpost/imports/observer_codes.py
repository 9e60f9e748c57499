from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.imports.errors import ImportProblems
from pollpost.roster.models import Observer
from pollpost.roster.queries import match_any


async def find_observers(
    session: AsyncSession, codes: dict[int, str], problems: ImportProblems
) -> dict[int, Observer]:
    """Return the observer by row number. A row whose code is unknown becomes a problem."""
    observers = await session.scalars(
        select(Observer).where(match_any(Observer.observer_code, set(codes.values())))
    )
    by_code = {observer.observer_code: observer for observer in observers}
    for row_number, code in codes.items():
        if code not in by_code:
            message = "no observer has this code; export-observers lists the codes"
            problems.add(row_number, "observer_code", code, message)
    return {row_number: by_code[code] for row_number, code in codes.items() if code in by_code}
