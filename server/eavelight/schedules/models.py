from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from eavelight.database.base import JsonObject
from eavelight.schedules.schemas import EndKind, Repeat, StartKind, SyncState
from eavelight.sync.models import SyncedRow, build_feed_index


class ScheduleRow(SyncedRow):
    __tablename__ = "schedules"
    __table_args__ = (
        build_feed_index(),
        CheckConstraint("is_removal_pending OR group_ids <> '{}'", name="has_groups"),
        CheckConstraint("offset_min BETWEEN -180 AND 180", name="offset_range"),
        CheckConstraint("priority BETWEEN 1 AND 9", name="priority_range"),
        CheckConstraint("repeat IN ('yearly', 'holiday') OR weekdays > 0", name="has_weekdays"),
        CheckConstraint("repeat IN ('daily', 'holiday') OR date_from IS NOT NULL", name="has_date"),
        CheckConstraint("repeat <> 'seasonal' OR date_to IS NOT NULL", name="has_end_date"),
        CheckConstraint("repeat <> 'holiday' OR holiday_code IS NOT NULL", name="has_holiday"),
    )

    name: Mapped[str]
    group_ids: Mapped[list[UUID]]
    action: Mapped[JsonObject]
    start_kind: Mapped[StartKind]
    start_time: Mapped[str]
    offset_min: Mapped[int]
    end_kind: Mapped[EndKind]
    end_time: Mapped[str | None]
    repeat: Mapped[Repeat]
    weekdays: Mapped[int]
    date_from: Mapped[str | None]
    date_to: Mapped[str | None]
    holiday_code: Mapped[str | None]
    days_before: Mapped[int]
    days_after: Mapped[int]
    priority: Mapped[int]
    enabled: Mapped[bool]
    sync_state: Mapped[SyncState]
    is_removal_pending: Mapped[bool]
    created_at: Mapped[datetime]
