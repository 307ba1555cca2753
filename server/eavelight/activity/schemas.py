from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from eavelight.schemas import Schema


class ActivityAction(StrEnum):
    NETWORK_CREATED = "networkCreated"
    NETWORK_RENAMED = "networkRenamed"
    LOCATION_CHANGED = "locationChanged"
    PHOTO_CHANGED = "photoChanged"
    PHOTO_REMOVED = "photoRemoved"
    DEVICE_ADDED = "deviceAdded"
    DEVICE_RENAMED = "deviceRenamed"
    DEVICE_REGROUPED = "deviceRegrouped"
    DEVICE_REPLACED = "deviceReplaced"
    DEVICE_REMOVED = "deviceRemoved"
    GROUP_CREATED = "groupCreated"
    GROUP_RENAMED = "groupRenamed"
    GROUP_CHANGED = "groupChanged"
    GROUP_DELETED = "groupDeleted"
    SCENE_CREATED = "sceneCreated"
    SCENE_CHANGED = "sceneChanged"
    SCENE_DELETED = "sceneDeleted"
    EFFECT_CREATED = "effectCreated"
    EFFECT_CHANGED = "effectChanged"
    EFFECT_DELETED = "effectDeleted"
    SCHEDULE_CREATED = "scheduleCreated"
    SCHEDULE_CHANGED = "scheduleChanged"
    SCHEDULE_DELETED = "scheduleDeleted"
    INVITE_CREATED = "inviteCreated"
    INVITE_REVOKED = "inviteRevoked"
    MEMBER_JOINED = "memberJoined"
    MEMBER_LEFT = "memberLeft"
    MEMBER_REMOVED = "memberRemoved"
    ROLE_CHANGED = "roleChanged"
    NETWORK_HANDED_OVER = "networkHandedOver"
    GATEWAY_PAIRED = "gatewayPaired"
    GATEWAY_UNPAIRED = "gatewayUnpaired"
    INTEGRATION_CREATED = "integrationCreated"
    INTEGRATION_CHANGED = "integrationChanged"
    INTEGRATION_DELETED = "integrationDeleted"


class ActivityEntry(Schema):
    """`subjectName` is null when the action had several subjects."""

    id: UUID
    occurred_at: datetime
    actor_name: str
    action: ActivityAction
    subject_name: str | None
    subject_count: int


class ActivityQuery(Schema):
    cursor: str = Field(default="", pattern=r"^[0-9]{0,18}$")
    limit: int = Field(default=50, ge=1, le=200)


class ActivityPage(Schema):
    """Entries, newest first. `cursor` is null on the last page."""

    entries: list[ActivityEntry]
    cursor: str | None
