from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(Model):
    """A phone's push address. It is deleted with its auth session, so signing out removes it."""

    __tablename__ = "device_tokens"

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
