from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, StringConstraints

from eavelight.configurations.schemas import KeyPhase
from eavelight.groups.schemas import GroupCreate
from eavelight.limits import MAX_DEVICE_COUNT, MAX_GROUP_COUNT
from eavelight.schemas import (
    Counter,
    Deduplicated,
    DeviceIds,
    GroupIds,
    Hex128,
    Name,
    Record,
    Schema,
    ShortText,
    UniqueIds,
)


class DeviceKind(StrEnum):
    LIGHT = auto()
    FAN = auto()
    OTHER = auto()


class Capability(StrEnum):
    RGB = auto()
    CCT = auto()
    DIM = auto()
    SPEED = auto()


class DeviceState(StrEnum):
    UNPROVISIONED = auto()
    PROVISIONING = auto()
    ONLINE = auto()
    OFFLINE = auto()
    FAILED = auto()


class ScheduleSupport(StrEnum):
    RULES = auto()
    SCHEDULER = auto()
    NONE = auto()


Capabilities = Annotated[list[Capability], Field(max_length=len(Capability)), Deduplicated]
# An access message holds at most 380 bytes.
CompositionData = Annotated[str, StringConstraints(max_length=760, pattern=r"^([0-9a-f]{2})*$")]
ReplayListSize = Annotated[int, Field(ge=0, le=0xFFFF)]
PixelCount = Annotated[int, Field(ge=1, le=1000)]


class Device(Record):
    network_id: UUID
    mesh_address: int
    name: str
    kind: DeviceKind
    capabilities: list[Capability]
    firmware: str
    last_seen_at: datetime | None
    state: DeviceState
    uuid: str = Field(description="The mesh Device UUID as 32 hex digits.")
    element_count: int
    composition_data: str | None = Field(description="Composition Data page 0 as hex.")
    replay_list_size: int | None
    pixel_count: int | None = Field(description="Null unless the device is a pixel light.")
    is_reversed: bool
    schedule_support: ScheduleSupport
    is_removal_pending: bool = Field(description="In no group, and waiting for Node Reset.")
    created_at: datetime


class DeviceCreate(Record):
    uuid: Hex128
    name: Name
    mesh_address: int = Field(ge=1, le=0x7FFF)
    element_count: int = Field(ge=1, le=255)
    device_key: Hex128
    key_generation: Counter
    key_phase: KeyPhase
    group_ids: GroupIds
    replaces_device_id: UUID | None = None


def check_replacement_order(creations: list[DeviceCreate]) -> list[DeviceCreate]:
    indexes = {creation.id: index for index, creation in enumerate(creations)}
    for index, creation in enumerate(creations):
        if creation.replaces_device_id in indexes and indexes[creation.replaces_device_id] >= index:
            raise ValueError(f"replacesDeviceId at index {index} must name an earlier device")
    return creations


class DeviceCreateBatch(Schema):
    devices: Annotated[
        list[DeviceCreate],
        Field(max_length=MAX_DEVICE_COUNT),
        UniqueIds,
        AfterValidator(check_replacement_order),
    ]


class DeviceUpdate(Record):
    name: Name | MISSING = MISSING
    kind: DeviceKind | MISSING = MISSING
    capabilities: Capabilities | MISSING = MISSING
    firmware: ShortText | MISSING = MISSING
    composition_data: CompositionData | MISSING | None = MISSING
    replay_list_size: ReplayListSize | MISSING | None = MISSING
    pixel_count: PixelCount | MISSING | None = MISSING
    is_reversed: bool | MISSING = MISSING
    schedule_support: ScheduleSupport | MISSING = MISSING


class DeviceUpdateBatch(Schema):
    devices: Annotated[list[DeviceUpdate], Field(max_length=MAX_DEVICE_COUNT)]


class DeviceRemoval(Schema):
    device_ids: DeviceIds
    is_forced: bool = Field(description="Delete the records and keys without waiting for a reset.")


class DeviceResetConfirmation(Schema):
    device_ids: DeviceIds


class DeviceEdit(Record):
    name: Name | MISSING = MISSING
    add_group_ids: GroupIds = Field(default_factory=list)
    remove_group_ids: GroupIds = Field(default_factory=list)


class BulkDeviceEdit(Schema):
    new_groups: Annotated[list[GroupCreate], Field(max_length=MAX_GROUP_COUNT), UniqueIds]
    devices: Annotated[list[DeviceEdit], Field(max_length=MAX_DEVICE_COUNT), UniqueIds]
