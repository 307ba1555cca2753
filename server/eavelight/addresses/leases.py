"""Leases source addresses and sequence numbers to controllers.

A device ignores a message unless its IV index and sequence number exceed the last ones from that
source, and it remembers only `crpl` sources. So addresses are reused, always above the last lease.
"""

from uuid import UUID

from sqlalchemy import func, select

from eavelight.access.callers import Caller, UserCaller
from eavelight.access.permissions import NetworkAccess
from eavelight.addresses.models import SEQUENCE_NUMBER_COUNT, ControllerAddressRow
from eavelight.addresses.schemas import ControllerLease, LeaseRequest
from eavelight.database.base import get_current_time
from eavelight.database.session import db
from eavelight.devices.models import DeviceRow
from eavelight.errors.exceptions import ApiError, InvalidFieldsError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_DEVICE_COUNT
from eavelight.networks.models import NetworkRow
from eavelight.sync.revisions import increment_revision

FIRST_CONTROLLER_ADDRESS = 0x7FFF
MAX_CONTROLLER_COUNT = FIRST_CONTROLLER_ADDRESS - MAX_DEVICE_COUNT
PHONE_LEASE_SIZE = 2**18
# IV Index Recovery accepts no larger step (Mesh Protocol 1.1, section 3.11.6).
MAX_IV_INDEX_STEP = 42


def lease_controller_address(
    access: NetworkAccess, controller_id: UUID, request: LeaseRequest
) -> ControllerLease:
    record_iv_index(access.network, request.iv_index)
    rows = load_addresses(access.network)
    lease_size = SEQUENCE_NUMBER_COUNT if access.is_gateway else PHONE_LEASE_SIZE

    row = find_held_address(rows, access.caller, controller_id)
    if row is None:
        row = choose_address(access, rows, request.iv_index)
        start_lease(row, request.iv_index, lease_size)
    elif request.iv_index > row.iv_index:
        start_lease(row, request.iv_index, lease_size)
    elif request.is_renewal:
        extend_lease(row, lease_size)

    set_holder(row, access.caller, controller_id)
    db.session.add(row)
    return ControllerLease.model_validate(row)


def record_iv_index(network: NetworkRow, iv_index: int) -> None:
    max_iv_index = network.iv_index + MAX_IV_INDEX_STEP
    if iv_index > max_iv_index:
        raise InvalidFieldsError({"ivIndex": f"ivIndex must be at most {max_iv_index}"})
    if iv_index > network.iv_index:
        network.iv_index = iv_index
        increment_revision(network)


def load_addresses(network: NetworkRow) -> list[ControllerAddressRow]:
    """Return the network's addresses, least recently used first."""
    statement = select(ControllerAddressRow).filter_by(network_id=network.id)
    return list(db.session.scalars(statement.order_by(ControllerAddressRow.last_used_at)))


def find_held_address(
    rows: list[ControllerAddressRow], caller: Caller, controller_id: UUID
) -> ControllerAddressRow | None:
    for row in rows:
        if not row.is_released and (row.caller_id, row.controller_id) == (caller.id, controller_id):
            return row
    return None


def choose_address(
    access: NetworkAccess, rows: list[ControllerAddressRow], iv_index: int
) -> ControllerAddressRow:
    """Prefer a released address, then a new one, then the user's least recently used one."""
    network = access.network
    usable_rows = [row for row in rows if get_next_sequence(row, iv_index) < SEQUENCE_NUMBER_COUNT]
    if released_rows := [row for row in usable_rows if row.is_released]:
        return released_rows[-1]  # The most recent one is in the most replay lists already.

    if len(rows) < get_address_capacity(network):
        return ControllerAddressRow(
            network_id=network.id,
            address=FIRST_CONTROLLER_ADDRESS - len(rows),
            iv_index=iv_index,
            sequence_end=0,
        )

    user_id = network.owner_id if access.is_gateway else access.caller.id
    if user_rows := [row for row in usable_rows if row.caller_id == user_id]:
        return user_rows[0]
    raise ApiError(
        ErrorCode.NO_CONTROLLER_ADDRESS,
        f"Other controllers hold all {len(rows)} source addresses that the devices can track.",
    )


def get_address_capacity(network: NetworkRow) -> int:
    smallest_size = db.session.scalar(
        select(func.min(DeviceRow.replay_list_size)).where(
            DeviceRow.network_id == network.id,
            DeviceRow.replay_list_size > 0,
            ~DeviceRow.is_removal_pending,
        )
    )
    return min(smallest_size or MAX_CONTROLLER_COUNT, MAX_CONTROLLER_COUNT)


def get_next_sequence(row: ControllerAddressRow, iv_index: int) -> int:
    return 0 if iv_index > row.iv_index else row.sequence_end


def start_lease(row: ControllerAddressRow, iv_index: int, lease_size: int) -> None:
    """Start above the last lease. An address never returns to an earlier IV index."""
    row.sequence_start = row.sequence_end = get_next_sequence(row, iv_index)
    row.iv_index = max(row.iv_index, iv_index)
    extend_lease(row, lease_size)


def extend_lease(row: ControllerAddressRow, lease_size: int) -> None:
    row.sequence_end = min(row.sequence_end + lease_size, SEQUENCE_NUMBER_COUNT)


def set_holder(row: ControllerAddressRow, caller: Caller, controller_id: UUID) -> None:
    row.caller_id = caller.id
    row.controller_id = controller_id
    row.last_used_at = get_current_time()
    if isinstance(caller, UserCaller):
        row.session_id, row.gateway_id = caller.session_id, None
    else:
        row.session_id, row.gateway_id = None, caller.id
