"""Socket.IO events and disconnections, which take effect when the transaction commits.

A socket's room is named by the ID of its session or gateway. Each event looks up its recipients,
so a membership change or a revocation applies at once in every process.
"""

from collections.abc import Callable, Iterable
from functools import partial
from uuid import UUID

from flask_socketio import SocketIO
from sqlalchemy import ColumnElement, select

from eavelight.accounts.models import SessionRow
from eavelight.database.session import db, run_after_commit
from eavelight.gateways.models import GatewayRow
from eavelight.health.service import is_redis_available
from eavelight.members.models import IS_ACTIVE_MEMBERSHIP, MembershipRow
from eavelight.realtime.models import SocketRow
from eavelight.schemas import Schema

socketio = SocketIO()


def emit_to_network(network_id: UUID, event: str, payload: Schema) -> None:
    """Emit to the network's active members and its gateway."""
    session_ids = (
        select(SessionRow.id)
        .join(MembershipRow, MembershipRow.user_id == SessionRow.user_id)
        .where(MembershipRow.network_id == network_id, IS_ACTIVE_MEMBERSHIP)
    )
    gateway_ids = select(GatewayRow.id).filter_by(network_id=network_id)
    emit_to_rooms(db.session.scalars(session_ids.union_all(gateway_ids)), event, payload)


def emit_to_user(user_id: UUID, event: str, payload: Schema) -> None:
    session_ids = db.session.scalars(select(SessionRow.id).filter_by(user_id=user_id))
    emit_to_rooms(session_ids, event, payload)


def emit_to_rooms(room_ids: Iterable[UUID], event: str, payload: Schema) -> None:
    rooms = [str(room_id) for room_id in room_ids]
    if not rooms:
        return  # Socket.IO would broadcast an event that has no room.
    content = payload.model_dump(mode="json")
    publish_after_commit(partial(socketio.emit, event, content, to=rooms))  # type: ignore[arg-type]


def disconnect_sockets(condition: ColumnElement[bool]) -> None:
    """Close the matching sockets. Call this before deleting their session or gateway."""
    disconnect = socketio.server.disconnect  # type: ignore[attr-defined]
    for socket_id in db.session.scalars(select(SocketRow.id).where(condition)):
        publish_after_commit(partial(disconnect, socket_id))


def publish_after_commit(operation: Callable[..., object]) -> None:
    """While Redis is unavailable, apply `operation` only to the sockets of this process."""
    run_after_commit(lambda: operation(ignore_queue=not is_redis_available()))


def start_message_queue_listener() -> None:
    """Socket.IO starts its listener on the first connection, but a relay needs it before that."""
    server = socketio.server  # type: ignore[attr-defined]
    server.manager_initialized = True
    server.manager.initialize()
