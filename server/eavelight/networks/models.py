from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.database.base import Base, get_current_time
from eavelight.gateways.models import GatewayRow
from eavelight.keys.models import KeyRefreshRow


class NetworkRow(Base):
    __tablename__ = "networks"
    __table_args__ = (
        CheckConstraint("(latitude IS NULL) = (longitude IS NULL)", name="coordinate_pair"),
        CheckConstraint("abs(latitude) <= 90 AND abs(longitude) <= 180", name="coordinate_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    timezone: Mapped[str]
    # Stored, so that reading a network costs the same at any size.
    device_count: Mapped[int] = mapped_column(default=0)
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # Changing it, as restoring a backup does, expires every change feed cursor.
    feed_epoch: Mapped[int] = mapped_column(BigInteger, default=0)
    key_version: Mapped[int] = mapped_column(default=1)
    key_generation: Mapped[int] = mapped_column(default=0)
    iv_index: Mapped[int] = mapped_column(BigInteger, default=0)
    photo_version: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    gateway: Mapped[GatewayRow | None] = relationship(lazy="joined", cascade="all, delete-orphan")
    key_refresh: Mapped[KeyRefreshRow | None] = relationship(
        lazy="joined", cascade="all, delete-orphan"
    )
