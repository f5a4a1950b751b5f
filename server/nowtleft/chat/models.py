from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model
from nowtleft.orders.models import SenderRole


class ChatMessage(Model):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("order_id", "sequence"),
        UniqueConstraint("order_id", "sender_role", "client_id"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    sequence: Mapped[int]
    """The position in the order's thread, from 1 and without gaps."""
    sender_role: Mapped[SenderRole]
    client_id: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
