from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from eavelight.configurations.schemas import DeviceConfiguration
from eavelight.devices.schemas import Device
from eavelight.effects.schemas import Effect
from eavelight.groups.schemas import Group
from eavelight.networks.schemas import Network
from eavelight.scenes.schemas import Scene
from eavelight.schedules.schemas import Schedule
from eavelight.schemas import Record, Schema


class TombstoneKind(StrEnum):
    DEVICE = auto()
    GROUP = auto()
    SCENE = auto()
    EFFECT = auto()
    SCHEDULE = auto()


class Tombstone(Record):
    """A deleted record. A device's tombstone also removes its configuration."""

    kind: TombstoneKind


class ChangeQuery(Schema):
    cursor: str = Field(
        default="",
        pattern=r"^([0-9]{1,18}:[0-9]{1,18}:[0-9a-f]{32})?$",
        description="The previous page's cursor; empty for the first load.",
    )
    limit: int = Field(default=2_000, ge=1, le=10_000)


class ChangePage(Schema):
    network: Network
    devices: list[Device]
    configurations: list[DeviceConfiguration]
    groups: list[Group]
    scenes: list[Scene]
    effects: list[Effect]
    schedules: list[Schedule]
    tombstones: list[Tombstone]
    cursor: str
    has_more: bool


class RevisionEvent(Schema):
    """The payload of the Socket.IO event `revision`."""

    network_id: UUID
    revision: int
