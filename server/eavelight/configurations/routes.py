from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.configurations.schemas import DeviceConfigurationBatch
from eavelight.configurations.service import save_configurations

blueprint = GuardedBlueprint("configurations", __name__, url_prefix=NETWORK_PATH)


@blueprint.put("/configurations")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.input(DeviceConfigurationBatch, arg_name="body")
@blueprint.output({}, status_code=204)
def report_configurations(access: NetworkAccess, body: DeviceConfigurationBatch) -> None:
    """Report acknowledgments. A caller without device keys changes only the schedule fields."""
    save_configurations(access, body.configurations)
