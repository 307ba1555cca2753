from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.devices import creation, editing, removal
from eavelight.devices.schemas import (
    BulkDeviceEdit,
    DeviceCreateBatch,
    DeviceRemoval,
    DeviceResetConfirmation,
    DeviceUpdateBatch,
)

blueprint = GuardedBlueprint("devices", __name__, url_prefix=NETWORK_PATH)


@blueprint.post("/devices")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(DeviceCreateBatch, arg_name="body")
@blueprint.output({}, status_code=204)
def create_devices(access: NetworkAccess, body: DeviceCreateBatch) -> None:
    creation.create_devices(access, body.devices)


@blueprint.patch("/devices")
@blueprint.require_permission(Permission.COMMISSION, admits_gateway=True)
@blueprint.input(DeviceUpdateBatch, arg_name="body")
@blueprint.output({}, status_code=204)
def update_devices(access: NetworkAccess, body: DeviceUpdateBatch) -> None:
    editing.update_devices(access, body.devices)


@blueprint.post("/devices/bulk-edit")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(BulkDeviceEdit, arg_name="body")
@blueprint.output({}, status_code=204)
def apply_bulk_edit(access: NetworkAccess, body: BulkDeviceEdit) -> None:
    """Create groups, and rename and regroup devices, in one transaction."""
    editing.apply_bulk_edit(access, body)


@blueprint.post("/devices/remove")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(DeviceRemoval, arg_name="body")
@blueprint.output({}, status_code=204)
def remove_devices(access: NetworkAccess, body: DeviceRemoval) -> None:
    removal.remove_devices(access, body)


@blueprint.post("/devices/confirm-reset")
@blueprint.require_permission(Permission.COMMISSION, admits_gateway=True)
@blueprint.input(DeviceResetConfirmation, arg_name="body")
@blueprint.output({}, status_code=204)
def confirm_reset(access: NetworkAccess, body: DeviceResetConfirmation) -> None:
    """Delete those of the devices that were waiting for Node Reset."""
    removal.confirm_reset(access.network, body.device_ids)
