from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field, StringConstraints
from typing_extensions import TypeAliasType

from eavelight.effects.schemas import EffectDefinition
from eavelight.errors.schemas import ErrorCode
from eavelight.light_state import LightStateChange
from eavelight.schemas import TEXT_PATTERN, Schema, ShortText

MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1

Phrase = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=500, pattern=TEXT_PATTERN),
]


class NetworkTarget(Schema):
    kind: Literal["network"]


class GroupTarget(Schema):
    """A group or a zone."""

    kind: Literal["group"]
    id: UUID


class DeviceTarget(Schema):
    kind: Literal["device"]
    id: UUID


CommandTarget = TypeAliasType(
    "CommandTarget",
    Annotated[NetworkTarget | GroupTarget | DeviceTarget, Field(discriminator="kind")],
)


class SetStateCommand(Schema):
    """`isFinal` is false during a drag. `previewEffect` is an effect that has not been saved."""

    kind: Literal["setState"]
    target: CommandTarget
    change: LightStateChange
    is_final: bool
    preview_effect: EffectDefinition | MISSING = MISSING


class BlinkCommand(Schema):
    kind: Literal["blink"]
    device_id: UUID


class ResumeScheduleCommand(Schema):
    kind: Literal["resumeSchedule"]
    target: CommandTarget


class VoicePhraseCommand(Schema):
    kind: Literal["voicePhrase"]
    phrase: Phrase


Command = TypeAliasType(
    "Command",
    Annotated[
        SetStateCommand | BlinkCommand | ResumeScheduleCommand | VoicePhraseCommand,
        Field(discriminator="kind"),
    ],
)


class CommandRequest(Schema):
    """`sequence` increases with each command of one `senderId`."""

    sender_id: ShortText
    sequence: int = Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)
    command: Command


class CommandResult(Schema):
    summary: str | None


class RelayedCommand(CommandRequest):
    """The payload of the Socket.IO event `command`. `expiresAt` is on the server's clock."""

    expires_at: datetime


class CommandAcknowledgment(Schema):
    error_code: ErrorCode | None
    summary: str | None
