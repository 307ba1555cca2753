from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import MISSING, AfterValidator, Field, StringConstraints

from eavelight.access.schemas import Permission, Role
from eavelight.gateways.schemas import Gateway
from eavelight.keys.schemas import KeyRefresh
from eavelight.schemas import Hex128, Name, Schema


@cache
def get_timezones_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() - {"Factory", "localtime"}}


def normalize_timezone(name: str) -> str:
    timezone = get_timezones_by_lowercase_name().get(name.lower().replace(" ", "_"))
    if timezone is None:
        raise ValueError("timezone must be an IANA name such as America/Denver")
    return timezone


Timezone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=64), AfterValidator(normalize_timezone)
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Network(Schema):
    id: UUID
    name: str
    owner_id: UUID
    mesh_net_key_ref: str = Field(description="The name of the keys in the phone's secure storage.")
    gateway_id: UUID | None
    latitude: float | None
    longitude: float | None
    timezone: str
    created_at: datetime
    updated_at: datetime
    role: Role | None = Field(description="The caller's role; null for a gateway.")
    permissions: list[Permission]
    device_count: int
    revision: int
    key_version: int = Field(description="Increments when the caller must fetch the keys again.")
    key_generation: int
    key_refresh: KeyRefresh | None
    iv_index: int = Field(description="The highest IV index that a controller has reported.")
    photo_version: str | None
    gateway: Gateway | None


class NetworkList(Schema):
    networks: list[Network]


class NetworkCreate(Schema):
    id: UUID
    name: Name
    timezone: Timezone
    net_key: Hex128
    app_key: Hex128
    controller_id: UUID


class NetworkUpdate(Schema):
    name: Name | MISSING = MISSING
    latitude: Latitude | MISSING | None = MISSING
    longitude: Longitude | MISSING | None = MISSING
    timezone: Timezone | MISSING = MISSING


class NetworkOverview(Schema):
    network: Network
    online_device_count: int
    offline_device_count: int
    failed_device_count: int
    schedule_count: int
    pending_schedule_count: int
    failed_schedule_count: int
    schedule_valid_until: datetime | None


class Overview(Schema):
    networks: list[NetworkOverview]
