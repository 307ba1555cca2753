"""Makes a retried write harmless, by recording its Idempotency-Key in its own transaction."""

import re
from collections.abc import Callable
from uuid import UUID

from flask import Response, request
from sqlalchemy.dialects.postgresql import insert

from eavelight.access.models import IdempotencyKeyRow
from eavelight.crypto import Cipher
from eavelight.database.session import db
from eavelight.errors.exceptions import InvalidFieldsError

HEADER_NAME = "Idempotency-Key"


def run_idempotently(caller_id: UUID, handle_request: Callable[[], Response]) -> Response:
    key = request.headers.get(HEADER_NAME)
    if key is None:
        return handle_request()

    row = claim_key(caller_id, key)
    cipher = Cipher(caller_id.bytes)  # A response can contain a token.
    if row.encrypted_response_body is not None:
        body = cipher.decrypt(row.encrypted_response_body)
        return Response(body, row.response_status, mimetype="application/json")

    response = handle_request()
    row.response_status = response.status_code
    row.encrypted_response_body = cipher.encrypt(response.get_data(as_text=True))
    return response


def claim_key(caller_id: UUID, key: str) -> IdempotencyKeyRow:
    """Return the key's row. The insert waits for a concurrent request with the same key."""
    if not re.fullmatch(r"[!-~]{1,128}", key):
        raise InvalidFieldsError({HEADER_NAME: "key must have 1 to 128 visible ASCII characters"})
    request_line = f"{request.method} {request.path}"
    db.session.execute(
        insert(IdempotencyKeyRow)
        .values(caller_id=caller_id, key=key, request_line=request_line)
        .on_conflict_do_nothing()
    )
    row = db.session.get_one(IdempotencyKeyRow, (caller_id, key))
    if row.request_line != request_line:
        raise InvalidFieldsError({HEADER_NAME: f"key was already used for {row.request_line}"})
    return row
