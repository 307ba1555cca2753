from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.integrations import service
from eavelight.integrations.schemas import (
    IntegrationCreate,
    IntegrationList,
    IntegrationToken,
    IntegrationUpdate,
)

blueprint = GuardedBlueprint("integrations", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/integrations")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output(IntegrationList)
def list_integrations(access: NetworkAccess) -> IntegrationList:
    return IntegrationList(integrations=service.list_integrations(access.network))


@blueprint.post("/integrations")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(IntegrationCreate, arg_name="body")
@blueprint.output(IntegrationToken)
def create_integration(access: NetworkAccess, body: IntegrationCreate) -> IntegrationToken:
    """Create an integration. Only this response contains its token."""
    return service.create_integration(access, body)


@blueprint.patch("/integrations/<uuid:integration_id>")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(IntegrationUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def update_integration(
    access: NetworkAccess, integration_id: UUID, body: IntegrationUpdate
) -> None:
    service.set_enabled(access, integration_id, body.enabled)


@blueprint.post("/integrations/<uuid:integration_id>/token")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output(IntegrationToken)
def replace_token(access: NetworkAccess, integration_id: UUID) -> IntegrationToken:
    return service.replace_token(access, integration_id)


@blueprint.delete("/integrations/<uuid:integration_id>")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output({}, status_code=204)
def delete_integration(access: NetworkAccess, integration_id: UUID) -> None:
    service.delete_integration(access, integration_id)
