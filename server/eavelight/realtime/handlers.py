"""Handles Socket.IO connections and heartbeats. A refusal's message is an ErrorCode."""

from flask import current_app, request
from flask_socketio import ConnectionRefusedError, disconnect, join_room  # type: ignore[attr-defined]
from pydantic import MISSING, ValidationError
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from eavelight.access.callers import UserCaller, find_caller
from eavelight.database.base import JsonObject, get_current_time
from eavelight.database.session import commit, db
from eavelight.errors.handlers import OUTAGE_ERRORS
from eavelight.errors.schemas import ErrorCode
from eavelight.gateways import presence
from eavelight.gateways.schemas import Heartbeat, HeartbeatAcknowledgment
from eavelight.realtime.models import SocketRow
from eavelight.realtime.schemas import SocketAuth
from eavelight.realtime.sockets import socketio


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    socketio.on_event("heartbeat", handle_heartbeat)
    socketio.on_error_default(handle_error)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`.


def handle_connect(auth: object = None) -> None:
    try:
        register_socket(SocketAuth.model_validate(auth))
        commit()
    except (ValidationError, IntegrityError) as error:
        # An IntegrityError means that the token was revoked during this transaction.
        raise ConnectionRefusedError(ErrorCode.UNAUTHENTICATED) from error
    except OUTAGE_ERRORS as error:
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error


def register_socket(auth: SocketAuth) -> None:
    caller = find_caller(auth.token)
    if caller is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHENTICATED)
    if isinstance(caller, UserCaller):
        db.session.add(SocketRow(id=get_socket_id(), session_id=caller.session_id))
        join_room(str(caller.session_id))
    else:
        version = "" if auth.version is MISSING else auth.version
        presence.record_connection(caller.id, get_socket_id(), version)
        db.session.add(SocketRow(id=get_socket_id(), gateway_id=caller.id))
        join_room(str(caller.id))


def handle_disconnect(_reason: str) -> None:
    presence.record_disconnection(get_socket_id())
    db.session.execute(delete(SocketRow).filter_by(id=get_socket_id()))
    commit()


def handle_heartbeat(payload: object = None) -> JsonObject | None:
    is_gateway = presence.record_heartbeat(get_socket_id(), Heartbeat.model_validate(payload))
    commit()
    if not is_gateway:
        disconnect()  # Also closes a socket whose revocation was published while Redis was down.
        return None
    return HeartbeatAcknowledgment(server_time=get_current_time()).model_dump(mode="json")


def handle_error(error: BaseException) -> None:
    """Leave a malformed event, or one that arrives during an outage, without a result."""
    if not isinstance(error, (ValidationError, *OUTAGE_ERRORS)):
        raise error
    current_app.logger.warning("A Socket.IO handler failed with %s", type(error).__name__)
