from datetime import datetime
from enum import StrEnum

from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model, create_enum_type


class Scope(StrEnum):
    CUSTOMER = "customer"
    RIDER = "rider"
    REVIEWER = "reviewer"


class PlatformKey(Model):
    """The credential of another platform service. Only the secret's hash is stored."""

    __tablename__ = "platform_keys"

    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    scopes: Mapped[list[Scope]] = mapped_column(ARRAY(create_enum_type(Scope)))
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
