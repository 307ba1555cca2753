from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import UserRow
from eavelight.database.base import Base, get_current_time
from eavelight.networks.columns import NetworkId
from eavelight.notifications.schemas import NotificationKind


class NotificationRow(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_outbox", "created_at", postgresql_where=text("is_mail_pending")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    network_id: Mapped[NetworkId] = mapped_column(index=True)
    network_name: Mapped[str]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    is_mail_pending: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]

    user: Mapped[UserRow] = relationship()


class IncidentRow(Base):
    """A problem with one gateway, device, schedule or expiry date, which `subject` identifies."""

    __tablename__ = "incidents"

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    first_detected_at: Mapped[datetime]
    last_detected_at: Mapped[datetime]
    reported_at: Mapped[datetime | None]
