"""Groups and zones. A requested member that no longer exists is ignored."""

from collections.abc import Iterable
from itertools import chain
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.addresses.blocks import assign_addresses, assign_next_addresses
from eavelight.addresses.schemas import AddressKind
from eavelight.database.base import get_current_time
from eavelight.database.bulk import is_any_of
from eavelight.database.session import db
from eavelight.devices.models import DeviceRow
from eavelight.devices.schemas import DeviceKind
from eavelight.errors.exceptions import InvalidFieldsError
from eavelight.groups.models import GroupRow
from eavelight.groups.names import choose_distinct_names
from eavelight.groups.schemas import (
    Group,
    GroupCreate,
    GroupKind,
    GroupMembershipEdit,
    GroupUpdate,
    MembershipChanges,
)
from eavelight.limits import MAX_GROUP_COUNT
from eavelight.networks.models import NetworkRow
from eavelight.scenes.service import create_scenes, delete_scenes, load_group_scenes
from eavelight.schedules.references import remove_group_from_schedules
from eavelight.sync.merging import merge_members, reorder_members
from eavelight.sync.repositories import group_repository

ZONE_DEVICES_MESSAGE = "a zone cannot contain devices"


def create_groups(access: NetworkAccess, creations: list[GroupCreate]) -> None:
    network = access.network
    creations = group_repository.filter_new(network, creations)
    if not creations:
        return

    addresses = assign_group_addresses(network, creations)
    names = choose_distinct_names(network, {creation.id: creation.name for creation in creations})
    valid_device_ids = find_active_device_ids(
        network, chain.from_iterable(creation.device_ids for creation in creations)
    )
    valid_group_ids = find_non_zone_ids(network) | {
        creation.id for creation in creations if creation.kind is GroupKind.GROUP
    }
    groups = [
        Group(
            id=creation.id,
            network_id=network.id,
            name=names[creation.id],
            kind=creation.kind,
            mesh_group_address=addresses[creation.id],
            device_ids=filter_ids(creation.device_ids, valid_device_ids),
            group_ids=filter_ids(creation.group_ids, valid_group_ids),
            created_at=get_current_time(),
        )
        for creation in creations
    ]
    group_repository.save_all(network, groups)
    group_repository.check_limit(network, MAX_GROUP_COUNT)
    create_scenes(access, {creation.id: creation.scenes for creation in creations})
    record_activity(access, ActivityAction.GROUP_CREATED, [group.name for group in groups])


def assign_group_addresses(network: NetworkRow, creations: list[GroupCreate]) -> dict[UUID, int]:
    addresses = {
        creation.id: creation.mesh_group_address
        for creation in creations
        if creation.mesh_group_address is not MISSING
    }
    assign_addresses(network, AddressKind.GROUP, list(addresses.values()))
    remaining_ids = [creation.id for creation in creations if creation.id not in addresses]
    next_addresses = assign_next_addresses(network, AddressKind.GROUP, len(remaining_ids))
    return addresses | dict(zip(remaining_ids, next_addresses, strict=True))


def update_group(access: NetworkAccess, group_id: UUID, update: GroupUpdate) -> None:
    network = access.network
    group = group_repository.get_by_id(network, group_id)
    if update.name is not MISSING and update.name != group.name:
        group.name = choose_distinct_names(network, {group_id: update.name})[group_id]
        record_activity(access, ActivityAction.GROUP_RENAMED, [group.name])

    previous_members = (group.device_ids, group.group_ids)
    if group.kind is GroupKind.ZONE:
        group.group_ids = merge_zone_groups(network, group, update)
    else:
        group.device_ids = merge_group_devices(network, group, update)
    if (group.device_ids, group.group_ids) != previous_members:
        record_activity(access, ActivityAction.GROUP_CHANGED, [group.name])
    group_repository.save_all(network, [group])


def merge_zone_groups(network: NetworkRow, zone: Group, update: GroupUpdate) -> list[UUID]:
    if update.add_device_ids:
        raise InvalidFieldsError({"addDeviceIds": ZONE_DEVICES_MESSAGE})
    added_ids = filter_ids(update.add_group_ids, find_non_zone_ids(network))
    return merge_members(zone.group_ids, added_ids, update.remove_group_ids)


def merge_group_devices(network: NetworkRow, group: Group, update: GroupUpdate) -> list[UUID]:
    if update.add_group_ids:
        raise InvalidFieldsError({"addGroupIds": "only a zone can contain groups"})
    valid_ids = find_active_device_ids(network, update.add_device_ids)
    return merge_device_ids(group, update, valid_ids)


def merge_device_ids(group: Group, changes: MembershipChanges, valid_ids: set[UUID]) -> list[UUID]:
    added_ids = filter_ids(changes.add_device_ids, valid_ids)
    device_ids = merge_members(group.device_ids, added_ids, changes.remove_device_ids)
    return reorder_members(device_ids, changes.device_order)


def update_group_memberships(access: NetworkAccess, edits: list[GroupMembershipEdit]) -> None:
    """Skip deleted groups, and apply the rest of the batch."""
    network = access.network
    groups = group_repository.get_unless_deleted(network, [edit.id for edit in edits])
    valid_ids = find_active_device_ids(
        network, chain.from_iterable(edit.add_device_ids for edit in edits)
    )
    changed_groups = []
    for index, edit in enumerate(edits):
        group = groups.get(edit.id)
        if group is None:
            continue
        if group.kind is GroupKind.ZONE and edit.add_device_ids:
            raise InvalidFieldsError({f"groups.{index}.addDeviceIds": ZONE_DEVICES_MESSAGE})
        device_ids = merge_device_ids(group, edit, valid_ids)
        if device_ids != group.device_ids:
            changed_groups.append(group.model_copy(update={"device_ids": device_ids}))
    group_repository.save_all(network, changed_groups)
    record_activity(access, ActivityAction.GROUP_CHANGED, [group.name for group in changed_groups])


def delete_group(access: NetworkAccess, group_id: UUID) -> None:
    network = access.network
    group = group_repository.get_unless_deleted(network, [group_id]).get(group_id)
    if group is None:
        return
    zones = group_repository.find_all(network, GroupRow.group_ids.contains([group_id]))
    for zone in zones:
        zone.group_ids.remove(group_id)
    group_repository.save_all(network, zones)
    delete_scenes(network, load_group_scenes(network, group_id))
    remove_group_from_schedules(network, group_id)
    group_repository.delete_all(network, [group])
    record_activity(access, ActivityAction.GROUP_DELETED, [group.name])


def find_active_device_ids(network: NetworkRow, device_ids: Iterable[UUID]) -> set[UUID]:
    statement = select(DeviceRow.id).filter_by(network_id=network.id, is_removal_pending=False)
    return set(db.session.scalars(statement.where(is_any_of(DeviceRow.id, device_ids))))


def find_non_zone_ids(network: NetworkRow) -> set[UUID]:
    statement = select(GroupRow.id).filter_by(network_id=network.id, kind=GroupKind.GROUP)
    return set(db.session.scalars(statement))


def filter_ids(requested_ids: list[UUID], valid_ids: set[UUID]) -> list[UUID]:
    return [requested_id for requested_id in requested_ids if requested_id in valid_ids]


def list_fan_ids(network: NetworkRow) -> list[UUID]:
    statement = select(DeviceRow.id).filter_by(network_id=network.id, kind=DeviceKind.FAN)
    return list(db.session.scalars(statement))
