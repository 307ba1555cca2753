from http import HTTPStatus

from eavelight.effects.schemas import Effect
from eavelight.errors.schemas import ErrorCode, ErrorResponse, FieldError

MAX_FIELD_ERROR_COUNT = 20

# Every other code reports a conflict with the current state, which is 409.
STATUS_BY_CODE = {
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_ALLOWED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.INVITE_UNKNOWN: HTTPStatus.NOT_FOUND,
    ErrorCode.RECORD_DELETED: HTTPStatus.GONE,
    ErrorCode.CURSOR_EXPIRED: HTTPStatus.GONE,
    ErrorCode.INVITE_EXPIRED: HTTPStatus.GONE,
    ErrorCode.INVITE_USED: HTTPStatus.GONE,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PHOTO: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHRASE_NOT_UNDERSTOOD: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNKNOWN_NAME: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.AMBIGUOUS_NAME: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """Rejects a request. Its transaction is rolled back."""

    def __init__(
        self, code: ErrorCode, message: str, *, current_effect: Effect | None = None
    ) -> None:
        super().__init__(message)
        self.status = STATUS_BY_CODE.get(code, HTTPStatus.CONFLICT)
        self.response = ErrorResponse(
            code=code, message=message, fields=[], current_effect=current_effect
        )


class InvalidFieldsError(ApiError):
    def __init__(self, messages_by_field: dict[str, str]) -> None:
        fields = [
            FieldError(field=field, message=message.removeprefix("Value error, "))
            for field, message in list(messages_by_field.items())[:MAX_FIELD_ERROR_COUNT]
        ]
        super().__init__(ErrorCode.INVALID_REQUEST, f"{fields[0].field}: {fields[0].message}")
        self.response.fields = fields
