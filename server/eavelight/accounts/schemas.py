import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import MISSING, AfterValidator, Field, StringConstraints

from eavelight.effects.schemas import EffectId
from eavelight.schemas import Deduplicated, Name, Schema

SIGN_IN_CODE_LENGTH = 8
MAX_FAVORITE_COUNT = 2_000


def normalize_email(email: str) -> str:
    if "=?" in email:  # Mail software decodes an RFC 2047 encoded word into another address.
        raise ValueError('email must not contain "=?"')
    # test_environment admits the reserved .test domain and skips the DNS lookup.
    return validate_email(email, test_environment=True, allow_smtputf8=False).normalized.lower()


def normalize_code(code: str) -> str:
    """Remove the spaces, dashes and invisible characters of a typed or pasted code."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", code)).upper()


def check_sign_in_code(code: str) -> str:
    if not re.fullmatch(f"[0-9]{{{SIGN_IN_CODE_LENGTH}}}", code):
        raise ValueError(f"code must have {SIGN_IN_CODE_LENGTH} digits")
    return code


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
TypedCode = Annotated[str, StringConstraints(max_length=64), AfterValidator(normalize_code)]


class NotificationSettings(Schema):
    schedule_failed: bool
    schedule_expiring: bool
    gateway_offline: bool
    devices_offline: bool
    email: bool


class NotificationSettingsUpdate(Schema):
    schedule_failed: bool | MISSING = MISSING
    schedule_expiring: bool | MISSING = MISSING
    gateway_offline: bool | MISSING = MISSING
    devices_offline: bool | MISSING = MISSING
    email: bool | MISSING = MISSING


class User(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime
    favorite_effect_ids: list[str]
    notification_settings: NotificationSettings


FavoriteEffectIds = Annotated[list[EffectId], Field(max_length=MAX_FAVORITE_COUNT), Deduplicated]


class UserUpdate(Schema):
    display_name: Name | MISSING = MISSING
    favorite_effect_ids: FavoriteEffectIds | MISSING = MISSING
    notification_settings: NotificationSettingsUpdate | MISSING = MISSING


class SignInCodeRequest(Schema):
    email: Email


class SignInRequest(Schema):
    email: Email
    code: Annotated[TypedCode, AfterValidator(check_sign_in_code)]


class SignInResult(Schema):
    token: str
    user: User
