from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.effects import service
from eavelight.effects.schemas import EffectList, EffectWriteBatch
from eavelight.sync.repositories import effect_repository

blueprint = GuardedBlueprint("effects", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/effects")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output(EffectList)
def list_effects(access: NetworkAccess) -> EffectList:
    return EffectList(effects=effect_repository.find_all(access.network))


@blueprint.put("/effects")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(EffectWriteBatch, arg_name="body")
@blueprint.output({}, status_code=204)
def save_effects(access: NetworkAccess, body: EffectWriteBatch) -> None:
    """Create or update effects. The higher version wins, then the later updatedAt."""
    service.save_effects(access, body.effects)


@blueprint.delete("/effects/<uuid:effect_id>")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output({}, status_code=204)
def delete_effect(access: NetworkAccess, effect_id: UUID) -> None:
    service.delete_effect(access, effect_id)
