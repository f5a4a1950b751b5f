from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model


class VerificationPhoto(Model):
    """A kitchen photo of the vendor's latest submission. Its id is also its id in storage."""

    __tablename__ = "verification_photos"

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"), index=True)
    position: Mapped[int]
    taken_at: Mapped[datetime]
    """The upload time. The camera's own timestamp is removed with the other metadata."""
