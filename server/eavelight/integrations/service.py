from uuid import UUID

from sqlalchemy import select

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.crypto import generate_token, hash_secret
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.integrations.models import HOOK_TOKEN_PREFIX, IntegrationRow
from eavelight.integrations.schemas import Integration, IntegrationCreate, IntegrationToken
from eavelight.limits import MAX_INTEGRATION_COUNT
from eavelight.networks.models import NetworkRow

TOKEN_REFERENCE_LENGTH = 4


def list_integrations(network: NetworkRow) -> list[Integration]:
    rows = db.session.scalars(
        select(IntegrationRow).filter_by(network_id=network.id).order_by(IntegrationRow.created_at)
    )
    return [Integration.model_validate(row) for row in rows]


def get_integration(network: NetworkRow, integration_id: UUID) -> IntegrationRow:
    if row := db.session.get(IntegrationRow, (network.id, integration_id)):
        return row
    raise ApiError(ErrorCode.NOT_FOUND, f"Integration {integration_id} does not exist.")


def create_integration(access: NetworkAccess, creation: IntegrationCreate) -> IntegrationToken:
    if len(list_integrations(access.network)) >= MAX_INTEGRATION_COUNT:
        message = f"A network holds up to {MAX_INTEGRATION_COUNT} integrations."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)
    row = IntegrationRow(network_id=access.network.id, id=creation.id, kind=creation.kind)
    record_activity(access, ActivityAction.INTEGRATION_CREATED, [row.kind])
    return issue_token(access, row)


def replace_token(access: NetworkAccess, integration_id: UUID) -> IntegrationToken:
    row = get_integration(access.network, integration_id)
    record_activity(access, ActivityAction.INTEGRATION_CHANGED, [row.kind])
    return issue_token(access, row)


def issue_token(access: NetworkAccess, row: IntegrationRow) -> IntegrationToken:
    token = generate_token(HOOK_TOKEN_PREFIX)
    row.token_hash = hash_secret(token)
    row.token_ref = token[-TOKEN_REFERENCE_LENGTH:]
    row.issuer_id = access.caller.id
    db.session.add(row)
    db.session.flush()
    return IntegrationToken(integration=Integration.model_validate(row), token=token)


def set_enabled(access: NetworkAccess, integration_id: UUID, is_enabled: bool) -> None:
    row = get_integration(access.network, integration_id)
    row.enabled = is_enabled
    record_activity(access, ActivityAction.INTEGRATION_CHANGED, [row.kind])


def delete_integration(access: NetworkAccess, integration_id: UUID) -> None:
    row = get_integration(access.network, integration_id)
    db.session.delete(row)
    record_activity(access, ActivityAction.INTEGRATION_DELETED, [row.kind])
