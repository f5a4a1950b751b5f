from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.config import get_config
from nowtleft.database import Model


class LiveSession(Model):
    """A vendor's live link. It features the unended listings with live_mode_featured set."""

    __tablename__ = "live_sessions"
    __table_args__ = (
        Index(
            "uq_live_sessions_open_vendor_id",
            "vendor_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    token: Mapped[str] = mapped_column(unique=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    order_count: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=1)

    @property
    def url(self) -> str:
        return f"{get_config().public_url}/l/{self.token}"
