from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.access.schemas import Role
from eavelight.database.base import Base, get_current_time
from eavelight.members.schemas import MembershipStatus
from eavelight.networks.columns import NetworkId


class MembershipRow(Base):
    """A person's role in a network, or an invite, which has no user until it is accepted."""

    __tablename__ = "memberships"
    __table_args__ = (
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
        CheckConstraint(
            "status <> 'invited' OR num_nulls(invite_code, invite_expires_at) = 0",
            name="invite_has_code",
        ),
        Index(
            "uq_memberships_active_user",
            "user_id",
            "network_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    network_id: Mapped[NetworkId] = mapped_column(index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    is_handover: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


IS_ACTIVE_MEMBERSHIP = MembershipRow.status == MembershipStatus.ACTIVE
