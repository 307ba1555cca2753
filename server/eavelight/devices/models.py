from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from eavelight.database.base import JsonObject
from eavelight.devices.schemas import DeviceKind, DeviceState, ScheduleSupport
from eavelight.limits import MAX_DEVICE_COUNT
from eavelight.sync.models import SyncedRow, build_feed_index


class DeviceRow(SyncedRow):
    __tablename__ = "devices"
    __table_args__ = (
        build_feed_index(),
        CheckConstraint(
            f"mesh_address >= 1 AND mesh_address + element_count - 1 <= {MAX_DEVICE_COUNT}",
            name="address_range",
        ),
        CheckConstraint("element_count >= 1", name="has_elements"),
        CheckConstraint("pixel_count BETWEEN 1 AND 1000", name="pixel_count_range"),
        CheckConstraint(
            "num_nulls(light_state, changed_at, is_manual) IN (0, 3)", name="complete_light_state"
        ),
    )

    uuid: Mapped[str]
    name: Mapped[str]
    mesh_address: Mapped[int]
    element_count: Mapped[int]
    kind: Mapped[DeviceKind]
    capabilities: Mapped[list[str]]
    firmware: Mapped[str]
    composition_data: Mapped[str | None]
    replay_list_size: Mapped[int | None]
    pixel_count: Mapped[int | None]
    is_reversed: Mapped[bool]
    schedule_support: Mapped[ScheduleSupport]
    is_removal_pending: Mapped[bool]
    created_at: Mapped[datetime]

    # The latest DeviceHealth and LightStateUpdate, which do not change `revision`.
    state: Mapped[DeviceState]
    observed_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime | None]
    light_state: Mapped[JsonObject | None]
    changed_at: Mapped[datetime | None]
    is_manual: Mapped[bool | None]
