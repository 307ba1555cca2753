from pydantic import MISSING

from eavelight.access.callers import UserCaller
from eavelight.access.permissions import NetworkAccess, get_access
from eavelight.access.schemas import Permission, Role
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.addresses.blocks import lease_address_block
from eavelight.addresses.leases import lease_controller_address
from eavelight.addresses.schemas import AddressKind, LeaseRequest
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError, InvalidFieldsError
from eavelight.errors.schemas import ErrorCode
from eavelight.gateways.schemas import Gateway
from eavelight.keys.schemas import KeyRefresh
from eavelight.keys.service import store_network_keys
from eavelight.members.models import MembershipRow
from eavelight.members.schemas import MembershipStatus
from eavelight.networks.models import NetworkRow
from eavelight.networks.schemas import Network, NetworkCreate, NetworkUpdate
from eavelight.realtime.models import SocketRow
from eavelight.realtime.schemas import NetworksEvent
from eavelight.realtime.sockets import disconnect_sockets, emit_to_network, emit_to_user
from eavelight.sync.revisions import increment_revision


def serialize_network(access: NetworkAccess) -> Network:
    network = access.network
    return Network(
        id=network.id,
        name=network.name,
        owner_id=network.owner_id,
        mesh_net_key_ref=f"network-keys.{network.id}",
        gateway_id=network.gateway.id if network.gateway else None,
        latitude=network.latitude,
        longitude=network.longitude,
        timezone=network.timezone,
        created_at=network.created_at,
        updated_at=network.updated_at,
        role=access.role,
        permissions=access.permissions,
        device_count=network.device_count,
        revision=network.revision,
        key_version=network.key_version,
        key_generation=network.key_generation,
        key_refresh=KeyRefresh.model_validate(network.key_refresh) if network.key_refresh else None,
        iv_index=network.iv_index,
        photo_version=network.photo_version,
        gateway=Gateway.model_validate(network.gateway) if network.gateway else None,
    )


def create_network(caller: UserCaller, creation: NetworkCreate) -> NetworkAccess:
    """Create the network, or return it if the caller has already created it."""
    if existing_network := db.session.get(NetworkRow, creation.id):
        if existing_network.owner_id != caller.id:
            raise ApiError(ErrorCode.CONFLICT, f"Network ID {creation.id} is in use.")
        return get_access(caller, creation.id)

    network = NetworkRow(
        id=creation.id, name=creation.name, owner_id=caller.id, timezone=creation.timezone
    )
    db.session.add(network)
    db.session.flush()
    db.session.add(
        MembershipRow(
            network_id=network.id,
            user_id=caller.id,
            role=Role.OWNER,
            status=MembershipStatus.ACTIVE,
        )
    )
    store_network_keys(network, creation.net_key, creation.app_key)

    # A phone that created the network offline is already using the first lease and blocks.
    access = NetworkAccess(network, caller, Role.OWNER)
    first_lease_request = LeaseRequest(iv_index=0, is_renewal=False)
    lease_controller_address(access, creation.controller_id, first_lease_request)
    for kind in AddressKind:
        lease_address_block(network, kind, creation.controller_id)

    record_activity(access, ActivityAction.NETWORK_CREATED, [network.name])
    emit_to_user(caller.id, "networks", NetworksEvent())
    return access


def update_network(access: NetworkAccess, update: NetworkUpdate) -> None:
    network = access.network
    if update.name is not MISSING:
        access.check_permission(Permission.MANAGE)
        network.name = update.name
        record_activity(access, ActivityAction.NETWORK_RENAMED, [network.name])

    if location_changes := update.model_dump(exclude={"name"}):
        for field_name, value in location_changes.items():
            setattr(network, field_name, value)
        if (network.latitude is None) != (network.longitude is None):
            null_field = "latitude" if network.latitude is None else "longitude"
            raise InvalidFieldsError({null_field: "latitude and longitude must be set together"})
        record_activity(access, ActivityAction.LOCATION_CHANGED, [network.name])
    increment_revision(network)


def delete_network(network: NetworkRow) -> None:
    emit_to_network(network.id, "networks", NetworksEvent())
    if network.gateway:
        disconnect_sockets(SocketRow.gateway_id == network.gateway.id)
    db.session.delete(network)
