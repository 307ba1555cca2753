"""Authenticates a webhook call by the token in its path."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from uuid import UUID

from flask import Response, make_response, request
from sqlalchemy import update

from eavelight.access.blueprint import GuardedView, View
from eavelight.crypto import hash_secret
from eavelight.database.base import get_current_time
from eavelight.database.session import commit, db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.integrations.models import IntegrationRow
from eavelight.integrations.schemas import IntegrationKind
from eavelight.networks.models import NetworkRow


@dataclass(frozen=True)
class HookAccess:
    integration_id: UUID
    network: NetworkRow


def get_token_hash() -> str:
    assert request.view_args
    return hash_secret(request.view_args["token"].strip())


def require_integration(kind: IntegrationKind) -> Callable[[View], GuardedView]:
    """Replace the view's `token` argument with `access`, a HookAccess, and record the use."""

    def decorate(view: View) -> GuardedView:
        @wraps(view)
        def guarded_view(**_path_arguments: str) -> Response:
            integration = db.session.scalar(
                update(IntegrationRow)
                .filter_by(token_hash=get_token_hash(), kind=kind, enabled=True)
                .values(last_used_at=get_current_time())
                .returning(IntegrationRow)
            )
            if integration is None:
                raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is invalid or disabled.")
            network = db.session.get_one(NetworkRow, integration.network_id)
            commit()
            return make_response(view(access=HookAccess(integration.id, network)))

        return guarded_view

    return decorate
