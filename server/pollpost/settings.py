"""Configuration, read from environment variables or a `.env` file."""

from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=16, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: HttpUrl
    team_phone: str = Field(pattern=r"^\+?[0-9][0-9 ()-]{2,24}$")
    election_time_zone: ZoneInfo

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_topic: str = "org.pollpost.observer"

    location_retention_days: int = Field(default=30, ge=1)

    @property
    def redis_namespace(self) -> str:
        """Prefix of Redis keys and channels, so that deployments can share a Redis server."""
        return f"pollpost:{make_url(self.database_url).database}"

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
