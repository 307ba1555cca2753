from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base, get_current_time
from eavelight.networks.columns import NetworkId


class KeyGenerationRow(Base):
    __tablename__ = "key_generations"

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    generation: Mapped[int] = mapped_column(primary_key=True)
    encrypted_net_key: Mapped[str]
    encrypted_app_key: Mapped[str]


class DeviceKeyRow(Base):
    __tablename__ = "device_keys"
    __table_args__ = (
        ForeignKeyConstraint(
            ["network_id", "device_id"], ["devices.network_id", "devices.id"], ondelete="CASCADE"
        ),
    )

    network_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    encrypted_key: Mapped[str]


class KeyRefreshRow(Base):
    """Exists while a network's Key Refresh is in progress."""

    __tablename__ = "key_refreshes"
    __table_args__ = (CheckConstraint("phase BETWEEN 1 AND 3", name="phase_range"),)

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    phase: Mapped[int]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    skipped_device_ids: Mapped[list[UUID]] = mapped_column(default=list)
    is_another_queued: Mapped[bool] = mapped_column(default=False)
