from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.activity.schemas import ActivityAction
from eavelight.database.base import Base, get_current_time
from eavelight.networks.columns import NetworkId


class ActivityRow(Base):
    """Names are copied, so that an entry stays readable after its subject is deleted."""

    __tablename__ = "activity_entries"
    __table_args__ = (Index(None, "network_id", "sequence"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    network_id: Mapped[NetworkId]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)
    actor_name: Mapped[str]
    action: Mapped[ActivityAction]
    subject_name: Mapped[str | None]
    subject_count: Mapped[int]
