from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from eavelight.groups.schemas import GroupKind
from eavelight.sync.models import SyncedRow, build_feed_index, build_unique_index


class GroupRow(SyncedRow):
    __tablename__ = "groups"
    __table_args__ = (
        build_feed_index(),
        CheckConstraint(f"mesh_group_address BETWEEN {0xC001} AND {0xFEFF}", name="address_range"),
        CheckConstraint("kind = 'group' OR device_ids = '{}'", name="zone_has_no_devices"),
        CheckConstraint("kind = 'zone' OR group_ids = '{}'", name="group_has_no_groups"),
        build_unique_index("mesh_group_address"),
        build_unique_index("name"),
    )

    name: Mapped[str]
    kind: Mapped[GroupKind]
    mesh_group_address: Mapped[int]
    device_ids: Mapped[list[UUID]]
    group_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]
