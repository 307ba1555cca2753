"""Allocates device and group addresses in ascending order. None is ever reused."""

from collections import Counter
from uuid import UUID

from sqlalchemy import Integer, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from eavelight.addresses.models import AddressBlockRow, AssignedAddressRow
from eavelight.addresses.schemas import AddressBlock, AddressKind
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_DEVICE_COUNT
from eavelight.networks.models import NetworkRow

ADDRESS_RANGES = {
    AddressKind.UNICAST: range(1, MAX_DEVICE_COUNT + 1),
    AddressKind.GROUP: range(0xC001, 0xFF00),
}
BLOCK_SIZES = {AddressKind.UNICAST: 512, AddressKind.GROUP: 32}


def find_free_addresses(network: NetworkRow, kind: AddressKind, minimum_count: int) -> range:
    """Return the addresses above every leased block and every assigned address."""
    addresses = ADDRESS_RANGES[kind]
    leased_end = select(func.max(AddressBlockRow.end)).filter_by(network_id=network.id, kind=kind)
    assigned_end = select(func.max(AssignedAddressRow.address) + 1).where(
        AssignedAddressRow.network_id == network.id,
        AssignedAddressRow.address.between(addresses[0], addresses[-1]),
    )
    first_free_address = func.greatest(
        addresses.start, leased_end.scalar_subquery(), assigned_end.scalar_subquery()
    )
    free_addresses = range(db.session.scalars(select(first_free_address)).one(), addresses.stop)
    if len(free_addresses) < minimum_count:
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, f"The network has run out of {kind} addresses.")
    return free_addresses


def lease_address_block(
    network: NetworkRow, kind: AddressKind, controller_id: UUID
) -> AddressBlock:
    addresses = find_free_addresses(network, kind, minimum_count=1)[: BLOCK_SIZES[kind]]
    row = AddressBlockRow(
        network_id=network.id,
        start=addresses.start,
        end=addresses.stop,
        kind=kind,
        controller_id=controller_id,
    )
    db.session.add(row)
    return AddressBlock.model_validate(row)


def assign_addresses(network: NetworkRow, kind: AddressKind, addresses: list[int]) -> None:
    """Record `addresses` as assigned, or raise address_conflict if one was assigned before."""
    last_address = ADDRESS_RANGES[kind][-1]
    if max(addresses, default=0) > last_address:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"Address {max(addresses)} exceeds the last {kind} address, {last_address}.",
        )
    rows = select(literal(network.id), func.unnest(literal(addresses, ARRAY(Integer))))
    inserted_addresses = db.session.scalars(
        insert(AssignedAddressRow)
        .from_select(["network_id", "address"], rows)
        .on_conflict_do_nothing()
        .returning(AssignedAddressRow.address)
    )
    if conflicts := Counter(addresses) - Counter(inserted_addresses):
        raise ApiError(
            ErrorCode.ADDRESS_CONFLICT, f"Address 0x{min(conflicts):04X} is already assigned."
        )


def assign_next_addresses(network: NetworkRow, kind: AddressKind, count: int) -> list[int]:
    addresses = list(find_free_addresses(network, kind, count)[:count])
    assign_addresses(network, kind, addresses)
    return addresses
