"""Session tokens (JWT) and the opaque secrets that are stored hashed."""

import hashlib
import secrets
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from pollpost.errors import UnauthorizedError
from pollpost.settings import Settings

SESSION_TOKEN_LIFETIME = timedelta(days=60)
_ALGORITHM = "HS256"


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)


def encode_session_token(settings: Settings, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, _load_key(settings.secret_key), _ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> UUID:
    """Return the id of the session that `token` names."""
    try:
        claims = jwt.decode(
            token.encode(errors="replace"),
            _load_key(settings.secret_key),
            algorithms=[_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid or expired") from error
    return UUID(claims["sid"])


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    """A fast hash, which suffices for the 256 random bits of `generate_secret`."""
    return hashlib.sha256(secret.encode(errors="replace")).hexdigest()
