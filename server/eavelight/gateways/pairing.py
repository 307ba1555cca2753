"""Exchanges an owner's short-lived code for a gateway's token."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from eavelight.access.callers import GatewayCaller
from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.crypto import generate_token, hash_secret
from eavelight.database.base import get_current_time
from eavelight.database.bulk import upsert_rows
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.gateways.models import GATEWAY_TOKEN_PREFIX, GatewayRow, PairingCodeRow
from eavelight.gateways.presence import announce_gateway
from eavelight.gateways.schemas import GatewayCredentials, PairingCode, PairingRequest
from eavelight.keys.refresh import start_key_refresh
from eavelight.members.schemas import CODE_ALPHABET, CODE_LENGTH
from eavelight.networks.models import NetworkRow
from eavelight.realtime.models import SocketRow
from eavelight.realtime.sockets import disconnect_sockets
from eavelight.sync.revisions import increment_revision, lock_network

PAIRING_CODE_LIFETIME = timedelta(minutes=10)


def create_pairing_code(access: NetworkAccess) -> PairingCode:
    """Replace the network's pairing code."""
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = get_current_time() + PAIRING_CODE_LIFETIME
    row = {
        "network_id": access.network.id,
        "code_hash": hash_secret(code),
        "issuer_id": access.caller.id,
        "expires_at": expires_at,
    }
    upsert_rows(PairingCodeRow, [row])
    return PairingCode(code=code, expires_at=expires_at)


def pair_gateway(request: PairingRequest) -> GatewayCredentials:
    """Pair a gateway, which replaces the network's current one."""
    network = redeem_pairing_code(request.code)
    revoke_gateway(network)

    token = generate_token(GATEWAY_TOKEN_PREFIX)
    gateway = network.gateway = GatewayRow(name=request.name, token_hash=hash_secret(token))
    db.session.flush()
    increment_revision(network)
    announce_gateway(network.id, gateway)
    access = NetworkAccess(network, GatewayCaller(gateway.id, gateway.name, network.id), role=None)
    record_activity(access, ActivityAction.GATEWAY_PAIRED, [gateway.name])
    return GatewayCredentials(gateway_id=gateway.id, network_id=network.id, token=token)


def redeem_pairing_code(code: str) -> NetworkRow:
    """Consume the code and return its network, locked."""
    conditions = (
        PairingCodeRow.code_hash == hash_secret(code),
        PairingCodeRow.expires_at > get_current_time(),
    )
    if network_id := db.session.scalar(select(PairingCodeRow.network_id).where(*conditions)):
        lock_network(network_id)
        deletion = delete(PairingCodeRow).where(*conditions).returning(PairingCodeRow.network_id)
        if db.session.scalar(deletion):
            return db.session.get_one(NetworkRow, network_id)
    raise ApiError(ErrorCode.INVALID_CODE, "That pairing code is wrong, used or expired.")


def unpair_gateway(access: NetworkAccess) -> None:
    if gateway := access.network.gateway:
        record_activity(access, ActivityAction.GATEWAY_UNPAIRED, [gateway.name])
        revoke_gateway(access.network)


def revoke_gateway(network: NetworkRow) -> None:
    """Revoke the token of the network's gateway, if it has one, and the keys that it holds."""
    if network.gateway is None:
        return
    disconnect_sockets(SocketRow.gateway_id == network.gateway.id)
    network.gateway = None
    db.session.flush()
    announce_gateway(network.id, None)
    start_key_refresh(network)
