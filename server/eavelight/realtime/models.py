from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base


class SocketRow(Base):
    """A Socket.IO connection, recorded so that any process can close it.

    A process that crashes leaves its rows behind, so a row does not prove presence.
    """

    __tablename__ = "sockets"
    __table_args__ = (
        CheckConstraint("num_nonnulls(session_id, gateway_id) = 1", name="one_caller"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    gateway_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("gateways.id", ondelete="CASCADE"), index=True
    )
