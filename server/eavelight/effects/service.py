from uuid import UUID

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.effects.references import replace_stored_references
from eavelight.effects.schemas import Effect, EffectWrite
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_EFFECT_COUNT
from eavelight.sync.repositories import effect_repository


def save_effects(access: NetworkAccess, writes: list[EffectWrite]) -> None:
    """Save all of `writes`, or raise effect_conflict for the first that loses."""
    if not writes:
        return
    network = access.network
    effects = {write.id: Effect(network_id=network.id, **dict(write)) for write in writes}
    effect_repository.check_not_deleted(network, effects.keys())
    stored_effects = effect_repository.find_by_ids(network, effects.keys())

    new_effects, changed_effects = [], []
    for effect in effects.values():
        stored_effect = stored_effects.get(effect.id)
        if stored_effect is None:
            new_effects.append(effect)
        elif effect != stored_effect:
            check_newer(effect, stored_effect)
            changed_effects.append(effect)

    effect_repository.save_all(network, new_effects + changed_effects)
    effect_repository.check_limit(network, MAX_EFFECT_COUNT)
    record_activity(access, ActivityAction.EFFECT_CREATED, [effect.name for effect in new_effects])
    record_activity(
        access, ActivityAction.EFFECT_CHANGED, [effect.name for effect in changed_effects]
    )


def check_newer(effect: Effect, stored_effect: Effect) -> None:
    """The higher version wins, then the later updatedAt."""
    if (effect.version, effect.updated_at) <= (stored_effect.version, stored_effect.updated_at):
        raise ApiError(
            ErrorCode.EFFECT_CONFLICT,
            f"Effect {effect.id} has a newer edit, at version {stored_effect.version}.",
            current_effect=stored_effect,
        )


def delete_effect(access: NetworkAccess, effect_id: UUID) -> None:
    network = access.network
    if effect := effect_repository.get_unless_deleted(network, [effect_id]).get(effect_id):
        replace_stored_references(network, effect)
        effect_repository.delete_all(network, [effect])
        record_activity(access, ActivityAction.EFFECT_DELETED, [effect.name])
