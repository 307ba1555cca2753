from flask import Response, request
from pydantic import MISSING

from eavelight.access.blueprint import GuardedBlueprint
from eavelight.access.callers import UserCaller
from eavelight.accounts.deletion import delete_account
from eavelight.accounts.models import SessionRow
from eavelight.accounts.schemas import (
    SignInCodeRequest,
    SignInRequest,
    SignInResult,
    User,
    UserUpdate,
)
from eavelight.accounts.sessions import create_session, revoke_sessions
from eavelight.accounts.sign_in import find_or_create_user, redeem_sign_in_code, send_sign_in_code
from eavelight.database.session import commit
from eavelight.rate_limits import limiter, scale_limit

blueprint = GuardedBlueprint("accounts", __name__)


def get_requested_email() -> str:
    return SignInCodeRequest.model_validate(request.get_json(force=True)).email


@blueprint.post("/auth/code")
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit(scale_limit(30, "hour"))
@limiter.limit(scale_limit(5, "15 minutes"), key_func=get_requested_email)
def request_sign_in_code(body: SignInCodeRequest) -> Response:
    send_sign_in_code(body.email)
    commit()
    return Response(status=204)


@blueprint.post("/auth/verify")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(SignInResult)
@limiter.limit(scale_limit(60, "15 minutes"))
def verify_sign_in_code(body: SignInRequest) -> SignInResult:
    redeem_sign_in_code(body.email, body.code)
    user = find_or_create_user(body.email)
    token = create_session(user)
    commit()
    return SignInResult(token=token, user=User.model_validate(user))


@blueprint.post("/auth/sign-out")
@blueprint.require_user
@blueprint.output({}, status_code=204)
def sign_out(caller: UserCaller) -> None:
    revoke_sessions(SessionRow.id == caller.session_id)


@blueprint.post("/auth/sign-out-all")
@blueprint.require_user
@blueprint.output({}, status_code=204)
def sign_out_all_sessions(caller: UserCaller) -> None:
    revoke_sessions(SessionRow.user_id == caller.id)


@blueprint.get("/me")
@blueprint.require_user
@blueprint.output(User)
def get_user(caller: UserCaller) -> User:
    return User.model_validate(caller.user)


@blueprint.patch("/me")
@blueprint.require_user
@blueprint.input(UserUpdate, arg_name="body")
@blueprint.output(User)
def update_user(caller: UserCaller, body: UserUpdate) -> User:
    user = caller.user
    if body.display_name is not MISSING:
        user.display_name = body.display_name
    if body.favorite_effect_ids is not MISSING:
        user.favorite_effect_ids = body.favorite_effect_ids
    if body.notification_settings is not MISSING:
        changed_settings = body.notification_settings.model_dump()
        user.notification_settings = user.notification_settings | changed_settings
    return User.model_validate(user)


@blueprint.delete("/me")
@blueprint.require_user
@blueprint.output({}, status_code=204)
def delete_user(caller: UserCaller) -> None:
    """Delete the account, unless a network with other members would lose its last owner."""
    delete_account(caller)
