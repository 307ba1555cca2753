"""Sign-in with a code that is sent by e-mail. The first sign-in creates the account."""

import secrets
import string
from datetime import timedelta

from sqlalchemy import select

from eavelight.accounts.models import SignInCodeRow, UserRow
from eavelight.accounts.schemas import SIGN_IN_CODE_LENGTH, NotificationSettings
from eavelight.crypto import hash_secret
from eavelight.database.base import get_current_time
from eavelight.database.bulk import upsert_rows
from eavelight.database.session import commit, db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_NAME_LENGTH
from eavelight.mail import enqueue_mail

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
DEFAULT_NOTIFICATION_SETTINGS = NotificationSettings(
    schedule_failed=True,
    schedule_expiring=True,
    gateway_offline=True,
    devices_offline=True,
    email=True,
)


def send_sign_in_code(email: str) -> None:
    """Replace the address's code. Nothing here depends on whether the address has an account."""
    code = "".join(secrets.choice(string.digits) for _ in range(SIGN_IN_CODE_LENGTH))
    row = {
        "email": email,
        "code_hash": hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    upsert_rows(SignInCodeRow, [row])
    enqueue_mail(
        email,
        "Your Eavelight sign-in code",
        f"Your sign-in code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this message.\n",
    )


def redeem_sign_in_code(email: str, code: str) -> None:
    """Consume the address's code, or count the attempt and raise invalid_code."""
    row = db.session.get(SignInCodeRow, email, with_for_update=True)
    if row and row.expires_at > get_current_time() and row.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if secrets.compare_digest(row.code_hash, hash_code(email, code)):
            db.session.delete(row)
            return
        row.failed_attempt_count += 1
        commit()
    raise ApiError(ErrorCode.INVALID_CODE, "That code is wrong or has expired.")


def hash_code(email: str, code: str) -> str:
    return hash_secret(f"{email}:{code}")


def find_or_create_user(email: str) -> UserRow:
    user = db.session.scalar(select(UserRow).filter_by(email=email))
    if user is None:
        user = UserRow(
            email=email,
            display_name=email.partition("@")[0][:MAX_NAME_LENGTH],
            notification_settings=DEFAULT_NOTIFICATION_SETTINGS.model_dump(),
        )
        db.session.add(user)
    return user
