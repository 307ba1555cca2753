"""Turns a webhook's body into a command for the gateway."""

import time
import unicodedata
from typing import TypeVar

from pydantic import MISSING

from eavelight.commands.relay import relay_command
from eavelight.commands.schemas import (
    Command,
    CommandRequest,
    CommandResult,
    GroupTarget,
    SetStateCommand,
)
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError, InvalidFieldsError
from eavelight.errors.schemas import ErrorCode
from eavelight.groups.schemas import Group
from eavelight.hooks.schemas import HookAction, IftttHookRequest
from eavelight.integrations.models import IntegrationRow
from eavelight.light_state import LightStateChange
from eavelight.networks.models import NetworkRow
from eavelight.scenes.models import SceneRow
from eavelight.scenes.schemas import Scene
from eavelight.sync.repositories import group_repository, scene_repository

NamedT = TypeVar("NamedT", Group, Scene)


def relay_hook_command(integration: IntegrationRow, command: Command) -> CommandResult:
    network = db.session.get_one(NetworkRow, integration.network_id)
    microseconds = time.time_ns() // 1_000
    request = CommandRequest(sender_id=str(integration.id), sequence=microseconds, command=command)
    return relay_command(network.gateway, request)


def run_ifttt_hook(integration: IntegrationRow, body: IftttHookRequest) -> CommandResult:
    network = db.session.get_one(NetworkRow, integration.network_id)
    group = resolve_name(group_repository.find_all(network), body.group, "group", network.name)
    if body.scene is not MISSING and body.action is MISSING:
        scenes = scene_repository.find_all(network, SceneRow.group_id == group.id)
        scene = resolve_name(scenes, body.scene, "scene", group.name)
        change, label = LightStateChange(**dict(scene.state)), scene.name
    elif body.action is not MISSING and body.scene is MISSING:
        change, label = LightStateChange(on=body.action is HookAction.ON), body.action
    else:
        raise InvalidFieldsError({"scene": "exactly one of scene and action is required"})

    target = GroupTarget(kind="group", id=group.id)
    command = SetStateCommand(kind="setState", target=target, change=change, is_final=True)
    result = relay_hook_command(integration, command)
    return CommandResult(summary=result.summary or f"{group.name}: {label}")


def resolve_name(records: list[NamedT], name_or_id: str, kind: str, parent_name: str) -> NamedT:
    key = fold_name(name_or_id)
    matches = [record for record in records if key in (str(record.id), fold_name(record.name))]
    if not matches:
        message = f'{parent_name} has no {kind} named "{name_or_id}".'
        raise ApiError(ErrorCode.UNKNOWN_NAME, message)
    if len(matches) > 1:
        message = (
            f'{parent_name} has {len(matches)} {kind}s named "{name_or_id}". '
            "Rename one, or use its ID."
        )
        raise ApiError(ErrorCode.AMBIGUOUS_NAME, message)
    return matches[0]


def fold_name(name: str) -> str:
    """Ignore letter case, and the typographic apostrophe that phone keyboards insert."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    return folded_name.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
