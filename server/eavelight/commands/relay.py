"""Relays a command to a network's gateway, in whichever process holds its socket.

A command is never stored or retried. The gateway drops one that is past `expiresAt`, or that a
higher `sequence` of the same sender has superseded.
"""

from datetime import timedelta

from flask import current_app
from flask_socketio import rooms
from pydantic import ValidationError
from socketio.exceptions import TimeoutError as AcknowledgmentTimeoutError

from eavelight.commands.schemas import (
    CommandAcknowledgment,
    CommandRequest,
    CommandResult,
    RelayedCommand,
)
from eavelight.database.base import get_current_time
from eavelight.database.session import commit
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.gateways.models import GatewayRow
from eavelight.health.service import is_redis_available
from eavelight.realtime.sockets import socketio

COMMAND_LIFETIME = timedelta(seconds=5)
# Longer than the lifetime, so that a command cannot start after its failure was reported, and
# under the clients' 10 s request timeout.
ACKNOWLEDGMENT_TIMEOUT_SECONDS = 8

MESSAGES_BY_CODE = {
    ErrorCode.NO_GATEWAY: "This network has no gateway.",
    ErrorCode.GATEWAY_OFFLINE: "The gateway is offline.",
    ErrorCode.GATEWAY_OUT_OF_RANGE: "The gateway can't reach the lights.",
    ErrorCode.COMMAND_EXPIRED: "The gateway didn't confirm the command in time.",
    ErrorCode.PHRASE_NOT_UNDERSTOOD: "That phrase wasn't understood.",
    ErrorCode.UNKNOWN_NAME: "Nothing in this network has that name.",
    ErrorCode.AMBIGUOUS_NAME: "That name has several matches.",
    ErrorCode.NOT_FOUND: "The gateway doesn't know that group, device or effect yet.",
    ErrorCode.INVALID_REQUEST: "The gateway can't run that command.",
    ErrorCode.SERVICE_UNAVAILABLE: "Remote control is unavailable. Try again shortly.",
}


def relay_command(gateway: GatewayRow | None, request: CommandRequest) -> CommandResult:
    """Commit, send the command, and wait for the gateway's acknowledgment."""
    if gateway is None:
        raise build_relay_error(ErrorCode.NO_GATEWAY)
    if not gateway.is_online:
        raise build_relay_error(ErrorCode.GATEWAY_OFFLINE)
    if not gateway.is_mesh_connected:
        raise build_relay_error(ErrorCode.GATEWAY_OUT_OF_RANGE)

    commit()  # Returns the connection to the pool for the duration of the wait.
    command = RelayedCommand(expires_at=get_current_time() + COMMAND_LIFETIME, **dict(request))
    acknowledgment = call_gateway(gateway, command)
    if acknowledgment.error_code:
        raise build_relay_error(acknowledgment.error_code, acknowledgment.summary)
    return CommandResult(summary=acknowledgment.summary)


def call_gateway(gateway: GatewayRow, command: RelayedCommand) -> CommandAcknowledgment:
    is_in_this_process = bool(rooms(gateway.socket_id, namespace="/"))
    if not is_in_this_process and not is_redis_available():
        raise build_relay_error(ErrorCode.SERVICE_UNAVAILABLE)
    try:
        response = socketio.call(
            "command",
            command.model_dump(mode="json"),
            to=str(gateway.id),
            timeout=ACKNOWLEDGMENT_TIMEOUT_SECONDS,
            ignore_queue=is_in_this_process,
        )
        return CommandAcknowledgment.model_validate(response)
    except AcknowledgmentTimeoutError as error:
        raise build_relay_error(ErrorCode.COMMAND_EXPIRED) from error
    except ValidationError as error:
        current_app.logger.warning("Gateway %s sent a malformed acknowledgment", gateway.id)
        raise build_relay_error(ErrorCode.SERVICE_UNAVAILABLE) from error


def build_relay_error(code: ErrorCode, summary: str | None = None) -> ApiError:
    """Replace an unexpected code: a gateway's `unauthenticated` would sign the caller out."""
    relay_code = code if code in MESSAGES_BY_CODE else ErrorCode.SERVICE_UNAVAILABLE
    return ApiError(relay_code, summary or MESSAGES_BY_CODE[relay_code])
