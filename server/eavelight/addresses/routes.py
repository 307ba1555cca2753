from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.addresses.blocks import lease_address_block
from eavelight.addresses.leases import lease_controller_address
from eavelight.addresses.schemas import (
    AddressBlock,
    AddressBlockRequest,
    ControllerLease,
    LeaseRequest,
)

blueprint = GuardedBlueprint("addresses", __name__, url_prefix=NETWORK_PATH)


@blueprint.put("/controllers/<uuid:controller_id>/lease")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.input(LeaseRequest, arg_name="body")
@blueprint.output(ControllerLease)
def request_lease(
    access: NetworkAccess, controller_id: UUID, body: LeaseRequest
) -> ControllerLease:
    return lease_controller_address(access, controller_id, body)


@blueprint.post("/address-blocks")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(AddressBlockRequest, arg_name="body")
@blueprint.output(AddressBlock)
def request_address_block(access: NetworkAccess, body: AddressBlockRequest) -> AddressBlock:
    return lease_address_block(access.network, body.kind, body.controller_id)
