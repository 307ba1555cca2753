from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from eavelight.limits import MAX_EFFECT_COUNT
from eavelight.schemas import MAX_INTEGER, Name, Record, Schema, Timestamp, UniqueIds

# A custom effect's UUID, or a built-in ID such as builtin-candy-cane.
EffectId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$", to_lower=True)]


class EffectPattern(StrEnum):
    STATIC = auto()
    FADE = auto()
    CHASE = auto()
    TWINKLE = auto()
    STROBE = auto()
    WAVE = auto()


class EffectDirection(StrEnum):
    FORWARD = auto()
    REVERSE = auto()


class EffectDefinition(Schema):
    pattern: EffectPattern
    colors: list[HexColor] = Field(min_length=2, max_length=16)
    speed: int = Field(ge=1, le=10)
    direction: EffectDirection
    on_pixel_count: int = Field(ge=1, le=16)
    off_pixel_count: int = Field(ge=0, le=15)


class Effect(EffectDefinition, Record):
    network_id: UUID | None = Field(description="Null for a built-in effect.")
    name: str
    version: int
    updated_at: datetime


class EffectWrite(EffectDefinition, Record):
    name: Name
    version: int = Field(ge=1, le=MAX_INTEGER)
    updated_at: Timestamp


class EffectList(Schema):
    effects: list[Effect]


class EffectWriteBatch(Schema):
    effects: Annotated[list[EffectWrite], Field(max_length=MAX_EFFECT_COUNT), UniqueIds]
