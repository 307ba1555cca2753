"""The state of a light, as scenes, schedules, status reports and commands carry it."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import MISSING, Field, ValidationInfo, field_validator

from eavelight.effects.schemas import EffectId
from eavelight.schemas import Schema

Percentage = Annotated[int, Field(ge=1, le=100)]
ColorChannel = Annotated[int, Field(ge=0, le=255)]
Kelvin = Annotated[int, Field(ge=1800, le=6800)]


class LightMode(StrEnum):
    COLOR = auto()
    WHITE = auto()
    EFFECT = auto()


class LightState(Schema):
    on: bool
    brightness: Percentage
    mode: LightMode
    r: ColorChannel
    g: ColorChannel
    b: ColorChannel
    kelvin: Kelvin
    effect_id: EffectId | None
    fan_speed: Percentage

    @field_validator("effect_id")
    @classmethod
    def check_effect_id(cls, effect_id: str | None, info: ValidationInfo) -> str | None:
        if effect_id is None and info.data.get("mode") is LightMode.EFFECT:
            raise ValueError("effectId is required when mode is effect")
        return effect_id


class LightStateChange(Schema):
    on: bool | MISSING = MISSING
    brightness: Percentage | MISSING = MISSING
    mode: LightMode | MISSING = MISSING
    r: ColorChannel | MISSING = MISSING
    g: ColorChannel | MISSING = MISSING
    b: ColorChannel | MISSING = MISSING
    kelvin: Kelvin | MISSING = MISSING
    effect_id: EffectId | MISSING | None = MISSING
    fan_speed: Percentage | MISSING = MISSING
