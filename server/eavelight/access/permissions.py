"""The permission table, and a caller's access to one network."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from eavelight.access.callers import Caller, GatewayCaller, UserCaller
from eavelight.access.schemas import Permission, Role
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.members.models import IS_ACTIVE_MEMBERSHIP, MembershipRow
from eavelight.networks.models import NetworkRow

PERMISSIONS_BY_ROLE = {
    Role.OWNER: [Permission.CONTROL, Permission.COMMISSION, Permission.MANAGE],
    Role.INSTALLER: [Permission.CONTROL, Permission.COMMISSION],
    Role.MEMBER: [Permission.CONTROL],
}


@dataclass(frozen=True)
class NetworkAccess:
    """A gateway has no role and no permissions: each route states whether it admits one."""

    network: NetworkRow
    caller: Caller
    role: Role | None

    @property
    def permissions(self) -> list[Permission]:
        return PERMISSIONS_BY_ROLE[self.role] if self.role else []

    @property
    def is_gateway(self) -> bool:
        return isinstance(self.caller, GatewayCaller)

    @property
    def has_device_keys(self) -> bool:
        return self.is_gateway or Permission.COMMISSION in self.permissions

    def check_permission(self, permission: Permission) -> None:
        if permission not in self.permissions:
            raise ApiError(ErrorCode.NOT_ALLOWED, f"The {permission} permission is required.")


def list_user_access(caller: UserCaller, *conditions: ColumnElement[bool]) -> list[NetworkAccess]:
    rows = db.session.execute(
        select(NetworkRow, MembershipRow.role)
        .join(MembershipRow)
        .where(MembershipRow.user_id == caller.id, IS_ACTIVE_MEMBERSHIP, *conditions)
        .order_by(NetworkRow.created_at, NetworkRow.id)
    )
    return [NetworkAccess(network, caller, role) for network, role in rows]


def get_access(caller: Caller, network_id: UUID) -> NetworkAccess:
    """Raise not_found for a non-member, who must not learn that the network exists."""
    if isinstance(caller, GatewayCaller):
        network = db.session.get(NetworkRow, network_id)
        if network and network.gateway and network.gateway.id == caller.id:
            return NetworkAccess(network, caller, role=None)
    elif matches := list_user_access(caller, NetworkRow.id == network_id):
        return matches[0]
    raise ApiError(ErrorCode.NOT_FOUND, f"Network {network_id} does not exist.")
