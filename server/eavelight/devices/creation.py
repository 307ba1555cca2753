"""Records newly provisioned devices, some of which replace others."""

from uuid import UUID

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.addresses.blocks import assign_addresses
from eavelight.addresses.schemas import AddressKind
from eavelight.configurations.service import build_initial_configuration, check_key_generations
from eavelight.database.base import get_current_time
from eavelight.devices.removal import delete_devices, mark_for_removal, update_device_count
from eavelight.devices.schemas import Device, DeviceCreate, DeviceKind, DeviceState, ScheduleSupport
from eavelight.groups.membership import change_memberships, replace_in_groups
from eavelight.keys.refresh import advance_key_refresh
from eavelight.keys.service import store_device_keys
from eavelight.networks.models import NetworkRow
from eavelight.sync.repositories import configuration_repository, device_repository


def create_devices(access: NetworkAccess, creations: list[DeviceCreate]) -> None:
    network = access.network
    check_key_generations(network, "devices", [creation.key_generation for creation in creations])
    creations = device_repository.filter_new(network, creations)
    if not creations:
        return

    element_addresses = [
        creation.mesh_address + index
        for creation in creations
        for index in range(creation.element_count)
    ]
    assign_addresses(network, AddressKind.UNICAST, element_addresses)
    device_repository.save_all(network, [build_device(network, creation) for creation in creations])
    configuration_repository.save_all(
        network, [build_initial_configuration(creation) for creation in creations]
    )
    store_device_keys(network, {creation.id: creation.device_key for creation in creations})
    additions = {creation.id: creation.group_ids for creation in creations}
    change_memberships(network, additions, removals={})

    replacements = [
        (creation.replaces_device_id, creation.id)
        for creation in creations
        if creation.replaces_device_id
    ]
    if replacements:
        replace_devices(access, replacements)
    update_device_count(network)
    advance_key_refresh(network)
    added_names = [creation.name for creation in creations if not creation.replaces_device_id]
    record_activity(access, ActivityAction.DEVICE_ADDED, added_names)


def build_device(network: NetworkRow, creation: DeviceCreate) -> Device:
    """Return a device whose Composition Data has not been read yet."""
    return Device(
        id=creation.id,
        network_id=network.id,
        uuid=creation.uuid,
        name=creation.name,
        mesh_address=creation.mesh_address,
        element_count=creation.element_count,
        kind=DeviceKind.OTHER,
        capabilities=[],
        firmware="",
        composition_data=None,
        replay_list_size=None,
        pixel_count=None,
        is_reversed=False,
        schedule_support=ScheduleSupport.NONE,
        is_removal_pending=False,
        state=DeviceState.PROVISIONING,
        last_seen_at=None,
        created_at=get_current_time(),
    )


def replace_devices(access: NetworkAccess, replacements: list[tuple[UUID, UUID]]) -> None:
    """For each (old ID, new ID), give the new device the old one's settings and positions."""
    network = access.network
    devices = device_repository.find_by_ids(
        network, [device_id for pair in replacements for device_id in pair]
    )
    # If someone deleted the old device meanwhile, the new one is an ordinary addition.
    pairs = [
        (devices[old_id], devices[new_id]) for old_id, new_id in replacements if old_id in devices
    ]
    for old, new in pairs:
        new.name = old.name
        new.pixel_count = old.pixel_count
        new.is_reversed = old.is_reversed
    device_repository.save_all(network, [new for _, new in pairs])
    replace_in_groups(network, [(old.id, new.id) for old, new in pairs])

    old_devices = {old.id: old for old, _ in pairs}
    mark_for_removal(network, old_devices.values())
    # A device that was provisioned again has already been reset.
    reset_devices = {old.id: old for old, new in pairs if old.uuid == new.uuid}
    delete_devices(network, reset_devices.values())
    record_activity(access, ActivityAction.DEVICE_REPLACED, [new.name for _, new in pairs])
