from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped

from eavelight.database.base import JsonObject
from eavelight.limits import MAX_SCENES_PER_GROUP
from eavelight.sync.models import SyncedRow, build_feed_index


class SceneRow(SyncedRow):
    __tablename__ = "scenes"
    __table_args__ = (
        build_feed_index(),
        ForeignKeyConstraint(
            ["network_id", "group_id"], ["groups.network_id", "groups.id"], ondelete="CASCADE"
        ),
        # Together these limit a group's scenes. Deferrable lets one statement swap two orders.
        CheckConstraint(f'"order" BETWEEN 1 AND {MAX_SCENES_PER_GROUP}', name="order_range"),
        UniqueConstraint("network_id", "group_id", "order", deferrable=True),
    )

    group_id: Mapped[UUID]
    name: Mapped[str]
    built_in: Mapped[bool]
    randomized: Mapped[bool]
    state: Mapped[JsonObject]
    order: Mapped[int]
