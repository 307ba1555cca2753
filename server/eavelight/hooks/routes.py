from apiflask import APIBlueprint

from eavelight.commands.schemas import CommandResult, VoicePhraseCommand
from eavelight.hooks import service
from eavelight.hooks.authentication import HookAccess, get_token_hash, require_integration
from eavelight.hooks.schemas import IftttHookRequest, VoiceHookRequest
from eavelight.integrations.schemas import IntegrationKind
from eavelight.rate_limits import limiter, scale_limit

TOKEN_RATE_LIMIT = scale_limit(60, "minute")

blueprint = APIBlueprint("hooks", __name__, url_prefix="/hooks")


@blueprint.post("/ifttt/<token>")
@require_integration(IntegrationKind.IFTTT)
@blueprint.input(IftttHookRequest, location="json_or_form", arg_name="body")
@blueprint.output(CommandResult)
@limiter.limit(TOKEN_RATE_LIMIT, key_func=get_token_hash)
def run_ifttt_hook(access: HookAccess, body: IftttHookRequest) -> CommandResult:
    """Run a group's scene, or turn a group on or off."""
    return service.run_ifttt_hook(access, body)


@blueprint.post("/voice/<token>")
@require_integration(IntegrationKind.VOICE)
@blueprint.input(VoiceHookRequest, location="json_or_form", arg_name="body")
@blueprint.output(CommandResult)
@limiter.limit(TOKEN_RATE_LIMIT, key_func=get_token_hash)
def run_voice_hook(access: HookAccess, body: VoiceHookRequest) -> CommandResult:
    """Relay a phrase, which the gateway parses."""
    command = VoicePhraseCommand(kind="voicePhrase", phrase=body.phrase)
    return service.relay_hook_command(access, command)
