from pydantic import MISSING

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.devices.schemas import BulkDeviceEdit, DeviceEdit, DeviceUpdate
from eavelight.errors.exceptions import InvalidFieldsError
from eavelight.groups.membership import change_memberships
from eavelight.groups.schemas import GroupKind
from eavelight.groups.service import ZONE_DEVICES_MESSAGE, create_groups
from eavelight.networks.models import NetworkRow
from eavelight.sync.repositories import device_repository, group_repository


def update_devices(access: NetworkAccess, updates: list[DeviceUpdate]) -> None:
    """Skip deleted devices, so that they do not cost the rest of the batch its changes."""
    network = access.network
    device_ids = [update.id for update in updates]
    stored_devices = device_repository.get_unless_deleted(network, device_ids)
    if not stored_devices:
        device_repository.check_not_deleted(network, device_ids)

    devices = dict(stored_devices)
    for update in updates:
        if update.id in devices:
            devices[update.id] = devices[update.id].model_copy(update=update.get_set_fields())
    device_repository.save_all(network, devices.values())

    new_names = [
        device.name for device in devices.values() if device.name != stored_devices[device.id].name
    ]
    record_activity(access, ActivityAction.DEVICE_RENAMED, new_names)


def apply_bulk_edit(access: NetworkAccess, bulk_edit: BulkDeviceEdit) -> None:
    """Apply every change or, if a device or group is unknown or deleted, none."""
    network = access.network
    create_groups(access, bulk_edit.new_groups)
    check_target_groups(network, bulk_edit.devices)
    devices = device_repository.get_by_ids(network, [edit.id for edit in bulk_edit.devices])

    renamed_devices = [
        devices[edit.id].model_copy(update={"name": edit.name})
        for edit in bulk_edit.devices
        if edit.name is not MISSING and edit.name != devices[edit.id].name
    ]
    device_repository.save_all(network, renamed_devices)
    devices.update({device.id: device for device in renamed_devices})
    record_activity(
        access, ActivityAction.DEVICE_RENAMED, [device.name for device in renamed_devices]
    )

    edits = [edit for edit in bulk_edit.devices if not devices[edit.id].is_removal_pending]
    change_memberships(
        network,
        additions={edit.id: edit.add_group_ids for edit in edits},
        removals={edit.id: edit.remove_group_ids for edit in edits},
    )
    regrouped_names = [
        devices[edit.id].name for edit in edits if edit.add_group_ids or edit.remove_group_ids
    ]
    record_activity(access, ActivityAction.DEVICE_REGROUPED, regrouped_names)


def check_target_groups(network: NetworkRow, edits: list[DeviceEdit]) -> None:
    group_ids = {group_id for edit in edits for group_id in edit.add_group_ids}
    groups = group_repository.get_by_ids(network, group_ids)
    for index, edit in enumerate(edits):
        if any(groups[group_id].kind is GroupKind.ZONE for group_id in edit.add_group_ids):
            raise InvalidFieldsError({f"devices.{index}.addGroupIds": ZONE_DEVICES_MESSAGE})
