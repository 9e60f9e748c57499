"""Bearer keys of coordinators and the security team."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import StaffKey, StaffRole
from pollpost.auth.tokens import generate_secret, hash_secret
from pollpost.clock import get_current_time
from pollpost.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    UnauthorizedError,
)
from pollpost.resources import Resources

# Lets secret scanners recognise a key, and keeps it from starting with a hyphen.
KEY_PREFIX = "pollpost_"
MAX_NAME_LENGTH = 100


@dataclass(frozen=True)
class AuthenticatedStaff:
    name: str
    role: StaffRole


async def create_staff_key(session: AsyncSession, name: str, role: StaffRole) -> str:
    """Return the key, which cannot be recovered later."""
    if not name.strip() or len(name) > MAX_NAME_LENGTH or not name.isprintable():
        raise InvalidInputError(f"name must be 1 to {MAX_NAME_LENGTH} printable characters")
    key = KEY_PREFIX + generate_secret()
    key_id = await session.scalar(
        insert(StaffKey)
        .values(name=name, role=role, key_hash=hash_secret(key), created_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(StaffKey.id)
    )
    if key_id is None:
        raise ConflictError(f"An active staff key named {name!r} exists; revoke it first")
    await session.commit()
    return key


async def revoke_staff_key(session: AsyncSession, name: str) -> None:
    key_id = await session.scalar(
        update(StaffKey)
        .where(StaffKey.name == name, StaffKey.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
        .returning(StaffKey.id)
    )
    if key_id is None:
        raise NotFoundError(f"No active staff key is named {name!r}")
    await session.commit()


async def list_staff_keys(session: AsyncSession) -> Sequence[StaffKey]:
    return (await session.scalars(select(StaffKey).order_by(StaffKey.created_at))).all()


async def authenticate_staff(
    resources: Resources, key: str, roles: Collection[StaffRole]
) -> AuthenticatedStaff:
    """Raise `UnauthorizedError` for an unknown key and `ForbiddenError` for another role."""
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(
            select(StaffKey.name, StaffKey.role).where(
                StaffKey.key_hash == hash_secret(key), StaffKey.revoked_at.is_(None)
            )
        )
    row = result.first()
    if row is None:
        raise UnauthorizedError("The staff key is unknown or revoked")
    if row.role not in roles:
        raise ForbiddenError(f"The key's role is {row.role}; expected {' or '.join(roles)}")
    return AuthenticatedStaff(name=row.name, role=row.role)
