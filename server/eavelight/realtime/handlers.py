"""Authenticates Socket.IO connections. A refusal's message is an ErrorCode."""

from flask import request
from flask_socketio import ConnectionRefusedError, join_room  # type: ignore[attr-defined]
from pydantic import ValidationError
from sqlalchemy import delete

from eavelight.access.callers import Caller, UserCaller, find_caller
from eavelight.database.session import commit, db
from eavelight.errors.handlers import OUTAGE_ERRORS
from eavelight.errors.schemas import ErrorCode
from eavelight.realtime.models import SocketRow
from eavelight.realtime.schemas import SocketAuth
from eavelight.realtime.sockets import socketio


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`.


def handle_connect(auth: object = None) -> None:
    try:
        register_socket(authenticate_socket(auth))
        commit()
    except OUTAGE_ERRORS as error:
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error


def handle_disconnect(_reason: str) -> None:
    db.session.execute(delete(SocketRow).filter_by(id=get_socket_id()))
    commit()


def authenticate_socket(auth: object) -> Caller:
    try:
        caller = find_caller(SocketAuth.model_validate(auth).token)
    except ValidationError:
        caller = None
    if caller is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHENTICATED)
    return caller


def register_socket(caller: Caller) -> None:
    if isinstance(caller, UserCaller):
        db.session.add(SocketRow(id=get_socket_id(), session_id=caller.session_id))
        join_room(str(caller.session_id))
    else:
        db.session.add(SocketRow(id=get_socket_id(), gateway_id=caller.id))
        join_room(str(caller.id))
