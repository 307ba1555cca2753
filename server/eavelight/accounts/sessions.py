"""Sessions. A token is a JWT whose subject is the ID of a session."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import InvalidTokenError
from sqlalchemy import ColumnElement, delete, select, update

from eavelight.accounts.models import SessionRow, UserRow
from eavelight.database.base import get_current_time
from eavelight.database.session import commit, db
from eavelight.realtime.models import SocketRow
from eavelight.realtime.sockets import disconnect_sockets

# Someone who opens the app only for one holiday a year stays signed in.
SESSION_IDLE_TIMEOUT = timedelta(days=400)
# Limits the writes that extend a session.
SESSION_EXTENSION_INTERVAL = timedelta(days=1)


def create_session(user: UserRow) -> str:
    """Return the token of a new session."""
    session = SessionRow(user=user, expires_at=get_current_time() + SESSION_IDLE_TIMEOUT)
    db.session.add(session)
    db.session.flush()
    return str(create_access_token(identity=str(session.id)))


def resume_session(token: str) -> SessionRow | None:
    """Return the token's session, if it is valid, and extend it."""
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (InvalidTokenError, JWTExtendedException):
        return None
    now = get_current_time()
    session = db.session.get(SessionRow, session_id)
    if session is None or session.expires_at <= now:
        return None
    if session.expires_at < now + SESSION_IDLE_TIMEOUT - SESSION_EXTENSION_INTERVAL:
        # An ORM flush would raise StaleDataError if the session was revoked since it was read.
        extension = update(SessionRow).values(expires_at=now + SESSION_IDLE_TIMEOUT)
        if not db.session.scalar(extension.filter_by(id=session_id).returning(SessionRow.id)):
            return None
        commit()
    return session


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions, which releases their controller addresses."""
    disconnect_sockets(SocketRow.session_id.in_(select(SessionRow.id).where(condition)))
    db.session.execute(delete(SessionRow).where(condition))
