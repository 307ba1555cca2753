from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from builders import build_invite
from eavelight.maintenance.tasks import purge_expired_rows


@pytest.fixture
def guest(sign_in):
    return sign_in("guest@example.com")


@pytest.mark.parametrize("typed_code", ["ABCD2345", " abcd-2345 ", "ABCD\u20132345\u200b\n"])
def test_typed_code_grants_the_role(network, guest, typed_code):
    network.create_invite_code(code="ABCD2345", role="installer")

    assert guest.accept_invite(typed_code).get()["role"] == "installer"


@pytest.mark.parametrize("code", ["ABCD234", "ABCD23456", "ABCD234O", "ABCD2341"])
def test_code_format_is_enforced(network, code):
    assert network.get_invalid_fields("POST", "/invites", build_invite(code=code)) == ["code"]


def test_code_is_valid_for_48_hours(network):
    start_time = datetime.now(UTC)

    expires_at = datetime.fromisoformat(network.post("/invites", build_invite())["inviteExpiresAt"])

    assert start_time <= expires_at - timedelta(hours=48) <= datetime.now(UTC)


def test_owner_sees_the_code_that_the_database_hides(network, dump_database):
    code = network.create_invite_code()

    assert [item["inviteCode"] for item in network.get("/members")["members"]] == [None, code]
    assert code not in dump_database()


def test_repeated_creation_returns_the_same_invite(network):
    invite = build_invite()

    assert network.post("/invites", invite) == network.post("/invites", invite)


def test_code_in_use_is_a_conflict(network):
    network.post("/invites", build_invite(code=network.create_invite_code()), error="conflict")


def test_used_code_is_refused(network, guest, sign_in):
    code = network.create_invite_code()
    guest.accept_invite(code).post("/leave")

    for account in (guest, sign_in("late@example.com")):
        account.post("/invites/accept", {"code": code}, error="invite_used")


@pytest.mark.parametrize(
    ("age", "error"), [("1 second", "invite_expired"), ("31 days", "invite_unknown")]
)
def test_expired_code_is_refused_and_later_purged(network, guest, execute_sql, age, error):
    code = network.create_invite_code()
    execute_sql(f"UPDATE memberships SET invite_expires_at = now() - interval '{age}'")

    purge_expired_rows()

    guest.post("/invites/accept", {"code": code}, error=error)
    assert [item["status"] for item in network.get("/members")["members"]] == ["active"]


def test_revoked_code_is_unknown_and_changes_no_key(network, guest):
    invite = network.post("/invites", build_invite())

    network.delete(f"/members/{invite['id']}")

    guest.post("/invites/accept", {"code": invite["inviteCode"]}, error="invite_unknown")
    assert network.get()["keyGeneration"] == 0


@pytest.mark.parametrize("is_handover", [False, True])
def test_issuer_cannot_consume_the_code(network, owner, guest, is_handover):
    code = network.create_invite_code(isHandover=is_handover)

    owner.post("/invites/accept", {"code": code}, error="already_member")

    assert guest.accept_invite(code).id == network.id


def test_one_of_simultaneous_accepts_wins(network, sign_in, run_race):
    body = {"code": network.create_invite_code()}
    guests = [sign_in(f"guest{index}@example.com") for index in range(3)]

    results = run_race(*(partial(guest.send, "POST", "/invites/accept", body) for guest in guests))

    assert results == ["invite_used", "invite_used", "ok"]
    assert len(network.get("/members")["members"]) == 2


def test_guesses_are_limited_across_a_users_sessions(network, guest, sign_in):
    body = {"code": network.create_invite_code()}
    for _ in range(10):
        guest.post("/invites/accept", {"code": "WRONG"}, error="invite_unknown")

    sign_in("guest@example.com").post("/invites/accept", body, error="rate_limited")


def test_open_invites_count_toward_the_member_limit(network, monkeypatch):
    monkeypatch.setattr("eavelight.members.invites.MAX_MEMBER_COUNT", 2)
    network.create_invite_code()

    network.post("/invites", build_invite(), error="limit_exceeded")


def test_handover_transfers_ownership_with_the_keys(network, guest):
    network.add_devices(1)

    customer = guest.accept_invite(network.create_invite_code(isHandover=True))

    assert (customer.get()["role"], network.get()["role"]) == ("owner", "installer")
    assert customer.get()["ownerId"] == guest.get("/me")["id"]
    assert customer.get("/keys") == network.get("/keys")
    assert len(customer.get("/keys")["deviceKeys"]) == 1


def test_handover_promotes_an_existing_member(network, join_network):
    customer = join_network("member")

    customer.account.accept_invite(network.create_invite_code(isHandover=True))

    assert [item["role"] for item in customer.get("/members")["members"]] == ["installer", "owner"]


def test_one_of_two_handover_codes_wins(network, sign_in, run_race):
    def prepare_accept(email):
        body = {"code": network.create_invite_code(isHandover=True)}
        return partial(sign_in(email).send, "POST", "/invites/accept", body)

    results = run_race(prepare_accept("first@example.com"), prepare_accept("second@example.com"))

    assert results == ["invite_unknown", "ok"]
