"""Password generation and hashing."""

import asyncio
import secrets
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from passlib.context import CryptContext

from pollpost.errors import UnavailableError

Result = TypeVar("Result")

# Omits 0, O, 1 and I, which are confused when read from paper.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
GENERATED_PASSWORD_LENGTH = 12  # 60 bits

# Plain bcrypt would truncate a password at 72 bytes.
_context = CryptContext(
    schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=12, bcrypt_sha256__min_rounds=12
)
_low_cost_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=4)


class HashQueue:
    """Runs hashes on two threads, so that a burst of logins leaves cores for SOS requests."""

    def __init__(self, max_length: int) -> None:
        self.max_length = max_length
        self._length = 0
        self._executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hash")

    async def run(self, compute_hash: Callable[[], Result]) -> Result:
        if self._length >= self.max_length:
            raise UnavailableError(f"{self._length} password checks are queued; retry later")
        self._length += 1
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, compute_hash)
        finally:
            self._length -= 1


# About 20 s of work: beyond that, the phone would time out before its turn.
hash_queue = HashQueue(max_length=128)


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def generate_password() -> str:
    return generate_code(GENERATED_PASSWORD_LENGTH).lower()


def hash_generated_password(password: str) -> str:
    """A low-cost hash, safe only for `generate_password` output. Sign-in upgrades it."""
    return _low_cost_context.hash(password)


async def hash_password(password: str) -> str:
    """Takes about 0.3 s: hold no database connection meanwhile."""
    return await hash_queue.run(lambda: _context.hash(password))


async def verify_password(password: str, password_hash: str | None) -> tuple[bool, str | None]:
    """Return whether `password` matches, and a full-cost replacement for a low-cost hash."""
    return await hash_queue.run(lambda: _verify_at_full_cost(password, password_hash))


def _verify_at_full_cost(password: str, password_hash: str | None) -> tuple[bool, str | None]:
    # passlib spends a full hash on None, so that timing does not reveal whether a login exists.
    is_valid, upgraded_hash = _context.verify_and_update(password, password_hash)
    if not is_valid and password_hash is not None and _context.needs_update(password_hash):
        _context.dummy_verify()
    return is_valid, upgraded_hash
