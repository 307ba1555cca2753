from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from eavelight.effects.schemas import EffectDirection, EffectPattern
from eavelight.sync.models import SyncedRow, build_feed_index


class EffectRow(SyncedRow):
    __tablename__ = "effects"
    __table_args__ = (
        build_feed_index(),
        CheckConstraint("cardinality(colors) BETWEEN 2 AND 16", name="color_count_range"),
        CheckConstraint("speed BETWEEN 1 AND 10", name="speed_range"),
        CheckConstraint("version >= 1", name="positive_version"),
    )

    name: Mapped[str]
    pattern: Mapped[EffectPattern]
    colors: Mapped[list[str]]
    speed: Mapped[int]
    direction: Mapped[EffectDirection]
    on_pixel_count: Mapped[int]
    off_pixel_count: Mapped[int]
    version: Mapped[int]
    updated_at: Mapped[datetime]
