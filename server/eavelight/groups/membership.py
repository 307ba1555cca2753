"""Changes the groups of many devices at once."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from uuid import UUID

from eavelight.groups.schemas import Group, GroupKind
from eavelight.networks.models import NetworkRow
from eavelight.schemas import remove_duplicates
from eavelight.sync.merging import merge_members
from eavelight.sync.repositories import group_repository

GroupIdsByDeviceId = dict[UUID, list[UUID]]


def change_memberships(
    network: NetworkRow, additions: GroupIdsByDeviceId, removals: GroupIdsByDeviceId
) -> None:
    """Ignore the IDs that name a zone or no group."""
    added_ids = index_by_group(additions)
    removed_ids = index_by_group(removals)
    groups = group_repository.find_by_ids(network, added_ids.keys() | removed_ids.keys())
    rewrite_device_ids(
        network,
        [group for group in groups.values() if group.kind is GroupKind.GROUP],
        lambda group: merge_members(group.device_ids, added_ids[group.id], removed_ids[group.id]),
    )


def remove_from_groups(network: NetworkRow, removed_ids: set[UUID]) -> None:
    rewrite_device_ids(
        network,
        group_repository.find_all(network),
        lambda group: [device_id for device_id in group.device_ids if device_id not in removed_ids],
    )


def replace_in_groups(network: NetworkRow, replacements: list[tuple[UUID, UUID]]) -> None:
    """For each (old ID, new ID) in order, put the new device at the old one's index."""
    final_ids: dict[UUID, UUID] = {}
    for old_id, new_id in reversed(replacements):
        final_ids[old_id] = final_ids.get(new_id, new_id)
    rewrite_device_ids(
        network,
        group_repository.find_all(network),
        lambda group: remove_duplicates(
            [final_ids.get(device_id, device_id) for device_id in group.device_ids]
        ),
    )


def index_by_group(group_ids_by_device_id: GroupIdsByDeviceId) -> defaultdict[UUID, list[UUID]]:
    device_ids_by_group_id = defaultdict(list)
    for device_id, group_ids in group_ids_by_device_id.items():
        for group_id in group_ids:
            device_ids_by_group_id[group_id].append(device_id)
    return device_ids_by_group_id


def rewrite_device_ids(
    network: NetworkRow, groups: Iterable[Group], get_device_ids: Callable[[Group], list[UUID]]
) -> None:
    changed_groups = []
    for group in groups:
        device_ids = get_device_ids(group)
        if device_ids != group.device_ids:
            group.device_ids = device_ids
            changed_groups.append(group)
    group_repository.save_all(network, changed_groups)
