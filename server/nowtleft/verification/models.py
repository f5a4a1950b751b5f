from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model


class VerificationPhoto(Model):
    """A kitchen photo. Its id is also its id in storage."""

    __tablename__ = "verification_photos"

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"), index=True)
    position: Mapped[int | None]
    """The index in the latest submission, or None if that left the photo out."""
    approved_position: Mapped[int | None]
    """The index in the last approved submission, or None if the photo was not in it."""
    taken_at: Mapped[datetime]
    """The upload time. The camera's own timestamp is removed with the other metadata."""
