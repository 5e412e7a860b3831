from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    redis_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    track_directory: Path
    support_email: EmailStr

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    cors_origins: list[str] = []
    database_pool_size: int = Field(default=10, ge=1)
    session_lifetime_days: int = Field(default=180, ge=1)
    sweep_interval_s: float = Field(default=60, gt=0)

    rate_limit_email: RateLimit = "5/hour"
    rate_limit_auth: RateLimit = "100/hour"
    rate_limit_city: RateLimit = "120/minute"
    rate_limit_support: RateLimit = "20/hour"
