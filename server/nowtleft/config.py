"""Settings, read from environment variables of the same name in upper case."""

from enum import StrEnum
from typing import Annotated, Literal

from flask import current_app
from limits import parse_many
from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

APP_VERSION_PATTERN = r"^[0-9]+(\.[0-9]+)*$"

AppVersion = Annotated[str, Field(pattern=APP_VERSION_PATTERN)]


class RefundPolicy(StrEnum):
    """When the customer of a no-show is refunded."""

    NEVER = "never"
    UNLESS_READY = "unless_ready"
    ALWAYS = "always"


class Config(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/\s]+/?$")
    checkout_url: str
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: NonNegativeInt = 0
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    database_url: str
    database_pool_size: PositiveInt = 10
    redis_url: str
    redis_namespace: str = "nowtleft"
    photo_storage_url: str = "var/photos"

    no_show_refund_policy: RefundPolicy = RefundPolicy.UNLESS_READY

    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    payout_provider_url: str
    payout_provider_secret: SecretStr = Field(min_length=32)
    payout_provider_timeout_seconds: float = 5

    ios_latest_version: AppVersion = "1.0.0"
    ios_store_url: str
    android_latest_version: AppVersion = "1.0.0"
    android_store_url: str = "https://play.google.com/store/apps/details?id=uk.nowtleft.vendor"

    auth_rate_limit_per_ip: str = "30 per 10 minutes"
    public_requests_per_minute: PositiveInt = 1200
    vendor_requests_per_minute: PositiveInt = 1200
    socket_packets_per_minute: PositiveInt = 300

    @field_validator("auth_rate_limit_per_ip")
    @classmethod
    def validate_rate_limit(cls, value: str) -> str:
        """Flask-Limiter would ignore a limit that it cannot parse."""
        parse_many(value)
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")


def get_config() -> Config:
    config: Config = current_app.extensions["config"]
    return config
