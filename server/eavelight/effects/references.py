"""Keeps light states valid when their effect is deleted, by giving them its first color."""

from uuid import UUID

from eavelight.devices.models import DeviceRow
from eavelight.effects.schemas import Effect
from eavelight.light_state import LightMode, LightState
from eavelight.networks.models import NetworkRow
from eavelight.scenes.models import SceneRow
from eavelight.schedules.models import ScheduleRow
from eavelight.schedules.references import save_as_pending
from eavelight.status.schemas import NetworkStatus
from eavelight.status.service import load_status, report_status
from eavelight.sync.repositories import effect_repository, scene_repository, schedule_repository


def replace_stored_references(network: NetworkRow, effect: Effect) -> None:
    """Update the scenes, schedules and devices whose state names `effect`."""
    reference = {"effectId": str(effect.id)}
    scenes = scene_repository.find_all(network, SceneRow.state.contains(reference))
    schedules = schedule_repository.find_all(network, ScheduleRow.action.contains(reference))
    light_states = load_status(network, DeviceRow.light_state.contains(reference)).light_states
    states = [
        *(scene.state for scene in scenes),
        *(schedule.action for schedule in schedules if isinstance(schedule.action, LightState)),
        *(report.state for report in light_states),
    ]
    for state in states:
        replace_effect(state, effect)
    scene_repository.save_all(network, scenes)
    save_as_pending(network, schedules)
    report_status(network, NetworkStatus(health=[], light_states=light_states))


def replace_deleted_effects(network: NetworkRow, states: list[LightState]) -> None:
    """Update incoming `states`, whose author may not have known of a deletion."""
    effect_ids = [parse_custom_effect_id(state) for state in states]
    deleted_effects = effect_repository.find_deleted(network, set(filter(None, effect_ids)))
    for state, effect_id in zip(states, effect_ids, strict=True):
        if effect_id in deleted_effects:
            replace_effect(state, deleted_effects[effect_id])


def parse_custom_effect_id(state: LightState) -> UUID | None:
    """Return None if `state` names a built-in effect or none."""
    try:
        return UUID(state.effect_id or "")
    except ValueError:
        return None


def replace_effect(state: LightState, effect: Effect) -> None:
    state.effect_id = None
    if state.mode is LightMode.EFFECT:
        state.mode = LightMode.COLOR
        state.r, state.g, state.b = bytes.fromhex(effect.colors[0].removeprefix("#"))
