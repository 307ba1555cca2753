from enum import StrEnum, auto

from eavelight.effects.schemas import Effect
from eavelight.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHENTICATED = auto()
    INVALID_CODE = auto()
    NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    RECORD_DELETED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    LIMIT_EXCEEDED = auto()
    CONFLICT = auto()
    ADDRESS_CONFLICT = auto()
    SCENE_LIMIT = auto()
    EFFECT_CONFLICT = auto()
    LAST_OWNER = auto()
    NO_CONTROLLER_ADDRESS = auto()
    ALREADY_MEMBER = auto()
    INVITE_UNKNOWN = auto()
    CURSOR_EXPIRED = auto()
    INVITE_EXPIRED = auto()
    INVITE_USED = auto()
    INVALID_PHOTO = auto()
    NO_GATEWAY = auto()
    GATEWAY_OFFLINE = auto()
    GATEWAY_OUT_OF_RANGE = auto()
    COMMAND_EXPIRED = auto()
    PHRASE_NOT_UNDERSTOOD = auto()
    UNKNOWN_NAME = auto()
    AMBIGUOUS_NAME = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class FieldError(Schema):
    """`field` is a dotted path into the request, such as `devices.3.name`."""

    field: str
    message: str


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: list[FieldError]
    current_effect: Effect | None
