"""Keeps schedules valid when a group or a scene that they name is deleted."""

from uuid import UUID

from eavelight.networks.models import NetworkRow
from eavelight.scenes.schemas import Scene
from eavelight.schedules.models import ScheduleRow
from eavelight.schedules.schemas import SceneAction, Schedule, SyncState
from eavelight.sync.repositories import schedule_repository


def save_as_pending(network: NetworkRow, schedules: list[Schedule]) -> None:
    """Save changed schedules, which the devices have yet to acknowledge."""
    for schedule in schedules:
        schedule.sync_state = SyncState.PENDING
    schedule_repository.save_all(network, schedules)


def remove_group_from_schedules(network: NetworkRow, group_id: UUID) -> None:
    schedules = schedule_repository.find_all(network, ScheduleRow.group_ids.contains([group_id]))
    for schedule in schedules:
        schedule.group_ids.remove(group_id)
        if not schedule.group_ids:
            schedule.is_removal_pending = True
    save_as_pending(network, schedules)


def inline_scene_actions(network: NetworkRow, scenes: list[Scene]) -> None:
    """Give each stored schedule that names one of `scenes` that scene's state as its action."""
    names_scene = ScheduleRow.action["sceneId"].astext.in_([str(scene.id) for scene in scenes])
    schedules = schedule_repository.find_all(network, names_scene)
    replace_scene_actions(schedules, {scene.id: scene for scene in scenes})
    save_as_pending(network, schedules)


def replace_scene_actions(schedules: list[Schedule], scenes: dict[UUID, Scene]) -> None:
    for schedule in schedules:
        if isinstance(schedule.action, SceneAction) and schedule.action.scene_id in scenes:
            schedule.action = scenes[schedule.action.scene_id].state
