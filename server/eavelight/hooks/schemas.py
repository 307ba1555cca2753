from enum import StrEnum, auto

from pydantic import MISSING, model_validator

from eavelight.commands.schemas import Phrase
from eavelight.schemas import Name, Schema


class HookAction(StrEnum):
    ON = auto()
    OFF = auto()

    @classmethod
    def _missing_(cls, value: object) -> "HookAction | None":
        return cls.__members__.get(str(value).strip().upper())


class HookRequest(Schema):
    @model_validator(mode="before")
    @classmethod
    def normalize_fields(cls, body: object) -> object:
        """People type these bodies on a phone, which capitalizes keys; a form sends blanks."""
        if not isinstance(body, dict):
            return body
        return {key.strip().lower(): value for key, value in body.items() if value != ""}


class IftttHookRequest(HookRequest):
    """`group` and `scene` are names or IDs. Send either `scene` or `action`."""

    group: Name
    scene: Name | MISSING = MISSING
    action: HookAction | MISSING = MISSING


class VoiceHookRequest(HookRequest):
    phrase: Phrase
