"""Turns a webhook's body into a command for the gateway."""

import time
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import Select, select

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
from eavelight.groups.models import GroupRow
from eavelight.groups.names import fold_name
from eavelight.hooks.authentication import HookAccess
from eavelight.hooks.schemas import HookAction, IftttHookRequest
from eavelight.light_state import LightStateChange
from eavelight.scenes.models import SceneRow
from eavelight.sync.repositories import scene_repository


def relay_hook_command(access: HookAccess, command: Command) -> CommandResult:
    request = CommandRequest(
        sender_id=str(access.integration_id),
        sequence=time.time_ns() // 1_000,  # Microseconds fit a JavaScript integer.
        command=command,
    )
    return relay_command(access.network.gateway, request)


def run_ifttt_hook(access: HookAccess, body: IftttHookRequest) -> CommandResult:
    network = access.network
    groups = select(GroupRow.id, GroupRow.name).filter_by(network_id=network.id)
    group_id, group_name = resolve_name(groups, body.group, "group", network.name)
    if body.scene is not MISSING and body.action is MISSING:
        scenes = select(SceneRow.id, SceneRow.name).filter_by(
            network_id=network.id, group_id=group_id
        )
        scene_id, label = resolve_name(scenes, body.scene, "scene", group_name)
        change = LightStateChange(**dict(scene_repository.get_by_id(network, scene_id).state))
    elif body.action is not MISSING and body.scene is MISSING:
        change, label = LightStateChange(on=body.action is HookAction.ON), body.action
    else:
        raise InvalidFieldsError({"scene": "exactly one of scene and action is required"})

    target = GroupTarget(kind="group", id=group_id)
    command = SetStateCommand(kind="setState", target=target, change=change, is_final=True)
    result = relay_hook_command(access, command)
    return CommandResult(summary=result.summary or f"{group_name}: {label}")


def resolve_name(
    candidates: Select[UUID, str], name_or_id: str, kind: str, parent_name: str
) -> tuple[UUID, str]:
    """Return the ID and name of the one candidate that `name_or_id` matches."""
    key = fold_name(name_or_id)
    matches = [
        (record_id, name)
        for record_id, name in db.session.execute(candidates)
        if key in (str(record_id), fold_name(name))
    ]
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
