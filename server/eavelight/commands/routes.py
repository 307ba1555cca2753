from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.commands.relay import relay_command
from eavelight.commands.schemas import CommandRequest, CommandResult

blueprint = GuardedBlueprint("commands", __name__, url_prefix=NETWORK_PATH)


@blueprint.post("/commands")
@blueprint.require_permission(Permission.CONTROL, is_read_only=True)
@blueprint.input(CommandRequest, arg_name="body")
@blueprint.output(CommandResult)
def send_command(access: NetworkAccess, body: CommandRequest) -> CommandResult:
    """Relay a command, and respond when the gateway acknowledges it."""
    return relay_command(access.network.gateway, body)
