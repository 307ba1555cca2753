from datetime import datetime
from uuid import UUID

from eavelight.accounts.schemas import TypedCode
from eavelight.schemas import Name, Schema


class Gateway(Schema):
    id: UUID
    name: str
    version: str
    is_online: bool
    is_mesh_connected: bool
    last_seen_at: datetime | None
    created_at: datetime


class PairingCode(Schema):
    code: str
    expires_at: datetime


class PairingRequest(Schema):
    code: TypedCode
    name: Name


class GatewayCredentials(Schema):
    gateway_id: UUID
    network_id: UUID
    token: str


class GatewayEvent(Schema):
    """The payload of the Socket.IO event `gateway`."""

    network_id: UUID
    gateway: Gateway | None


class Heartbeat(Schema):
    """The payload of the Socket.IO event `heartbeat`, which a gateway emits."""

    is_mesh_connected: bool


class HeartbeatAcknowledgment(Schema):
    server_time: datetime
