"""Attempt limits, counted by login and IP address together because carriers share addresses."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ThrottleCounter
from pollpost.auth.tokens import hash_secret
from pollpost.clock import get_current_time


@dataclass(frozen=True)
class Throttle:
    """A `subject` holds the login, and is compared without case."""

    name: str
    max_attempt_count: int
    window: timedelta

    async def record_attempt(self, session: AsyncSession, subject: str, ip_address: str) -> bool:
        """Count an attempt and return whether it is within the limit. The caller commits."""
        now = get_current_time()
        is_expired = ThrottleCounter.expires_at <= now
        result = await session.execute(
            insert(ThrottleCounter)
            .values(
                key_hash=self._hash_key(subject, ip_address),
                attempt_count=1,
                expires_at=now + self.window,
            )
            .on_conflict_do_update(
                index_elements=[ThrottleCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                    "expires_at": case(
                        (is_expired, now + self.window), else_=ThrottleCounter.expires_at
                    ),
                },
            )
            .returning(ThrottleCounter.attempt_count)
        )
        return result.scalar_one() <= self.max_attempt_count

    async def clear_attempts(self, session: AsyncSession, subject: str, ip_address: str) -> None:
        key_hash = self._hash_key(subject, ip_address)
        await session.execute(delete(ThrottleCounter).where(ThrottleCounter.key_hash == key_hash))

    def _hash_key(self, subject: str, ip_address: str) -> str:
        # Hashed, because people sometimes type their password into the login field.
        return hash_secret(f"{self.name} {ip_address} {subject.upper().casefold()}")
