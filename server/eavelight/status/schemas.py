from uuid import UUID

from pydantic import Field

from eavelight.devices.schemas import DeviceState
from eavelight.light_state import LightState
from eavelight.limits import MAX_DEVICE_COUNT
from eavelight.schemas import DeviceIds, Schema, Timestamp


class DeviceHealth(Schema):
    """For each device, the latest `observedAt` wins."""

    device_ids: DeviceIds
    state: DeviceState
    observed_at: Timestamp


class LightStateUpdate(Schema):
    """For each device, the latest `changedAt` wins."""

    device_ids: DeviceIds
    state: LightState
    changed_at: Timestamp
    is_manual: bool = Field(description="False for a schedule's transition.")


class NetworkStatus(Schema):
    health: list[DeviceHealth] = Field(max_length=MAX_DEVICE_COUNT)
    light_states: list[LightStateUpdate] = Field(max_length=MAX_DEVICE_COUNT)


class StatusEvent(NetworkStatus):
    """The payload of the Socket.IO event `status`."""

    network_id: UUID
