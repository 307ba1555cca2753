from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from eavelight.effects.schemas import EffectWrite
from eavelight.light_state import LightState
from eavelight.limits import MAX_SCENES_PER_GROUP
from eavelight.schemas import Deduplicated, Name, Record, Schema


class Scene(Record):
    group_id: UUID
    name: str
    built_in: bool
    randomized: bool
    state: LightState
    order: int


class SceneCreate(Record):
    """`effect` is saved in the same transaction as the scene."""

    name: Name
    built_in: bool
    randomized: bool
    state: LightState
    effect: EffectWrite | MISSING = MISSING


class SceneUpdate(Schema):
    name: Name | MISSING = MISSING
    state: LightState | MISSING = MISSING
    built_in: bool | MISSING = MISSING
    randomized: bool | MISSING = MISSING
    effect: EffectWrite | MISSING = MISSING


class SceneOrder(Schema):
    """Scenes that `sceneIds` omits follow those that it lists."""

    scene_ids: Annotated[list[UUID], Field(max_length=MAX_SCENES_PER_GROUP), Deduplicated]
