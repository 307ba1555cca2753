from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from eavelight.limits import MAX_SCENES_PER_GROUP
from eavelight.scenes.schemas import SceneCreate
from eavelight.schemas import DeviceIds, GroupIds, Name, Schema, UniqueIds

# 0xC000 is the address of all lights.
GroupAddress = Annotated[int, Field(ge=0xC001, le=0xFEFF)]


class GroupKind(StrEnum):
    GROUP = auto()
    ZONE = auto()


class Group(Schema):
    """A group lists `deviceIds` and a zone lists `groupIds`, both in order."""

    id: UUID
    network_id: UUID
    name: str
    mesh_group_address: int
    kind: GroupKind
    device_ids: list[UUID]
    group_ids: list[UUID]
    created_at: datetime


class GroupCreate(Schema):
    """Without `meshGroupAddress`, the server allocates one."""

    id: UUID
    name: Name
    kind: GroupKind
    mesh_group_address: GroupAddress | MISSING = MISSING
    device_ids: DeviceIds
    group_ids: GroupIds
    scenes: Annotated[list[SceneCreate], Field(max_length=MAX_SCENES_PER_GROUP), UniqueIds]


class GroupUpdate(Schema):
    """Members that `deviceOrder` omits follow those that it lists."""

    name: Name | MISSING = MISSING
    add_device_ids: DeviceIds = Field(default_factory=list)
    remove_device_ids: DeviceIds = Field(default_factory=list)
    device_order: DeviceIds = Field(default_factory=list)
    add_group_ids: GroupIds = Field(default_factory=list)
    remove_group_ids: GroupIds = Field(default_factory=list)
