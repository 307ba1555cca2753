"""Tracks whether a gateway is connected. Presence is announced, but is not a revision."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from eavelight.database.base import get_current_time
from eavelight.database.session import db
from eavelight.gateways.models import HEARTBEAT_TIMEOUT, GatewayRow
from eavelight.gateways.schemas import Gateway, GatewayEvent, Heartbeat
from eavelight.realtime.models import SocketRow
from eavelight.realtime.sockets import disconnect_sockets, emit_to_network


def announce_gateway(network_id: UUID, row: GatewayRow | None) -> None:
    gateway = Gateway.model_validate(row) if row else None
    emit_to_network(network_id, "gateway", GatewayEvent(network_id=network_id, gateway=gateway))


def lock_gateway(condition: ColumnElement[bool]) -> GatewayRow | None:
    return db.session.scalar(
        select(GatewayRow)
        .where(condition)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def record_connection(gateway_id: UUID, socket_id: str, version: str) -> None:
    """Make `socket_id` the gateway's only socket. An earlier one is half-open or already lost."""
    gateway = lock_gateway(GatewayRow.id == gateway_id)
    if gateway is None:
        return
    disconnect_sockets(SocketRow.gateway_id == gateway_id)
    db.session.execute(delete(SocketRow).filter_by(gateway_id=gateway_id))
    gateway.socket_id = socket_id
    gateway.version = version
    gateway.was_mesh_connected = False
    gateway.last_seen_at = get_current_time()
    announce_gateway(gateway.network_id, gateway)


def record_disconnection(socket_id: str) -> None:
    if gateway := lock_gateway(GatewayRow.socket_id == socket_id):
        mark_offline(gateway)


def record_heartbeat(socket_id: str, heartbeat: Heartbeat) -> bool:
    """Return False if the socket does not belong to a paired gateway."""
    received_at = get_current_time()
    gateway_id = select(SocketRow.gateway_id).filter_by(id=socket_id).scalar_subquery()
    gateway = lock_gateway(GatewayRow.id == gateway_id)
    if gateway is None:
        return False
    if gateway.last_seen_at and gateway.last_seen_at > received_at:
        return True  # Handlers run concurrently, and a later heartbeat took the lock first.

    is_changed = not gateway.is_online or gateway.was_mesh_connected != heartbeat.is_mesh_connected
    gateway.socket_id = socket_id
    gateway.was_mesh_connected = heartbeat.is_mesh_connected
    gateway.last_seen_at = received_at
    if is_changed:
        announce_gateway(gateway.network_id, gateway)
    return True


def mark_silent_gateways_offline() -> None:
    silent_gateways = db.session.scalars(
        select(GatewayRow)
        .where(
            GatewayRow.socket_id.is_not(None),
            GatewayRow.last_seen_at < get_current_time() - HEARTBEAT_TIMEOUT,
        )
        .with_for_update(skip_locked=True)
    )
    for gateway in silent_gateways.all():
        mark_offline(gateway)


def mark_offline(gateway: GatewayRow) -> None:
    gateway.socket_id = None
    announce_gateway(gateway.network_id, gateway)
