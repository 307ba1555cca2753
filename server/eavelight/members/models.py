from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.access.schemas import Role
from eavelight.accounts.models import UserRow
from eavelight.database.base import Base, get_current_time
from eavelight.members.schemas import MembershipStatus
from eavelight.networks.columns import NetworkId


class MembershipRow(Base):
    """A person's role in a network, or an invite, which has no user until it is accepted."""

    __tablename__ = "memberships"
    __table_args__ = (
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
        CheckConstraint(
            "status <> 'invited' OR num_nulls(invite_code_hash, invite_expires_at) = 0",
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
    issuer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The hash finds an invite by its code. The ciphertext lets an owner see the code again.
    invite_code_hash: Mapped[str | None] = mapped_column(unique=True)
    encrypted_invite_code: Mapped[str | None]
    invite_expires_at: Mapped[datetime | None]
    is_handover: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[UserRow | None] = relationship(foreign_keys=user_id, lazy="joined")

    def get_user(self) -> UserRow:
        assert self.user, f"membership {self.id} is an invite"
        return self.user


IS_ACTIVE_MEMBERSHIP = MembershipRow.status == MembershipStatus.ACTIVE
IS_OPEN_INVITE = (MembershipRow.status == MembershipStatus.INVITED) & (
    MembershipRow.invite_expires_at > func.now()
)
