from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model


class OutgoingEmail(Model):
    """An email awaiting delivery. The row is deleted once it is sent or has expired."""

    __tablename__ = "outgoing_emails"

    recipient: Mapped[str]
    encrypted_content: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
