"""Finds the observers of sessions, with one query for the requests that arrive together."""

from dataclasses import dataclass
from uuid import UUID

from aiodataloader import DataLoader
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine

from pollpost.auth.models import ObserverSession
from pollpost.roster.models import Observer, ObserverStatus


@dataclass(frozen=True)
class SessionOwner:
    observer_id: UUID
    status: ObserverStatus


SessionLoader = DataLoader[UUID, SessionOwner | None]

_SELECT_OWNERS = (
    select(ObserverSession.id, ObserverSession.observer_id, Observer.status)
    .join(Observer, ObserverSession.observer_id == Observer.id)
    .where(ObserverSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))))
)


def create_session_loader(engine: AsyncEngine) -> SessionLoader:
    async def find_owners(session_ids: list[UUID]) -> list[SessionOwner | None]:
        async with engine.connect() as connection:
            rows = await connection.execute(_SELECT_OWNERS, {"session_ids": session_ids})
        owners = {row.id: SessionOwner(row.observer_id, row.status) for row in rows}
        return [owners.get(session_id) for session_id in session_ids]

    # Without a cache, signing out and disabling take effect on the next request.
    return DataLoader(find_owners, cache=False)
