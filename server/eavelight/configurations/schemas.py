from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints
from typing_extensions import TypeAliasType

from eavelight.limits import MAX_DEVICE_COUNT, MAX_GROUP_COUNT, MAX_SCHEDULE_COUNT
from eavelight.schemas import TEXT_PATTERN, Counter, Record, Schema, ShortText, Timestamp

KeyPhase = TypeAliasType("KeyPhase", Literal[0, 1, 2])

# Every group, and the address of all lights.
GroupAddresses = Annotated[
    list[Annotated[int, Field(ge=0xC000, le=0xFEFF)]], Field(max_length=MAX_GROUP_COUNT + 1)
]
ScheduleFingerprint = Annotated[str, StringConstraints(max_length=32, pattern=TEXT_PATTERN)]
ScheduleTable = Annotated[str, StringConstraints(max_length=8000, pattern=TEXT_PATTERN)]


class DeviceConfiguration(Record):
    """What the device with this `id` has acknowledged. The latest `acknowledgedAt` wins."""

    acknowledged_at: Timestamp
    controller_id: UUID | None
    key_generation: Counter
    key_phase: KeyPhase
    completed_steps: list[ShortText] = Field(max_length=4_000)
    is_set_up: bool
    group_addresses: GroupAddresses
    rejected_group_addresses: GroupAddresses
    schedule_fingerprints: list[ScheduleFingerprint] = Field(max_length=2 * MAX_SCHEDULE_COUNT)
    schedule_valid_until: Timestamp | None
    schedule_failure_count: Counter
    schedule_table: ScheduleTable | None


class DeviceConfigurationBatch(Schema):
    configurations: list[DeviceConfiguration] = Field(max_length=MAX_DEVICE_COUNT)
