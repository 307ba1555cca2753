from uuid import UUID

from pydantic import MISSING

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.database.bulk import is_any_of
from eavelight.effects.references import replace_deleted_effects
from eavelight.effects.service import save_effects
from eavelight.errors.exceptions import ApiError, InvalidFieldsError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_SCENES_PER_GROUP
from eavelight.networks.models import NetworkRow
from eavelight.scenes.models import SceneRow
from eavelight.scenes.schemas import Scene, SceneCreate, SceneUpdate
from eavelight.schedules.references import inline_scene_actions
from eavelight.sync.merging import reorder_members
from eavelight.sync.repositories import group_repository, scene_repository


def load_group_scenes(network: NetworkRow, group_id: UUID) -> list[Scene]:
    scenes = scene_repository.find_all(network, SceneRow.group_id == group_id)
    return sorted(scenes, key=lambda scene: scene.order)


def add_scene(access: NetworkAccess, group_id: UUID, creation: SceneCreate) -> None:
    group = group_repository.get_by_id(access.network, group_id)
    scenes = create_scenes(access, {group.id: [creation]})
    record_activity(access, ActivityAction.SCENE_CREATED, [scene.name for scene in scenes])


def create_scenes(
    access: NetworkAccess, creations_by_group_id: dict[UUID, list[SceneCreate]]
) -> list[Scene]:
    """Save each new scene, and its effect, at its group's lowest free order."""
    network = access.network
    group_ids_by_scene_id: dict[UUID, UUID] = {}
    creations: list[SceneCreate] = []
    for group_id, group_creations in creations_by_group_id.items():
        group_ids_by_scene_id.update({creation.id: group_id for creation in group_creations})
        creations.extend(group_creations)
    if len(group_ids_by_scene_id) < len(creations):
        raise InvalidFieldsError({"newGroups": "a scene ID occurs in more than one group"})
    creations = scene_repository.filter_new(network, creations)

    free_orders = find_free_orders(network, list(creations_by_group_id))
    scenes = []
    for creation in creations:
        group_id = group_ids_by_scene_id[creation.id]
        if not free_orders[group_id]:
            message = f"Groups hold up to {MAX_SCENES_PER_GROUP} scenes; replace one?"
            raise ApiError(ErrorCode.SCENE_LIMIT, message)
        order = free_orders[group_id].pop(0)
        scenes.append(
            Scene(group_id=group_id, order=order, **creation.model_dump(exclude={"effect"}))
        )

    save_effects(
        access, [creation.effect for creation in creations if creation.effect is not MISSING]
    )
    save_scenes(network, scenes)
    return scenes


def find_free_orders(network: NetworkRow, group_ids: list[UUID]) -> dict[UUID, list[int]]:
    free_orders = {group_id: list(range(1, MAX_SCENES_PER_GROUP + 1)) for group_id in group_ids}
    for scene in scene_repository.find_all(network, is_any_of(SceneRow.group_id, group_ids)):
        free_orders[scene.group_id].remove(scene.order)
    return free_orders


def update_scene(access: NetworkAccess, scene_id: UUID, update: SceneUpdate) -> None:
    scene = scene_repository.get_by_id(access.network, scene_id)
    changes = update.get_set_fields()
    if update.effect is not MISSING:
        save_effects(access, [update.effect])
        del changes["effect"]
    scene = scene.model_copy(update=changes)
    save_scenes(access.network, [scene])
    record_activity(access, ActivityAction.SCENE_CHANGED, [scene.name])


def save_scenes(network: NetworkRow, scenes: list[Scene]) -> None:
    replace_deleted_effects(network, [scene.state for scene in scenes])
    scene_repository.save_all(network, scenes)


def reorder_scenes(network: NetworkRow, group_id: UUID, ordered_ids: list[UUID]) -> None:
    group = group_repository.get_by_id(network, group_id)
    scenes = {scene.id: scene for scene in load_group_scenes(network, group.id)}
    for order, scene_id in enumerate(reorder_members(list(scenes), ordered_ids), start=1):
        scenes[scene_id].order = order
    scene_repository.save_all(network, scenes.values())


def delete_scene(access: NetworkAccess, scene_id: UUID) -> None:
    if scene := scene_repository.get_unless_deleted(access.network, [scene_id]).get(scene_id):
        delete_scenes(access.network, [scene])
        record_activity(access, ActivityAction.SCENE_DELETED, [scene.name])


def delete_scenes(network: NetworkRow, scenes: list[Scene]) -> None:
    inline_scene_actions(network, scenes)
    scene_repository.delete_all(network, scenes)
