"""A removed device keeps its record and key until a controller has sent it Node Reset."""

from collections.abc import Collection
from uuid import UUID

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.devices.models import DeviceRow
from eavelight.devices.schemas import Device, DeviceRemoval
from eavelight.groups.membership import remove_from_groups
from eavelight.keys.refresh import advance_key_refresh
from eavelight.keys.service import increment_key_version
from eavelight.networks.models import NetworkRow
from eavelight.sync.repositories import device_repository


def remove_devices(access: NetworkAccess, removal: DeviceRemoval) -> None:
    network = access.network
    devices = device_repository.get_unless_deleted(network, removal.device_ids).values()
    active_devices = [device for device in devices if not device.is_removal_pending]
    remove_from_groups(network, {device.id for device in active_devices})
    if removal.is_forced:
        delete_devices(network, devices)
    else:
        mark_for_removal(network, active_devices)
    update_device_count(network)
    advance_key_refresh(network)
    record_activity(
        access, ActivityAction.DEVICE_REMOVED, [device.name for device in active_devices]
    )


def confirm_reset(network: NetworkRow, device_ids: list[UUID]) -> None:
    devices = device_repository.find_by_ids(network, device_ids).values()
    delete_devices(network, [device for device in devices if device.is_removal_pending])


def mark_for_removal(network: NetworkRow, devices: Collection[Device]) -> None:
    for device in devices:
        device.is_removal_pending = True
    device_repository.save_all(network, devices)


def delete_devices(network: NetworkRow, devices: Collection[Device]) -> None:
    """Delete devices that are in no group, with their keys and configurations."""
    if devices:
        device_repository.delete_all(network, devices)
        increment_key_version(network)


def update_device_count(network: NetworkRow) -> None:
    network.device_count = device_repository.count_records(network, ~DeviceRow.is_removal_pending)
