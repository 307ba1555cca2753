from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from eavelight.schemas import Schema


class NotificationKind(StrEnum):
    SCHEDULE_FAILED = "scheduleFailed"
    SCHEDULE_EXPIRING = "scheduleExpiring"
    GATEWAY_OFFLINE = "gatewayOffline"
    DEVICES_OFFLINE = "devicesOffline"


class Notification(Schema):
    id: UUID
    network_id: UUID
    network_name: str
    kind: NotificationKind
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class NotificationList(Schema):
    notifications: list[Notification]


class NotificationReadRequest(Schema):
    notification_ids: list[UUID] = Field(max_length=1_000)
