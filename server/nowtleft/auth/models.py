from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nowtleft.database import Model
from nowtleft.vendors.models import Vendor


class AuthSession(Model):
    """One signed-in phone. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"), index=True)
    expires_at: Mapped[datetime]

    vendor: Mapped[Vendor] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Model):
    """The latest one-time code sent to an address, which need not be registered."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    wrong_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
