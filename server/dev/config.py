"""Development defaults. Environment variables still override them."""

from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import NoDecode

from nowtleft.config import Config

PLATFORM_KEY_SECRET = "dev-platform-key"
PAYOUT_PROVIDER_PATH = "/dev/payout-provider"


class DevelopmentConfig(Config):
    secret_key: SecretStr = SecretStr("development-secret-key-never-used-in-production")
    public_url: str = "http://localhost:8000"
    checkout_url: str = "/dev/checkout"
    cors_origins: Annotated[list[str], NoDecode] = ["*"]  # noqa: RUF012
    database_url: str = "postgresql://localhost/nowtleft_development"
    database_pool_size: int = 5
    redis_url: str = "redis://localhost:6379/0"
    redis_namespace: str = "nowtleft-development"
    smtp_host: str = "localhost"
    mail_sender: str = "Nowtleft <hello@nowtleft.example>"
    auth_rate_limit_per_ip: str = "10000 per minute"
    public_requests_per_minute: int = 1_000_000
    vendor_requests_per_minute: int = 1_000_000
    socket_packets_per_minute: int = 1_000_000
    payout_provider_url: str = Field(
        default_factory=lambda settings: settings["public_url"] + PAYOUT_PROVIDER_PATH
    )
    payout_provider_secret: SecretStr = SecretStr("development-payout-secret-never-in-production")
    ios_store_url: str = "https://apps.apple.example/app/nowtleft"
