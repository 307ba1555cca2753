from pydantic import MISSING, Field

from eavelight.schemas import TEXT_PATTERN, Schema, ShortText


class SocketAuth(Schema):
    """The `auth` payload of a Socket.IO connection. A gateway sends its `version`."""

    token: str = Field(max_length=2_000, pattern=TEXT_PATTERN)
    version: ShortText | MISSING = MISSING


class NetworksEvent(Schema):
    """The payload of the Socket.IO event `networks`: the user's networks or roles changed."""
