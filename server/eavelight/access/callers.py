"""Resolves a bearer token to the user or the gateway that holds it."""

from dataclasses import dataclass
from uuid import UUID

from flask import g, request
from sqlalchemy import select

from eavelight.accounts.models import UserRow
from eavelight.accounts.sessions import resume_session
from eavelight.crypto import hash_secret
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.gateways.models import GATEWAY_TOKEN_PREFIX, GatewayRow


@dataclass(frozen=True)
class UserCaller:
    user: UserRow
    session_id: UUID

    @property
    def id(self) -> UUID:
        return self.user.id

    @property
    def name(self) -> str:
        return self.user.display_name


@dataclass(frozen=True)
class GatewayCaller:
    id: UUID
    name: str
    network_id: UUID


Caller = UserCaller | GatewayCaller


def find_caller(token: str) -> Caller | None:
    if token.startswith(GATEWAY_TOKEN_PREFIX):
        gateway = db.session.scalar(select(GatewayRow).filter_by(token_hash=hash_secret(token)))
        return GatewayCaller(gateway.id, gateway.name, gateway.network_id) if gateway else None
    session = resume_session(token)
    return UserCaller(session.user, session.id) if session else None


def authenticate_request() -> Caller:
    authorization = request.authorization
    token = authorization.token if authorization and authorization.type == "bearer" else None
    caller = find_caller(token) if token else None
    if caller is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is missing, expired or revoked.")
    g.caller_id = caller.id
    return caller


def lock_user(caller: UserCaller) -> None:
    """Wait for other writes to the account, and reload `caller.user`."""
    user = db.session.get(
        UserRow, caller.id, populate_existing=True, with_for_update={"key_share": True}
    )
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account was deleted.")


def get_caller_key() -> str:
    """Return the key of a rate limit that applies to each caller, after authentication."""
    return str(g.caller_id)
