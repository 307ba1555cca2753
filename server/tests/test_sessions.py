from functools import partial

import pytest

from eavelight.maintenance.tasks import purge_expired_rows
from tests.clients import Client

AGE_SESSIONS = "UPDATE sessions SET expires_at = expires_at - interval '300 days'"


def get_status(client):
    return client.send("GET", "/me").status_code


def test_sign_out_revokes_only_that_session(owner, sign_in):
    other_phone = sign_in("owner@example.com")

    owner.post("/auth/sign-out")

    assert [get_status(owner), get_status(other_phone)] == [401, 200]


def test_sign_out_all_revokes_only_that_user(owner, sign_in):
    clients = [owner, sign_in("owner@example.com"), sign_in("neighbor@example.com")]

    owner.post("/auth/sign-out-all")

    assert [get_status(client) for client in clients] == [401, 401, 200]


def test_occasional_use_keeps_a_session_valid(owner, execute_sql):
    for _ in range(3):
        execute_sql(AGE_SESSIONS)
        assert get_status(owner) == 200


def test_unused_session_expires(owner, execute_sql):
    execute_sql(AGE_SESSIONS)
    execute_sql(AGE_SESSIONS)

    assert get_status(owner) == 401


def test_purge_deletes_only_expired_sessions(owner, sign_in, execute_sql):
    execute_sql("UPDATE sessions SET expires_at = now()")
    current_phone = sign_in("owner@example.com")

    purge_expired_rows()

    assert execute_sql("SELECT count(*) FROM sessions") == [(1,)]
    assert get_status(current_phone) == 200


@pytest.mark.parametrize("token", [None, "garbage", "a.b.c", "gateway_unknown"])
def test_invalid_token_is_unauthenticated(app, token):
    assert get_status(Client(app, token)) == 401


def test_token_with_another_signature_is_unauthenticated(app, owner, sign_in):
    other_signature = sign_in("neighbor@example.com").token.rpartition(".")[2]

    assert get_status(Client(app, f"{owner.token.rpartition('.')[0]}.{other_signature}")) == 401


def test_user_update_changes_only_the_sent_fields(owner):
    owner.patch("/me", {"displayName": "  Pat  Lee ", "favoriteEffectIds": ["builtin-aurora"]})
    owner.patch("/me", {"notificationSettings": {"email": False}})

    user = owner.get("/me")
    assert (user["displayName"], user["favoriteEffectIds"]) == ("Pat Lee", ["builtin-aurora"])
    assert [name for name, is_on in user["notificationSettings"].items() if not is_on] == ["email"]


def test_concurrent_setting_changes_both_apply(owner, run_race):
    names = {"email", "gatewayOffline"}
    requests = [
        partial(owner.send, "PATCH", "/me", {"notificationSettings": {name: False}})
        for name in names
    ]

    run_race(*requests, locking_sql="SELECT FROM users FOR UPDATE")

    settings = owner.get("/me")["notificationSettings"]
    assert {name for name, is_on in settings.items() if not is_on} == names


def test_write_during_account_deletion_is_unauthenticated(owner, run_race):
    request = partial(owner.send, "PATCH", "/me", {"displayName": "Pat"})

    assert run_race(request, locking_sql="DELETE FROM users") == ["unauthenticated"]


def test_session_revoked_during_its_extension_is_unauthenticated(owner, execute_sql, run_race):
    execute_sql(AGE_SESSIONS)
    request = partial(owner.send, "GET", "/me")

    assert run_race(request, locking_sql="DELETE FROM sessions") == ["unauthenticated"]
