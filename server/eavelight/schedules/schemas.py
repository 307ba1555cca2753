from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import (
    MISSING,
    AfterValidator,
    Discriminator,
    Field,
    StringConstraints,
    Tag,
    ValidationInfo,
    field_validator,
)
from typing_extensions import TypeAliasType

from eavelight.light_state import LightState
from eavelight.limits import MAX_GROUP_COUNT, MAX_SCHEDULE_COUNT
from eavelight.schemas import Deduplicated, Name, Record, Schema, Timestamp, UniqueIds

LEAP_YEAR = 2000


class StartKind(StrEnum):
    TIME = auto()
    SUNSET = auto()
    SUNRISE = auto()


class EndKind(StrEnum):
    TIME = auto()
    SUNRISE = auto()


class Repeat(StrEnum):
    DAILY = auto()
    SEASONAL = auto()
    YEARLY = auto()
    HOLIDAY = auto()


class SyncState(StrEnum):
    PENDING = auto()
    SYNCED = auto()
    FAILED = auto()


class SceneAction(Schema):
    scene_id: UUID


def get_action_tag(action: object) -> str:
    has_scene_id = isinstance(action, dict) and "sceneId" in action
    return "SceneAction" if has_scene_id or isinstance(action, SceneAction) else "LightState"


def check_month_day(month_day: str) -> str:
    try:
        date.fromisoformat(f"{LEAP_YEAR}-{month_day}")
    except ValueError as error:
        raise ValueError(f"{month_day} is not a calendar date in MM-DD form") from error
    return month_day


ScheduleAction = TypeAliasType(
    "ScheduleAction",
    Annotated[
        Annotated[LightState, Tag("LightState")] | Annotated[SceneAction, Tag("SceneAction")],
        Discriminator(get_action_tag),
    ],
)
TargetGroupIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_GROUP_COUNT), Deduplicated
]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
MonthDay = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{2}-[0-9]{2}$"), AfterValidator(check_month_day)
]
HolidayCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
OffsetMinutes = Annotated[int, Field(ge=-180, le=180)]
WeekdayMask = Annotated[int, Field(ge=0, le=0b1111111, description="Bit 0 is Monday.")]
HolidayDayCount = Annotated[int, Field(ge=0, le=45)]
Priority = Annotated[int, Field(ge=1, le=9)]


class ScheduleWrite(Record):
    name: Name
    created_at: Timestamp
    group_ids: TargetGroupIds
    action: ScheduleAction
    start_kind: StartKind
    start_time: TimeOfDay
    offset_min: OffsetMinutes
    end_kind: EndKind
    end_time: TimeOfDay | None
    repeat: Repeat
    weekdays: WeekdayMask
    date_from: MonthDay | None
    date_to: MonthDay | None
    holiday_code: HolidayCode | None
    days_before: HolidayDayCount
    days_after: HolidayDayCount
    priority: Priority
    enabled: bool

    @field_validator("weekdays", "date_from", "date_to", "holiday_code")
    @classmethod
    def check_required_by_repeat(cls, value: object, info: ValidationInfo) -> object:
        repeat = info.data.get("repeat")
        if repeat and not value and info.field_name in REQUIRED_FIELDS_BY_REPEAT[repeat]:
            raise ValueError(f"a value is required when repeat is {repeat}")
        return value

    @field_validator("days_before", "days_after")
    @classmethod
    def check_holiday_range(cls, day_count: int, info: ValidationInfo) -> int:
        repeat = info.data.get("repeat")
        if repeat and day_count and repeat is not Repeat.HOLIDAY:
            raise ValueError(f"the value must be 0 when repeat is {repeat}")
        return day_count


REQUIRED_FIELDS_BY_REPEAT = {
    Repeat.DAILY: {"weekdays"},
    Repeat.SEASONAL: {"weekdays", "date_from", "date_to"},
    Repeat.YEARLY: {"date_from"},
    Repeat.HOLIDAY: {"holiday_code"},
}


class Schedule(ScheduleWrite):
    network_id: UUID
    created_at: datetime
    group_ids: list[UUID]
    sync_state: SyncState = Field(description="The last value that a controller reported.")
    is_removal_pending: bool = Field(description="Deleted, but still stored on some device.")


class ScheduleUpdate(Schema):
    name: Name | MISSING = MISSING
    group_ids: TargetGroupIds | MISSING = MISSING
    action: ScheduleAction | MISSING = MISSING
    start_kind: StartKind | MISSING = MISSING
    start_time: TimeOfDay | MISSING = MISSING
    offset_min: OffsetMinutes | MISSING = MISSING
    end_kind: EndKind | MISSING = MISSING
    end_time: TimeOfDay | MISSING | None = MISSING
    repeat: Repeat | MISSING = MISSING
    weekdays: WeekdayMask | MISSING = MISSING
    date_from: MonthDay | MISSING | None = MISSING
    date_to: MonthDay | MISSING | None = MISSING
    holiday_code: HolidayCode | MISSING | None = MISSING
    days_before: HolidayDayCount | MISSING = MISSING
    days_after: HolidayDayCount | MISSING = MISSING
    priority: Priority | MISSING = MISSING
    enabled: bool | MISSING = MISSING


class ScheduleList(Schema):
    schedules: list[Schedule]


class ScheduleWriteBatch(Schema):
    schedules: Annotated[list[ScheduleWrite], Field(max_length=MAX_SCHEDULE_COUNT), UniqueIds]


class ScheduleSyncEntry(Schema):
    id: UUID
    sync_state: SyncState


class ScheduleSyncReport(Schema):
    """`removedIds` lists the schedules pending removal that no device holds."""

    states: list[ScheduleSyncEntry] = Field(max_length=2 * MAX_SCHEDULE_COUNT)
    removed_ids: list[UUID] = Field(max_length=2 * MAX_SCHEDULE_COUNT)
