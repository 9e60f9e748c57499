from collections.abc import Collection
from typing import TypeVar

from sqlalchemy import ARRAY, ColumnElement, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pollpost.errors import NotFoundError
from pollpost.roster.models import Observer

Value = TypeVar("Value")


def match_any(
    column: InstrumentedAttribute[Value], values: Collection[Value]
) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter: a statement takes at most 32,767 parameters."""
    return column == any_(literal(list(values), ARRAY(column.type)))


async def lock_roster(session: AsyncSession) -> None:
    """Serialise roster changes until the transaction ends. Observers' requests do not wait."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("roster"))))


async def get_observer_by_code(session: AsyncSession, observer_code: str) -> Observer:
    observer = await session.scalar(
        select(Observer).where(Observer.observer_code == observer_code.strip().upper())
    )
    if observer is None:
        raise NotFoundError(f"No observer has the code {observer_code!r}")
    return observer
