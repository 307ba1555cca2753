"""Turns every failure into an ErrorResponse."""

from http import HTTPStatus

import kombu.exceptions
import psycopg
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify

from eavelight.errors.exceptions import ApiError, InvalidFieldsError
from eavelight.errors.schemas import ErrorCode

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}

OUTAGE_ERRORS = (
    kombu.exceptions.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(RecursionError, render_recursion_error)
    app.register_error_handler(sqlalchemy.exc.IntegrityError, render_integrity_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, render_outage)


def render_api_error(error: ApiError) -> Response:
    response = jsonify(error.response.model_dump(mode="json"))
    response.status_code = error.status
    if error.status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def render_http_error(error: HTTPError) -> Response:
    """Render APIFlask's validation errors and Werkzeug's HTTP errors."""
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        first_messages = {
            field: messages[0]
            for messages_by_field in error.detail.values()
            for field, messages in messages_by_field.items()
        }
        return render_api_error(InvalidFieldsError(first_messages))
    code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = render_api_error(ApiError(code, str(error.message)))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def render_recursion_error(_error: RecursionError) -> Response:
    return render_api_error(ApiError(ErrorCode.INVALID_REQUEST, "The JSON is nested too deeply."))


def render_integrity_error(error: sqlalchemy.exc.IntegrityError) -> Response:
    assert isinstance(error.orig, psycopg.Error)
    current_app.logger.warning("A write violated %s", error.orig.diag.constraint_name)
    return render_api_error(
        ApiError(ErrorCode.CONFLICT, "The change conflicts with a stored record.")
    )


def render_outage(error: Exception) -> Response:
    current_app.logger.error("The database or the broker is unavailable: %s", error)
    return render_api_error(
        ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The service is unavailable. Try again shortly.")
    )
