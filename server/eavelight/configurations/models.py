from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, select
from sqlalchemy.orm import Mapped

from eavelight.devices.models import DeviceRow
from eavelight.sync.models import SyncedRow, build_feed_index


class ConfigurationRow(SyncedRow):
    __tablename__ = "configurations"
    __table_args__ = (
        build_feed_index(),
        CheckConstraint("key_phase BETWEEN 0 AND 2", name="key_phase_range"),
        ForeignKeyConstraint(
            ["network_id", "id"], ["devices.network_id", "devices.id"], ondelete="CASCADE"
        ),
    )

    acknowledged_at: Mapped[datetime]
    controller_id: Mapped[UUID | None]
    key_generation: Mapped[int]
    key_phase: Mapped[int]
    completed_steps: Mapped[list[str]]
    is_set_up: Mapped[bool]
    group_addresses: Mapped[list[int]]
    rejected_group_addresses: Mapped[list[int]]
    schedule_fingerprints: Mapped[list[str]]
    schedule_valid_until: Mapped[datetime | None]
    schedule_failure_count: Mapped[int]
    schedule_table: Mapped[str | None]


# A primary key lookup for each row. A join is quadratic when PostgreSQL underestimates a network.
HAS_ACTIVE_DEVICE = (
    select(~DeviceRow.is_removal_pending)
    .where(DeviceRow.network_id == ConfigurationRow.network_id, DeviceRow.id == ConfigurationRow.id)
    .scalar_subquery()
)
