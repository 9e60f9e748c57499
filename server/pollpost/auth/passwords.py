"""Password generation and hashing. `pollpost.admission` bounds the hashes that run at once."""

import asyncio
import secrets

from passlib.context import CryptContext

# Omits 0, O, 1 and I, which are confused when read from paper.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
GENERATED_PASSWORD_LENGTH = 12  # 60 bits

# Plain bcrypt would truncate a password at 72 bytes.
_context = CryptContext(
    schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=12, bcrypt_sha256__min_rounds=12
)
_low_cost_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=4)


def generate_code(length: int) -> str:
    # Uniform, because the alphabet's 32 characters divide a byte's 256 values.
    return "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in secrets.token_bytes(length))


def generate_password() -> str:
    return generate_code(GENERATED_PASSWORD_LENGTH).lower()


def hash_generated_password(password: str) -> str:
    """A low-cost hash, safe only for `generate_password` output. Sign-in upgrades it."""
    return _low_cost_context.hash(password)


async def hash_password(password: str) -> str:
    """Takes about 0.3 s: hold no database connection meanwhile."""
    return await asyncio.to_thread(_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> tuple[bool, str | None]:
    """Return whether `password` matches, and a full-cost replacement for a low-cost hash."""
    return await asyncio.to_thread(_verify_at_full_cost, password, password_hash)


def _verify_at_full_cost(password: str, password_hash: str | None) -> tuple[bool, str | None]:
    # passlib spends a full hash on None, so that timing does not reveal whether a login exists.
    is_valid, upgraded_hash = _context.verify_and_update(password, password_hash)
    if not is_valid and password_hash is not None and _context.needs_update(password_hash):
        _context.dummy_verify()
    return is_valid, upgraded_hash
