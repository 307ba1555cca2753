from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, ValidationInfo, field_validator

from eavelight.limits import MAX_GROUP_COUNT, MAX_SCENES_PER_GROUP
from eavelight.scenes.schemas import SceneCreate
from eavelight.schemas import DeviceIds, GroupIds, Name, Record, Schema, UniqueIds

# 0xC000 is the address of all lights.
GroupAddress = Annotated[int, Field(ge=0xC001, le=0xFEFF)]


class GroupKind(StrEnum):
    GROUP = auto()
    ZONE = auto()


class Group(Record):
    """A group lists `deviceIds` and a zone lists `groupIds`, both in order."""

    network_id: UUID
    name: str
    mesh_group_address: int
    kind: GroupKind
    device_ids: list[UUID]
    group_ids: list[UUID]
    created_at: datetime


class GroupList(Schema):
    groups: list[Group]
    fan_ids: list[UUID] = Field(description="The IDs of the network's fans.")


class GroupCreate(Record):
    """Without `meshGroupAddress`, the server allocates one."""

    name: Name
    kind: GroupKind
    mesh_group_address: GroupAddress | MISSING = MISSING
    device_ids: DeviceIds
    group_ids: GroupIds
    scenes: Annotated[list[SceneCreate], Field(max_length=MAX_SCENES_PER_GROUP), UniqueIds]

    @field_validator("device_ids", "group_ids")
    @classmethod
    def check_member_kind(cls, member_ids: list[UUID], info: ValidationInfo) -> list[UUID]:
        kind = info.data.get("kind")
        member_field = "group_ids" if kind is GroupKind.ZONE else "device_ids"
        if kind and member_ids and info.field_name != member_field:
            raise ValueError(f"the list must be empty when kind is {kind}")
        return member_ids


class MembershipChanges(Schema):
    add_device_ids: DeviceIds = Field(default_factory=list)
    remove_device_ids: DeviceIds = Field(default_factory=list)
    device_order: DeviceIds = Field(
        default_factory=list, description="Omitted members follow the listed ones."
    )


class GroupUpdate(MembershipChanges):
    name: Name | MISSING = MISSING
    add_group_ids: GroupIds = Field(default_factory=list)
    remove_group_ids: GroupIds = Field(default_factory=list)


class GroupMembershipEdit(MembershipChanges, Record):
    pass


class GroupMembershipUpdate(Schema):
    groups: Annotated[list[GroupMembershipEdit], Field(max_length=MAX_GROUP_COUNT), UniqueIds]
