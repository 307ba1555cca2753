import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from eavelight.access.schemas import Role
from eavelight.accounts.schemas import TypedCode
from eavelight.schemas import Schema

# Omits the look-alikes I, L, O, 0 and 1.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8


def check_invite_code(code: str) -> str:
    if not re.fullmatch(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"code must have {CODE_LENGTH} characters from {CODE_ALPHABET}")
    return code


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Membership(Schema):
    id: UUID
    network_id: UUID
    user_id: UUID | None
    role: Role
    status: MembershipStatus
    invite_code: str | None
    invite_expires_at: datetime | None
    is_handover: bool
    display_name: str | None
    email: str | None


class MemberList(Schema):
    members: list[Membership]


class MembershipUpdate(Schema):
    role: Role


class InviteCreate(Schema):
    id: UUID
    code: Annotated[TypedCode, AfterValidator(check_invite_code)]
    role: Role
    is_handover: bool


class InviteAcceptance(Schema):
    code: TypedCode
