"""Settings, read from environment variables of the same names."""

from pathlib import Path
from typing import Annotated, Any, Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    # Without Redis, jobs, socket events and rate limits stay inside one process.
    redis_url: RedisUrl | None = None
    secret_key: SecretStr
    operator_email: EmailStr
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    ratelimit_enabled: bool = True

    media_directory: Path = Path("var/media")
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: EmailStr | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be a random string of at least {MIN_SECRET_LENGTH} characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key


class ProductionSettings(Settings):
    redis_url: RedisUrl
    mail_server: str


def get_redis_options() -> dict[str, Any]:
    """Return the timeouts, in seconds, that keep requests prompt while Redis is unresponsive."""
    return {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}
