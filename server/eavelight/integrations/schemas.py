from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from eavelight.schemas import Schema


class IntegrationKind(StrEnum):
    VOICE = auto()
    IFTTT = auto()


class Integration(Schema):
    id: UUID
    network_id: UUID
    kind: IntegrationKind
    token_ref: str = Field(description="The last 4 characters of the token.")
    enabled: bool
    created_at: datetime
    last_used_at: datetime | None


class IntegrationList(Schema):
    integrations: list[Integration]


class IntegrationCreate(Schema):
    id: UUID
    kind: IntegrationKind


class IntegrationUpdate(Schema):
    enabled: bool


class IntegrationToken(Schema):
    integration: Integration
    token: str
