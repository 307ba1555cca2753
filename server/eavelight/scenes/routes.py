from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.scenes import service
from eavelight.scenes.schemas import SceneCreate, SceneOrder, SceneUpdate

blueprint = GuardedBlueprint("scenes", __name__, url_prefix=NETWORK_PATH)


@blueprint.post("/groups/<uuid:group_id>/scenes")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(SceneCreate, arg_name="body")
@blueprint.output({}, status_code=204)
def create_scene(access: NetworkAccess, group_id: UUID, body: SceneCreate) -> None:
    service.add_scene(access, group_id, body)


@blueprint.put("/groups/<uuid:group_id>/scene-order")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(SceneOrder, arg_name="body")
@blueprint.output({}, status_code=204)
def reorder_scenes(access: NetworkAccess, group_id: UUID, body: SceneOrder) -> None:
    service.reorder_scenes(access.network, group_id, body.scene_ids)


@blueprint.patch("/scenes/<uuid:scene_id>")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(SceneUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def update_scene(access: NetworkAccess, scene_id: UUID, body: SceneUpdate) -> None:
    service.update_scene(access, scene_id, body)


@blueprint.delete("/scenes/<uuid:scene_id>")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output({}, status_code=204)
def delete_scene(access: NetworkAccess, scene_id: UUID) -> None:
    service.delete_scene(access, scene_id)
